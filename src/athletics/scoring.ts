import bundled from '../assets/tables/scoring-2025.json';
import {roundDownTo, roundTo, roundUpTo} from './marks';
import {clamp, inRange} from './range';
import type {Range, Sex, Venue} from './types';

export const SCORING_GROUPS = [
  'sprints',
  'hurdles',
  'relays',
  'middle',
  'long',
  'road',
  'walks',
  'jumps',
  'throws',
  'combined',
] as const;
export type ScoringGroup = (typeof SCORING_GROUPS)[number];

export type MarkUnit = 'time' | 'distance' | 'points';

export interface ScoringTable {
  eventKey: string;
  sex: Sex;
  venue: Venue;
  group: ScoringGroup;
  /** In English; `describeEvent` gives the parts of a translated name. */
  name: string;
  unit: MarkUnit;
  step: number;
  a: number;
  b: number;
  c: number;
  /** Marks for which the printed tables give less than the formula. */
  gaps?: [from: number, to: number, points: number][];
}

export const POINTS_RANGE: Range = {min: 0, max: 1400};

const MARK_RANGES: Record<MarkUnit, Range> = {
  time: {min: 1, max: 24 * 3600},
  distance: {min: 0, max: 200},
  points: {min: 0, max: 20000},
};

export const SCORING_TABLES = bundled as readonly ScoringTable[];

/** In the order of `SCORING_GROUPS`. */
export const tablesFor = (sex: Sex, venue: Venue) =>
  SCORING_TABLES.filter(table => table.sex === sex && table.venue === venue);

export const findTable = (eventKey: string, sex: Sex, venue: Venue) =>
  SCORING_TABLES.find(
    table =>
      table.eventKey === eventKey && table.sex === sex && table.venue === venue,
  );

export const stepDecimals = ({step}: ScoringTable) =>
  Math.round(Math.log10(1 / step));

/** As officials record a mark: times go up to the next step, the rest down. */
export const recordedMark = (
  table: ScoringTable,
  mark: number,
  decimals = stepDecimals(table),
) => (table.unit === 'time' ? roundUpTo : roundDownTo)(mark, decimals);

function improve(table: ScoringTable, mark: number, steps: number) {
  const change = steps * (table.unit === 'time' ? -table.step : table.step);
  return roundTo(mark + change, stepDecimals(table));
}

function uncappedPoints(table: ScoringTable, mark: number) {
  const {a, b, c, unit, gaps} = table;
  const x = recordedMark(table, mark);
  // Beyond its vertex the parabola rises again and would reward slowness.
  if (unit === 'time' && x >= -b) {
    return 0;
  }
  const gap = gaps?.find(([min, max]) => inRange(x, {min, max}));
  // A product is the same on every engine; a power may differ in its last bit.
  return gap ? gap[2] : Math.floor(a * ((x + b) * (x + b)) + c);
}

function poorestMarkEarning(table: ScoringTable, points: number) {
  const {a, b, c, unit} = table;
  const fromVertex = Math.sqrt((points - c) / a);
  let mark = recordedMark(
    table,
    (unit === 'time' ? -fromVertex : fromVertex) - b,
  );
  while (uncappedPoints(table, mark) < points) {
    mark = improve(table, mark, 1);
  }
  return mark;
}

const bestMarkWithin = (table: ScoringTable, points: number) =>
  improve(table, poorestMarkEarning(table, points + 1), -1);

export const pointsFor = (table: ScoringTable, mark: number) =>
  clamp(uncappedPoints(table, mark), POINTS_RANGE);

export const isCapped = (table: ScoringTable, mark: number) =>
  uncappedPoints(table, mark) > POINTS_RANGE.max;

/**
 * The poorest mark that earns the points, which is the one the tables print.
 * Zero has no poorest mark, so it gives the best that scores nothing.
 */
export const markFor = (table: ScoringTable, points: number) =>
  points <= POINTS_RANGE.min
    ? bestMarkWithin(table, POINTS_RANGE.min)
    : poorestMarkEarning(table, Math.min(points, POINTS_RANGE.max));

/** The marks that score as this one does; null at 0 and past the cap. */
export function marksScoringAs(
  table: ScoringTable,
  mark: number,
): Range | null {
  const points = pointsFor(table, mark);
  if (points === POINTS_RANGE.min || isCapped(table, mark)) {
    return null;
  }
  const ends = [markFor(table, points), bestMarkWithin(table, points)];
  return {min: Math.min(...ends), max: Math.max(...ends)};
}

const MAX_RATIO_TO_TOP_MARK = 3;

/**
 * A poor mark scores 0 and a very good one is capped. A mark that beats the top
 * of the table threefold is in the wrong unit: 2.05 for 2:05, or 185 for 1.85 m.
 */
export function getMarkRange(table: ScoringTable): Range {
  const {min, max} = MARK_RANGES[table.unit];
  const topMark = markFor(table, POINTS_RANGE.max);
  return table.unit === 'time'
    ? {min: Math.floor(topMark / MAX_RATIO_TO_TOP_MARK), max}
    : {min, max: Math.min(max, Math.ceil(topMark * MAX_RATIO_TO_TOP_MARK))};
}
