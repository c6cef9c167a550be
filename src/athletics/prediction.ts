import {roundTo} from './marks';
import {inRange} from './range';
import {accept, refuse, type Result} from './result';
import {
  likelyRange,
  outerExponent,
  typicalTimeS,
  type Performance,
} from './sprintCurve';
import type {Range, SprintModel} from './types';

export const KNOWN_DISTANCE_RANGE: Range = {min: 50, max: 400};
export const TARGET_DISTANCE_RANGE: Range = {min: 30, max: 600};
const EXPONENT_RANGE: Range = {min: 0.9, max: 1.3};

const STANDARD_DISTANCES_M = [30, 60, 100, 150, 200, 300, 400, 600];
const TRAINING_PERCENTS = [95, 90, 85, 80, 75, 70];
const CURVE_STEP_M = 10;

export type PredictionReason =
  | 'distance_out_of_range'
  | 'distances_out_of_order'
  | 'time_out_of_range'
  | 'target_out_of_range'
  | 'inconsistent';

/** A saved prediction has these fields too, so it can be passed as it is. */
export interface PredictionInput {
  d1M: number;
  t1S: number;
  d2M: number;
  t2S: number;
  targetM: number;
  model?: SprintModel;
}

export interface Prediction {
  paramA: number;
  paramB: number;
  predictedS: number;
  likely: Range | null;
}

/** In whole seconds, from well under the world record to a jog. */
export const sprintTimeRange = (distM: number): Range => ({
  min: Math.floor(0.8 * typicalTimeS(distM)),
  max: Math.ceil(3 * typicalTimeS(distM)),
});

/** Both models are t = a·x^b: x is the distance, or the typical time for it. */
function fit({d1M, t1S, d2M, t2S, model}: PredictionInput) {
  const onCurve = model !== 'power';
  const x = (distM: number) => (onCurve ? typicalTimeS(distM) : distM);
  const paramB = Math.log(t2S / t1S) / Math.log(x(d2M) / x(d1M));
  const paramA = t1S / x(d1M) ** paramB;

  const at = (distM: number): Performance => {
    const known =
      distM < d2M ? {distM: d1M, timeS: t1S} : {distM: d2M, timeS: t2S};
    const exponent =
      onCurve && !inRange(distM, {min: d1M, max: d2M})
        ? outerExponent(paramB, known)
        : paramB;
    return {
      distM,
      timeS: known.timeS * (x(distM) / x(known.distM)) ** exponent,
    };
  };
  return {onCurve, paramA, paramB, at};
}

function brokenLimit({d1M, t1S, d2M, t2S, targetM}: PredictionInput) {
  if (![d1M, d2M].every(distM => inRange(distM, KNOWN_DISTANCE_RANGE))) {
    return 'distance_out_of_range';
  }
  if (d1M >= d2M) {
    return 'distances_out_of_order';
  }
  if (
    !inRange(t1S, sprintTimeRange(d1M)) ||
    !inRange(t2S, sprintTimeRange(d2M))
  ) {
    return 'time_out_of_range';
  }
  return inRange(targetM, TARGET_DISTANCE_RANGE) ? null : 'target_out_of_range';
}

const reachOf = ({d1M, d2M, targetM}: PredictionInput) =>
  Math.min(
    ...[d1M, d2M].map(distM => Math.max(distM / targetM, targetM / distM)),
  );

/** Times are unrounded. */
export function predictSprint(
  input: PredictionInput,
): Result<Prediction, PredictionReason> {
  const limit = brokenLimit(input);
  if (limit) {
    return refuse(limit);
  }
  const {onCurve, paramA, paramB, at} = fit(input);
  if (!inRange(paramB, EXPONENT_RANGE)) {
    return refuse('inconsistent');
  }
  const predictedS = at(input.targetM).timeS;
  const likely = onCurve ? likelyRange(predictedS, reachOf(input)) : null;
  return accept({paramA, paramB, predictedS, likely});
}

/** The line to draw from 30 to 600 m, through both inputs and the target. */
export function curvePoints(input: PredictionInput): Performance[] {
  const {min, max} = TARGET_DISTANCE_RANGE;
  const distances = new Set([input.d1M, input.d2M, input.targetM]);
  for (let distM = min; distM <= max; distM += CURVE_STEP_M) {
    distances.add(distM);
  }
  return Array.from(distances)
    .sort((a, b) => a - b)
    .map(fit(input).at);
}

export const standardTimes = (input: PredictionInput): Performance[] =>
  STANDARD_DISTANCES_M.map(fit(input).at);

/**
 * Times at a share of the predicted speed. They start from the time as it is
 * shown, so that a coach's own division gives the same figures.
 */
export const trainingTimes = (predictedS: number) =>
  TRAINING_PERCENTS.map(percent => ({
    percent,
    timeS: roundTo((roundTo(predictedS, 2) * 100) / percent, 2),
  }));
