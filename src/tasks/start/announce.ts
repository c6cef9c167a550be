import type {Device} from '../../device/types';
import {openOutput} from './output';
import {supervise} from './run';
import {command, type Commands, type Line, playCue, speak} from './sounds';
import {sleepUntil} from './waiting';

const SOUND_TEST_PAUSE_MS = 700;

/** Speaks a line if the phone can. Never rejects, and always ends. */
export async function announce(device: Device, line: Line): Promise<void> {
  await speak({device, clock: device.clock, act: async say => say()}, line);
}

/** Plays both commands and then the tone, so that the user can set the volume. */
export function runSoundTest(device: Device, lines: Commands) {
  return supervise(device, async run => {
    await openOutput(run).isOpen;
    for (const name of ['marks', 'set'] as const) {
      await command(run, lines, name);
      await sleepUntil(run.clock, run.clock.now() + SOUND_TEST_PAUSE_MS);
    }
    await playCue(run, 'tone');
    return {completed: true};
  });
}
