import type {Voice as InstalledVoice} from 'react-native-tts';

// Engines use older or narrower codes for these.
const APP_LANGUAGE: Record<string, string> = {no: 'nb', in: 'id', cmn: 'zh'};
const CANTONESE_REGIONS = ['HK', 'MO'];
// iOS lists its joke voices (bells, whispers) and robotic ones among the rest.
const NOVELTY_ID = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function localeOf(voice: InstalledVoice) {
  const [code = '', ...rest] = voice.language.split('-');
  return {language: APP_LANGUAGE[code] ?? code, region: rest.pop() ?? ''};
}

function canSpeak(voice: InstalledVoice, wanted: string): boolean {
  const {language, region} = localeOf(voice);
  return (
    language === wanted &&
    !(language === 'zh' && CANTONESE_REGIONS.includes(region)) &&
    // The engine is another app, with network access of its own.
    !voice.networkConnectionRequired &&
    !voice.notInstalled
  );
}

/** The best offline voice: a natural one, in the user's accent, of the highest quality. */
export function chooseVoice(
  voices: InstalledVoice[],
  language: string,
  userRegion: string,
): InstalledVoice | undefined {
  const natural = (voice: InstalledVoice) => Number(!NOVELTY_ID.test(voice.id));
  const local = (voice: InstalledVoice) =>
    Number(localeOf(voice).region === userRegion);
  return voices
    .filter(voice => canSpeak(voice, language))
    .sort(
      (a, b) =>
        natural(b) - natural(a) || local(b) - local(a) || b.quality - a.quality,
    )[0];
}
