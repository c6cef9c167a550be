import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {planHurdles} from '../../src/athletics/hurdles';
import type {
  Clock,
  FileToSave,
  PickedFile,
  Store,
} from '../../src/device/types';
import {createLogbook, type Logbook} from '../../src/tasks/records/logbook';
import type {Athlete, Entry, RecordOf} from '../../src/tasks/records/schemas';
import type {Result} from '../../src/athletics/result';

export const clock: Clock = {
  now: () => 0,
  after(_, callback) {
    const handle = setImmediate(callback);
    return () => clearImmediate(handle);
  },
};

const minute = (count: number) =>
  new Date(Date.UTC(2026, 2, 1, 9, count)).toISOString();

export const athlete = (id: string, name = `Lane ${id}`): Athlete => ({
  id,
  name,
  sex: 'F',
  createdAt: minute(0),
});

/** A higher number is a later record. */
export const trial = (
  number: number,
  fields: Partial<RecordOf<'trial'>> = {},
): Entry<'trial'> => ({
  kind: 'trial',
  record: {
    id: `t${number}`,
    athleteId: null,
    startedAt: minute(number),
    toneAt: 1000,
    motionAt: 1150,
    rawMs: 150,
    offsetMs: 0,
    reactionMs: 150,
    audioRoute: 'speaker',
    state: 'valid',
    ...fields,
  },
});

export const plan = (
  number: number,
  fields: Partial<RecordOf<'plan'>> = {},
): Entry<'plan'> => ({
  kind: 'plan',
  record: {
    id: `p${number}`,
    athleteId: null,
    sex: 'M',
    targetS: 48,
    ...planHurdles('M', 48),
    createdAt: minute(number),
    ...fields,
  },
});

/** Ten of these fill a page. */
export const bulkyTrial = (number: number, athleteId: string | null = null) =>
  trial(number, {athleteId, trace: 'A'.repeat(25_000)});

export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({length}, (_, index) => make(index));

export const idsIn = (logbook: Logbook) =>
  logbook.getSnapshot().entries.map(entry => entry.record.id);

/** The app after a start, with everything loaded. */
export async function start(store: Store) {
  const logbook = createLogbook({store, clock});
  await logbook.loadRecords();
  return logbook;
}

export async function startWith(
  store: Store,
  entries: Entry[],
  athletes: Athlete[] = [],
) {
  const logbook = await start(store);
  await logbook.addAll({athletes, entries: entries.slice().reverse()});
  return logbook;
}

export function valueOf<Value>(result: Result<Value, string>) {
  if (!result.ok) {
    throw new Error(`Refused: ${result.reason}`);
  }
  return result.value;
}

export const textOf = (file: FileToSave) => file.parts.join('');

export const picked = (text: string): PickedFile => ({
  sizeBytes: Buffer.byteLength(text),
  readText: async () => text,
});

export const fixture = (name: string) =>
  readFileSync(join(__dirname, 'fixtures', name), 'utf8');
