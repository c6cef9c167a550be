import type {Reading} from './access';
import {
  createPages,
  type Identified,
  type Page,
  type PagesOptions,
  type PageState,
} from './pages';
import {findLastPage, REACH, withinReachOf} from './pageSearch';
import {encodePage, fillPage, storable} from './pageText';

/** Returns the row itself to leave it, another to replace it, null to drop it. */
export type Edit<Row> = (row: Row) => Row | null;

export type Collection<Row extends Identified> = ReturnType<
  typeof createCollection<Row>
>;

/**
 * Rows of one kind, in numbered pages that load from the last to the first.
 * The caller runs one operation at a time.
 */
export function createCollection<Row extends Identified>(
  options: PagesOptions<Row>,
) {
  const {name, schema} = options;
  const pages = createPages(options);
  /** The last page that is known to exist. */
  let last = -1;
  let endIsCertain = false;
  /** Indexes that wait for their first read, the newest at the end. */
  const unloaded: number[] = [];
  /** Spares the next save from encoding the whole page again. */
  let appended: {rows: readonly Row[]; text: string} | undefined;

  async function findEnd() {
    if (endIsCertain) {
      return;
    }
    const readings = new Map<number, Promise<Reading>>();
    const readOnce = (index: number) => {
      const reading = readings.get(index) ?? pages.read(index);
      readings.set(index, reading);
      return reading;
    };
    const known = last;
    last = await findLastPage(readOnce, known);
    for (let index = known + 1; index < last; index++) {
      unloaded.push(index);
    }
    const end = [...(last > known ? [last] : []), ...withinReachOf(last)];
    for (const index of end) {
      await pages.take(index, await readOnce(index));
    }
    endIsCertain = pages
      .tried()
      .every(page => page.index <= last || page.state === 'sound');
  }

  async function loadOlderPage() {
    const index = unloaded.pop();
    if (index !== undefined) {
      await pages.load(index);
    }
  }

  const rows = () => pages.tried().flatMap(page => page.rows);

  const hasPage = (state: PageState) =>
    pages.tried().some(page => page.state === state);

  const holds = (id: string) =>
    pages.homeOf(id)?.rows.some(row => row.id === id) ?? false;

  const assertStorable = (row: Row) => storable(schema, row);

  async function retry() {
    await findEnd();
    for (const {index, state} of pages.tried().reverse()) {
      if (state !== 'sound' && index <= last) {
        await pages.load(index);
      }
    }
  }

  const textOf = (page: Page<Row>) =>
    page.rows === appended?.rows
      ? appended.text
      : encodePage(page.rows, page.extras);

  async function append(fresh: Row[]) {
    let waiting = fresh;
    for (let index = Math.max(last, 0); waiting.length > 0; index++) {
      if (index > last + REACH) {
        throw new Error(`No page of "${name}" can be written safely`);
      }
      const page = await (index > last ? pages.peek : pages.load)(index);
      // Reading a page again can show that an earlier attempt had landed.
      waiting = waiting.filter(row => !holds(row.id));
      const {taken, text} = fillPage(textOf(page), waiting);
      if (page.state === 'sound' && taken > 0) {
        appended = {rows: page.rows.concat(waiting.splice(0, taken)), text};
        endIsCertain &&= index === last;
        await pages.write(page, appended.rows, text);
        last = Math.max(last, index);
      } else if (page.rows.length > 0) {
        last = Math.max(last, index);
      }
    }
  }

  async function editPage(page: Page<Row>, edit: Edit<Row>) {
    const edited = page.rows.map(edit);
    const changed = edited.filter((row, place) => row !== page.rows[place]);
    if (changed.length > 0) {
      changed.filter(row => row !== null).forEach(assertStorable);
      // An emptied page stays: removing its key could hide the pages after it.
      await pages.write(
        page,
        edited.filter(row => row !== null),
      );
    }
  }

  /** The row's page as the store has it now. Rejects if that is in doubt. */
  async function confirmedHome(id: string) {
    const home = pages.homeOf(id);
    const page = home && (await pages.load(home.index));
    if (page?.state === 'unread') {
      throw new Error(`A page of "${name}" cannot be read`);
    }
    return holds(id) ? page : undefined;
  }

  return {
    rows,
    holds,
    hasPage,
    retry,
    loadOlderPage,
    pagesToLoad: () => unloaded.length,

    /** Loads pages from the end until this many rows are in, or all are. */
    async loadNewest(count: number) {
      await findEnd();
      while (unloaded.length > 0 && rows().length < count) {
        await loadOlderPage();
      }
    },

    /** Appends the rows whose ids are new. */
    async add(candidates: readonly Row[]) {
      candidates.forEach(assertStorable);
      await findEnd();
      const fresh = new Map<string, Row>();
      for (const row of candidates) {
        const isHere = pages.homeOf(row.id) && (await confirmedHome(row.id));
        if (!isHere && !fresh.has(row.id)) {
          fresh.set(row.id, row);
        }
      }
      await append(Array.from(fresh.values()));
    },

    /** Resolves false if no loaded page holds the row. */
    async editOne(id: string, edit: Edit<Row>) {
      // A page that failed earlier may hold a second copy.
      await retry();
      const page = await confirmedHome(id);
      if (page) {
        await editPage(page, row => (row.id === id ? edit(row) : row));
      }
      return page !== undefined;
    },

    async editAll(edit: Edit<Row>) {
      await retry();
      for (const page of pages.tried()) {
        await editPage(page, edit);
      }
    },
  };
}
