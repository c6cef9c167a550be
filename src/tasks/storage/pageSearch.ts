import type {Reading} from './access';

/**
 * A new page is at most this far past one that is known to exist. A save steps
 * over a key that it cannot read, which may turn out to have held nothing, so
 * only this many absent keys in a row end a collection.
 */
export const REACH = 3;

export const pageKey = (name: string, index: number) =>
  index === 0 ? name : `${name}.${index}`;

export const withinReachOf = (index: number) =>
  Array.from({length: REACH}, (_, step) => index + step + 1);

/** The last page that is known to exist, or -1, in about 2·log₂(pages) reads. */
export async function findLastPage(
  read: (index: number) => Promise<Reading>,
  known: number,
): Promise<number> {
  const exists = async (index: number) =>
    typeof (await read(index)) === 'string';

  const ahead = await Promise.all(withinReachOf(known).map(exists));
  if (!ahead.includes(true)) {
    return known;
  }
  let last = known + 1 + ahead.lastIndexOf(true);
  let stride = 1;
  for (; await exists(last + stride); stride *= 2) {
    last += stride;
  }
  for (stride /= 2; stride >= 1; stride /= 2) {
    if (await exists(last + stride)) {
      last += stride;
    }
  }
  return findLastPage(read, last);
}
