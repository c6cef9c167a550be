import fc from 'fast-check';
import {createLogbook} from '../../src/tasks/records/logbook';
import type {Entry} from '../../src/tasks/records/schemas';
import {athlete, clock, plan, start, times, trial, valueOf} from './builders';
import {
  createFaultyStore,
  type Call,
  type Fault,
  type FaultyStore,
} from './faultyStore';

// Four trials to a page, so that a short run crosses many page boundaries.
jest.mock('../../src/tasks/storage/format', () => ({
  ...jest.requireActual('../../src/tasks/storage/format'),
  MAX_VALUE_LENGTH: 800,
}));

const ATHLETES = ['a', 'b', 'c'];
const ABSENT = 'absent';

/** Each gets the faulty call, the present one, and how many calls lie between. */
const FAULTS: Record<string, (at: Call, now: Call, since: number) => Fault> = {
  'fails once': (_at, _now, since) => since === 0 && 'fail',
  'lands but reports failure': (_at, _now, since) => since === 0 && 'landed',
  'lands and cannot be read back': (_at, _now, since) => since < 2 && 'landed',
  'is cut off before': () => 'fail',
  'is cut off after': (_at, _now, since) => (since === 0 ? 'landed' : 'fail'),
  'leaves its key unreadable': (at, now) =>
    now.type === 'read' && now.key === at.key && 'fail',
};

/** The faults take turns. With ALL_FAULTS=1, each is tried at every point. */
const faultsAt = (point: number) =>
  Object.entries(FAULTS).filter(
    (_, turn, {length}) => process.env.ALL_FAULTS || turn === point % length,
  );

const operation = fc.record({
  type: fc.constantFrom(
    ...(['add', 'add', 'add', 'addAgain', 'remove', 'reassign'] as const),
    ...([
      'saveAthlete',
      'deleteAthlete',
      'restore',
      'restart',
      'retry',
    ] as const),
  ),
  pick: fc.nat(1000),
  athleteId: fc.constantFrom(...ATHLETES),
  flag: fc.boolean(),
});
type Operation = typeof operation extends fc.Arbitrary<infer T> ? T : never;

/**
 * Runs the operations, and tracks what each id may be afterwards: a record's
 * owner, an athlete's name, or absent. An acknowledged change leaves one
 * possibility; a rejected one may or may not have happened.
 */
async function play(store: FaultyStore, operations: Operation[]) {
  const possible = new Map<string, (string | null)[]>();
  const made: Entry[] = [];
  // Saved again while its page was out of sight: the other copy may resurface.
  const doubled = new Set<string>();
  let logbook = createLogbook({store, clock});

  async function track(
    work: Promise<unknown>,
    ids: string[],
    next: (before: string | null, id: string) => string | null,
  ) {
    const acknowledged = await work.then(
      () => true,
      () => false,
    );
    for (const id of ids) {
      const before = possible.get(id) ?? [ABSENT];
      const kept = acknowledged && !doubled.has(id) ? [] : before;
      const after = before.map(state => next(state, id));
      possible.set(id, [...new Set([...kept, ...after])]);
    }
  }
  function make(athleteId: string, isPlan: boolean) {
    made.push((isPlan ? plan : trial)(made.length, {athleteId}));
    return made.at(-1)!;
  }
  const idsOf = (entries: Entry[]) => entries.map(entry => entry.record.id);

  for (const {type, pick, athleteId, flag} of operations) {
    const old = made[pick % made.length];
    if (type === 'add') {
      const entry = make(athleteId, pick % 5 === 0);
      await track(logbook.add(entry), idsOf([entry]), () => athleteId);
    } else if (type === 'restore') {
      const entries = times(9, index => make(athleteId, index === 0));
      const work = logbook.addAll({athletes: [], entries}).then(valueOf);
      await track(work, idsOf(entries), () => athleteId);
    } else if (type === 'addAgain' && old) {
      const {loaded, problems} = logbook.getSnapshot();
      if (loaded !== 'all' || problems.unread) {
        doubled.add(old.record.id);
      }
      await track(logbook.add(old), idsOf([old]), (state, id) =>
        state === ABSENT || doubled.has(id) ? old.record.athleteId : state,
      );
    } else if (type === 'remove' && old) {
      await track(logbook.remove(old), idsOf([old]), () => ABSENT);
    } else if (type === 'reassign' && old) {
      const owner = flag ? athleteId : null;
      await track(logbook.reassign(old, owner), idsOf([old]), () => owner);
    } else if (type === 'saveAthlete') {
      const saved = athlete(athleteId, `Lane ${pick}`);
      await track(logbook.saveAthlete(saved), [athleteId], () => saved.name);
    } else if (type === 'deleteAthlete') {
      const work = logbook.deleteAthlete(athleteId, flag ? 'keep' : 'delete');
      const released = flag ? null : ABSENT;
      await track(
        work.then(valueOf),
        [athleteId, ...idsOf(made)],
        (state, id) =>
          id === athleteId ? ABSENT : state === athleteId ? released : state,
      );
    } else if (type === 'restart') {
      logbook = createLogbook({store, clock});
      await (flag ? logbook.loadRecords() : logbook.loadAthletes());
    } else {
      await logbook.retry();
    }
  }
  return {logbook, possible, made};
}

async function checkAfter(store: FaultyStore, operations: Operation[]) {
  const {logbook, possible, made} = await play(store, operations);
  store.mend();
  const restarted = await start(
    createFaultyStore(Object.fromEntries(store.values)),
  );
  const {athletes, entries} = valueOf(await restarted.readAll());
  const found = new Map<string, string | null>([
    ...athletes.map(({id, name}) => [id, name] as const),
    ...entries.map(({record}) => [record.id, record.athleteId] as const),
  ]);
  const wrong = [...possible].filter(
    ([id, states]) => !states.includes(found.has(id) ? found.get(id)! : ABSENT),
  );
  const withoutOwners = (list: readonly Entry[]) =>
    JSON.stringify(list.map(({record}) => ({...record, athleteId: null})));

  expect(wrong).toEqual([]);
  expect(found.size).toBe(athletes.length + entries.length);
  expect(restarted.getSnapshot().problems.damaged).toBe(false);
  expect(withoutOwners(entries)).toBe(
    withoutOwners(made.filter(({record}) => found.has(record.id)).reverse()),
  );

  await logbook.retry();
  expect(JSON.stringify(logbook.getSnapshot())).toBe(
    JSON.stringify((await start(store)).getSnapshot()),
  );
}

test('every acknowledged change survives a fault at any read or write', async () => {
  let faultPoints = 0;
  const script = fc.array(operation, {minLength: 16, maxLength: 24});
  await fc.assert(
    fc.asyncProperty(script, async operations => {
      const faultless = createFaultyStore();
      await play(faultless, operations);
      for (const [point, call] of faultless.calls.entries()) {
        for (const [name, fault] of faultsAt(faultPoints++)) {
          const store = createFaultyStore();
          store.faultFor = now => {
            const since = store.calls.length - 1 - point;
            return since >= 0 && fault(call, now, since);
          };
          await checkAfter(store, operations).catch(({message}) => {
            throw new Error(`Call ${point} (${call.key}) ${name}: ${message}`);
          });
        }
      }
    }),
    {numRuns: 16, endOnFailure: true},
  );
  expect(faultPoints).toBeGreaterThanOrEqual(1000);
}, 600_000);
