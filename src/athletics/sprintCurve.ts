import curve from '../assets/tables/sprint-curve.json';
import {clamp} from './range';
import type {Range} from './types';

export interface Performance {
  distM: number;
  timeS: number;
}

const knot = (index: number): Performance => ({
  distM: curve.distanceM[index]!,
  timeS: curve.timeS[index]!,
});

/** A typical sprinter's time: straight between the knots on log-log axes. */
export function typicalTimeS(distM: number) {
  const passed = curve.distanceM.slice(1, -1).filter(knotM => knotM <= distM);
  const from = knot(passed.length);
  const to = knot(passed.length + 1);
  const along = Math.log(distM / from.distM) / Math.log(to.distM / from.distM);
  return from.timeS * (to.timeS / from.timeS) ** along;
}

/**
 * Two marks give a noisy exponent, so beyond them most of the weight goes to
 * the one that is usual for athletes of this level.
 */
export function outerExponent(own: number, {distM, timeS}: Performance) {
  const usual = clamp(
    1 + curve.levelK * Math.log(timeS / typicalTimeS(distM)),
    {min: curve.levelMin, max: curve.levelMax},
  );
  return curve.ownWeight * own + (1 - curve.ownWeight) * usual;
}

/** `reach` is how many times longer or shorter the target is than a known run. */
export function likelyRange(timeS: number, reach: number): Range | null {
  const band = curve.likelyRange.find(({maxReach}) => reach <= maxReach);
  return band
    ? {min: timeS * (1 - band.halfWidth), max: timeS * (1 + band.halfWidth)}
    : null;
}
