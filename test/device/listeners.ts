import type {Unsubscribe} from '../../src/device/types';

export function createListeners<Event = void>() {
  // Wrapped, so that a function that is added twice counts twice.
  const entries = new Set<{listener: (event: Event) => void}>();
  return {
    add(listener: (event: Event) => void): Unsubscribe {
      const entry = {listener};
      entries.add(entry);
      return () => {
        entries.delete(entry);
      };
    },
    emit(event: Event) {
      Array.from(entries).forEach(({listener}) => listener(event));
    },
    count: () => entries.size,
  };
}
