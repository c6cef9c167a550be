import {basename} from 'node:path';
import type {Language} from '../../src/i18n/languages';

/** Evaluates the modules again, as a cold start on Hermes does. */
async function loadWithoutPluralRules(language: Language) {
  jest.resetModules();
  Reflect.deleteProperty(Intl, 'PluralRules');
  const {loadTranslator} = await import('../../src/i18n/translator');
  return loadTranslator(language, language);
}

const getEvaluatedLocales = () =>
  Object.keys(require.cache)
    .filter(path => /assets[\\/]locales/.test(path))
    .map(path => basename(path, '.json'))
    .sort();

test.each<[Language, string[]]>([
  ['ru', ['1 миллисекунда', '2 миллисекунды', '5 миллисекунд']],
  ['pl', ['1 milisekunda', '2 milisekundy', '5 milisekund']],
])(
  '%s has its plurals for 1, 2 and 5 without Intl.PluralRules',
  async (language, expectedTexts) => {
    const {t} = await loadWithoutPluralRules(language);
    expect([1, 2, 5].map(count => t('voice.milliseconds', {count}))).toEqual(
      expectedTexts,
    );
  },
);

test.each<[Language, Language[]]>([
  ['en', ['en']],
  ['fi', ['en', 'fi']],
])('starting in %s evaluates only %j', async (language, expectedLocales) => {
  await loadWithoutPluralRules(language);
  expect(getEvaluatedLocales()).toEqual(expectedLocales);
});
