import type {Unsubscribe} from '../../device/types';
import type {Contents, Problems, Shelves} from './shelves';

const STAGES = ['nothing', 'athletes', 'newest', 'all'] as const;
export type Loaded = (typeof STAGES)[number];

export interface Snapshot extends Contents {
  readonly loaded: Loaded;
  readonly problems: Problems;
}

function reuse<Value extends object>(before: Value, after: Value) {
  const keys = Object.keys(after) as (keyof Value)[];
  return keys.every(key => before[key] === after[key]) ? before : after;
}

/** Immutable views of the shelves, in which unchanged parts keep their identity. */
export function createSnapshots(shelves: Shelves) {
  const listeners = new Set<() => void>();
  let snapshot: Snapshot = {
    ...shelves.contents(),
    loaded: 'nothing',
    problems: shelves.problems(),
  };

  return {
    getSnapshot: () => snapshot,
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    publish(reached: Loaded = 'nothing') {
      const before = snapshot;
      const isFurther = STAGES.indexOf(reached) > STAGES.indexOf(before.loaded);
      const loaded = isFurther ? reached : before.loaded;
      const problems = shelves.problems();
      // A save can come upon pages that a failed read had hidden from the load.
      const unread =
        problems.unread || (loaded === 'all' && !!shelves.stillLoading());
      snapshot = reuse(before, {
        ...shelves.contents(),
        loaded,
        problems: reuse(before.problems, {...problems, unread}),
      });
      if (snapshot !== before) {
        Array.from(listeners).forEach(listener => listener());
      }
    },
  };
}
