import {clear, createStore, del, get, set} from 'idb-keyval';
import type {Store} from '../../src/device/types';

export type StorageFault = 'none' | 'writes' | 'reads';

export function createBrowserStore(fault: () => StorageFault) {
  const database = createStore('offblocks', 'values');

  async function unless<Value>(
    failing: StorageFault,
    work: () => Promise<Value>,
  ) {
    if (fault() === failing) {
      throw new Error(`The rig makes ${failing} fail`);
    }
    return work();
  }

  const store: Store = {
    get: key => unless('reads', async () => (await get(key, database)) ?? null),
    set: (key, value) => unless('writes', () => set(key, value, database)),
    remove: key => unless('writes', () => del(key, database)),
  };
  return {store, erase: () => clear(database)};
}
