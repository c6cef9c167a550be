import type {Clock, Unsubscribe} from '../../device/types';

const GRACE_TURNS = 4;
const GRACE_TURN_MS = 250;

export const atTime = (clock: Clock, at: number, callback: () => void) =>
  clock.after(Math.max(0, at - clock.now()), callback);

export const sleepUntil = (clock: Clock, at: number) =>
  new Promise<void>(resolve => atTime(clock, at, resolve));

/**
 * The promise's value, or undefined a second after it was due. That second is
 * several timers long, because after a stall timers fire ahead of the events
 * that queued up, and those must have their turn.
 */
export function unlessOverdue<Value>(
  clock: Clock,
  dueAt: number,
  promise: Promise<Value>,
): Promise<Value | undefined> {
  let cancel: Unsubscribe;
  const overdue = new Promise<undefined>(resolve => {
    const wait = (turns: number) => {
      if (turns === 0) {
        resolve(undefined);
      } else {
        cancel = clock.after(GRACE_TURN_MS, () => wait(turns - 1));
      }
    };
    cancel = atTime(clock, dueAt, () => wait(GRACE_TURNS));
  });
  return Promise.race([promise, overdue]).finally(() => cancel());
}
