import {formatISO9075} from 'date-fns/formatISO9075';
import Papa from 'papaparse';
import {HURDLE_COUNT} from '../../athletics/hurdles';
import type {Clock, FileToSave} from '../../device/types';
import {
  momentOf,
  RECORD_KINDS,
  recordSchemas,
  type Athlete,
  type Entry,
  type RecordOf,
} from '../records/schemas';
import type {Fields} from '../storage/format';
import {inSlices, type OnProgress} from '../storage/slices';
import {datedFileName} from './fileName';

export interface CsvOptions {
  clock: Clock;
  onProgress?: OnProgress;
  /** Writes 10,5 for 10.5, and semicolons between the cells. */
  decimalComma: boolean;
}

interface Column {
  header: string;
  pick(record: Fields & Partial<RecordOf<'plan'>>): unknown;
}

const NEWLINE = '\r\n';
const LEADING_HEADERS = ['tool', 'localTime', 'athlete'];
const TRAILING_FIELDS = ['id', 'athleteId'];

// A negative number with a decimal comma reaches the library as a string.
const FORMULA = /^(?!-\d+(,\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const READ_AS_VALUE = /^([-+.,($€£]*\d[\d\s.,:/%)e+-]*|true|false)$/i;

const numbered = (
  name: string,
  length: number,
  valueAt: (record: Partial<RecordOf<'plan'>>, index: number) => unknown,
): Column[] =>
  Array.from({length}, (_, index) => ({
    header: `${name}${index + 1}`,
    pick: record => valueAt(record, index),
  }));

/** Every other field of a schema is one column under its own name. */
const SPECIAL_FIELDS: Record<string, Column[]> = {
  trace: [],
  rows: (['splitS', 'cumS'] as const).flatMap(name =>
    numbered(name, HURDLE_COUNT, ({rows}, index) => rows?.[index]?.[name]),
  ),
  actualS: numbered(
    'actualS',
    HURDLE_COUNT + 1,
    ({actualS}, index) => actualS?.[index],
  ),
};

function columnsFor(entries: readonly Entry[]): Column[] {
  const kinds = new Set(entries.map(entry => entry.kind));
  const fields = RECORD_KINDS.filter(kind => kinds.has(kind))
    .flatMap(kind => Object.keys(recordSchemas[kind].entries))
    .filter(field => !TRAILING_FIELDS.includes(field));
  return [...new Set(fields), ...TRAILING_FIELDS].flatMap(
    field => SPECIAL_FIELDS[field] ?? {header: field, pick: row => row[field]},
  );
}

/** Keeps a name such as 007 or 3/4 from turning into a number or a date. */
const asText = (name: string) => (READ_AS_VALUE.test(name) ? `'${name}` : name);

export async function exportCsv(
  entries: readonly Entry[],
  athletes: readonly Athlete[],
  {decimalComma, ...pace}: CsvOptions,
): Promise<FileToSave> {
  const names = new Map<string | null, string>(
    athletes.map(({id, name}) => [id, asText(name)]),
  );
  const columns = columnsFor(entries);

  function cell(value: unknown) {
    if (typeof value !== 'number') {
      return value;
    }
    const rounded = Number(value.toFixed(6));
    return decimalComma ? String(rounded).replace('.', ',') : rounded;
  }
  const rowOf = (entry: Entry) => [
    entry.kind,
    formatISO9075(new Date(momentOf(entry))),
    names.get(entry.record.athleteId),
    ...columns.map(column => cell(column.pick(entry.record))),
  ];
  const lines = (rows: unknown[][]) =>
    Papa.unparse(rows, {
      delimiter: decimalComma ? ';' : ',',
      newline: NEWLINE,
      escapeFormulae: FORMULA,
      // Import dialogs often split at commas, semicolons and tabs alike.
      quotes: (value, column) =>
        LEADING_HEADERS[column] === 'athlete' && /[,;\t]/.test(value),
    }) + NEWLINE;

  const headers = [...LEADING_HEADERS, ...columns.map(({header}) => header)];
  const parts = [Papa.BYTE_ORDER_MARK + lines([headers])];
  await inSlices(entries, pace, slice => {
    parts.push(lines(slice.map(rowOf)));
  });
  return {name: datedFileName('history', 'csv'), mimeType: 'text/csv', parts};
}
