import {createMapStore} from '../device/mapStore';

export interface Call {
  type: 'read' | 'write';
  key: string;
  length: number;
}

/** With `landed`, a write takes effect and still reports failure. */
export type Fault = 'fail' | 'landed' | false;

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Logs each call, fails as `faultFor` says, and like Android cannot read 2 MB. */
export function createFaultyStore(initial?: Record<string, string>) {
  const inner = createMapStore(initial);

  async function attempt<Value>(call: Call, act: () => Promise<Value>) {
    store.calls.push(call);
    const fault = store.faultFor(call);
    if (!fault) {
      return act();
    }
    if (fault === 'landed') {
      await act();
    }
    throw new Error(`Failed to ${call.type} ${call.key}`);
  }

  const store = {
    values: inner.values,
    calls: [] as Call[],
    faultFor: (_: Call): Fault => false,
    mend() {
      store.faultFor = () => false;
    },
    failReadsOf(...keys: string[]) {
      store.faultFor = ({type, key}) =>
        type === 'read' && keys.includes(key) && 'fail';
    },
    failWrites(fault: Fault = 'fail') {
      store.faultFor = ({type}) => type === 'write' && fault;
    },
    async get(key: string): Promise<string | null> {
      const length = Buffer.byteLength(inner.values.get(key) ?? '');
      if (length > ANDROID_READ_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return attempt({type: 'read', key, length}, () => inner.get(key));
    },
    set: (key: string, value: string): Promise<void> =>
      attempt({type: 'write', key, length: Buffer.byteLength(value)}, () =>
        inner.set(key, value),
      ),
    remove: (key: string): Promise<void> =>
      attempt({type: 'write', key, length: 0}, () => inner.remove(key)),
  };
  return store;
}

export type FaultyStore = ReturnType<typeof createFaultyStore>;
