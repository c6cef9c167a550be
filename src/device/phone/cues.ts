import Sound from 'react-native-sound';
import type {Cues} from '../types';
import {clock} from './clock';
import {createPlaybacks, type Playback} from './playbacks';

const END_OVERDUE_MS = 1000;

const playbacks = createPlaybacks();

function playLoaded(sound: Sound, playback: Playback) {
  // Releasing also stops it. On iOS, any route change replays an unreleased sound.
  playback.onEnd(() => sound.release());
  if (playback.hasEnded) {
    return;
  }
  // iOS pauses a sound for a call or an unplugged cable, and reports no end.
  const dueMs = sound.getDuration() * 1000 + END_OVERDUE_MS;
  playback.onEnd(clock.after(dueMs, () => playback.end()));
  sound.play(played =>
    playback.end(played ? undefined : new Error('The sound did not play')),
  );
}

export const cues: Cues = {
  play: cue =>
    playbacks.start(playback => {
      const sound = new Sound(`cue_${cue}.wav`, Sound.MAIN_BUNDLE, error => {
        if (error) {
          playback.end(new Error('The sound did not load'));
        } else {
          playLoaded(sound, playback);
        }
      });
    }),
  stop: playbacks.endAll,
};
