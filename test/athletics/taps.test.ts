import {
  judgeTaps,
  type Tap,
  tapThreshold,
  timeTap,
} from '../../src/athletics/taps';
import {type Force, nudge, samplesOf} from './signals';

const time = (...forces: Force[]) => timeTap(samplesOf(forces), 0, 0.05);
const accepted = (...times: number[]) =>
  times.map((ms): Tap => ({kind: 'accepted', ms}));
const repeat = (count: number, tap: Tap) => Array<Tap>(count).fill(tap);

test.each([
  [-5, 'early'],
  [0, 'accepted'],
  [300, 'accepted'],
  [305, 'late'],
])('a light tap at %d ms is %s', (ms, kind) => {
  expect(time(nudge(ms, 0.08, 5))).toEqual({kind, ms});
});

test('the ringing of the last tap is not a tap', () => {
  expect(time(nudge(-280, 0.3, 150))).toEqual({kind: 'missed'});
});

test('a tap in a gap of the samples is not timed', () => {
  const samples = samplesOf([nudge(40)]).filter(({at}) => at < 0 || at > 60);
  expect(timeTap(samples, 0, 0.05)).toEqual({kind: 'missed'});
});

test.each([
  [0, 0.05],
  [0.04, 0.08],
  [0.5, 0.15],
])('with %d g of speaker shake a tap needs %d g', (shakeG, thresholdG) => {
  const samples = samplesOf([nudge(0, shakeG, 60)]);
  expect(tapThreshold(samples, 0)).toBeCloseTo(thresholdG, 2);
});

test.each([
  [30, 'good'],
  [31, 'doubtful'],
  [200, 'doubtful'],
  [201, 'refused'],
])('a median of %d ms is %s', (offsetMs, verdict) => {
  const samples = [290, 0, offsetMs, 300, 5];
  expect(judgeTaps(accepted(...samples))).toEqual({verdict, offsetMs, samples});
});

test('rejected taps are taken again', () => {
  const rejected: Tap[] = [{kind: 'late', ms: 340}, {kind: 'missed'}];
  expect(judgeTaps([...accepted(9, 9, 9, 9), ...rejected])).toBeNull();
});

test('the third early tap means no measurable delay', () => {
  const early: Tap = {kind: 'early', ms: -20};
  expect(judgeTaps(repeat(2, early))).toBeNull();
  expect(judgeTaps([...accepted(4), ...repeat(3, early)])).toEqual({
    verdict: 'no_delay',
    offsetMs: 0,
    samples: [4],
  });
});

test('eight beats in a row without a usable tap end it', () => {
  const missed = (beats: number) => [
    ...accepted(10),
    ...repeat(beats, {kind: 'missed'}),
  ];
  expect(judgeTaps(missed(7))).toBeNull();
  expect(judgeTaps(missed(8))).toEqual({verdict: 'no_taps'});
});
