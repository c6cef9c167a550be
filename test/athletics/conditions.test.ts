import fc from 'fast-check';
import {
  adjustTime,
  describeConditions,
  EVENT_TIME_RANGES,
  shownDifferenceS,
  type Race,
} from '../../src/athletics/conditions';
import {SEXES, WIND_EVENTS} from '../../src/athletics/types';

const calm: Race = {event: '100', sex: 'M', timeS: 10, windMs: 0, altitudeM: 0};

const anyRace = fc.constantFrom(...WIND_EVENTS).chain(event =>
  fc.record({
    event: fc.constant(event),
    sex: fc.constantFrom(...SEXES),
    timeS: fc.double({...EVENT_TIME_RANGES[event], noNaN: true}),
    windMs: fc.integer({min: -100, max: 100}).map(tenths => tenths / 10),
    altitudeM: fc.nat(3000),
  }),
);

describe('adjustTime', () => {
  test.each<[Partial<Race>, number, number, number]>([
    [{}, 10, 10, 10],
    [{windMs: 2}, 10.083, 10, 10.083],
    [{windMs: -2}, 9.884, 10, 9.884],
    [{windMs: null, altitudeM: 2250}, 10, 10.074, 10.074],
    [{windMs: 2, altitudeM: 2250}, 10.083, 10.074, 10.136],
    [{event: '200', timeS: 20, windMs: 2}, 20.14, 20, 20.14],
    [{event: '110H', timeS: 14, windMs: -5}, 13.285, 14, 13.285],
    [{event: '100H', timeS: 13, windMs: 10}, 13.216, 13, 13.216],
  ])('%j gives %d, %d and %d', (change, windAdjS, altAdjS, combinedS) => {
    const times = adjustTime({...calm, ...change});
    expect(times.windAdjS).toBeCloseTo(windAdjS, 3);
    expect(times.altAdjS).toBeCloseTo(altAdjS, 3);
    expect(times.combinedS).toBeCloseTo(combinedS, 3);
  });

  test('a tail wind slows the corrected time and a head wind quickens it', () => {
    fc.assert(
      fc.property(anyRace, race => {
        expect(Math.sign(adjustTime(race).windAdjS - race.timeS)).toBe(
          Math.sign(race.windMs),
        );
      }),
    );
  });

  test('more help never gives a faster corrected time', () => {
    fc.assert(
      fc.property(anyRace, race => {
        const times = adjustTime(race);
        const windier = adjustTime({...race, windMs: race.windMs + 0.1});
        const higher = adjustTime({...race, altitudeM: race.altitudeM + 1});
        expect(windier.windAdjS).toBeGreaterThanOrEqual(times.windAdjS);
        expect(windier.combinedS).toBeGreaterThanOrEqual(times.combinedS);
        expect(higher.altAdjS).toBeGreaterThan(times.altAdjS);
      }),
    );
  });
});

test('a shown difference matches the shown time, also at a tie', () => {
  expect(shownDifferenceS(13.285, 14)).toBe(-0.71);
  expect(shownDifferenceS(9.996, 10)).toBe(0);
});

describe('describeConditions', () => {
  test.each([
    [2, 1000, []],
    [null, 0, []],
    [-4, 0, []],
    [2.1, 0, ['windAided']],
    [0, 1001, ['highAltitude']],
    [4, 2500, ['windAided', 'highAltitude']],
    [-4.1, 0, ['rough']],
    [4.1, 0, ['windAided', 'rough']],
    [null, 2501, ['highAltitude', 'rough']],
  ])('wind %s at %d m is flagged %j', (windMs, altitudeM, flags) => {
    const raised = Object.entries(
      describeConditions({...calm, windMs, altitudeM}),
    ).flatMap(([flag, value]) => (value === true ? flag : []));
    expect(raised).toEqual(flags);
  });

  test('a calm has an equivalent at +2.0, and no reading has none', () => {
    const race: Race = {...calm, event: '200', timeS: 21.65};
    expect(describeConditions(race).atLegalLimitS).toBeCloseTo(21.51, 9);
    expect(
      describeConditions({...race, windMs: null}).atLegalLimitS,
    ).toBeNull();
  });

  test('the equivalent at +2.0 corrects to the same time as the run', () => {
    fc.assert(
      fc.property(anyRace, race => {
        const timeS = describeConditions(race).atLegalLimitS ?? NaN;
        expect(adjustTime({...race, timeS, windMs: 2}).combinedS).toBeCloseTo(
          adjustTime(race).combinedS,
          9,
        );
      }),
    );
  });
});
