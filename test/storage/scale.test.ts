import {fillStore} from '../../dev/sampleRecords';
import {createLogbook} from '../../src/tasks/records/logbook';
import {clock, idsIn, start, times, trial} from './builders';
import {createFaultyStore} from './faultyStore';

const COUNT = 100_000;
const PAGE_BYTES = 256_000;

test('100,000 trials survive a restart, and one more costs one page', async () => {
  const trace = `-100:5:${'A'.repeat(180)}`;
  const entries = times(COUNT, n => trial(n, {trace})).reverse();
  const store = createFaultyStore();
  await fillStore(store, clock, {athletes: [], entries});
  const largest = Math.max(...store.calls.map(call => call.length));
  expect(largest).toBeLessThanOrEqual(PAGE_BYTES);
  expect(store.values.size).toBeGreaterThan(100);

  store.calls = [];
  const logbook = createLogbook({store, clock});
  await logbook.add(trial(COUNT));
  expect(store.calls.length).toBeLessThan(30);
  store.calls = [];
  await logbook.add(trial(COUNT + 1));
  expect(store.calls.map(call => call.type)).toEqual(['write']);
  expect(store.calls[0]!.length).toBeLessThanOrEqual(PAGE_BYTES);

  const ids = idsIn(await start(store));
  expect(ids).toHaveLength(COUNT + 2);
  expect(ids.findIndex((id, n) => id !== `t${COUNT + 1 - n}`)).toBe(-1);
});
