import {stillFrom, watchHold} from './hold';
import {
  BASELINE_MS,
  baselineBefore,
  CONFIRM_G,
  distance,
  motionOf,
} from './motion';
import {findOnset, LINK_MS} from './onset';
import {
  allowedGap,
  between,
  BLIND_MS,
  longestGap,
  MIN_RATE_HZ,
  rateOf,
  record,
  type Recording,
} from './stamps';
import type {
  FalseStartReason,
  Range,
  Sample,
  StartState,
  UntimedReason,
} from './types';

export const ELITE_MS: Range = {min: 100, max: 180};
export const TONE_LENGTH_MS = 60;
export const LISTEN_MS = 1500;

/** The speaker shakes the sensor for this long after the tone has ended. */
export const RING_OUT_MS = 20;

/** Stamps this far from the tone are not late: they count from elsewhere. */
const OTHER_CLOCK_MS = 120_000;

export type Band = 'false_start' | 'elite' | 'slow';

export interface Start {
  samples: readonly Sample[];
  /** When the "Set" command began. */
  setAt: number;
  toneAt: number;
  toneLengthMs: number;
  offsetMs: number;
}

export interface Judgement {
  state: StartState;
  motionAt: number | null;
  /** To 0.1 ms, and negative for movement before the tone. */
  rawMs: number | null;
  /** Whole ms, and null for movement before the tone. */
  reactionMs: number | null;
  reason?: FalseStartReason | UntimedReason;
  sampleRateHz?: number;
}

const NO_TIMES = {motionAt: null, rawMs: null, reactionMs: null};

export function bandOf(reactionMs: number): Band {
  const shown = Math.round(reactionMs);
  if (shown < ELITE_MS.min) {
    return 'false_start';
  }
  return shown <= ELITE_MS.max ? 'elite' : 'slow';
}

/** Halves go up wherever the clock's zero lies, and the result is never −0. */
export const roundMs = (ms: number, stepsPerMs = 1) =>
  Math.floor(ms * stepsPerMs + 0.5001) / stepsPerMs;

export const untimed = (reason: UntimedReason): Judgement => ({
  state: 'suppressed',
  ...NO_TIMES,
  reason,
});

/** The test for a sample that confirms a start, given those up to the tone. */
export function confirmsStart(samples: readonly Sample[], toneAt: number) {
  const baseline = baselineBefore(samples, toneAt);
  return (sample: Sample) =>
    sample.at >= toneAt &&
    sample.at <= toneAt + LISTEN_MS &&
    distance(sample, baseline) > CONFIRM_G;
}

function judgeOnset(onsetAt: number, {toneAt, offsetMs}: Start): Judgement {
  const rawMs = roundMs(onsetAt - toneAt, 10);
  const times = {motionAt: toneAt + rawMs, rawMs, reactionMs: null};
  if (onsetAt < toneAt) {
    return {state: 'false_start', ...times, reason: 'moved_in_hold'};
  }
  const reactionMs = roundMs(rawMs - offsetMs);
  return bandOf(reactionMs) === 'false_start'
    ? {state: 'false_start', ...times, reactionMs, reason: 'too_quick'}
    : {state: 'valid', ...times, reactionMs};
}

function onsetOf(confirmedAt: number, start: Start): number {
  const {samples, setAt, toneAt, toneLengthMs} = start;
  const restUntil = Math.min(confirmedAt, toneAt);
  return findOnset(motionOf(samples, baselineBefore(samples, restUntil)), {
    confirmedAt,
    restUntil,
    notBefore: stillFrom(setAt, toneAt),
    legalFrom: toneAt + ELITE_MS.min,
    isShaken: at => at >= toneAt && at <= toneAt + toneLengthMs + RING_OUT_MS,
  });
}

/** `forgivenAt` is the last movement of the rise into "set", if there was one. */
function judgeAfterTone(start: Start, forgivenAt: number | null): Judgement {
  const {samples, setAt, toneAt} = start;
  const isBlindUntil = (at: number) =>
    longestGap(samples, toneAt - BASELINE_MS, toneAt) > BASELINE_MS / 2 ||
    longestGap(samples, toneAt, at) > BLIND_MS;

  const push = samples.find(confirmsStart(samples, toneAt));
  if (push) {
    const onsetAt = onsetOf(push.at, start);
    const seenAt = (samples.find(({at}) => at > onsetAt) ?? push).at;
    return isBlindUntil(seenAt) ||
      longestGap(samples, onsetAt - LINK_MS, seenAt) >
        allowedGap(between(samples, setAt, toneAt))
      ? untimed('sensor_gap')
      : judgeOnset(onsetAt, start);
  }
  if (isBlindUntil(toneAt + LISTEN_MS)) {
    return untimed('sensor_gap');
  }
  return forgivenAt === null
    ? {state: 'no_motion', ...NO_TIMES}
    : {...judgeOnset(onsetOf(forgivenAt, start), start), reason: 'left_early'};
}

function judgeUsable(start: Start): Judgement {
  const {samples, setAt, toneAt} = start;
  const hold = watchHold(setAt, toneAt);
  const breach = samples.find(hold.isBrokenBy);
  const sampleRateHz = rateOf(between(samples, setAt, breach?.at ?? toneAt));
  if (Number.isNaN(sampleRateHz)) {
    const near = samples.some(({at}) => Math.abs(at - toneAt) < OTHER_CLOCK_MS);
    return untimed(near ? 'sensor_gap' : 'sensor_clock');
  }
  if (sampleRateHz < MIN_RATE_HZ) {
    return {...untimed('low_rate'), sampleRateHz};
  }
  const movedAt = hold.movedAt();
  const judgement =
    breach && movedAt !== null
      ? judgeOnset(onsetOf(movedAt, start), start)
      : judgeAfterTone(start, movedAt);
  return {...judgement, sampleRateHz};
}

/**
 * The verdict on one start. No sample after the one that decides it changes
 * it, so a recording may end during the push-off.
 */
export function judgeStart(start: Start): Judgement {
  const recording: Recording = {samples: [], wentBack: false};
  start.samples.forEach(sample => record(recording, sample));
  if (recording.samples.length === 0) {
    return untimed('no_sensor');
  }
  const judgement = judgeUsable({...start, samples: recording.samples});
  return recording.wentBack && judgement.state === 'suppressed'
    ? untimed('sensor_clock')
    : judgement;
}
