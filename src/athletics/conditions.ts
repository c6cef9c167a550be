import model from '../assets/tables/wind-altitude.json';
import {roundTo} from './marks';
import type {Range, Sex, WindEvent} from './types';

export const WIND_RANGE: Range = {min: -10, max: 10};
export const ALTITUDE_RANGE: Range = {min: 0, max: 3000};

export const EVENT_TIME_RANGES: Record<WindEvent, Range> = {
  '100': {min: 8, max: 32},
  '200': {min: 16, max: 64},
  '100H': {min: 10, max: 40},
  '110H': {min: 10, max: 40},
};

/** Null where both sexes run the event. */
export const EVENT_SEX: Record<WindEvent, Sex | null> = {
  '100': null,
  '200': null,
  '100H': 'F',
  '110H': 'M',
};

export const LEGAL_WIND_MS = 2;
export const HIGH_ALTITUDE_M = 1000;
const ROUGH_WIND_MS = 4;
const ROUGH_ALTITUDE_M = 2500;

export interface Race {
  event: WindEvent;
  /** The published coefficients are the same for both sexes. */
  sex: Sex;
  timeS: number;
  /** A tail wind is positive. Null is no reading, which is not a calm. */
  windMs: number | null;
  altitudeM: number;
}

export interface AdjustedTimes {
  windAdjS: number;
  altAdjS: number;
  combinedS: number;
}

export interface Conditions {
  windAided: boolean;
  highAltitude: boolean;
  rough: boolean;
  /** The same run on the same track at +2.0 m/s, unrounded. */
  atLegalLimitS: number | null;
}

function windGainS({event, timeS, windMs}: Race) {
  const {a, b, c} = model.events[event];
  const slope = a + c * timeS;
  // Past its peak the fitted parabola would turn a tail wind into a handicap.
  const heldMs = Math.min(windMs ?? 0, Math.max(0, -slope / (2 * b)));
  return slope * heldMs + b * heldMs ** 2;
}

/** The run in still air, at sea level, and both; all unrounded. */
export function adjustTime(race: Race): AdjustedTimes {
  const {event, timeS, altitudeM} = race;
  const density = Math.exp(-model.densityDecayPerM * altitudeM);
  const altAdjS = timeS + model.events[event].k * timeS * (1 - density);
  const gainS = windGainS(race);
  return {
    windAdjS: timeS + gainS,
    altAdjS,
    combinedS: altAdjS + density * gainS,
  };
}

/** Taken from the rounded time, so that the figures shown side by side agree. */
export const shownDifferenceS = (adjustedS: number, timeS: number) =>
  roundTo(roundTo(adjustedS, 2) - timeS, 2);

/** At a fixed wind the corrected time is linear in the time run. */
function timeAtLegalLimitS(race: Race) {
  const correctedS = (timeS: number) =>
    adjustTime({...race, timeS, windMs: LEGAL_WIND_MS}).combinedS;
  const sameTimeS = correctedS(race.timeS);
  const perSecond = correctedS(race.timeS + 1) - sameTimeS;
  return race.timeS + (adjustTime(race).combinedS - sameTimeS) / perSecond;
}

export function describeConditions(race: Race): Conditions {
  const windMs = race.windMs ?? 0;
  return {
    windAided: windMs > LEGAL_WIND_MS,
    highAltitude: race.altitudeM > HIGH_ALTITUDE_M,
    rough:
      Math.abs(windMs) > ROUGH_WIND_MS || race.altitudeM > ROUGH_ALTITUDE_M,
    atLegalLimitS: race.windMs === null ? null : timeAtLegalLimitS(race),
  };
}
