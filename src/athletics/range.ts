import type {Range} from './types';

/** Both ends count as inside. NaN is outside every range. */
export const inRange = (value: number, {min, max}: Range) =>
  value >= min && value <= max;

export const clamp = (value: number, {min, max}: Range) =>
  Math.min(max, Math.max(min, value));
