import {between} from './stamps';
import {median} from './statistics';
import type {Sample} from './types';

/** Motion that is beyond doubt the athlete's. */
export const CONFIRM_G = 0.15;

/** Motion too strong to be noise, and too weak to prove a start. */
export const STIR_G = 0.05;

export const BASELINE_MS = 500;

export type Vector = Omit<Sample, 'at'>;

export interface Motion {
  at: number;
  g: number;
}

export function distance(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/**
 * How the phone lay just before a moment: medians, so that a bump does not
 * move it. With no samples there it is NaN, from which nothing counts as motion.
 */
export function baselineBefore(samples: readonly Sample[], at: number): Vector {
  const resting = between(samples, at - BASELINE_MS, at);
  return {
    x: median(resting.map(({x}) => x)),
    y: median(resting.map(({y}) => y)),
    z: median(resting.map(({z}) => z)),
  };
}

export const motionOf = (
  samples: readonly Sample[],
  baseline: Vector,
): Motion[] =>
  samples.map(sample => ({at: sample.at, g: distance(sample, baseline)}));
