import type {Sample} from '../athletics/types';

export type Unsubscribe = () => void;

export interface Clock {
  /** Monotonic ms: the clock of sensor stamps and tone times. */
  now(): number;
  /** Calls back once, and returns the way to call it off. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}

export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const ROUTES = ['speaker', 'wired', 'bluetooth', 'other'] as const;
export type Route = (typeof ROUTES)[number];

export interface AudioRoute {
  current(): Promise<Route>;
  /** Fires only when media moves to another output. */
  onChange(listener: (route: Route) => void): Unsubscribe;
}

export interface Loudness {
  /** Media volume, 0 to 1. */
  volume: number;
  /** Always false on iOS, which cannot read its silent switch. */
  silent: boolean;
}

export interface Accelerometer {
  isPresent(): Promise<boolean>;
  subscribe(
    onSample: (sample: Sample) => void,
    onError: () => void,
  ): Unsubscribe;
}

export interface SoundedTone {
  /** When the sound left the speaker, or null if the phone cannot vouch for it. */
  at: number | null;
  route: Route;
}

/** The starter tone on the path that can say when it was heard. */
export interface Tone {
  /** Opens the output and keeps it running, so that no tone waits for it. */
  warmUp(): Promise<void>;
  /**
   * Sounds the tone at a time on the clock, and resolves just after it has
   * sounded. Several may be pending. Rejects if it never sounded.
   */
  playAt(at: number): Promise<SoundedTone>;
  /** Calls off every pending tone and closes the output. */
  release(): void;
}

export type Cue = 'tone' | 'recall' | 'marks' | 'set';

/** Bundled sounds whose moment does not matter. */
export interface Cues {
  /** Resolves when the sound has ended or was stopped. */
  play(cue: Cue): Promise<void>;
  /** Also silences a sound that is still loading. */
  stop(): void;
}

export interface Voice {
  /** Whether an installed, offline voice speaks this language. */
  speaks(language: string): Promise<boolean>;
  /** Resolves when the line has ended or was stopped. */
  say(text: string, language: string): Promise<void>;
  /** Also silences a line that has not begun yet. */
  stop(): void;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileToSave {
  name: string;
  mimeType: string;
  /** The text in pieces, so that a large file is never one string. */
  parts: readonly string[];
}

/** The system's file dialog. */
export interface Files {
  /** Resolves false if the user backed out. */
  save(file: FileToSave): Promise<boolean>;
  /** Resolves null if the user backed out. */
  pick(): Promise<PickedFile | null>;
}

export interface System {
  /** The user's language tags, most preferred first. */
  languages(): string[];
  loudness(): Promise<Loudness>;
  /** Sets the color scheme of native UI: pickers, menus and file dialogs. */
  setColorScheme(mode: 'light' | 'dark' | 'system'): void;
  /** Holds the screen on until every holder has let go. */
  keepAwake(): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  /** Replaces the default action of Android's back button while subscribed. */
  onBackButton(listener: () => void): Unsubscribe;
  /** A call, an alarm or another app took the audio. */
  onAudioInterruption(listener: () => void): Unsubscribe;
}

export interface Device {
  clock: Clock;
  store: Store;
  audioRoute: AudioRoute;
  accelerometer: Accelerometer;
  tone: Tone;
  cues: Cues;
  voice: Voice;
  files: Files;
  system: System;
}
