import {pressButton} from './actions';
import type {TestApp} from './app';

/** When each phase begins, in ms after Start, with the harness's preferences. */
export const PHASE_MS = {
  placing: 0,
  marks: 3000,
  set: 8400,
  tone: 10_805,
  listening: 10_860,
};

/** Long enough for any start to reach its verdict. */
export const START_DURATION_MS = 13_000;

/** Runs one start to its result. With null, the athlete does not move. */
export async function runStart(
  app: TestApp,
  reactionMs: number | null,
  buttonName = 'Start',
) {
  app.script.pushOffAfterMs = reactionMs;
  await pressButton(buttonName);
  await app.advanceTime(START_DURATION_MS);
}

/** What has sounded so far: spoken text, "[tone]" or "[<name> cue]". */
export const getSounds = ({script}: TestApp) =>
  script.sounded.map(sound => {
    if (sound.kind === 'line') {
      return sound.text;
    }
    return sound.kind === 'cue' ? `[${sound.cue} cue]` : `[${sound.kind}]`;
  });
