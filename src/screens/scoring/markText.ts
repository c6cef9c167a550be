import {markDecimals} from '../../athletics/conversion';
import type {ScoringTable} from '../../athletics/scoring';
import type {Format} from '../../contexts/format';

export const MARK_UNITS = {time: 's', distance: 'm', points: 'points'} as const;

/** A performance as it is typed: 10.23, 1:45.20, 7.96 or 8000. */
export const markText = (
  format: Format,
  table: ScoringTable,
  mark: number,
  handTimed?: boolean,
) =>
  (table.unit === 'time' ? format.time : format.number)(
    mark,
    markDecimals(table, handTimed),
  );

/** As it is read: a time speaks for itself, the others carry their unit. */
export const markWithUnit: typeof markText = (format, table, ...mark) => {
  const text = markText(format, table, ...mark);
  return table.unit === 'time'
    ? text
    : format.unit(text, MARK_UNITS[table.unit]);
};
