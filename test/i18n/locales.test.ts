import english from '../../src/assets/locales/en.json';
import {languages, LANGUAGES} from '../../src/i18n/languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (text = '') => (text.match(/{{.*?}}/g) ?? []).sort();

const source = new Map(flatten(english));

test('there are 26 languages, each under a name of its own', () => {
  expect(new Set(LANGUAGES.map(tag => languages[tag].ownName)).size).toBe(26);
});

describe.each(LANGUAGES)('language %s', language => {
  const rules = new Intl.PluralRules(language);
  let strings: [string, string][];
  beforeAll(async () => {
    strings = flatten((await languages[language].load()).default);
  });

  test('has every key and plural form, and nothing else', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const needed = [...source.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect(strings.map(([key]) => key).sort()).toEqual(
      [...new Set(needed)].sort(),
    );
  });

  test('keeps every placeholder, and leaves no text empty', () => {
    const counts = Array.from({length: 200}, (_, count) => count);
    // A form that stands for a single number may spell that number out.
    const meansOneNumber = (key: string) =>
      counts.filter(count => key.endsWith(`_${rules.select(count)}`)).length ===
      1;

    const faulty = strings.filter(([key, text]) => {
      const wanted = placeholders(source.get(key.replace(PLURAL, '_other')));
      const found = placeholders(text);
      const spelledOut = found.length === 0 && meansOneNumber(key);
      return !text.trim() || (!spelledOut && `${found}` !== `${wanted}`);
    });
    expect(faulty).toEqual([]);
  });

  if (language !== 'en') {
    test('leaves no sentence or start command in English', () => {
      const untranslated = strings.filter(
        ([key, text]) =>
          text === source.get(key) &&
          (/^voice\.(marks|set)/.test(key) || /[a-z]\.$/.test(text)),
      );
      expect(untranslated).toEqual([]);
    });
  }
});
