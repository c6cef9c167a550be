import {TONE_LENGTH_MS} from '../../src/athletics/reaction';
import type {
  Clock,
  Cue,
  Cues,
  Route,
  Tone,
  Voice,
} from '../../src/device/types';
import {atTime} from '../../src/tasks/start/waiting';
import {createListeners} from './listeners';
import type {Settings, Sound} from './script';
import type {ScriptedBlocks} from './scriptedBlocks';

const LINE_MS = 400;
export const CUE_MS: Record<Cue, number> = {
  tone: TONE_LENGTH_MS,
  recall: 230,
  marks: 800,
  set: 400,
};
const LOG_LENGTH = 200;

const languageOf = (tag: string) => tag.split('-')[0];

export function createScriptedAudio(
  clock: Clock,
  settings: Settings,
  blocks: ScriptedBlocks,
  currentRoute: () => Route,
) {
  const sounded: Sound[] = [];
  const sounds = createListeners<Sound>();
  const toneRelease = createListeners();

  function sound(heard: Sound) {
    sounded.push(heard);
    sounded.splice(0, sounded.length - LOG_LENGTH);
    sounds.emit(heard);
  }

  function createChannel(of: 'voice' | 'cues') {
    const stops = createListeners();
    return {
      /** Resolves when stopped, or after `ms` if that is given. */
      occupy: (ms: number | null, onEnd?: () => void) =>
        new Promise<void>(resolve => {
          const cancel = ms === null ? null : clock.after(ms, end);
          const forget = stops.add(end);
          function end() {
            cancel?.();
            forget();
            onEnd?.();
            resolve();
          }
        }),
      stop() {
        stops.emit();
        sounds.emit({kind: 'stop', of, at: clock.now()});
      },
    };
  }

  const tone: Tone = {
    warmUp: async () => blocks.reset(),
    release: () => toneRelease.emit(),
    playAt: askedAt =>
      new Promise((resolve, reject) => {
        const at = Math.max(askedAt, clock.now()) + settings.toneLatencyMs;
        const callOffPush = blocks.expectTone(at);
        const cancel = atTime(clock, at, () => {
          forget();
          sound({kind: 'tone', at});
          resolve({
            at: settings.toneTimeKnown ? at : null,
            route: currentRoute(),
          });
        });
        const forget = toneRelease.add(() => {
          forget();
          cancel();
          callOffPush?.();
          sounds.emit({kind: 'toneCalledOff', at});
          reject(new Error('The tone was called off'));
        });
        sounds.emit({kind: 'toneScheduled', at});
      }),
  };

  const cueChannel = createChannel('cues');
  const cues: Cues = {
    stop: cueChannel.stop,
    play(cue) {
      const at = clock.now();
      const isCommand = cue === 'marks' || cue === 'set';
      const ended = cueChannel.occupy(
        CUE_MS[cue],
        isCommand ? blocks.hearCommand(at) : undefined,
      );
      sound({kind: 'cue', cue, at});
      return ended;
    },
  };

  const voiceChannel = createChannel('voice');
  const hasVoice = (language: string) =>
    settings.voiceLanguages?.map(languageOf).includes(languageOf(language)) ??
    true;
  const voice: Voice = {
    speaks: async language => hasVoice(language),
    stop: voiceChannel.stop,
    async say(text, language) {
      if (settings.voice === 'fails' || !hasVoice(language)) {
        throw new Error('Speech failed');
      }
      if (settings.voice === 'hangs') {
        return voiceChannel.occupy(null);
      }
      const at = clock.now();
      const ended = voiceChannel.occupy(LINE_MS, blocks.hearCommand(at));
      sound({kind: 'line', text, language, at});
      return ended;
    },
  };

  return {tone, cues, voice, sounded, onSound: sounds.add};
}
