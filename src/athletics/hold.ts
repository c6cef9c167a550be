import {
  BASELINE_MS,
  baselineBefore,
  CONFIRM_G,
  distance,
  type Vector,
} from './motion';
import {between} from './stamps';
import type {Sample} from './types';

/** Athletes shake the blocks for up to 1.64 s as they rise into "set". */
const RISE_MS = 1700;
const STILL_BEFORE_TONE_MS = 300;

/** Medians are too slow to take for every sample. */
const BASELINE_REFRESH_MS = 100;

/** Stillness that separates one movement from the next. */
const PAUSE_MS = 300;

/** From this moment on the athlete must be still. */
export const stillFrom = (setAt: number, toneAt: number) =>
  Math.min(setAt + RISE_MS, toneAt - STILL_BEFORE_TONE_MS);

export interface HoldWatch {
  /** Takes each sample in turn; true if the athlete has now broken the hold. */
  isBrokenBy(sample: Sample): boolean;
  /** When the latest movement, forgiven or not, first passed 0.15 g. */
  movedAt(): number | null;
}

/** Works sample by sample, so that a live start can be recalled at once. */
export function watchHold(setAt: number, toneAt: number): HoldWatch {
  const stillAt = stillFrom(setAt, toneAt);
  let trailing: Sample[] = [];
  let baseline: Vector | undefined;
  let refreshAt = setAt;
  let settled: Sample | undefined;
  let unsettled = false;
  let movedAt: number | null = null;
  let lastMotionAt = -Infinity;

  return {
    movedAt: () => movedAt,
    isBrokenBy(sample) {
      const {at} = sample;
      trailing.push(sample);
      if (at < setAt || at >= toneAt) {
        return false;
      }
      if (!baseline || at >= refreshAt) {
        trailing = between(trailing, at - BASELINE_MS, Infinity);
        baseline = baselineBefore(trailing, at);
        refreshAt = at + BASELINE_REFRESH_MS;
      }
      if (distance(sample, baseline) > CONFIRM_G) {
        movedAt = at - lastMotionAt > PAUSE_MS ? at : movedAt;
        lastMotionAt = at;
      }
      // The median trails a rise that tilted the phone, and makes a still
      // phone look moved. So the reading itself must also have changed.
      if (!settled || at <= stillAt) {
        settled = sample;
      } else if (distance(sample, settled) > CONFIRM_G) {
        unsettled = true;
      }
      return unsettled && lastMotionAt > stillAt;
    },
  };
}
