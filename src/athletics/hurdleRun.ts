import {segmentsOf, type HurdlePlan} from './hurdles';
import {roundTo} from './marks';
import {inRange} from './range';
import {accept, refuse} from './result';
import type {Range} from './types';

/** From a stretch with a fall in it to faster than any hurdler has run. */
const RUN_SPEED_RANGE: Range = {min: 2, max: 12};

/** Two presses of a stopwatch, each good to about a tenth. */
const TIMING_NOISE_S = 0.15;

export type RunReason = 'out_of_order' | 'impossible';

/** Seconds against the plan: positive is slower. */
export interface RunMark {
  gapS: number;
  /** The part of the gap that arose since the previous time taken. */
  segmentGapS: number;
}

/** Hurdle numbers, with 0 for the start and 11 for the finish. */
export interface Stretch {
  from: number;
  to: number;
}

export interface RunComparison {
  marks: (RunMark | null)[];
  brokeAt: Stretch | null;
}

export type RunResult =
  | {ok: true; value: RunComparison}
  | {ok: false; reason: RunReason; index: number};

/** `actualS` holds ten touchdowns and the finish, null where none was taken. */
export function compareRun(
  plan: HurdlePlan,
  actualS: readonly (number | null)[],
): RunResult {
  const marks: (RunMark | null)[] = [];
  let brokeAt: Stretch | null = null;
  let worstLossS = 0;
  let previous = {hurdle: 0, distM: 0, timeS: 0, gapS: 0};

  for (const [index, {distM, cumS}] of segmentsOf(plan).entries()) {
    const timeS = actualS[index] ?? null;
    if (timeS === null) {
      marks.push(null);
      continue;
    }
    if (previous.hurdle > 0 && timeS <= previous.timeS) {
      return {...refuse('out_of_order'), index};
    }
    const speedMs = (distM - previous.distM) / (timeS - previous.timeS);
    if (!inRange(speedMs, RUN_SPEED_RANGE)) {
      return {...refuse('impossible'), index};
    }

    const hurdle = index + 1;
    const gapS = roundTo(timeS - cumS, 2);
    const segmentGapS = roundTo(gapS - previous.gapS, 2);
    const lossPerHurdleS = segmentGapS / (hurdle - previous.hurdle);
    if (segmentGapS > TIMING_NOISE_S && lossPerHurdleS > worstLossS) {
      worstLossS = lossPerHurdleS;
      brokeAt = {from: previous.hurdle, to: hurdle};
    }
    marks.push({gapS, segmentGapS});
    previous = {hurdle, distM, timeS, gapS};
  }
  return accept({marks, brokeAt});
}
