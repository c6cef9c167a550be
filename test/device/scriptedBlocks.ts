import {
  BASELINE_MS,
  baselineBefore,
  type Vector,
} from '../../src/athletics/motion';
import {intervalOf} from '../../src/athletics/stamps';
import type {Sample} from '../../src/athletics/types';
import type {Settings} from './script';

const FLAT: Vector = {x: 0, y: 0, z: 1};
const NOISE_G = 0.002;

/** Short enough to die away between two calibration beats. */
const PUSH_MS = 280;
const REPLAY_FADE_MS = 40;

/** A sharp knock and then the drive, in g. */
function pushStrength(ms: number): number {
  if (ms < 0 || ms >= PUSH_MS) {
    return 0;
  }
  const drive = Math.sin((Math.PI * ms) / PUSH_MS) ** 2;
  return 0.4 * Math.exp(-ms / 50) + drive * (1.1 + 0.3 * Math.sin(ms / 7));
}

/** What a phone on the blocks feels, as the scripted athlete hears each sound. */
export function createScriptedBlocks(settings: Settings) {
  let pushes: {at: number}[] = [];
  let recording: readonly Sample[] | null = null;
  let recordedIntervalMs = NaN;
  let rest = FLAT;
  let playing: readonly Sample[] = [];
  let command: {at: number; isSounding: boolean} | null = null;

  function push(at: number) {
    const added = {at};
    pushes.push(added);
    return () => {
      pushes = pushes.filter(other => other !== added);
    };
  }

  function restingSample(at: number): Sample {
    // A recording ends during the push-off, so its last reading fades out.
    const last = playing[playing.length - 1];
    const fade =
      last && at > last.at ? Math.exp((last.at - at) / REPLAY_FADE_MS) : 0;
    const read = (axis: keyof Vector, pace: number) =>
      rest[axis] +
      fade * ((last ?? rest)[axis] - rest[axis]) +
      NOISE_G * Math.sin(at * pace);
    return {at, x: read('x', 0.9), y: read('y', 1.7), z: read('z', 2.3)};
  }

  function withPushes(resting: Sample): Sample {
    const sample = {...resting};
    pushes = pushes.filter(({at}) => sample.at < at + PUSH_MS);
    for (const {at} of pushes) {
      const ms = sample.at - at;
      sample.x += pushStrength(ms) * Math.cos(ms / 9);
      sample.y += pushStrength(ms) * Math.sin(ms / 9);
    }
    return sample;
  }

  const holdMoveAt = () =>
    command && settings.moveInHoldAfterMs !== null
      ? command.at + settings.moveInHoldAfterMs
      : null;

  return {
    push,

    replay(next: readonly Sample[] | null) {
      const first = next?.[0];
      recording = next;
      recordedIntervalMs = intervalOf(next ?? []);
      rest = first ? baselineBefore(next, first.at + BASELINE_MS) : FLAT;
    },

    /** A new run: whatever was said or planned before is not part of it. */
    reset() {
      command = null;
      playing = [];
      pushes = [];
    },

    /** A line or a beep began. Returns the way to say that it has ended. */
    hearCommand(at: number) {
      const heard = {at, isSounding: true};
      command = heard;
      return () => {
        heard.isSounding = false;
      };
    },

    /** Plans the answer to a tone, and returns the way to call off its push. */
    expectTone(toneAt: number): (() => void) | null {
      const moveAt = holdMoveAt();
      const isStart = command !== null;
      command = null;
      if (moveAt !== null) {
        push(moveAt);
      }
      if (isStart && recording) {
        playing = recording.map(each => ({...each, at: toneAt + each.at}));
        return null;
      }
      const {pushOffAfterMs} = settings;
      return pushOffAfterMs === null ? null : push(toneAt + pushOffAfterMs);
    },

    /**
     * "Set" is known, in any language, as the command that a tone follows. So
     * while a command sounds, samples that its movement would touch must wait.
     */
    knownUntil: () => (command?.isSounding ? holdMoveAt() : null) ?? Infinity,

    sampleAfter(lastAt: number): Sample {
      const at = lastAt + (recordedIntervalMs || 1000 / settings.sampleRateHz);
      const recorded = playing.find(sample => sample.at > lastAt);
      const isDue = recorded && (recorded !== playing[0] || recorded.at <= at);
      return withPushes(isDue ? recorded : restingSample(at));
    },
  };
}

export type ScriptedBlocks = ReturnType<typeof createScriptedBlocks>;
