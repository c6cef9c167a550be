import {toAsciiNumber} from '../athletics/typedText';

const plain = (text: string) =>
  toAsciiNumber(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/×/g, 'x');

/** Ignores case, accents and spaces, so "4x100m" finds 4 × 100 m. */
export function searchBy<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
) {
  const wanted = plain(query);
  return wanted
    ? items.filter(item => plain(textOf(item)).includes(wanted))
    : items;
}
