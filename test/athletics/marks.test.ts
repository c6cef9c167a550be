import fc from 'fast-check';
import {
  clockParts,
  MAX_TYPED_LENGTH,
  parseNumber,
  parseTime,
  roundDownTo,
  roundTo,
  roundUpTo,
} from '../../src/athletics/marks';

const hundredths = fc.integer({min: 0, max: 24 * 360000});
const WIND = {decimals: 1, signed: true};
const FIELD = {decimals: 2};
const WHOLE = {decimals: 0};

describe('parseTime', () => {
  test.each([
    ['10.23', 10.23],
    ['10,23', 10.23],
    [' 10 , 2\u00a0', 10.2],
    ['48', 48],
    ['48.', 48],
    ['.5', 0.5],
    ['09.58', 9.58],
    ['105.20', 105.2],
    ['1:45.20', 105.2],
    ['1 : 45,2', 105.2],
    ['1:5.20', 65.2],
    ['1:08.04', 68.04],
    ['75:30', 4530],
    ['2:00:35', 7235],
    ['4:58:22.05', 17902.05],
    ['١٠٫٢٣', 10.23],
    ['۱:۴۵٫۲۰', 105.2],
    ['१०.२३', 10.23],
    ['１：４５．２０', 105.2],
    ['10。23', 10.23],
    ['\u200f\u206610.23\u2069', 10.23],
  ])('reads %j as %d s', (text, value) => {
    expect(parseTime(text)).toEqual({ok: true, value});
  });

  test.each(
    Object.entries({
      empty: ['', '  ', '\u200e'],
      too_long: ['1'.repeat(MAX_TYPED_LENGTH + 1)],
      not_a_number: [
        'abc',
        '.',
        '1e1',
        '0x10',
        'Infinity',
        '10.2s',
        '10²',
        '1:',
        ':45',
        '10..23',
        '+10.23',
      ],
      negative: ['-10.23', '−1:45.20'],
      too_many_decimals: ['10.234', '10.230', '1:45.201', '1,500'],
      ambiguous: [
        '10 23',
        '1.45.20',
        '1,45.20',
        '1 45.20',
        '1.5:20',
        '1:5',
        '1:045',
        '1:00:00:00',
      ],
      over_59: ['1:75.00', '1:60', '1:60:00'],
    }),
  )('refuses as %s: %j', (reason, texts) => {
    expect(texts.map(parseTime)).toEqual(
      texts.map(() => ({ok: false, reason})),
    );
  });

  test('reads back any clock time exactly, in any script', () => {
    const scripts = [
      'latn',
      'arab',
      'arabext',
      'deva',
      'beng',
      'thai',
      'mymr',
      'tamldec',
      'fullwide',
      'adlm',
    ];
    fc.assert(
      fc.property(hundredths, fc.constantFrom(...scripts), (total, script) => {
        const {hours, minutes, seconds} = clockParts(total / 100, 2);
        const write = (part: number, minimumFractionDigits = 0) =>
          part.toLocaleString(`en-u-nu-${script}`, {
            minimumIntegerDigits: 2,
            minimumFractionDigits,
          });
        const text = `${write(hours)}:${write(minutes)}:${write(seconds, 2)}`;
        expect(parseTime(text)).toEqual({ok: true, value: total / 100});
      }),
    );
  });

  test('any keystrokes give whole hundredths or a refusal', () => {
    const unit = fc.constantFrom(...'0123456789.,:- ');
    fc.assert(
      fc.property(fc.string({unit, maxLength: 8}), text => {
        const time = parseTime(text);
        fc.pre(time.ok);
        expect(String(time.value)).toMatch(/^\d+(\.\d\d?)?$/);
      }),
    );
  });
});

describe('parseNumber', () => {
  test.each([
    [
      WIND,
      -1.5,
      [
        '-1.5',
        '−1,5',
        '– 1.5',
        '—1.5',
        '－１．５',
        'ー1.5',
        '\u061c-١٫٥',
        '-1.50',
      ],
    ],
    [WIND, 2, ['2', '+2.0', '＋2', '+ 2,']],
    [WIND, 0, ['0', '-0', '−0.0', '+0', '±0.0']],
    [FIELD, 8.95, ['8.95', '8,95', ' 8 . 95 ', '٨٫٩٥']],
    [
      WHOLE,
      1500,
      [
        '1500',
        '1 500',
        '1\u202f500',
        '1,500',
        '1.500',
        "1'500",
        '1’500',
        '١٬٥٠٠',
        '1,500.0',
        '1.500,00',
      ],
    ],
    [WHOLE, 60, ['60', '60.0', '60,00', '060']],
  ])('reads %j as %d', (format, value, texts) => {
    for (const text of texts) {
      expect({text, ...parseNumber(text, format)}).toEqual({
        text,
        ok: true,
        value,
      });
    }
  });

  test.each([
    ['1.55', WIND, 'too_many_decimals'],
    ['1.500', WIND, 'too_many_decimals'],
    ['-', WIND, 'not_a_number'],
    ['--1', WIND, 'not_a_number'],
    ['±1.5', WIND, 'not_a_number'],
    ['1 5', WIND, 'ambiguous'],
    ['8.950', FIELD, 'too_many_decimals'],
    ['-8.95', FIELD, 'negative'],
    ['8:95', FIELD, 'ambiguous'],
    ['60.5', WHOLE, 'too_many_decimals'],
    ['0.500', WHOLE, 'too_many_decimals'],
    ['1.5000', WHOLE, 'too_many_decimals'],
    ['15 00', WHOLE, 'ambiguous'],
    ['1.500.0', WHOLE, 'ambiguous'],
    ['1.500.000.0', WHOLE, 'ambiguous'],
    ['', WHOLE, 'empty'],
  ])('refuses %j for %j as %s', (text, format, reason) => {
    expect(parseNumber(text, format)).toEqual({ok: false, reason});
  });

  test('reads back winds and whole numbers as each language writes them', () => {
    const locale = fc.constantFrom(
      'en',
      'de',
      'de-CH',
      'fr',
      'sv',
      'he',
      'ar-EG',
      'fa',
      'bn',
    );
    fc.assert(
      fc.property(
        locale,
        fc.integer({min: -100, max: 100}),
        fc.nat(20000),
        (tag, tenths, whole) => {
          const wind = tenths / 10;
          expect(parseNumber(wind.toLocaleString(tag), WIND)).toEqual({
            ok: true,
            value: wind,
          });
          expect(parseNumber(whole.toLocaleString(tag), WHOLE)).toEqual({
            ok: true,
            value: whole,
          });
        },
      ),
    );
  });
});

describe('rounding', () => {
  test.each([
    [13.285, 13.29],
    [1.005, 1.01],
    [-1.005, -1.01],
    [13.2849, 13.28],
    [-0.004, 0],
  ])('%d rounds to %d', (value, rounded) => {
    expect(roundTo(value, 2)).toBe(rounded);
  });

  test('every half goes up', () => {
    fc.assert(
      fc.property(hundredths, total => {
        expect(roundTo(total / 100 + 0.005, 2)).toBe((total + 1) / 100);
      }),
    );
  });

  test('the error of a float sum never moves a mark', () => {
    fc.assert(
      fc.property(hundredths, hundredths, (a, b) => {
        const sum = a / 100 + b / 100;
        expect(roundUpTo(sum, 2)).toBe((a + b) / 100);
        expect(roundDownTo(sum, 2)).toBe((a + b) / 100);
      }),
    );
  });

  test.each([
    [119.996, 2, 0, 2, 0],
    [3599.5, 0, 1, 0, 0],
    [105.2, 2, 0, 1, 45.2],
    [59.94, 1, 0, 0, 59.9],
  ])(
    'the clock for %d s at %d decimals is %d h %d min %d s',
    (totalS, decimals, hours, minutes, seconds) => {
      expect(clockParts(totalS, decimals)).toEqual({hours, minutes, seconds});
    },
  );
});
