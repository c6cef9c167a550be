import {object} from 'yup';
import {
  convertMark,
  convertPoints,
  handCorrectionS,
} from '../../athletics/conversion';
import {nearestTable} from '../../athletics/relatedEvents';
import {getMarkRange, POINTS_RANGE} from '../../athletics/scoring';
import type {Sex} from '../../athletics/types';
import {requiredNumber} from '../../components/form/numberRule';
import type {Stamp} from '../../components/useSave';
import type {Wording} from '../../contexts/LanguageContext';
import type {RecordOf} from '../../tasks/records/schemas';
import {MARK_UNITS} from './markText';

export type Score = Omit<RecordOf<'conversion'>, keyof Stamp>;

/** Only the field being typed in is held; the other one is worked out. */
type Values = Required<Omit<Score, 'mark' | 'points'>> & {typed: string};

export const emptyForm = (sex: Sex): Values => ({
  eventKey: '100m',
  sex,
  venue: 'outdoor',
  handTimed: false,
  direction: 'toPoints',
  typed: '',
});

export type TableKey = Pick<Score, 'eventKey' | 'sex' | 'venue'>;

export const tableOf = ({eventKey, sex, venue}: TableKey) =>
  nearestTable(eventKey, sex, venue);

/** Keeps typed points when the event changes, but clears a typed mark. */
export function selectTable(values: Values, patch: Partial<TableKey>): Values {
  const next = {...values, ...patch};
  const isOtherEvent = tableOf(next).eventKey !== tableOf(values).eventKey;
  return isOtherEvent && values.direction === 'toPoints'
    ? {...next, typed: ''}
    : next;
}

export function scoringSchema(wording: Wording, values: Values) {
  const table = tableOf(values);
  const {unit} = table;
  return object({
    typed: requiredNumber(
      wording,
      values.direction === 'toMark'
        ? {range: POINTS_RANGE, unit: 'points', decimals: 0}
        : {
            range: getMarkRange(table),
            unit: MARK_UNITS[unit],
            decimals: unit === 'points' ? 0 : 2,
          },
    ),
  });
}

export function scoreOf(values: Values, typed: number): Score {
  const table = tableOf(values);
  const {eventKey, sex, venue} = table;
  const {direction} = values;
  const handTimed = values.handTimed && handCorrectionS(table) !== null;
  const convert = direction === 'toPoints' ? convertMark : convertPoints;
  const {mark, points} = convert(table, typed, handTimed);
  return {eventKey, sex, venue, mark, points, direction, handTimed};
}
