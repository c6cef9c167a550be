import {mixed} from 'yup';
import {parseNumber, parseTime} from '../../athletics/marks';
import {inRange} from '../../athletics/range';
import {toAsciiNumber} from '../../athletics/typedText';
import type {Range} from '../../athletics/types';
import type {Unit} from '../../contexts/format';
import type {Wording} from '../../contexts/LanguageContext';
import {UNFINISHED} from './useForm';

export interface Quantity {
  range: Range;
  /** Seconds are read as a time: ss.cc, m:ss.cc or h:mm:ss. */
  unit: Unit;
  decimals: number;
}

/** Up to here athletes think in seconds: 75.00, not 1:15.00. */
const PLAIN_SECONDS_MAX = 200;

export function limitsOf({format}: Wording, {range, unit, decimals}: Quantity) {
  if (unit === 's' && range.max > PLAIN_SECONDS_MAX) {
    return {min: format.time(range.min), max: format.time(range.max, 0)};
  }
  const write = range.min < 0 ? format.signed : format.number;
  return {
    min: write(range.min, decimals),
    max: format.unit(write(range.max, decimals), unit),
  };
}

/** "4" on the way to 48.00, or "1:4" on the way to 1:45.20. */
function mayStillBecomeValid(text: string, {min, max}: Range) {
  const typed = toAsciiNumber(text);
  return /^\d+$/.test(typed)
    ? Number(typed) < min && Number(typed) * 10 <= max
    : /^[+-]?[.,]?$|^\d+(:\d\d)?:\d?$/.test(typed);
}

/** Turns typed text into a number, or into an error that names the cause. */
export function optionalNumber(wording: Wording, quantity: Quantity) {
  const {t} = wording;
  const {range, unit, decimals} = quantity;
  const parse = (text: string) =>
    unit === 's'
      ? parseTime(text)
      : parseNumber(text, {decimals, signed: true});

  function explain(text: string) {
    const parsed = parse(text);
    const limits = t('input.range', limitsOf(wording, quantity));
    if (parsed.ok || parsed.reason === 'negative') {
      return limits;
    }
    switch (parsed.reason) {
      case 'too_many_decimals':
        return decimals === 0
          ? t('input.wholeNumber')
          : t('input.decimals', {count: decimals});
      case 'over_59':
        return t('input.over59');
      case 'ambiguous':
        return unit === 's'
          ? t('input.ambiguousTime', {
              short: wording.format.time(10.23),
              long: wording.format.time(105.2),
            })
          : t('input.ambiguous');
      default:
        return `${t('input.notANumber')} ${limits}`;
    }
  }

  return mixed<number>()
    .transform((text: string) => {
      const parsed = parse(text);
      if (parsed.ok) {
        return parsed.value;
      }
      return parsed.reason === 'empty' ? undefined : NaN;
    })
    .test(
      (value, {originalValue: text, createError}) =>
        value === undefined ||
        inRange(value, range) ||
        createError({
          message: explain(text),
          type: mayStillBecomeValid(text, range) ? UNFINISHED : 'number',
        }),
    );
}

export const requiredNumber = (wording: Wording, quantity: Quantity) =>
  optionalNumber(wording, quantity).required(() =>
    wording.t('input.range', limitsOf(wording, quantity)),
  );
