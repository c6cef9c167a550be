import fc from 'fast-check';
import {
  beatsBest,
  byDay,
  dailyMedians,
  summarize,
} from '../../src/athletics/progress';
import {buildTrial, toTimestamp, trialsArbitrary} from './trials';

const FALSE_START = buildTrial(60, {state: 'false_start'});
const NO_MOTION = buildTrial(null, {state: 'no_motion'});
const SUPPRESSED = buildTrial(null, {state: 'suppressed'});

describe('summarize', () => {
  test('matches a worked example', () => {
    const validTrials = [150, 130, 200, 140, 180].map(ms => buildTrial(ms));
    // Mean 160; squared deviations 100 + 900 + 1600 + 400 + 400; √(3400 / 4).
    expect(
      summarize([...validTrials, FALSE_START, NO_MOTION, SUPPRESSED]),
    ).toEqual({
      bestMs: 130,
      medianMs: 150,
      spreadMs: expect.closeTo(29.1548, 4),
      falseStarts: 1,
      falseStartRate: 1 / 6,
    });
  });

  test('has no statistics without a judged start', () => {
    expect(summarize([NO_MOTION, SUPPRESSED])).toEqual({
      bestMs: null,
      medianMs: null,
      spreadMs: null,
      falseStarts: 0,
      falseStartRate: null,
    });
  });

  test('one valid start has no spread', () => {
    expect(summarize([buildTrial(150)])).toMatchObject({
      bestMs: 150,
      medianMs: 150,
      spreadMs: null,
    });
  });

  test('only valid trials affect the times', () => {
    fc.assert(
      fc.property(trialsArbitrary, trials => {
        const {bestMs, medianMs, spreadMs} = summarize(
          trials.filter(trial => trial.state === 'valid'),
        );
        expect(summarize(trials)).toMatchObject({bestMs, medianMs, spreadMs});
      }),
    );
  });

  const timesArbitrary = fc.array(fc.integer({min: 100, max: 1500}), {
    minLength: 2,
  });
  const summarizeTimes = (times: number[]) =>
    summarize(times.map(ms => buildTrial(ms)));

  test('at most half of the times lie on each side of the median', () => {
    fc.assert(
      fc.property(timesArbitrary, times => {
        const medianMs = summarizeTimes(times).medianMs ?? Infinity;
        const belowCount = times.filter(ms => ms < medianMs).length;
        const aboveCount = times.filter(ms => ms > medianMs).length;
        expect(Math.max(belowCount, aboveCount)).toBeLessThanOrEqual(
          times.length / 2,
        );
      }),
    );
  });

  test('the spread agrees with the pairwise form of the variance', () => {
    fc.assert(
      fc.property(timesArbitrary, times => {
        const sumOfSquares = times
          .flatMap(a => times.map(b => (a - b) ** 2))
          .reduce((sum, square) => sum + square);
        const variance = sumOfSquares / (2 * times.length * (times.length - 1));
        expect(summarizeTimes(times).spreadMs).toBeCloseTo(
          Math.sqrt(variance),
          6,
        );
      }),
    );
  });
});

describe('beatsBest', () => {
  test.each([
    ['a faster time', true, buildTrial(139), [buildTrial(140), FALSE_START]],
    ['an equal time', false, buildTrial(140), [buildTrial(140)]],
    ['a first valid time', false, buildTrial(140), [NO_MOTION]],
    ['a false start', false, FALSE_START, [buildTrial(140)]],
  ])('%s gives %s', (_, expected, trial, earlierTrials) => {
    expect(beatsBest([trial], earlierTrials)).toBe(expected);
  });
});

test('dailyMedians splits at local midnight and omits days with no time', () => {
  expect(
    dailyMedians([
      buildTrial(170, {startedAt: toTimestamp(4, 0, 0)}),
      buildTrial(140, {startedAt: toTimestamp(3, 23, 59)}),
      buildTrial(151, {startedAt: toTimestamp(3, 0, 0)}),
      {...FALSE_START, startedAt: toTimestamp(2)},
    ]),
  ).toEqual([
    {day: new Date(2026, 5, 3), medianMs: 145.5},
    {day: new Date(2026, 5, 4), medianMs: 170},
  ]);
});

test('byDay equals grouping by calendar date', () => {
  fc.assert(
    fc.property(trialsArbitrary, trials => {
      const timestamps = trials
        .map(trial => trial.startedAt)
        .sort()
        .reverse();
      const getDate = (timestamp: string) => new Date(timestamp).getDate();
      expect(byDay(timestamps, timestamp => timestamp)).toEqual(
        [...new Set(timestamps.map(getDate))].map(date => ({
          day: new Date(2026, 5, date),
          items: timestamps.filter(timestamp => getDate(timestamp) === date),
        })),
      );
    }),
  );
});
