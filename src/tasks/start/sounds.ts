import type {Cue} from '../../device/types';
import type {Run} from './run';
import {unlessOverdue} from './waiting';

/** The same words in several languages, in order of preference. */
export type Line = readonly {text: string; language: string}[];

export interface Commands {
  marks: Line;
  set: Line;
}

const SOUND_DUE_MS = 1500;
const DUE_MS_PER_CHARACTER = 100;

type Speaker = Pick<Run, 'device' | 'clock' | 'act'>;

/** When the line began, or null if it had no voice, failed or never ended. */
export async function speak(
  {device: {voice}, clock, act}: Speaker,
  line: Line,
): Promise<number | null> {
  let isOverdue = false;
  async function sayFirstSpoken() {
    for (const {text, language} of line) {
      if ((await voice.speaks(language)) && !isOverdue) {
        const beganAt = clock.now();
        await act(() => voice.say(text, language));
        return beganAt;
      }
    }
    return null;
  }

  const characters = Math.max(0, ...line.map(({text}) => text.length));
  const beganAt = await unlessOverdue(
    clock,
    clock.now() + SOUND_DUE_MS + characters * DUE_MS_PER_CHARACTER,
    sayFirstSpoken().catch(() => null),
  );
  isOverdue = true;
  return beganAt ?? null;
}

/** Like `speak`, but a line that was given up on cannot be heard later. */
export async function speakOrSilence(run: Run, line: Line) {
  const beganAt = await speak(run, line);
  if (beganAt === null) {
    await run.act(() => run.device.voice.stop());
  }
  return beganAt;
}

/** Plays a cue to its end, and gives the time at which it began. */
export async function playCue(
  run: Run,
  cue: Cue,
  onError: () => unknown = run.failToSound,
): Promise<number> {
  const beganAt = run.clock.now();
  await unlessOverdue(
    run.clock,
    beganAt + SOUND_DUE_MS,
    run.act(() => run.device.cues.play(cue)).catch(onError),
  );
  return beganAt;
}

/** A playback error does not abort the run, because the verdict is already known. */
export const playRecall = (run: Run) => playCue(run, 'recall', () => {});

/** Speaks a command, or else beeps it, and gives the time at which it began. */
export async function command(
  run: Run,
  lines: Commands,
  name: keyof Commands,
): Promise<number> {
  return (await speakOrSilence(run, lines[name])) ?? playCue(run, name);
}
