import fc from 'fast-check';
import {decodeTrace, encodeTrace} from '../../src/athletics/trace';
import {nudge, samplesOf} from './signals';

test('a trace shows the tone, a weak onset and the push', () => {
  const samples = samplesOf([nudge(150, 0.025), nudge(250, 3)]);
  const points = decodeTrace(encodeTrace(samples, 0, 150));
  const gAt = (at: number) => points.find(({ms}) => ms >= at)!.g;
  expect(points[0]!.ms).toBeLessThan(0);
  expect(gAt(0)).toBeLessThan(0.004);
  expect(gAt(200)).toBeCloseTo(0.025, 2);
  expect(Math.abs(gAt(300) - 3)).toBeLessThan(0.2);
});

test('any movement is in its place in a short, JSON-safe trace', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -2000, max: 1450}),
      fc.integer({min: 50, max: 500}),
      fc.integer({min: 1, max: 20}),
      (motionAt, rateHz, strength) => {
        const samples = samplesOf([nudge(motionAt, strength)], {
          rateHz,
          untilMs: 2000,
        });
        const text = encodeTrace(samples, 0, motionAt);
        expect(JSON.stringify(text)).toBe(`"${text}"`);
        expect(text.length).toBeLessThanOrEqual(200);
        const rise = decodeTrace(text).find(({g}) => g > 0.9);
        expect(Math.abs(rise!.ms - motionAt)).toBeLessThanOrEqual(30);
      },
    ),
    {numRuns: 40},
  );
});

test('with no movement it covers all the time that was listened to', () => {
  const points = decodeTrace(encodeTrace(samplesOf([]), 0, null));
  expect(points.at(-1)!.ms).toBeGreaterThan(1480);
});

test('no samples make no trace', () => {
  expect(encodeTrace([], 0, 150)).toBe('');
});

test.each(['', 'hello', '0:0:AAA', '0:5:', '0:5:A A', 'x:5:AAA'])(
  '%j is not a trace',
  text => {
    expect(decodeTrace(text)).toEqual([]);
  },
);
