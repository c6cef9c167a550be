import type {Store} from '../../src/device/types';

export interface MapStore extends Store {
  /** What is stored, to look at or tamper with. */
  readonly values: Map<string, string>;
}

export function createMapStore(
  initial: Readonly<Record<string, string>> = {},
): MapStore {
  const values = new Map(Object.entries(initial));
  return {
    values,
    async get(key) {
      return values.get(key) ?? null;
    },
    async set(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
  };
}
