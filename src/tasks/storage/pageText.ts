import * as v from 'valibot';
import {
  FORMAT,
  isNewer,
  MAX_VALUE_LENGTH,
  parseFields,
  type Fields,
} from './format';

/** Some fifty times a trial with its trace. */
const MAX_ROW_LENGTH = 32_000;

export const ROW_SEPARATOR = ',\n';

export const encodeRow = (row: unknown) => JSON.stringify(row);

/** The row itself. Throws unless it would fit a page and be read back. */
export function storable<Row>(schema: v.GenericSchema<Row>, row: unknown): Row {
  v.assert(schema, row);
  if (encodeRow(row).length > MAX_ROW_LENGTH) {
    throw new Error(`A record may have ${MAX_ROW_LENGTH} characters at most`);
  }
  return row;
}

const PAGE_END = '\n]}';

/** JSON with a row on each line, so that damage costs only the lines it hits. */
export function encodePage(rows: readonly unknown[], extras: Fields) {
  const head = JSON.stringify({format: FORMAT, ...extras}).slice(0, -1);
  const lines = rows.map(encodeRow).join(ROW_SEPARATOR);
  return `${head},"records":[\n${lines}${PAGE_END}`;
}

/** Extends the text from `encodePage` by as many of the waiting rows as fit. */
export function fillPage(text: string, waiting: readonly unknown[]) {
  let body = text.slice(0, -PAGE_END.length);
  const wasEmpty = body.endsWith('\n');
  let taken = 0;
  for (const row of waiting) {
    const line =
      (wasEmpty && taken === 0 ? '' : ROW_SEPARATOR) + encodeRow(row);
    if (body.length + line.length + PAGE_END.length > MAX_VALUE_LENGTH) {
      break;
    }
    body += line;
    taken++;
  }
  return {taken, text: body + PAGE_END};
}

function salvage(text: string): Fields {
  return {
    format: Number(/^\{"format":(\d+)/.exec(text)?.[1]),
    records: text.split('\n').map(line => parseFields(line.replace(/,$/, ''))),
  };
}

export function decodePage<Row>(text: string, schema: v.GenericSchema<Row>) {
  const whole = parseFields(text);
  const envelope = whole ?? salvage(text);
  if (isNewer(envelope)) {
    return 'newer';
  }
  const {format, records, ...extras} = envelope;
  const listed = Array.isArray(records);
  const found = (listed ? records : salvage(text).records) as unknown[];
  // The stored objects themselves are kept, with any fields of later releases.
  const rows = found.filter(row => v.is(schema, row));
  const intact =
    whole && listed && format === FORMAT && rows.length === found.length;
  return {rows, extras: listed ? extras : {}, damaged: !intact};
}
