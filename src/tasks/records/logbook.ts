import {accept, refuse, type Result} from '../../athletics/result';
import type {Clock, Store, Unsubscribe} from '../../device/types';
import type {Edit} from '../storage/collection';
import {createQueue} from '../storage/queue';
import {giveWay, inSlices, type OnProgress} from '../storage/slices';
import {
  RECORD_KINDS,
  recordsOfKind,
  type AnyRecord,
  type Athlete,
  type Entry,
} from './schemas';
import {createShelves, type Contents} from './shelves';
import {createSnapshots, type Loaded, type Snapshot} from './snapshots';

export type {Contents, Snapshot};

/** Refused while any page is unread or of a newer format. */
export type IfComplete<Value> = Promise<Result<Value, 'incomplete'>>;

/** Loads never reject. A change resolves once it is stored, or else rejects. */
export interface Logbook {
  getSnapshot(): Snapshot;
  subscribe(listener: () => void): Unsubscribe;
  loadAthletes(): Promise<void>;
  loadRecords(): Promise<void>;
  /** Reads again whatever could not be read. */
  retry(): Promise<void>;
  acknowledgeDamage(): void;
  saveAthlete(athlete: Athlete): Promise<void>;
  deleteAthlete(id: string, records: 'delete' | 'keep'): IfComplete<void>;
  /** Does nothing if the record is already here. */
  add(entry: Entry): Promise<void>;
  /** Overwrites the record that has this id in one write, or adds it. */
  upsert(entry: Entry): Promise<void>;
  remove(entry: Entry): Promise<void>;
  reassign(entry: Entry, athleteId: string | null): Promise<void>;
  /** Everything as it is stored, the ids of missing athletes included. */
  readAll(): IfComplete<Contents>;
  /** The part of `contents` whose ids are not here, each id once. */
  findMissing(contents: Contents): IfComplete<Contents>;
  /** Adds what is not here yet, in batches between which saves go on. */
  addAll(contents: Contents, onProgress?: OnProgress): IfComplete<void>;
}

/** Of each kind: more than the first screenfuls of History. */
const NEWEST_ROWS = 50;

export function createLogbook(device: {store: Store; clock: Clock}): Logbook {
  const {store, clock} = device;
  const shelves = createShelves(store);
  const {athletes, records, stillLoading} = shelves;
  const {getSnapshot, subscribe, publish} = createSnapshots(shelves);
  const inTurn = createQueue();

  /** Publishes after a failure too: some of the pages may have changed. */
  const change = <Value>(job: () => Promise<Value>, reached?: Loaded) =>
    inTurn(async () => {
      try {
        await athletes.loadNewest(Infinity);
        return await job();
      } finally {
        publish(reached ?? 'athletes');
      }
    });

  async function loadRecords() {
    await change(async () => {
      await Promise.all(
        RECORD_KINDS.map(kind => records[kind].loadNewest(NEWEST_ROWS)),
      );
    }, 'newest');
    // A page to a turn, so that a save waits for one page at most.
    while (stillLoading()) {
      await giveWay(clock);
      await inTurn(async () => {
        await stillLoading()?.loadOlderPage();
        shelves.settle();
      });
    }
    await change(async () => {}, 'all');
  }

  function isIncomplete() {
    const {unread, newer} = shelves.problems();
    return unread || newer || stillLoading() !== undefined;
  }

  async function ifComplete<Value>(job: () => Promise<Value>) {
    await loadRecords();
    return change(async () =>
      isIncomplete() ? refuse('incomplete') : accept(await job()),
    );
  }

  /** For long work, which must not hold up saves by taking one long turn. */
  async function onceComplete<Value>(work: () => Promise<Value>) {
    const checked = await ifComplete(async () => {});
    return checked.ok ? accept(await work()) : checked;
  }

  const addEntry = (entry: Entry) =>
    change(() => records[entry.kind].add([shelves.asStored(entry).record]));

  /** Resolves false if the record is certainly not stored. */
  async function editEntry({kind, record}: Entry, edit: Edit<AnyRecord>) {
    const attempt = () => change(() => records[kind].editOne(record.id, edit));
    if (await attempt()) {
      return true;
    }
    if (getSnapshot().loaded !== 'all' || stillLoading()) {
      await loadRecords();
      if (await attempt()) {
        return true;
      }
    }
    if (records[kind].hasPage('unread')) {
      throw new Error('The record may be in a page that cannot be read');
    }
    return false;
  }

  async function findMissing(contents: Contents) {
    const seen = new Set<string>();
    const isFirst = (key: string) => !seen.has(key) && seen.add(key);
    const entries: Entry[] = [];
    await inSlices(contents.entries, {clock}, slice => {
      entries.push(
        ...slice.filter(
          ({kind, record: {id}}) =>
            !records[kind].holds(id) && isFirst(`${kind} ${id}`),
        ),
      );
    });
    return {
      athletes: contents.athletes.filter(
        ({id}) => !athletes.holds(id) && isFirst(`athlete ${id}`),
      ),
      entries,
    };
  }

  async function addAll(contents: Contents, onProgress?: OnProgress) {
    // Athletes first, so that a cut leaves no record without its owner.
    await change(() => athletes.add(contents.athletes));
    const oldestFirst = contents.entries.slice().reverse();
    await inSlices(oldestFirst, {clock, onProgress}, slice =>
      inTurn(async () => {
        for (const kind of RECORD_KINDS) {
          await records[kind].add(recordsOfKind(slice, kind));
        }
        shelves.settle();
      }),
    ).finally(() => change(async () => {}));
  }

  return {
    getSnapshot,
    subscribe,
    loadAthletes: () => change(async () => {}),
    loadRecords,
    async retry() {
      await inTurn(() => Promise.all(shelves.all.map(({retry}) => retry())));
      await loadRecords();
    },
    acknowledgeDamage() {
      shelves.forgetDamage();
      publish();
    },
    saveAthlete: athlete =>
      change(async () => {
        const edit = (stored: Athlete) => ({...stored, ...athlete});
        if (!(await athletes.editOne(athlete.id, edit))) {
          await athletes.add([athlete]);
        }
      }),
    deleteAthlete: (id, theirRecords) =>
      ifComplete(async () => {
        const release: Edit<AnyRecord> = record =>
          theirRecords === 'keep' ? {...record, athleteId: null} : null;
        for (const kind of RECORD_KINDS) {
          await records[kind].editAll(record =>
            record.athleteId === id ? release(record) : record,
          );
        }
        // Last, so that a deletion that was cut off can be asked for again.
        await athletes.editOne(id, () => null);
      }),
    add: addEntry,
    async upsert(entry) {
      if (!(await editEntry(entry, () => entry.record))) {
        await addEntry(entry);
      }
    },
    async remove(entry) {
      await editEntry(entry, () => null);
    },
    async reassign(entry, athleteId) {
      if (!(await editEntry(entry, record => ({...record, athleteId})))) {
        throw new Error('The record no longer exists');
      }
    },
    readAll: () =>
      ifComplete(async () => {
        const contents = shelves.contents();
        return {...contents, entries: contents.entries.map(shelves.asStored)};
      }),
    findMissing: contents => onceComplete(() => findMissing(contents)),
    addAll: (contents, onProgress) =>
      onceComplete(() => addAll(contents, onProgress)),
  };
}
