import {baselineBefore, CONFIRM_G, motionOf, STIR_G} from './motion';
import {RING_OUT_MS, roundMs, TONE_LENGTH_MS} from './reaction';
import {allowedGap, between} from './stamps';
import {median} from './statistics';
import type {Range, Sample} from './types';

export const OFFSET_MS: Range = {min: -50, max: 200};
const TAP_MS: Range = {min: 0, max: 300};
export const TAPS_NEEDED = 5;
export const COUNT_IN_BEATS = 4;
export const BEAT_MS = 600;

/** A tap up to this long after a tone is its own; a later one is the next's. */
export const BEAT_ENDS_MS = 400;

/** A larger median is more likely the finger than the phone. */
const LIKELY_OFFSET_MS = 30;

const EARLY_TAPS_FOR_NO_DELAY = 3;
const FRUITLESS_BEATS = 8;

/** The stillness that tells a new tap from the ringing of the last. */
const STILL_MS = 100;

export type Tap =
  {kind: 'accepted' | 'early' | 'late'; ms: number} | {kind: 'missed'};

export type TapVerdict =
  | {
      verdict: 'good' | 'doubtful' | 'refused';
      offsetMs: number;
      samples: number[];
    }
  | {verdict: 'no_delay'; offsetMs: 0; samples: number[]}
  | {verdict: 'no_taps'};

const motionAround = (
  samples: readonly Sample[],
  toneAt: number,
  {min, max}: Range,
) =>
  motionOf(
    between(samples, toneAt + min, toneAt + max),
    baselineBefore(samples, toneAt),
  );

/**
 * The motion that counts as a tap. Taps on a table are weak and fall while the
 * speaker sounds, so it is twice the shake of a tone that nobody tapped on.
 */
export function tapThreshold(
  samples: readonly Sample[],
  untappedToneAt: number,
): number {
  const shake = motionAround(samples, untappedToneAt, {
    min: 0,
    max: TONE_LENGTH_MS + RING_OUT_MS,
  });
  return Math.min(CONFIRM_G, Math.max(STIR_G, ...shake.map(({g}) => 2 * g)));
}

function tapAt(ms: number): Tap {
  if (ms < TAP_MS.min) {
    return {kind: 'early', ms};
  }
  return {kind: ms > TAP_MS.max ? 'late' : 'accepted', ms};
}

/** The tap that belongs to one tone, in whole ms after it. */
export function timeTap(
  samples: readonly Sample[],
  toneAt: number,
  thresholdG: number,
): Tap {
  const beatBeginsMs = BEAT_ENDS_MS - BEAT_MS;
  let previousAt = -Infinity;
  let movedAt = -Infinity;
  for (const {at, g} of motionAround(samples, toneAt, {
    min: beatBeginsMs - STILL_MS,
    max: BEAT_ENDS_MS,
  })) {
    if (g > thresholdG) {
      const isNew = at >= toneAt + beatBeginsMs && at - movedAt > STILL_MS;
      if (isNew && at - previousAt <= allowedGap(samples)) {
        return tapAt(roundMs((previousAt + at) / 2 - toneAt));
      }
      movedAt = at;
    }
    previousAt = at;
  }
  return {kind: 'missed'};
}

export const acceptedMs = (taps: readonly Tap[]) =>
  taps.flatMap(tap => (tap.kind === 'accepted' ? [tap.ms] : []));

export const countEarly = (taps: readonly Tap[]) =>
  taps.filter(({kind}) => kind === 'early').length;

/** The verdict on the beats so far, or null while more are needed. */
export function judgeTaps(taps: readonly Tap[]): TapVerdict | null {
  const samples = acceptedMs(taps);
  if (samples.length >= TAPS_NEEDED) {
    const offsetMs = median(samples);
    if (offsetMs > OFFSET_MS.max) {
      return {verdict: 'refused', offsetMs, samples};
    }
    const verdict = offsetMs > LIKELY_OFFSET_MS ? 'doubtful' : 'good';
    return {verdict, offsetMs, samples};
  }
  if (countEarly(taps) >= EARLY_TAPS_FOR_NO_DELAY) {
    return {verdict: 'no_delay', offsetMs: 0, samples};
  }
  const isFruitless =
    taps.length >= FRUITLESS_BEATS &&
    acceptedMs(taps.slice(-FRUITLESS_BEATS)).length === 0;
  return isFruitless ? {verdict: 'no_taps'} : null;
}
