import type {Clock} from '../../device/types';

/** Told how much of the work is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const SLICE_LENGTH = 1000;

/** Lets waiting taps and paints go first. */
export const giveWay = (clock: Clock) =>
  new Promise<void>(resolve => clock.after(0, resolve));

export async function inSlices<Item>(
  items: readonly Item[],
  {clock, onProgress}: {clock: Clock; onProgress?: OnProgress},
  work: (slice: Item[]) => void | Promise<void>,
) {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await giveWay(clock);
    }
    await work(items.slice(start, start + SLICE_LENGTH));
  }
  onProgress?.(1);
}
