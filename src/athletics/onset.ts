import {CONFIRM_G, type Motion, STIR_G} from './motion';
import {clamp} from './range';
import {between, intervalOf} from './stamps';
import {median} from './statistics';
import type {Range} from './types';

const FLOOR_G: Range = {min: 0.02, max: 0.1};

/** About five standard deviations of one axis. */
const FLOOR_PER_MEDIAN_NOISE = 3.5;
const NOISE_BLOCK_MS = 250;
const NOISE_BLOCKS = [1, 2, 3, 4];

/** Ringing dips under the floor for this long without having ended. */
const DIP_MS = 32;

/** How long before the push its first stir may come. */
const REACH_MS = 400;

/** Bursts this close together are one movement. */
export const LINK_MS = 100;

/** What a burst must last to count at all, and to make a start false. */
const MORE_THAN_A_BLIP = {ms: 20, samples: 2};
const SUSTAINED = {ms: 60, samples: 3};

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

/** From the quietest block, since the others may hold the rise or the start. */
function noiseFloor(motion: readonly Motion[], until: number): number {
  const levels = NOISE_BLOCKS.map(back => until - back * NOISE_BLOCK_MS)
    .map(from => between(motion, from, from + NOISE_BLOCK_MS))
    .filter(block => block.length > 0)
    .map(block => median(block.map(({g}) => g)));
  return clamp(FLOOR_PER_MEDIAN_NOISE * Math.min(...levels), FLOOR_G);
}

function burstsOf(active: readonly Motion[]): Burst[] {
  const bursts: Burst[] = [];
  for (const point of active) {
    const {at, g} = point;
    const burst = bursts[bursts.length - 1];
    if (burst && at - burst.to <= DIP_MS) {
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
function openingBurst(
  bursts: readonly Burst[],
  intervalMs: number,
  {confirmedAt, notBefore, legalFrom}: OnsetSearch,
): Burst {
  const lasts = ({points}: Burst, least: typeof SUSTAINED) =>
    points.length >= Math.max(least.samples, Math.round(least.ms / intervalMs));

  return bursts.reduceRight((opening, burst) => {
    const stirs = burst.peakG > STIR_G;
    const belongs =
      opening.from - burst.to <= LINK_MS ||
      (stirs && confirmedAt - burst.to <= REACH_MS);
    const makesFalse = burst.from < legalFrom && opening.from >= legalFrom;
    const counts = makesFalse
      ? stirs && lasts(burst, SUSTAINED)
      : lasts(burst, MORE_THAN_A_BLIP);
    return belongs && counts && burst.from >= notBefore ? burst : opening;
  });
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
  const {restUntil, confirmedAt, isShaken} = search;
  const from = restUntil - NOISE_BLOCKS.length * NOISE_BLOCK_MS;
  const motion = wholeMotion.filter(({at}) => at >= from && at <= confirmedAt);
  const floor = noiseFloor(motion, restUntil);
  const active = motion.filter(
    ({at, g}) => at === confirmedAt || g > (isShaken(at) ? CONFIRM_G : floor),
  );
  const {points} = openingBurst(burstsOf(active), intervalOf(motion), search);

  const [lead = 0, next = lead] = points
    .slice(0, 2)
    .map(point => motion.indexOf(point));
  // One sample on its own just ahead of the movement is a stray blip.
  const index = next > lead + 1 ? next : lead;
  const [before, first] = [motion[index - 1], motion[index]];
  return before && first
    ? crossing(before, first, floor)
    : (first?.at ?? confirmedAt);
}
