import {CONFIRM_G, type Motion, STIR_G} from './motion';
import {clamp} from './range';
import {between, intervalOf} from './stamps';
import {median} from './statistics';
import type {Range} from './types';

const FLOOR_G: Range = {min: 0.02, max: 0.1};

/** Some 4.6 standard deviations of one axis. */
const FLOOR_PER_MEDIAN_NOISE = 3;
const NOISE_BLOCK_MS = 250;
const NOISE_BLOCKS = [1, 2, 3, 4];

/** Motion that has passed the floor goes on down to this share of it. */
const FADING_SHARE = 0.7;

/** Ringing dips under the floor for this long, or for one sample, and goes on. */
const DIP_MS = 32;

/** How long before the push its first stir may come. */
const REACH_MS = 400;

/** Bursts this close together are one movement. */
export const LINK_MS = 100;

/** What a burst must last to count at all, and to make a start false. */
const MORE_THAN_A_BLIP_MS = 20;
const SUSTAINED_MS = 60;
const MIN_BURST_SAMPLES = 3;

interface Burst {
  from: number;
  to: number;
  peakG: number;
  points: Motion[];
}

export interface OnsetSearch {
  /** The stamp of the sample that confirmed the movement. */
  confirmedAt: number;
  /** Noise is measured in the second before this moment. */
  restUntil: number;
  /** A separate burst that began before this belongs to something else. */
  notBefore: number;
  /** An onset before this is a false start. */
  legalFrom: number;
  /** Whether the speaker may be shaking the sensor at a moment. */
  isShaken(at: number): boolean;
}

interface Signal extends OnsetSearch {
  motion: readonly Motion[];
  floor: number;
  intervalMs: number;
}

const samplesIn = (ms: number, intervalMs: number) =>
  Math.max(MIN_BURST_SAMPLES, Math.round(ms / intervalMs));

/** From the quietest block, since the others may hold the rise or the start. */
function noiseFloor(motion: readonly Motion[], until: number): number {
  const levels = NOISE_BLOCKS.map(back => until - back * NOISE_BLOCK_MS)
    .map(from => between(motion, from, from + NOISE_BLOCK_MS))
    .filter(block => block.length > 0)
    .map(block => median(block.map(({g}) => g)));
  return clamp(FLOOR_PER_MEDIAN_NOISE * Math.min(...levels), FLOOR_G);
}

function activePoints(signal: Signal): Motion[] {
  const {motion, floor, intervalMs, confirmedAt, isShaken} = signal;
  const underWay = samplesIn(MORE_THAN_A_BLIP_MS, intervalMs);
  let streak = 0;
  return motion.filter(({at, g}) => {
    // The speaker cannot be behind a movement that is already under way.
    const isInDoubt = streak < underWay && isShaken(at);
    const level = streak > 0 ? FADING_SHARE * floor : floor;
    const isActive = at === confirmedAt || g > (isInDoubt ? CONFIRM_G : level);
    streak = isActive ? streak + 1 : 0;
    return isActive;
  });
}

function burstsOf(signal: Signal): Burst[] {
  const dipMs = Math.max(DIP_MS, 2.5 * signal.intervalMs);
  const bursts: Burst[] = [];
  for (const point of activePoints(signal)) {
    const {at, g} = point;
    const burst = bursts[bursts.length - 1];
    if (burst && at - burst.to <= dipMs) {
      burst.to = at;
      burst.peakG = Math.max(burst.peakG, g);
      burst.points.push(point);
    } else {
      bursts.push({from: at, to: at, peakG: g, points: [point]});
    }
  }
  return bursts;
}

/** Walks back from the confirming burst to the first of the same movement. */
function openingBurst(signal: Signal): Burst {
  const {intervalMs, confirmedAt, notBefore, legalFrom} = signal;
  return burstsOf(signal).reduceRight((opening, burst) => {
    const lasts = (ms: number) =>
      burst.points.length >= samplesIn(ms, intervalMs);
    const stirs = burst.peakG > STIR_G;
    const belongs =
      opening.from - burst.to <= LINK_MS ||
      (stirs && confirmedAt - burst.to <= REACH_MS);
    const makesFalse =
      burst.from - intervalMs < legalFrom && opening.from >= legalFrom;
    const counts = makesFalse
      ? stirs && lasts(SUSTAINED_MS)
      : lasts(MORE_THAN_A_BLIP_MS);
    return belongs && counts && burst.from >= notBefore ? burst : opening;
  });
}

/**
 * The row at which a burst truly begins. A short opening with stillness after
 * it is a stray blip that fell close by, the more readily if it would convict.
 */
function pastLeadingBlip(burst: Burst, signal: Signal): number {
  const rows = burst.points.map(point => signal.motion.indexOf(point));
  const [first = 0] = rows;
  const length = rows.findIndex((row, count) => row > first + count);
  const resumes = rows[length] ?? first;
  const stillRows = resumes - first - length;
  const convicts = burst.from - signal.intervalMs < signal.legalFrom;
  return stillRows >= (convicts ? length : 2 * length - 1) ? resumes : first;
}

/** Where motion rose through the floor, between two samples. */
function crossing(before: Motion, first: Motion, floor: number): number {
  // A jump says nothing of when in the interval it came: take the middle.
  const share =
    first.g - before.g > STIR_G || before.g > floor
      ? 0.5
      : (floor - before.g) / (first.g - before.g);
  return before.at + share * (first.at - before.at);
}

/** When a confirmed movement began. Nothing after the confirmation matters. */
export function findOnset(
  wholeMotion: readonly Motion[],
  search: OnsetSearch,
): number {
  const {restUntil, confirmedAt} = search;
  const from = restUntil - NOISE_BLOCKS.length * NOISE_BLOCK_MS;
  const motion = wholeMotion.filter(({at}) => at >= from && at <= confirmedAt);
  const floor = noiseFloor(motion, restUntil);
  const signal = {...search, motion, floor, intervalMs: intervalOf(motion)};

  const row = pastLeadingBlip(openingBurst(signal), signal);
  const [before, first] = [motion[row - 1], motion[row]];
  return before && first && first.g > floor
    ? crossing(before, first, floor)
    : (first?.at ?? confirmedAt);
}
