const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6] as const;

const language = (
  ownName: string,
  load: () => Promise<{default: object}>,
  weekStartsOn: 0 | 1 | 6 = MONDAY,
) => ({ownName, load, weekStartsOn});

/** All are in the bundle, but a file is evaluated only when it is loaded. */
export const languages = {
  en: language('English', () => import('../assets/locales/en.json')),
  ar: language('العربية', () => import('../assets/locales/ar.json'), SATURDAY),
  cs: language('Čeština', () => import('../assets/locales/cs.json')),
  da: language('Dansk', () => import('../assets/locales/da.json')),
  de: language('Deutsch', () => import('../assets/locales/de.json')),
  el: language('Ελληνικά', () => import('../assets/locales/el.json')),
  es: language('Español', () => import('../assets/locales/es.json')),
  fi: language('Suomi', () => import('../assets/locales/fi.json')),
  fr: language('Français', () => import('../assets/locales/fr.json')),
  hi: language('हिन्दी', () => import('../assets/locales/hi.json'), SUNDAY),
  hu: language('Magyar', () => import('../assets/locales/hu.json')),
  id: language(
    'Bahasa Indonesia',
    () => import('../assets/locales/id.json'),
    SUNDAY,
  ),
  it: language('Italiano', () => import('../assets/locales/it.json')),
  ja: language('日本語', () => import('../assets/locales/ja.json'), SUNDAY),
  ko: language('한국어', () => import('../assets/locales/ko.json'), SUNDAY),
  nb: language('Norsk bokmål', () => import('../assets/locales/nb.json')),
  nl: language('Nederlands', () => import('../assets/locales/nl.json')),
  pl: language('Polski', () => import('../assets/locales/pl.json')),
  pt: language('Português', () => import('../assets/locales/pt.json'), SUNDAY),
  ro: language('Română', () => import('../assets/locales/ro.json')),
  ru: language('Русский', () => import('../assets/locales/ru.json')),
  sv: language('Svenska', () => import('../assets/locales/sv.json')),
  sw: language('Kiswahili', () => import('../assets/locales/sw.json')),
  tr: language('Türkçe', () => import('../assets/locales/tr.json')),
  uk: language('Українська', () => import('../assets/locales/uk.json')),
  zh: language('简体中文', () => import('../assets/locales/zh.json')),
};

export type Language = keyof typeof languages;

export const LANGUAGES = Object.keys(languages) as Language[];

const otherTags: Record<string, Language> = {no: 'nb', nn: 'nb', in: 'id'};

/** The first of the user's languages that we have, or else English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  const matches = preferredTags.flatMap(tag => {
    const base = tag.toLowerCase().replace(/[-_].*/, '');
    return LANGUAGES.find(known => known === base) ?? otherTags[base] ?? [];
  });
  return matches[0] ?? 'en';
}

/** Adds the user's region, which decides between 19:30 and 7:30 PM. */
export function regionalTag(tag: Language, preferredTags: readonly string[]) {
  const regional = new RegExp(`^${tag}(?:-\\w{4})?(-[A-Z]{2})\\b`);
  const [region = ''] = preferredTags.flatMap(
    preferred => regional.exec(preferred)?.[1] ?? [],
  );
  return tag + region;
}

export const directionOf = (tag: Language): 'ltr' | 'rtl' =>
  tag === 'ar' ? 'rtl' : 'ltr';
