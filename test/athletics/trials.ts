import fc from 'fast-check';
import type {Trial} from '../../src/athletics/progress';

/** Local time on a day of June 2026, as a stored timestamp. */
export const toTimestamp = (day: number, hour = 12, minute = 0) =>
  new Date(2026, 5, day, hour, minute).toISOString();

export const buildTrial = (
  reactionMs: number | null,
  overrides?: Partial<Trial>,
): Trial => ({
  athleteId: 'a',
  startedAt: toTimestamp(15),
  state: 'valid',
  reactionMs,
  ...overrides,
});

// The narrow range of times makes ties common.
const resultArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.integer({min: 140, max: 150}).map(ms => buildTrial(ms)),
  },
  fc.constantFrom(
    buildTrial(60, {state: 'false_start'}),
    buildTrial(null, {state: 'false_start'}),
    buildTrial(null, {state: 'no_motion'}),
    buildTrial(null, {state: 'suppressed'}),
  ),
);

export const trialsArbitrary = fc.array(
  fc
    .tuple(
      resultArbitrary,
      fc.constantFrom('a', 'b', 'c', 'd', null),
      fc.integer({min: 1, max: 5}),
      fc.integer({min: 0, max: 23}),
    )
    .map(([trial, athleteId, day, hour]): Trial => ({
      ...trial,
      athleteId,
      startedAt: toTimestamp(day, hour),
    })),
  {maxLength: 30, size: 'max'},
);
