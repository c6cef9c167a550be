import {accept, refuse, type Result} from './result';
import {toAsciiNumber} from './typedText';

export type ParseReason =
  | 'empty'
  | 'too_long'
  | 'not_a_number'
  | 'negative'
  | 'too_many_decimals'
  /** Groups of digits with several readings: "10 23", "1.45.20", "1:5". */
  | 'ambiguous'
  /** Minutes or seconds of 60 or more after a colon: "1:75.00". */
  | 'over_59';

export type Parsed = Result<number, ParseReason>;

export interface NumberFormat {
  decimals: number;
  signed?: boolean;
}

export const MAX_TYPED_LENGTH = 64;
const MAX_DECIMALS = 2;

const PLAIN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const CLOCK = /^(?:(\d+):)?(\d+):(\d\d(?:[.,]\d*)?|\d[.,]\d*)$/;
const THOUSANDS = /^[1-9]\d{0,2}([ .,'])\d{3}(?:\1\d{3})*(?!\d|\1)/;
const DIGIT_GROUPS = /^\d+(?:[ .,':]\d+)+$/;
// Result lists print a calm as ±0.0.
const SIGN = /^(?:[+-]|±(?=[0.,]+$))/;

// Far above a double's error at these sizes, and far below any real digit.
const FLOAT_SLACK = 1e-7;

const withoutMinusZero = (value: number) => (value === 0 ? 0 : value);

/** Halves go away from zero, also where a double falls just short of one. */
export function roundTo(value: number, decimals: number) {
  const scale = 10 ** decimals;
  const steps = Math.round(Math.abs(value) * scale + FLOAT_SLACK);
  return withoutMinusZero((Math.sign(value) * steps) / scale);
}

export function roundDownTo(value: number, decimals: number) {
  const scale = 10 ** decimals;
  return Math.floor(value * scale + FLOAT_SLACK) / scale;
}

export const roundUpTo = (value: number, decimals: number) =>
  withoutMinusZero(-roundDownTo(-value, decimals));

/** Rounds before it splits, so that 119.996 s is 2:00.00 and not 1:60.00. */
export function clockParts(totalS: number, decimals: number) {
  const roundedS = roundTo(totalS, decimals);
  return {
    hours: Math.floor(roundedS / 3600),
    minutes: Math.floor(roundedS / 60) % 60,
    seconds: roundTo(roundedS % 60, decimals),
  };
}

function parseTyped(text: string, parse: (ascii: string) => Parsed): Parsed {
  if (text.length > MAX_TYPED_LENGTH) {
    return refuse('too_long');
  }
  const ascii = toAsciiNumber(text);
  return ascii === '' ? refuse('empty') : parse(ascii);
}

function parsePlain(ascii: string, decimals: number): Parsed {
  const match = PLAIN.exec(ascii);
  if (!match) {
    return refuse(DIGIT_GROUPS.test(ascii) ? 'ambiguous' : 'not_a_number');
  }
  const [, whole, fraction = ''] = match;
  const losesDigits = /[1-9]/.test(fraction.slice(decimals));
  return losesDigits || fraction.length > MAX_DECIMALS
    ? refuse('too_many_decimals')
    : accept(Number(`${whole}.${fraction}`));
}

/** Reads ss.cc, m:ss.cc or h:mm:ss.cc as seconds. */
export const parseTime = (text: string): Parsed =>
  parseTyped(text, ascii => {
    if (/^-\d/.test(ascii)) {
      return refuse('negative');
    }
    const match = CLOCK.exec(ascii);
    if (!match) {
      return parsePlain(ascii, MAX_DECIMALS);
    }
    const [, hours, minutes, secondsText = ''] = match;
    const seconds = parsePlain(secondsText, MAX_DECIMALS);
    if (!seconds.ok) {
      return seconds;
    }
    if (seconds.value >= 60 || (hours !== undefined && Number(minutes) >= 60)) {
      return refuse('over_59');
    }
    const totalMinutes = Number(hours ?? 0) * 60 + Number(minutes);
    return accept(roundTo(totalMinutes * 60 + seconds.value, MAX_DECIMALS));
  });

/**
 * Reads a wind, a field mark or a whole number. Only a whole number may group
 * its thousands: there "1.500" has no other reading.
 */
export const parseNumber = (
  text: string,
  {decimals, signed = false}: NumberFormat,
): Parsed =>
  parseTyped(text, ascii => {
    const digits = ascii.replace(SIGN, '');
    const size = parsePlain(
      decimals === 0
        ? digits.replace(THOUSANDS, grouped => grouped.replace(/\D/g, ''))
        : digits,
      decimals,
    );
    if (!size.ok || size.value === 0 || !ascii.startsWith('-')) {
      return size;
    }
    return signed ? accept(-size.value) : refuse('negative');
  });
