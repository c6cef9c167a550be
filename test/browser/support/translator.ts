import {createInstance} from 'i18next';
import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

const LOCALES_DIRECTORY = join(__dirname, '../../../src/assets/locales');

export const LANGUAGE_TAGS = readdirSync(LOCALES_DIRECTORY).map(fileName =>
  basename(fileName, '.json'),
);

/** Returns `t` for one locale file, so that a test can find translated labels. */
export function createTranslator(languageTag: string) {
  const json = readFileSync(
    join(LOCALES_DIRECTORY, `${languageTag}.json`),
    'utf8',
  );
  return createInstance().init({
    lng: languageTag,
    resources: {[languageTag]: {translation: JSON.parse(json)}},
    interpolation: {escapeValue: false},
  });
}
