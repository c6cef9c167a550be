import fc from 'fast-check';
import * as v from 'valibot';
import {HURDLE_TARGET_RANGE, planHurdles} from '../../src/athletics/hurdles';
import {predictSprint} from '../../src/athletics/prediction';
import {typicalTimeS} from '../../src/athletics/sprintCurve';
import {SEXES, SPRINT_MODELS} from '../../src/athletics/types';
import {
  athleteSchema,
  momentOf,
  momentSchema,
  recordSchemas,
  type Entry,
} from '../../src/tasks/records/schemas';
import {athlete, fixture, plan, times, trial} from './builders';

const passes = ({kind, record}: Entry) => v.is(recordSchemas[kind], record);
const real = (min: number, max: number) => fc.double({min, max, noNaN: true});
const saved = JSON.parse(fixture('backup-format-1.json'));
const prediction = (fields: object): Entry => ({
  kind: 'prediction',
  record: {...saved.predictions[0], ...fields},
});

test('any time that a phone can show is a moment', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: Date.UTC(2999, 0)}), ms =>
      v.is(momentSchema, new Date(ms).toISOString()),
    ),
  );
  expect(v.is(momentSchema, '2028-02-29T23:59:59.999Z')).toBe(true);
});

test.each([
  '2026-02-29T10:00:00.000Z',
  '2026-04-31T10:00:00.000Z',
  '2026-03-01T24:00:00.000Z',
  '2026-03-01T10:00:00.000+09:00',
  '2026-03-01T10:00:00Z',
  '2026-03-01 10:00:00.000Z',
  '0000-03-01T10:00:00.000Z',
])('%s would be invalid or out of order', text => {
  expect(v.is(momentSchema, text)).toBe(false);
});

test.each<[string, Entry]>([
  ['a valid start without a time', trial(1, {reactionMs: null})],
  ['a time that overflows a sum', trial(1, {reactionMs: 1e308})],
  ['a plan without hurdles', plan(1, {rows: []})],
  ['hurdles in reverse', plan(1, {rows: planHurdles('M', 48).rows.reverse()})],
  ['a run that goes back', plan(1, {actualS: times(11, n => 50 - n)})],
  ['two marks at one distance', prediction({d1M: 100})],
  ['a time of zero', prediction({t1S: 0})],
])('%s is refused', (_, entry) => {
  expect(passes(entry)).toBe(false);
});

test.each([
  ['100m', true],
  ['101m', false],
  ['caber', false],
])('a conversion with eventKey %s is valid: %s', (eventKey, expected) => {
  const record = {...saved.conversions[0], eventKey};
  expect(passes({kind: 'conversion', record})).toBe(expected);
});

test('an unchecked extra field cannot stand in for the moment', () => {
  const entry = plan(1, {sex: 'M', ...{startedAt: 'soon'}});
  expect(momentOf(entry)).toBe(entry.record.createdAt);
});

test('a name has 1 to 60 characters of any script', () => {
  const names = ['𠮷'.repeat(60), '𠮷'.repeat(61), '', '  '];
  expect(names.map(name => v.is(athleteSchema, athlete('a', name)))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('every plan that the calculator gives can be saved', () => {
  const {min, max} = HURDLE_TARGET_RANGE;
  fc.assert(
    fc.property(fc.constantFrom(...SEXES), real(min, max), (sex, targetS) => {
      expect(
        passes(plan(1, {sex, targetS, ...planHurdles(sex, targetS)})),
      ).toBe(true);
    }),
  );
});

test('every prediction that the calculator gives can be saved', () => {
  const inputs = fc.record({
    d1M: fc.integer({min: 50, max: 400}),
    d2M: fc.integer({min: 50, max: 400}),
    targetM: fc.integer({min: 30, max: 600}),
    model: fc.constantFrom(...SPRINT_MODELS),
  });
  fc.assert(
    fc.property(inputs, real(0.8, 3), real(0.8, 1.4), (input, pace, b) => {
      const t1S = pace * typicalTimeS(input.d1M);
      const t2S =
        t1S * (typicalTimeS(input.d2M) / typicalTimeS(input.d1M)) ** b;
      const result = predictSprint({...input, t1S, t2S});
      fc.pre(result.ok);
      expect(passes(prediction({...input, t1S, t2S, ...result.value}))).toBe(
        true,
      );
    }),
  );
});
