import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {TFunction} from 'i18next';
import {clockParts, roundTo} from '../athletics/marks';
import {dateFormats} from '../i18n/dates';
import type {Language} from '../i18n/languages';
import {numberFormats} from '../i18n/numbers';

export type Unit = 'ms' | 's' | 'm' | 'mps' | 'hz' | 'points';

/** Stands where there is no number to show. */
export const NO_VALUE = '—';

const RTL_CHARACTER = /[\u0590-\u08ff]/;

const isolateDirection = (text: string) => `\u2068${text}\u2069`;

/** Joins with dots. In RTL text, a Latin name would otherwise capture the next number. */
export function joinFacts(...facts: (string | false | undefined)[]) {
  const parts = facts.filter((fact): fact is string => Boolean(fact));
  const hasRtlText = parts.some(part => RTL_CHARACTER.test(part));
  return (hasRtlText ? parts.map(isolateDirection) : parts).join(' · ');
}

/** Writes numbers, marks and days the way a language does. */
export function createFormat(language: Language, locale: string, t: TFunction) {
  const {digits, percent, inOrder} = numberFormats(language, locale);
  const dates = dateFormats(language, locale);

  const withSign =
    (plus: string, isolate = inOrder) =>
    (value: number, decimals = 0) => {
      const size = roundTo(Math.abs(value), decimals);
      const sign = value < 0 ? '−' : plus;
      const text = digits(size, decimals);
      return sign && size > 0 ? isolate(sign + text) : text;
    };
  const number = withSign('');
  const unit = (text: string, name: Unit) =>
    `${text}\u00a0${t(`units.${name}`)}`;

  function time(totalS: number, decimals = 2) {
    const {hours, minutes, seconds} = clockParts(totalS, decimals);
    if (hours === 0 && minutes === 0) {
      return digits(seconds, decimals);
    }
    const lead =
      hours > 0
        ? `${digits(hours, 0)}:${digits(minutes, 0, 2)}`
        : digits(minutes, 0);
    return `${lead}:${digits(seconds, decimals, 2)}`;
  }

  return {
    ...dates,
    percent,
    number,
    signed: withSign('+'),
    /** Signed, for a field: with no invisible marks to trip the caret. */
    typed: withSign('+', text => text),
    time,
    unit,
    ms: (value: number | null) =>
      value === null ? NO_VALUE : unit(number(value), 'ms'),
    seconds: (value: number, decimals = 2) =>
      unit(number(value, decimals), 's'),
    metres: (value: number) => unit(number(value), 'm'),
    plusMinus: (value: number) => inOrder(`±${number(value)}`),
    range: (from: string, to: string) =>
      inOrder(`${inOrder(from)}–${inOrder(to)}`),
    day(date: Date) {
      if (isToday(date)) {
        return t('common.today');
      }
      return isYesterday(date) ? t('common.yesterday') : dates.date(date);
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
