import type * as v from 'valibot';
import type {Store} from '../../device/types';
import {copyAside, tryRead, tryWrite, UNREAD, type Reading} from './access';
import type {Fields} from './format';
import {pageKey} from './pageSearch';
import {decodePage, encodePage} from './pageText';

export interface Identified {
  id: string;
}

/**
 * Only a `sound` page may be written. An `unrepaired` one was read, but its
 * damage or its second copies of rows could not be cleared yet.
 */
export type PageState = 'sound' | 'unread' | 'newer' | 'unrepaired';

export interface Page<Row> {
  readonly index: number;
  readonly state: PageState;
  readonly rows: readonly Row[];
  readonly extras: Fields;
}

export interface PagesOptions<Row> {
  store: Store;
  name: string;
  schema: v.GenericSchema<Row>;
  onChange(gone: readonly Row[], come: readonly Row[]): void;
  onDamage(): void;
}

const blankPage = (index: number, state: PageState): Page<never> => ({
  index,
  state,
  rows: [],
  extras: {},
});

function without<Row>(rows: readonly Row[], others: readonly Row[]) {
  const excluded = new Set(others);
  return rows.filter(row => !excluded.has(row));
}

/** What is known of each page of one collection, kept true to the store. */
export function createPages<Row extends Identified>(
  options: PagesOptions<Row>,
) {
  const {store, name, schema, onChange, onDamage} = options;
  const pages = new Map<number, Page<Row>>();
  // An id stays after its row is removed, so that no second copy revives it.
  const homes = new Map<string, number>();

  const at = (index: number): Page<Row> =>
    pages.get(index) ?? blankPage(index, 'unread');

  const read = (index: number) => tryRead(store, pageKey(name, index));

  function remember(page: Page<Row>) {
    const before = at(page.index).rows;
    const gone = without(before, page.rows);
    const come = without(page.rows, before);
    pages.set(page.index, page);
    come.forEach(row => homes.set(row.id, page.index));
    if (gone.length + come.length > 0) {
      onChange(gone, come);
    }
    return page;
  }

  /** A save cannot see into unloaded pages, so a repeat can leave a second copy. */
  function firstCopies(rows: readonly Row[], index: number) {
    const seen = new Set<string>();
    return rows.filter(
      ({id}) =>
        (homes.get(id) ?? index) === index && !seen.has(id) && seen.add(id),
    );
  }

  async function take(index: number, text: Reading): Promise<Page<Row>> {
    if (text === UNREAD) {
      return remember({...at(index), state: 'unread'});
    }
    if (text === null) {
      return remember(blankPage(index, 'sound'));
    }
    const found = decodePage(text, schema);
    if (found === 'newer') {
      return remember(blankPage(index, 'newer'));
    }
    const {damaged, extras} = found;
    const key = pageKey(name, index);
    const rows = firstCopies(found.rows, index);
    let sound = true;
    if (damaged) {
      onDamage();
      sound = await copyAside(store, key, text);
    }
    if (sound && (damaged || rows.length < found.rows.length)) {
      const repaired = encodePage(rows, extras);
      sound = (await tryWrite(store, key, repaired)) === 'written';
    }
    const state = sound ? 'sound' : 'unrepaired';
    return remember({index, state, rows, extras});
  }

  async function write(
    page: Page<Row>,
    rows: readonly Row[],
    text = encodePage(rows, page.extras),
  ) {
    const key = pageKey(name, page.index);
    if (page.state !== 'sound') {
      throw new Error(`"${key}" is ${page.state}, so it is left as it is`);
    }
    const outcome = await tryWrite(store, key, text);
    if (outcome === 'unknown') {
      remember({...page, state: 'unread'});
    }
    if (outcome !== 'written') {
      throw new Error(`Could not write "${key}"`);
    }
    remember({...page, rows});
  }

  return {
    read,
    take,
    write,
    /** The page, read again unless it is sound. */
    async load(index: number) {
      const page = at(index);
      return page.state === 'sound' ? page : take(index, await read(index));
    },
    /** The page as it was last seen, read only if it was never tried. */
    async peek(index: number) {
      return pages.get(index) ?? take(index, await read(index));
    },
    /** Every page that a read was tried for, in order. */
    tried: () => Array.from(pages.values()).sort((a, b) => a.index - b.index),
    /** The page that holds, or last held, the row. */
    homeOf(id: string) {
      const index = homes.get(id);
      return index === undefined ? undefined : at(index);
    },
  };
}
