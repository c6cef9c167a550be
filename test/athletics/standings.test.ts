import fc from 'fast-check';
import type {Trial} from '../../src/athletics/progress';
import {standingsOf} from '../../src/athletics/standings';
import {buildTrial, toTimestamp, trialsArbitrary} from './trials';

const buildDrill = (timesByAthlete: Record<string, number[]>) =>
  Object.entries(timesByAthlete).flatMap(([athleteId, times]) =>
    times.map(ms => buildTrial(ms, {athleteId})),
  );

const getRanking = (drill: Trial[]) =>
  standingsOf(drill, drill).map(
    ({athleteId, place}) => [athleteId, place] as const,
  );

test('ranks by best time, then by median', () => {
  const drill = buildDrill({a: [140, 180], b: [140, 160], c: [130, 300]});
  expect(getRanking(drill)).toEqual([
    ['c', 1],
    ['b', 2],
    ['a', 3],
  ]);
});

test('tied athletes share a rank, and the next rank is skipped', () => {
  expect(getRanking(buildDrill({a: [150], b: [140], c: [140]}))).toEqual([
    ['b', 1],
    ['c', 1],
    ['a', 3],
  ]);
});

test('unassigned starts and athletes with no time have no rank', () => {
  expect(
    getRanking([
      buildTrial(110, {athleteId: null}),
      buildTrial(60, {athleteId: 'a', state: 'false_start'}),
      buildTrial(200, {athleteId: 'b'}),
    ]),
  ).toEqual([
    ['b', 1],
    [null, null],
    ['a', null],
  ]);
});

test.each([
  ['a slower earlier time', true, [141], []],
  ['an equal earlier time', false, [140], []],
  ['no earlier time', false, [], [150]],
  ['a faster time only after the drill', true, [141], [120]],
])('with %s, personalBest is %s', (_, expected, earlierTimes, laterTimes) => {
  const drill = buildDrill({a: [160, 140]});
  const history = [
    ...laterTimes.map(ms => buildTrial(ms, {startedAt: toTimestamp(20)})),
    ...drill,
    ...earlierTimes.map(ms => buildTrial(ms, {startedAt: toTimestamp(1)})),
  ];
  expect(standingsOf(drill, history)[0]?.personalBest).toBe(expected);
});

test('every athlete of the drill is listed once', () => {
  fc.assert(
    fc.property(trialsArbitrary, drill => {
      const listedIds = getRanking(drill).map(([athleteId]) => athleteId);
      const drillIds = new Set(drill.map(trial => trial.athleteId));
      expect(listedIds.sort()).toEqual([...drillIds].sort());
    }),
  );
});

test('ranks do not depend on the order of the trials', () => {
  fc.assert(
    fc.property(trialsArbitrary, drill => {
      expect(new Map(getRanking([...drill].reverse()))).toEqual(
        new Map(getRanking(drill)),
      );
    }),
  );
});

test('best times never get faster down the ranking', () => {
  fc.assert(
    fc.property(trialsArbitrary, drill => {
      const bestTimes = standingsOf(drill, drill)
        .filter(standing => standing.place !== null)
        .map(standing => Number(standing.bestMs));
      expect(bestTimes).toEqual([...bestTimes].sort((a, b) => a - b));
    }),
  );
});
