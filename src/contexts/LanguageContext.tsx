import type {i18n, TFunction} from 'i18next';
import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  directionOf,
  type Language,
  matchLanguage,
  regionalTag,
} from '../i18n/languages';
import {loadTranslator} from '../i18n/translator';
import {selectShownSettings} from '../state/settings';
import {useAppSelector} from '../state/store';
import {useDevice} from './DeviceContext';
import {createFormat, type Format} from './format';
import {useRequired} from './required';

export interface Wording {
  t: TFunction;
  format: Format;
}

interface LanguageInUse extends Wording {
  language: Language;
  direction: 'ltr' | 'rtl';
  /** Words for the voice: in this language, then English as the stand-by. */
  spoken(compose: (t: TFunction) => string): {text: string; language: string}[];
}

interface Loaded {
  language: Language;
  locale: string;
  translator: i18n;
}

const LanguageContext = createContext<LanguageInUse | null>(null);

export const useLanguage = () => useRequired(LanguageContext);

function LoadedLanguage({
  language,
  locale,
  translator,
  children,
}: PropsWithChildren<Loaded>) {
  const {t} = useTranslation(undefined, {i18n: translator});
  const value = useMemo<LanguageInUse>(
    () => ({
      t,
      language,
      format: createFormat(language, locale, t),
      direction: directionOf(language),
      spoken: compose =>
        [...new Set([language, 'en'])].map(tag => ({
          text: compose(translator.getFixedT(tag)),
          language: tag,
        })),
    }),
    [t, language, locale, translator],
  );
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

/** Shows nothing until the first language is in, so no other one flashes. */
export function LanguageProvider({children}: PropsWithChildren) {
  const {system} = useDevice();
  const chosen = useAppSelector(state => selectShownSettings(state).locale);
  const language = chosen ?? matchLanguage(system.languages());
  const locale = regionalTag(language, system.languages());
  const [loaded, setLoaded] = useState<Loaded | null>(null);

  useEffect(() => {
    let wanted = true;
    loadTranslator(language, locale).then(
      translator => wanted && setLoaded({language, locale, translator}),
    );
    return () => {
      wanted = false;
    };
  }, [language, locale]);

  return loaded && <LoadedLanguage {...loaded}>{children}</LoadedLanguage>;
}
