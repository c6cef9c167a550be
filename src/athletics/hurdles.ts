import fractions from '../assets/tables/hurdles-400.json';
import {roundTo} from './marks';
import type {Range, Sex} from './types';

export const HURDLE_TARGET_RANGE: Range = {min: 44, max: 75};
export const HURDLE_COUNT = 10;

const FIRST_HURDLE_M = 45;
const HURDLE_SPACING_M = 35;
const FINISH_M = 400;

export interface HurdleRow {
  hurdle: number;
  distM: number;
  splitS: number;
  cumS: number;
}

export interface HurdlePlan {
  rows: HurdleRow[];
  runInS: number;
}

export interface Segment {
  /** Where the segment ends, measured from the start line. */
  distM: number;
  splitS: number;
  cumS: number;
  speedMs: number;
}

/** Splits are differences of rounded touchdowns, so they add up exactly. */
export function planHurdles(sex: Sex, targetS: number): HurdlePlan {
  const touchdownS = (hurdle: number) => {
    const share = fractions[sex]
      .slice(0, hurdle)
      .reduce((total, fraction) => total + fraction, 0);
    return roundTo(targetS * share, 2);
  };
  return {
    rows: Array.from({length: HURDLE_COUNT}, (_, cleared) => ({
      hurdle: cleared + 1,
      distM: FIRST_HURDLE_M + cleared * HURDLE_SPACING_M,
      splitS: roundTo(touchdownS(cleared + 1) - touchdownS(cleared), 2),
      cumS: touchdownS(cleared + 1),
    })),
    runInS: roundTo(targetS - touchdownS(HURDLE_COUNT), 2),
  };
}

/** The ten stretches that end at a hurdle, then the run-in. */
export function segmentsOf({rows, runInS}: HurdlePlan): Segment[] {
  const finishS = rows.reduce((total, row) => total + row.splitS, runInS);
  const runIn = {distM: FINISH_M, splitS: runInS, cumS: roundTo(finishS, 2)};
  return [...rows, runIn].map(({distM, splitS, cumS}, index) => ({
    distM,
    splitS,
    cumS,
    speedMs: (distM - (rows[index - 1]?.distM ?? 0)) / splitS,
  }));
}
