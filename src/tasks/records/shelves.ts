import type {Store} from '../../device/types';
import {createCollection, type Collection} from '../storage/collection';
import {
  athleteSchema,
  collectionName,
  RECORD_KINDS,
  recordSchemas,
  type AnyRecord,
  type Athlete,
  type Entry,
  type RecordKind,
} from './schemas';
import {createTimeline} from './timeline';

export interface Contents {
  readonly athletes: readonly Athlete[];
  /** Newest first, at least within each kind. */
  readonly entries: readonly Entry[];
}

export interface Problems {
  readonly unread: boolean;
  readonly newer: boolean;
  readonly damaged: boolean;
}

/** The stored collections, and the one view of what has been read from them. */
export function createShelves(store: Store) {
  const timeline = createTimeline();
  let roster: readonly Athlete[] | null = null;
  let damaged = false;
  const onDamage = () => {
    damaged = true;
  };

  const athletes = createCollection<Athlete>({
    store,
    name: 'athletes',
    schema: athleteSchema,
    onDamage,
    onChange() {
      roster = null;
    },
  });

  const collectionOf = (kind: RecordKind) =>
    createCollection<AnyRecord>({
      store,
      name: collectionName(kind),
      schema: recordSchemas[kind],
      onDamage,
      onChange(gone, come) {
        gone.forEach(record => timeline.drop({kind, record} as Entry));
        come.forEach(record => timeline.insert({kind, record} as Entry));
      },
    });

  const records = Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, collectionOf(kind)]),
  ) as Record<RecordKind, Collection<AnyRecord>>;
  const all = [athletes, ...Object.values(records)];

  return {
    athletes,
    records,
    all,
    stillLoading: () => all.find(collection => collection.pagesToLoad() > 0),
    asStored: timeline.asStored,
    settle: timeline.settle,
    contents(): Contents {
      if (!roster) {
        roster = athletes.rows();
        timeline.setAthletes(roster);
      }
      return {athletes: roster, entries: timeline.entries()};
    },
    problems: (): Problems => ({
      unread: all.some(collection => collection.hasPage('unread')),
      newer: all.some(collection => collection.hasPage('newer')),
      damaged,
    }),
    forgetDamage() {
      damaged = false;
    },
  };
}

export type Shelves = ReturnType<typeof createShelves>;
