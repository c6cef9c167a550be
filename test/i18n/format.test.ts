import fc from 'fast-check';
import {parseTime} from '../../src/athletics/marks';
import {createFormat} from '../../src/contexts/format';
import {type Language, LANGUAGES} from '../../src/i18n/languages';
import {loadTranslator} from '../../src/i18n/translator';

async function loadFormat(language: Language, locale: string = language) {
  const {t} = await loadTranslator(language, locale);
  return createFormat(language, locale, t);
}

test.each<[Language, string, string, string]>([
  ['en', 'en-US', '10.23', '1:45.20'],
  ['de', 'de-DE', '10,23', '1:45,20'],
  ['ar', 'ar-EG', '١٠٫٢٣', '١:٤٥٫٢٠'],
])('%s (%s) writes %s and %s', async (language, locale, number, time) => {
  const format = await loadFormat(language, locale);
  expect(format.number(10.23, 2)).toBe(number);
  expect(format.time(105.2)).toBe(time);
});

test('a number keeps its trailing zeros', async () => {
  const format = await loadFormat('en');
  expect(format.unit(format.number(2, 2), 'm')).toBe('2.00\u00a0m');
});

test.each([
  [9.996, '10.00'],
  [59.996, '1:00.00'],
  [119.996, '2:00.00'],
  [3599.996, '1:00:00.00'],
])('rounding %d s carries to %s', async (seconds, expectedText) => {
  expect((await loadFormat('en')).time(seconds)).toBe(expectedText);
});

test.each([
  [0.5, '+0.50'],
  [-0.5, '−0.50'],
  [-0.004, '0.00'],
])('a difference of %d is %s', async (value, expectedText) => {
  expect((await loadFormat('en')).signed(value, 2)).toBe(expectedText);
});

test('Arabic isolates a signed number as left-to-right text', async () => {
  const format = await loadFormat('ar', 'ar-EG');
  expect(format.signed(-1.5, 1)).toBe('\u2066−١٫٥\u2069');
});

test.each<[Language, string, string]>([
  ['en', 'en-US', 'March 5, 2026'],
  ['en', 'en-GB', '5 March 2026'],
  ['de', 'de-DE', '5. März 2026'],
  ['ja', 'ja-JP', '2026年3月5日'],
])('%s (%s) writes a date as %s', async (language, locale, expectedText) => {
  const format = await loadFormat(language, locale);
  expect(format.date(new Date(2026, 2, 5))).toBe(expectedText);
});

test('a time written in any language parses back to its value', async () => {
  const formats = await Promise.all([
    ...LANGUAGES.map(language => loadFormat(language)),
    loadFormat('ar', 'ar-EG'),
  ]);
  fc.assert(
    fc.property(fc.integer({min: 1, max: 2_000_000}), hundredths => {
      const value = hundredths / 100;
      for (const format of formats) {
        expect(parseTime(format.time(value))).toEqual({ok: true, value});
      }
    }),
  );
});
