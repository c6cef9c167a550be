import {fillStore, sampleSquad} from '../../dev/sampleRecords';
import {median} from '../../src/athletics/statistics';
import {decodeTrace} from '../../src/athletics/trace';
import {momentOf, RECORD_KINDS} from '../../src/tasks/records/schemas';
import {createMapStore} from '../device/mapStore';
import {clock, start} from './builders';

const until = new Date('2026-06-01T18:00:00Z');

test.each([
  [0, 0],
  [0, 5],
  [1, 1],
  [50, 100],
  [12, 1234],
])(
  'a squad of %i with %i records repeats and can be stored',
  async (athletes, records) => {
    const options = {athletes, records, seed: 7, until};
    const store = createMapStore();
    await fillStore(store, clock, sampleSquad(options));
    const stored = (await start(store)).getSnapshot();
    expect(stored.athletes).toHaveLength(athletes);
    expect(stored.entries).toHaveLength(records);
    expect(stored).toMatchObject(sampleSquad(options));
  },
);

test('a squad uses every tool, runs drills and improves', () => {
  const {entries} = sampleSquad({athletes: 6, records: 900, seed: 7, until});
  const trials = entries.flatMap(({kind, record}) =>
    kind === 'trial' ? [record] : [],
  );
  const valid = trials.filter(({state}) => state === 'valid');
  const reactions = valid.map(({reactionMs}) => reactionMs!);

  expect(new Set(entries.map(({kind}) => kind))).toEqual(new Set(RECORD_KINDS));
  expect(trials).toHaveLength(720);
  expect(trials.filter(({drillId}) => drillId)).toHaveLength(360);
  expect(valid.every(({trace}) => decodeTrace(trace!).length > 50)).toBe(true);
  expect(median(reactions.slice(0, 100))).toBeLessThan(
    median(reactions.slice(-100))!,
  );
  expect(momentOf(entries[0]!) <= until.toISOString()).toBe(true);
});
