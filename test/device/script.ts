import type {Sample} from '../../src/athletics/types';
import type {Cue, Loudness, Route, Unsubscribe} from '../../src/device/types';

/** `at` is on the device's clock: for a tone, the moment that it is to sound. */
export type Sound = {at: number} & (
  | {kind: 'toneScheduled' | 'toneCalledOff' | 'tone'}
  | {kind: 'cue'; cue: Cue}
  | {kind: 'line'; text: string; language: string}
  | {kind: 'stop'; of: 'voice' | 'cues'}
);

/** Plain values, to be changed at any time. */
export interface Settings {
  /** After each tone, calibration's included. Negative is ahead of it. */
  pushOffAfterMs: number | null;
  /** From the start of the "Set" line or beep. */
  moveInHoldAfterMs: number | null;
  sampleRateHz: number;
  sensorPresent: boolean;
  /** Added to every stamp, as by a sensor on another clock. */
  stampShiftMs: number;
  toneTimeKnown: boolean;
  /** How long after the time asked for a tone leaves the speaker. */
  toneLatencyMs: number;
  loudness: Loudness;
  voice: 'speaks' | 'fails' | 'hangs';
  /** Those with an offline voice, matched by language alone. Null is all. */
  voiceLanguages: string[] | null;
  /** The user's languages. */
  languages: string[];
  files: {
    saved: {name: string; mimeType: string; text: string}[];
    /** False is a user who backs out of the save dialog. */
    acceptsSave: boolean;
    /** The text of the file that is picked. Null is a user who backs out. */
    nextPick: string | null;
  };
}

export interface Script extends Settings {
  pushOffNow(): void;
  /** Plays in place of the push-off in each start; `at` is ms after the tone. */
  replay(recording: readonly Sample[] | null): void;
  setRoute(route: Route): void;
  /** Holds samples back while timers go on, then delivers them in one burst. */
  stall(ms: number): void;
  background(): void;
  interrupt(): void;
  pressBackButton(): void;
  /** The latest tones, cues and lines that really sounded, oldest first. */
  sounded: Sound[];
  onSound(listener: (sound: Sound) => void): Unsubscribe;
  /** What the app holds at this moment. */
  live(): {listeners: number; sensors: number; keepAwake: number};
}

export const defaultSettings = (): Settings => ({
  pushOffAfterMs: null,
  moveInHoldAfterMs: null,
  sampleRateHz: 200,
  sensorPresent: true,
  stampShiftMs: 0,
  toneTimeKnown: true,
  toneLatencyMs: 0,
  loudness: {volume: 0.8, silent: false},
  voice: 'speaks',
  voiceLanguages: null,
  languages: ['en-US'],
  files: {saved: [], acceptsSave: true, nextPick: null},
});
