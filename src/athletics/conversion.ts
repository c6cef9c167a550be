import {describeEvent} from './eventNames';
import {roundDownTo, roundUpTo} from './marks';
import {
  isCapped,
  markFor,
  marksScoringAs,
  pointsFor,
  recordedMark,
  stepDecimals,
  type ScoringTable,
} from './scoring';
import type {Range} from './types';

const HAND_DECIMALS = 1;
const HAND_CORRECTIONS = [
  {upToM: 200, addS: 0.24},
  {upToM: 400, addS: 0.14},
];

export interface Conversion {
  /** As it would be recorded. A hand time is the watch's, uncorrected. */
  mark: number;
  /** The mark's score, or the points that were asked for. */
  points: number;
  /** What the mark scores: more than `points` where no mark has just those. */
  earns: number;
  /** The formula gives the mark more than the tables' 1400. */
  capped: boolean;
  /** The marks that score `earns`, if several. Null at 0 and when capped. */
  sharedBy: Range | null;
}

/** What the tables add to a hand time; null where they define nothing. */
export function handCorrectionS({eventKey, group}: ScoringTable) {
  if (group !== 'sprints' && group !== 'hurdles') {
    return null;
  }
  const {distance = Infinity} = describeEvent(eventKey);
  return HAND_CORRECTIONS.find(({upToM}) => distance <= upToM)?.addS ?? null;
}

/** `handTimed` means nothing for an event that has no hand correction. */
function timingOf(table: ScoringTable, handTimed: boolean) {
  const correction = handTimed ? handCorrectionS(table) : null;
  return correction === null
    ? {correction: 0, decimals: stepDecimals(table)}
    : {correction, decimals: HAND_DECIMALS};
}

export const markDecimals = (table: ScoringTable, handTimed = false) =>
  timingOf(table, handTimed).decimals;

export function convertMark(
  table: ScoringTable,
  typedMark: number,
  handTimed = false,
): Conversion {
  const {correction, decimals} = timingOf(table, handTimed);
  const mark = recordedMark(table, typedMark, decimals);
  const scored = mark + correction;
  const points = pointsFor(table, scored);
  const alike = marksScoringAs(table, scored);
  const shared = alike && {
    min: roundUpTo(alike.min - correction, decimals),
    max: roundDownTo(alike.max - correction, decimals),
  };
  return {
    mark,
    points,
    earns: points,
    capped: isCapped(table, scored),
    sharedBy: shared && shared.min < shared.max ? shared : null,
  };
}

export function convertPoints(
  table: ScoringTable,
  points: number,
  handTimed = false,
): Conversion {
  const {correction, decimals} = timingOf(table, handTimed);
  // A hand time must still earn the points, and for zero still earn none.
  const toStep = points > 0 ? roundDownTo : roundUpTo;
  const mark = toStep(markFor(table, points) - correction, decimals);
  return {...convertMark(table, mark, handTimed), points};
}
