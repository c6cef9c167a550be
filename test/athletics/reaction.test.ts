import fc from 'fast-check';
import {
  DISTURBANCES,
  seededDraw,
  syntheticStart,
  turned,
} from '../../bench/accuracy/syntheticStarts';
import {bandOf, judgeStart} from '../../src/athletics/reaction';
import type {Sample} from '../../src/athletics/types';
import {type Force, nudge, samplesOf} from './signals';

const SET_AT = -2400;

const judge = (samples: Sample[], {offsetMs = 0, setAt = SET_AT} = {}) =>
  judgeStart({samples, setAt, toneAt: 0, toneLengthMs: 60, offsetMs});

const judgeForces = (...forces: Force[]) => judge(samplesOf(forces));

describe('the time', () => {
  test.each([50, 100, 200, 400])('takes off the offset at %d Hz', rateHz => {
    const result = judge(samplesOf([nudge(150)], {rateHz}), {offsetMs: 20});
    expect(result).toMatchObject({state: 'valid', sampleRateHz: rateHz});
    expect(Math.abs(result.reactionMs! - 130)).toBeLessThanOrEqual(
      500 / rateHz,
    );
  });

  test.each<[string, Force[]]>([
    ['weak ringing ahead of the push', [nudge(150, 0.03), nudge(250)]],
    [
      'a stir and a pause ahead of the push',
      [nudge(150, 0.08, 40), nudge(400)],
    ],
    ['a blip before the tone', [nudge(-60, 0.06, 5), nudge(150)]],
    ['a blip just ahead of the push', [nudge(130, 0.1, 5), nudge(150)]],
    ['a bump in the baseline', [nudge(-200, 0.1, 40), nudge(150)]],
    ['speaker shake', [nudge(0, 0.12, 80), nudge(150)]],
    ['a slight lean', [nudge(-150, 0.03, 120), nudge(150)]],
    ['the rise into set', [nudge(SET_AT + 300, 1.6, 1340), nudge(150)]],
    ['a late tilt', [nudge(SET_AT + 1640, 0.4, Infinity), nudge(150)]],
  ])('is where the movement began, despite %s', (_, forces) => {
    const {state, reactionMs} = judgeForces(...forces);
    expect(state).toBe('valid');
    expect(Math.abs(reactionMs! - 150)).toBeLessThanOrEqual(1);
  });

  test.each([
    [99.4, 'false_start'],
    [99.5, 'elite'],
    [180.4, 'elite'],
    [180.5, 'slow'],
  ])('%d ms is in the band %s', (ms, band) => {
    expect(bandOf(ms)).toBe(band);
  });

  test('is absent when nothing moves within 1500 ms', () => {
    expect(judgeForces(nudge(1510))).toStrictEqual({
      state: 'no_motion',
      motionAt: null,
      rawMs: null,
      reactionMs: null,
      sampleRateHz: 200,
    });
  });
});

describe('a false start', () => {
  test('is a reaction under 100 ms once the offset is taken off', () => {
    const samples = samplesOf([nudge(120)]);
    expect(judge(samples, {offsetMs: 20}).state).toBe('valid');
    expect(judge(samples, {offsetMs: 21})).toMatchObject({
      state: 'false_start',
      reason: 'too_quick',
      reactionMs: 99,
    });
  });

  test('is seen through the tone when it is strong', () => {
    expect(judgeForces(nudge(30))).toMatchObject({
      reason: 'too_quick',
      reactionMs: 30,
    });
  });

  test.each<[string, number, Force]>([
    ['just after the rise', -690, nudge(-690)],
    ['that outlasts the rise', -750, nudge(-750)],
    ['just before the tone', -10, nudge(-10)],
    ['that is weak but sustained', -150, nudge(-150, 0.07, 120)],
    ['that runs on weakly under the tone', -30, nudge(-30, 0.07, 100)],
  ])('is movement %s, even if a start follows', (_, motionAt, force) => {
    expect(judgeForces(force, nudge(150))).toMatchObject({
      state: 'false_start',
      reason: 'moved_in_hold',
      motionAt,
      reactionMs: null,
    });
  });

  test('is movement in the last 300 ms, however short the hold', () => {
    const samples = samplesOf([nudge(-290, 0.5, 50), nudge(150)]);
    expect(judge(samples, {setAt: -1800}).reason).toBe('moved_in_hold');
  });

  test('is early movement that no start follows', () => {
    expect(judgeForces(nudge(-2200), nudge(-1200))).toMatchObject({
      state: 'false_start',
      reason: 'left_early',
      motionAt: -1200,
      reactionMs: null,
    });
  });

  test('is a lone movement at any moment of the hold', () => {
    fc.assert(
      fc.property(fc.integer({min: SET_AT, max: -1}), ms => {
        expect(judgeForces(nudge(ms)).state).toBe('false_start');
      }),
      {numRuns: 40},
    );
  });
});

describe('faulty samples', () => {
  const good = samplesOf([nudge(300)]);
  const without = (from: number, to: number) =>
    good.filter(({at}) => at < from || at > to);
  const restamped = (stamp: (at: number) => number) =>
    good.map(sample => ({...sample, at: stamp(sample.at)}));

  test.each<[string, string, Sample[]]>([
    ['none at all', 'no_sensor', []],
    ['40 Hz', 'low_rate', samplesOf([nudge(300)], {rateHz: 40})],
    ['a gap at the onset', 'sensor_gap', without(280, 320)],
    ['a long gap after the tone', 'sensor_gap', without(20, 160)],
    ['no baseline', 'sensor_gap', without(-600, 0)],
    ['an end before the start', 'sensor_gap', without(250, Infinity)],
    ['stamps that stall', 'sensor_gap', restamped(at => Math.min(at, 100))],
    ['wall-clock stamps', 'sensor_clock', restamped(at => at + 1.8e12)],
    ['a step back', 'sensor_clock', restamped(at => (at > 50 ? at - 40 : at))],
  ])('give no number for %s', (_, reason, samples) => {
    expect(judge(samples)).toMatchObject({
      state: 'suppressed',
      reason,
      motionAt: null,
      rawMs: null,
      reactionMs: null,
    });
  });

  test.each<[string, Sample[]]>([
    ['a gap early in the hold', without(-1500, -1200)],
    ['a gap after the onset', without(320, 900)],
    ['samples sent twice', good.flatMap(sample => [sample, sample])],
    ['a reading of NaN', good.map(s => (s.at === -2.5 ? {...s, x: NaN} : s))],
  ])('do no harm when they are only %s', (_, samples) => {
    expect(judge(samples)).toMatchObject({reactionMs: 300, sampleRateHz: 200});
  });
});

describe('on rough starts, the judgement is the same', () => {
  const starts = fc
    .record({
      seed: fc.integer({min: 1, max: 1e9}),
      rateHz: fc.integer({min: 60, max: 220}),
      onsetMs: fc.integer({min: -280, max: 400}),
    })
    .map(({seed, ...scene}) =>
      syntheticStart(seededDraw(seed), {...scene, disturbances: DISTURBANCES}),
    );

  test('however the phone lies and wherever the clock began', () => {
    fc.assert(
      fc.property(starts, start => {
        const {state, rawMs} = judgeStart(start);
        const samples = turned(start.samples, seededDraw(1)).map(sample => ({
          ...sample,
          at: sample.at - start.toneAt,
        }));
        const setAt = start.setAt - start.toneAt;
        const moved = judge(samples, {setAt});
        expect(moved.state).toBe(state);
        // Medians of axes shift a little with the axes.
        expect(Math.abs(moved.rawMs! - rawMs!)).toBeLessThan(3);
      }),
      {numRuns: 15},
    );
  });

  test('when the recording ends during the push-off', () => {
    fc.assert(
      fc.property(starts, start => {
        const whole = judgeStart(start);
        const samples = start.samples.filter(s => s.at < whole.motionAt! + 220);
        expect(judgeStart({...start, samples})).toStrictEqual(whole);
      }),
      {numRuns: 15},
    );
  });
});
