import {Platform} from 'react-native';
import {getCountry} from 'react-native-localize';
import Tts, {type TtsEvent, type TtsEvents} from 'react-native-tts';
import type {Voice} from '../types';
import {createPlaybacks, type Playback} from './playbacks';
import {chooseVoice} from './voiceChoice';

const lines = createPlaybacks();

// Android is slow to list and to load voices, so `say` reuses what `speaks` found.
const voiceIds = new Map<string, string | undefined>();
let loadedVoiceId: string | undefined;

async function findVoiceId(language: string) {
  const voices = await Tts.getInitStatus().then(
    () => Tts.voices(),
    () => [],
  );
  const id = chooseVoice(voices, language, getCountry())?.id;
  voiceIds.set(language, id);
  return id;
}

async function loadVoice(language: string) {
  const id = voiceIds.get(language) ?? (await findVoiceId(language));
  if (id === undefined) {
    throw new Error(`No offline voice speaks ${language}`);
  }
  if (id !== loadedVoiceId) {
    loadedVoiceId = undefined;
    await Tts.setDefaultVoice(id);
    loadedVoiceId = id;
  }
}

async function speak(text: string, language: string, line: Playback) {
  await loadVoice(language);
  if (line.hasEnded) {
    return;
  }
  // The library's types hide that this is a promise, which an event may overtake.
  const queued = Promise.resolve(Tts.speak(text)).catch(line.end);
  function on(name: TtsEvents, handle: () => void) {
    const subscription = Tts.addListener(name, async (event: TtsEvent) => {
      if (event.utteranceId === (await queued)) {
        handle();
      }
    });
    line.onEnd(() => subscription.remove());
  }

  // Ids repeat, so an end before our start belongs to an earlier, stopped line.
  let hasBegun = false;
  const endIfBegun = () => hasBegun && line.end();
  on('tts-start', () => (hasBegun = true));
  on('tts-finish', endIfBegun);
  on('tts-cancel', endIfBegun);
  // iOS has no such event, and logs an error if asked for it.
  if (Platform.OS === 'android') {
    on('tts-error', () => line.end(new Error('The speech engine failed')));
  }
}

export const voice: Voice = {
  speaks: async language => (await findVoiceId(language)) !== undefined,
  say: (text, language) =>
    lines.start(line => speak(text, language, line).catch(line.end)),
  stop() {
    lines.endAll();
    // It is refused only when there is no engine, and so nothing to stop.
    Tts.stop(false).catch(() => {});
  },
};
