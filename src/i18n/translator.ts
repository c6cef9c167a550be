// Hermes has no Intl.PluralRules, and i18next would silently use English rules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import english from '../assets/locales/en.json';
import {type Language, languages} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export async function loadTranslator(language: Language, locale: string) {
  const strings = await languages[language].load();
  const translator = createInstance();
  await translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: english},
      [language]: {translation: strings.default},
    },
    interpolation: {escapeValue: false, defaultVariables: {locale}},
  });
  return translator;
}
