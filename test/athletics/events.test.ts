import {describeEvent} from '../../src/athletics/eventNames';
import {equalMarks, nearestTable} from '../../src/athletics/relatedEvents';
import {pointsFor, SCORING_TABLES} from '../../src/athletics/scoring';
import {SEXES, VENUES, type Sex, type Venue} from '../../src/athletics/types';

const eventKeys = [...new Set(SCORING_TABLES.map(table => table.eventKey))];

describe('describeEvent', () => {
  test.each([
    ['100m', 'metres', 100],
    ['110mH', 'hurdles', 110],
    ['4x400mMixed', 'mixed_relay', 400],
    ['10miles', 'miles', 10],
    ['20kmW', 'road_walk', 20],
    ['mileRoad', 'road_mile', undefined],
  ])('%s is %s', (eventKey, pattern, distance) => {
    expect(describeEvent(eventKey)).toEqual({pattern, distance});
  });

  test('tells every event from every other', () => {
    const names = eventKeys.map(key => JSON.stringify(describeEvent(key)));
    expect(new Set(names).size).toBe(eventKeys.length);
  });
});

describe('nearestTable', () => {
  test.each<[string, Sex, Venue, string]>([
    ['110mH', 'F', 'outdoor', '100mH'],
    ['100mH', 'M', 'outdoor', '110mH'],
    ['100mH', 'M', 'indoor', '60mH'],
    ['100m', 'F', 'indoor', '60m'],
    ['60m', 'F', 'outdoor', '60m'],
    ['400mH', 'M', 'indoor', '400m'],
    ['decathlon', 'F', 'outdoor', 'heptathlon'],
    ['heptathlon', 'M', 'outdoor', 'decathlon'],
    ['heptathlon', 'F', 'indoor', 'pentathlon'],
    ['JT', 'F', 'indoor', 'SP'],
  ])('%s for %s %s is %s', (eventKey, sex, venue, nearest) => {
    expect(nearestTable(eventKey, sex, venue).eventKey).toBe(nearest);
  });

  test.each(SEXES.flatMap(sex => VENUES.map(venue => ({sex, venue}))))(
    'has a $sex $venue table for every event',
    ({sex, venue}) => {
      for (const eventKey of eventKeys) {
        expect(nearestTable(eventKey, sex, venue)).toMatchObject({sex, venue});
      }
    },
  );
});

describe('equalMarks', () => {
  test.each<[string, Sex, Venue, string]>([
    ['100m', 'M', 'outdoor', '200m 400m 110mH LJ'],
    ['100m', 'F', 'outdoor', '200m 400m 100mH LJ'],
    ['60m', 'F', 'indoor', '200m 400m 60mH LJ'],
    ['400m', 'M', 'outdoor', '200m 400mH 800m 100m'],
  ])('beside %s %s %s stand %s', (eventKey, sex, venue, related) => {
    const marks = equalMarks(nearestTable(eventKey, sex, venue), 1000);
    expect(marks.map(({table}) => table.eventKey).join(' ')).toBe(related);
  });

  test('every table has up to four others, whose marks earn the points', () => {
    for (const own of SCORING_TABLES) {
      const marks = equalMarks(own, 900);
      expect([1, 2, 3, 4]).toContain(marks.length);
      expect(new Set([own, ...marks.map(({table}) => table)]).size).toBe(
        marks.length + 1,
      );
      for (const {table, mark} of marks) {
        expect(pointsFor(table, mark)).toBeGreaterThanOrEqual(900);
      }
    }
  });

  test('nothing equals a mark that does not score', () => {
    expect(equalMarks(nearestTable('100m', 'M', 'outdoor'), 0)).toEqual([]);
  });
});
