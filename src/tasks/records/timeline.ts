import {momentOf, type Athlete, type Entry} from './schemas';

const descending = (a: string, b: string) => (a === b ? 0 : a < b ? 1 : -1);

/** A total order, so that a list reads the same after every start. */
export const newestFirst = (a: Entry, b: Entry) =>
  descending(momentOf(a), momentOf(b)) ||
  descending(a.record.id, b.record.id) ||
  descending(a.kind, b.kind);

/**
 * Every loaded record in one list, newest first. Only arrivals are ever sorted;
 * they are then merged in. A record whose athlete is missing is listed as
 * unassigned, but stays stored as it is, in case the athlete comes back.
 */
export function createTimeline() {
  let list: Entry[] = [];
  let published: readonly Entry[] | null = null;
  let athleteIds = new Set<string>();
  const arriving = new Map<Entry['record'], Entry>();
  const leaving = new Set<number>();
  const storedForms = new WeakMap<Entry['record'], Entry>();

  const asStored = (entry: Entry) =>
    (entry.record.athleteId === null && storedForms.get(entry.record)) || entry;

  function asListed(entry: Entry) {
    const stored = asStored(entry);
    const {athleteId} = stored.record;
    if (athleteId === null || athleteIds.has(athleteId)) {
      return stored;
    }
    if (entry !== stored) {
      return entry;
    }
    const record = {...stored.record, athleteId: null};
    storedForms.set(record, stored);
    return {kind: stored.kind, record} as Entry;
  }

  function placeOf(entry: Entry, end = list.length) {
    let low = 0;
    let high = end;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (newestFirst(list[middle]!, entry) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  /** In place and from the back, so that an old page moves few entries. */
  function mergeIn(sorted: readonly Entry[]) {
    if (sorted.length === 1) {
      // A save moves the whole list, which the engine does faster than a loop.
      list.splice(placeOf(sorted[0]!), 0, ...sorted);
      return;
    }
    let end = list.length;
    sorted.forEach(entry => list.push(entry));
    for (let shift = sorted.length; shift > 0; shift--) {
      const entry = sorted[shift - 1]!;
      const place = placeOf(entry, end);
      for (let from = end - 1; from >= place; from--) {
        list[from + shift] = list[from]!;
      }
      list[place + shift - 1] = entry;
      end = place;
    }
  }

  /** Applies the buffered changes in one pass. */
  function settle() {
    if (leaving.size > 0) {
      list = list.filter((_, place) => !leaving.has(place));
      leaving.clear();
      published = null;
    }
    if (arriving.size > 0) {
      mergeIn(Array.from(arriving.values(), asListed).sort(newestFirst));
      arriving.clear();
      published = null;
    }
  }

  return {
    asStored,
    settle,
    insert(entry: Entry) {
      arriving.set(entry.record, entry);
    },
    drop(entry: Entry) {
      if (!arriving.delete(entry.record)) {
        leaving.add(placeOf(entry));
      }
    },
    setAthletes(athletes: readonly Athlete[]) {
      athleteIds = new Set(athletes.map(athlete => athlete.id));
      list.forEach((entry, place) => {
        const listed = asListed(entry);
        if (listed !== entry) {
          list[place] = listed;
          published = null;
        }
      });
    },
    /** The same array until something changes. */
    entries() {
      settle();
      published ??= list.slice();
      return published;
    },
  };
}
