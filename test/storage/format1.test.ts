import {readBackup} from '../../src/tasks/backup';
import {openDocuments} from '../../src/tasks/documents';
import {newestFirst} from '../../src/tasks/records/timeline';
import {createMapStore} from '../device/mapStore';
import {clock, fixture, picked, start, valueOf} from './builders';

// These are what users have on their phones: mend the code, never the fixtures.
const dump: Record<string, string> = JSON.parse(fixture('store-format-1.json'));
const backupText = fixture('backup-format-1.json');

test('a store of format 1 opens whole and is not rewritten', async () => {
  const store = createMapStore(dump);
  const {athletes, entries, problems} = (await start(store)).getSnapshot();
  const counts: Record<string, number> = {};
  entries.forEach(({kind}) => (counts[kind] = (counts[kind] ?? 0) + 1));

  expect(problems).toEqual({unread: false, newer: false, damaged: false});
  expect(athletes.map(({name}) => name)).toEqual(['Amara', 'Kofi', 'Zoë']);
  expect(counts).toEqual({
    trial: 6,
    plan: 2,
    prediction: 1,
    adjustment: 2,
    conversion: 2,
  });
  expect(Object.fromEntries(store.values)).toEqual(dump);
});

test.each(['settings', 'calibration', 'preferences', 'drill'] as const)(
  'the %s of format 1 opens whole',
  async key => {
    expect(await openDocuments(createMapStore(dump))[key].read()).toMatchObject(
      {
        value: JSON.parse(dump[key]!).value,
        problem: null,
      },
    );
  },
);

test('a backup of format 1 holds what the store it came from holds', async () => {
  const {athletes, entries} = (await start(createMapStore(dump))).getSnapshot();
  const backup = valueOf(await readBackup(picked(backupText), clock));
  expect(backup.athletes).toEqual(athletes);
  expect(backup.entries.slice().sort(newestFirst)).toEqual(entries);
});
