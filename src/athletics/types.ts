export const SEXES = ['M', 'F'] as const;
export type Sex = (typeof SEXES)[number];

export const VENUES = ['outdoor', 'indoor'] as const;
export type Venue = (typeof VENUES)[number];

export const WIND_EVENTS = ['100', '200', '100H', '110H'] as const;
export type WindEvent = (typeof WIND_EVENTS)[number];

export const SPRINT_MODELS = ['curve', 'power'] as const;
export type SprintModel = (typeof SPRINT_MODELS)[number];

export const START_STATES = [
  'valid',
  'false_start',
  'suppressed',
  'no_motion',
] as const;
export type StartState = (typeof START_STATES)[number];

export const FALSE_START_REASONS = [
  'moved_in_hold',
  'too_quick',
  'left_early',
] as const;
export type FalseStartReason = (typeof FALSE_START_REASONS)[number];

export const UNTIMED_REASONS = [
  'wireless',
  'no_sensor',
  'no_tone_time',
  'sensor_clock',
  'sensor_gap',
  'low_rate',
] as const;
export type UntimedReason = (typeof UNTIMED_REASONS)[number];

/** One accelerometer reading: monotonic ms, and g with gravity included. */
export interface Sample {
  at: number;
  x: number;
  y: number;
  z: number;
}

export interface Range {
  min: number;
  max: number;
}
