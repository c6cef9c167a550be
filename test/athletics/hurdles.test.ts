import fc from 'fast-check';
import {compareRun} from '../../src/athletics/hurdleRun';
import {planHurdles, segmentsOf} from '../../src/athletics/hurdles';
import {SEXES} from '../../src/athletics/types';

const plan = planHurdles('M', 48);
const plannedS = segmentsOf(plan).map(segment => segment.cumS);
const timesAt = (byHurdle: Record<number, number>) =>
  plannedS.map((_, index) => byHurdle[index + 1] ?? null);

describe('a plan', () => {
  test('has ten hurdles from 45 to 360 m', () => {
    expect(plan.rows.map(row => row.distM)).toEqual([
      45, 80, 115, 150, 185, 220, 255, 290, 325, 360,
    ]);
    expect(plan.rows[1]).toEqual({
      hurdle: 2,
      distM: 80,
      splitS: 3.69,
      cumS: 9.45,
    });
    expect(plan.runInS).toBe(5.28);
  });

  test('follows the rhythm of its sex', () => {
    expect(planHurdles('F', 60).rows[0]?.cumS).toBe(7.03);
    expect(planHurdles('M', 60).rows[0]?.cumS).toBe(7.2);
  });

  test('gives each segment its own length and speed', () => {
    const segments = segmentsOf(plan);
    expect(segments).toHaveLength(11);
    expect(segments[0]?.speedMs).toBe(45 / 5.76);
    expect(segments[1]?.speedMs).toBe(35 / 3.69);
    expect(segments[10]).toEqual({
      distM: 400,
      splitS: 5.28,
      cumS: 48,
      speedMs: 40 / 5.28,
    });
  });

  test('adds up to each touchdown and to the target', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SEXES),
        fc.integer({min: 4400, max: 7500}),
        (sex, target) => {
          let elapsed = 0;
          for (const {splitS, cumS} of segmentsOf(
            planHurdles(sex, target / 100),
          )) {
            elapsed += Math.round(splitS * 100);
            expect(cumS).toBe(elapsed / 100);
          }
          expect(elapsed).toBe(target);
        },
      ),
    );
  });
});

describe('a real run', () => {
  test('with no times has nothing to compare', () => {
    expect(compareRun(plan, [])).toEqual({
      ok: true,
      value: {marks: Array(11).fill(null), brokeAt: null},
    });
  });

  test('shows the gap at each time taken and since the one before', () => {
    const marks = Array(11).fill(null);
    marks[0] = {gapS: -0.06, segmentGapS: -0.06};
    marks[4] = {gapS: 0.09, segmentGapS: 0.15};
    marks[10] = {gapS: 1, segmentGapS: 0.91};
    expect(compareRun(plan, timesAt({1: 5.7, 5: 21.1, 11: 49}))).toEqual({
      ok: true,
      value: {marks, brokeAt: {from: 5, to: 11}},
    });
  });

  test('breaks where one stumble is, wherever that is', () => {
    fc.assert(
      fc.property(fc.nat(10), fc.integer({min: 16, max: 500}), (from, lost) => {
        const run = plannedS.map((timeS, index) =>
          index < from ? timeS : timeS + lost / 100,
        );
        expect(compareRun(plan, run)).toHaveProperty('value.brokeAt', {
          from,
          to: from + 1,
        });
      }),
    );
  });

  test('weighs a loss by the hurdles that it is spread over', () => {
    // 0.59 s over the first five, then 0.31 s at the sixth alone.
    expect(compareRun(plan, timesAt({5: 21.6, 6: 25.99}))).toHaveProperty(
      'value.brokeAt',
      {from: 5, to: 6},
    );
  });

  test.each([
    ['on the plan', plannedS],
    ['ahead of it', plannedS.map(timeS => timeS * 0.97)],
    ['within timing noise', plannedS.map((timeS, i) => timeS + (i % 2) * 0.15)],
  ])('holds its rhythm when %s', (_, run) => {
    expect(compareRun(plan, run)).toHaveProperty('value.brokeAt', null);
  });

  test.each([
    [{1: 5.8, 2: 3.7}, 'out_of_order', 1],
    [{3: 13.2, 7: 13.2}, 'out_of_order', 6],
    [{1: 0}, 'impossible', 0],
    [{1: 58}, 'impossible', 0],
    [{4: NaN}, 'impossible', 3],
    [{10: 42.7, 11: 43}, 'impossible', 10],
  ])('%j is refused as %s at %d', (times, reason, index) => {
    expect(compareRun(plan, timesAt(times))).toEqual({
      ok: false,
      reason,
      index,
    });
  });
});
