import type {Store} from '../../device/types';

/** A read that failed: the key may hold anything, or nothing. */
export const UNREAD = Symbol('unread');

export async function tryRead(store: Store, key: string) {
  try {
    return await store.get(key);
  } catch {
    return UNREAD;
  }
}

export type Reading = string | null | typeof UNREAD;

/**
 * Writes the text, or removes the key for null. A store can report failure for
 * a write that landed, so a failure is checked by reading back.
 */
export async function tryWrite(
  store: Store,
  key: string,
  text: string | null,
): Promise<'written' | 'refused' | 'unknown'> {
  try {
    await (text === null ? store.remove(key) : store.set(key, text));
    return 'written';
  } catch {
    const found = await tryRead(store, key);
    if (found === UNREAD) {
      return 'unknown';
    }
    return found === text ? 'written' : 'refused';
  }
}

/** Keeps damaged text under the first free key, and tells if it is now safe. */
export async function copyAside(store: Store, key: string, text: string) {
  for (let copy = 1; ; copy++) {
    const asideKey = `${key}.damaged.${copy}`;
    const found = await tryRead(store, asideKey);
    if (found === null) {
      return (await tryWrite(store, asideKey, text)) === 'written';
    }
    if (found === text || found === UNREAD) {
      return found === text;
    }
  }
}
