import fc from 'fast-check';
import {
  curvePoints,
  predictSprint,
  sprintTimeRange,
  standardTimes,
  trainingTimes,
  type PredictionInput,
} from '../../src/athletics/prediction';
import {typicalTimeS} from '../../src/athletics/sprintCurve';
import {SPRINT_MODELS} from '../../src/athletics/types';

const sprinter = {d1M: 60, t1S: 6.8, d2M: 100, t2S: 10.5, targetM: 200};

function predicted(input: PredictionInput) {
  const result = predictSprint(input);
  if (!result.ok) {
    throw new Error(result.reason);
  }
  return result.value;
}

const acceptedInput = fc
  .record({
    d1M: fc.integer({min: 50, max: 200}),
    longerByM: fc.integer({min: 10, max: 200}),
    targetM: fc.integer({min: 30, max: 600}),
    levelPercent: fc.integer({min: 90, max: 200}),
    fadePercent: fc.integer({min: 98, max: 110}),
    model: fc.constantFrom(...SPRINT_MODELS),
  })
  .map(({longerByM, levelPercent, fadePercent, ...rest}) => {
    const d2M = rest.d1M + longerByM;
    const timeS = (distM: number) => (typicalTimeS(distM) * levelPercent) / 100;
    return {
      ...rest,
      d2M,
      t1S: timeS(rest.d1M),
      t2S: (timeS(d2M) * fadePercent) / 100,
    };
  })
  .filter(input => predictSprint(input).ok);

describe('the sprint curve', () => {
  test.each([
    [60, 6.8, 100, 10.5, 200, 21.15],
    [60, 7.2, 100, 11.2, 200, 22.71],
    [100, 10.5, 200, 21.3, 400, 47.81],
    [100, 12.5, 200, 25.6, 60, 8.04],
    [100, 12.5, 200, 25.6, 400, 58.47],
    [200, 22, 400, 49, 300, 34.91],
  ])(
    '%d m in %d and %d m in %d give %d m in %d',
    (d1M, t1S, d2M, t2S, targetM, timeS) => {
      expect(predicted({d1M, t1S, d2M, t2S, targetM}).predictedS).toBeCloseTo(
        timeS,
        2,
      );
    },
  );

  test('gives its exponent and the likely range', () => {
    const {paramB, likely} = predicted(sprinter);
    expect(paramB).toBeCloseTo(1.006, 3);
    expect(likely?.min).toBeCloseTo(20.51, 2);
    expect(likely?.max).toBeCloseTo(21.78, 2);
  });

  test.each([
    [30, 1.03],
    [201, 1.045],
    [400, 1.045],
    [600, 1.07],
  ])(
    'the likely range at %d m reaches %d times the result',
    (targetM, ratio) => {
      const {predictedS, likely} = predicted({...sprinter, targetM});
      expect(likely?.max).toBeCloseTo(predictedS * ratio, 9);
    },
  );
});

test('the power law is a·d^b, with no likely range', () => {
  const {paramA, paramB, predictedS, likely} = predicted({
    d1M: 100,
    t1S: 10.5,
    d2M: 200,
    t2S: 21.3,
    targetM: 400,
    model: 'power',
  });
  expect(predictedS).toBeCloseTo(43.21, 2);
  expect(paramA * 400 ** paramB).toBeCloseTo(predictedS, 9);
  expect(likely).toBeNull();
});

test.each<[Partial<PredictionInput>, string]>([
  [{t1S: 9, t2S: 10}, 'inconsistent'],
  [{t2S: 13}, 'inconsistent'],
  [{t1S: 11}, 'inconsistent'],
  [{model: 'power'}, 'inconsistent'],
  [{d1M: 49}, 'distance_out_of_range'],
  [{d2M: 401}, 'distance_out_of_range'],
  [{d1M: 100}, 'distances_out_of_order'],
  [{t1S: 68, t2S: 105}, 'time_out_of_range'],
  [{t2S: NaN}, 'time_out_of_range'],
  [{targetM: 29}, 'target_out_of_range'],
  [{targetM: 601}, 'target_out_of_range'],
])('%j is refused as %s', (change, reason) => {
  expect(predictSprint({...sprinter, ...change})).toEqual({ok: false, reason});
});

test('the time limits leave room for records and for beginners', () => {
  expect(sprintTimeRange(100)).toEqual({min: 8, max: 32});
  expect(sprintTimeRange(400)).toEqual({min: 37, max: 143});
});

test('the drawn line rises from 30 to 600 m through the inputs and the target', () => {
  fc.assert(
    fc.property(acceptedInput, input => {
      const points = curvePoints(input);
      const timeAt = (distM: number) =>
        points.find(point => point.distM === distM)?.timeS;
      const times = points.map(point => point.timeS);
      expect([points[0]?.distM, points.at(-1)?.distM]).toEqual([30, 600]);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      expect(timeAt(input.d1M)).toBe(input.t1S);
      expect(timeAt(input.d2M)).toBe(input.t2S);
      expect(timeAt(input.targetM)).toBe(predicted(input).predictedS);
    }),
  );
});

test('the table of standard distances agrees with single predictions', () => {
  fc.assert(
    fc.property(acceptedInput, input => {
      expect(standardTimes(input)).toEqual(
        [30, 60, 100, 150, 200, 300, 400, 600].map(distM => ({
          distM,
          timeS: predicted({...input, targetM: distM}).predictedS,
        })),
      );
    }),
  );
});

test('training times divide the time as it is shown', () => {
  expect(
    trainingTimes(10.954).map(row => `${row.percent}% ${row.timeS}`),
  ).toEqual([
    '95% 11.53',
    '90% 12.17',
    '85% 12.88',
    '80% 13.69',
    '75% 14.6',
    '70% 15.64',
  ]);
});
