import fc from 'fast-check';
import {median} from '../../src/athletics/statistics';

test.each([
  [[9, 100, 10], 10],
  [[4, 1, 3, 2], 2.5],
  [[], NaN],
])('the median of %j is %d', (values, expected) => {
  expect(median(Object.freeze(values))).toBe(expected);
});

test('at most half of the values lie on either side of the median', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), {minLength: 1}), values => {
      const middle = median(values);
      const below = values.filter(value => value < middle).length;
      const above = values.filter(value => value > middle).length;
      expect(Math.max(below, above)).toBeLessThanOrEqual(values.length / 2);
    }),
  );
});
