import fc from 'fast-check';
import {
  convertMark,
  convertPoints,
  handCorrectionS,
  markDecimals,
} from '../../src/athletics/conversion';
import {inRange} from '../../src/athletics/range';
import {
  findTable,
  getMarkRange,
  markFor,
  pointsFor,
  SCORING_GROUPS,
  SCORING_TABLES,
  tablesFor,
} from '../../src/athletics/scoring';
import {SEXES, type Sex} from '../../src/athletics/types';

const outdoor = (eventKey: string, sex: Sex = 'M') =>
  findTable(eventKey, sex, 'outdoor')!;

const anyConversion = fc.record({
  table: fc.constantFrom(...SCORING_TABLES),
  points: fc.integer({min: 1, max: 1400}),
  handTimed: fc.boolean(),
});

describe('the tables', () => {
  test.each(SEXES)('list the events for %s by group', sex => {
    const groups = tablesFor(sex, 'outdoor').map(table => table.group);
    expect(groups).toHaveLength(68);
    expect(
      groups.filter((group, index) => group !== groups[index - 1]),
    ).toEqual(SCORING_GROUPS);
    expect(tablesFor(sex, 'indoor')).toHaveLength(31);
    expect(findTable('100m', sex, 'indoor')).toBeUndefined();
  });

  test.each<[string, Sex, number, number]>([
    ['100m', 'M', 10, 1206],
    ['100m', 'M', 9.58, 1356],
    ['100m', 'M', 24, 0],
    ['100m', 'M', 9, 1400],
    ['100m', 'F', 12, 990],
    ['400m', 'F', 50, 1205],
    ['LJ', 'M', 8.95, 1346],
    ['LJ', 'M', 1, 0],
    ['decathlon', 'M', 8000, 1126],
  ])('score %s %s %d as %d', (eventKey, sex, mark, points) => {
    expect(pointsFor(outdoor(eventKey, sex), mark)).toBe(points);
  });

  test.each([0, 1400])(
    'all have a mark for %d that can be typed back',
    points => {
      for (const table of SCORING_TABLES) {
        expect(inRange(markFor(table, points), getMarkRange(table))).toBe(true);
        expect(convertPoints(table, points, false).earns).toBe(points);
        expect(convertPoints(table, points, true).earns).toBe(points);
      }
    },
  );
});

describe('a conversion', () => {
  test('gives the poorest mark that earns the points', () => {
    fc.assert(
      fc.property(anyConversion, ({table, points, handTimed}) => {
        const {mark, earns} = convertPoints(table, points, handTimed);
        const poorer =
          mark + (table.unit === 'time' ? table.step : -table.step);
        expect(earns).toBeGreaterThanOrEqual(points);
        expect(convertMark(table, mark, handTimed)).toMatchObject({
          mark,
          points: earns,
        });
        expect(convertMark(table, poorer, handTimed).points).toBeLessThan(
          points,
        );
      }),
      {numRuns: 1000},
    );
  });

  test('names exactly the marks that share a score', () => {
    fc.assert(
      fc.property(anyConversion, ({table, points, handTimed}) => {
        const {mark, earns, sharedBy} = convertPoints(table, points, handTimed);
        fc.pre(earns < 1400);
        const {min, max} = sharedBy ?? {min: mark, max: mark};
        const step = 10 ** -markDecimals(table, handTimed);
        const alike = [min - step, min, max, max + step].map(
          other => convertMark(table, other, handTimed).points === earns,
        );
        expect(alike).toEqual([false, true, true, false]);
      }),
      {numRuns: 1000},
    );
  });

  test('returns the printed mark of a shared score', () => {
    expect(convertPoints(outdoor('400m', 'F'), 1205)).toMatchObject({
      mark: 50.02,
      sharedBy: {min: 50, max: 50.02},
    });
  });

  test('says what the mark earns where no mark has the points', () => {
    expect(convertPoints(outdoor('100m'), 1355)).toEqual({
      mark: 9.58,
      points: 1355,
      earns: 1356,
      capped: false,
      sharedBy: null,
    });
  });

  test('is capped only beyond 1400', () => {
    expect(convertMark(outdoor('100m'), 9.46)).toMatchObject({
      points: 1400,
      capped: false,
    });
    expect(convertMark(outdoor('100m'), 9.45)).toMatchObject({
      points: 1400,
      capped: true,
      sharedBy: null,
    });
  });

  test.each([
    ['100m', false, 16.8],
    ['100m', true, 16.6],
    ['HJ', false, 0.91],
  ])(
    'of 0 points in %s (hand-timed: %s) is the best scoreless mark, %d',
    (eventKey, handTimed, mark) => {
      expect(convertPoints(outdoor(eventKey), 0, handTimed)).toMatchObject({
        mark,
        sharedBy: null,
      });
    },
  );

  test.each([
    ['100m', true, 10.8, 10.8, 874],
    ['100m', true, 10.71, 10.8, 874],
    ['400m', true, 50, 50, 850],
    ['800m', true, 105.21, 105.21, 1167],
    ['5km', false, 839.01, 840, 1000],
    ['mileRoad', false, 281.45, 281.45, 626],
  ])(
    'in %s (hand-timed: %s) records %d as %d for %d points',
    (eventKey, handTimed, typed, mark, points) => {
      expect(convertMark(outdoor(eventKey), typed, handTimed)).toMatchObject({
        mark,
        points,
      });
    },
  );
});

test.each([
  ['50m', 0.24, 1],
  ['200m', 0.24, 1],
  ['110mH', 0.24, 1],
  ['300m', 0.14, 1],
  ['300mH', 0.14, 1],
  ['400mH', 0.14, 1],
  ['500m', null, 2],
  ['4x100m', null, 2],
  ['5km', null, 0],
  ['LJ', null, 2],
  ['decathlon', null, 0],
])(
  'hand timing in %s adds %s and keeps %d decimals',
  (eventKey, addS, decimals) => {
    expect(handCorrectionS(outdoor(eventKey))).toBe(addS);
    expect(markDecimals(outdoor(eventKey), true)).toBe(decimals);
  },
);
