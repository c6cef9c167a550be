import * as v from 'valibot';
import {
  FORMAT,
  isNewer,
  MAX_VALUE_LENGTH,
  parseFields,
  type Fields,
} from './format';

/** Some fifty times a trial with its trace. */
export const MAX_ROW_LENGTH = 32_000;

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

/** JSON with a row on each line, so that damage costs only the lines it hits. */
export function encodePage(lines: readonly string[], extras: Fields) {
  const head = JSON.stringify({format: FORMAT, ...extras}).slice(0, -1);
  return `${head},"records":[\n${lines.join(ROW_SEPARATOR)}\n]}`;
}

/** Adds as many of the waiting rows as fit. Returns their count and the text. */
export function fillPage(
  {rows, extras}: {rows: readonly unknown[]; extras: Fields},
  waiting: readonly unknown[],
) {
  const lines = rows.map(encodeRow);
  let length = encodePage(lines, extras).length;
  for (const row of waiting) {
    const line = encodeRow(row);
    length += line.length + ROW_SEPARATOR.length;
    if (length > MAX_VALUE_LENGTH) {
      break;
    }
    lines.push(line);
  }
  return {taken: lines.length - rows.length, text: encodePage(lines, extras)};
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
