import {fillStore, sampleSquad} from '../../dev/sampleRecords';
import {
  applyRestore,
  planRestore,
  readBackup,
  writeBackup,
} from '../../src/tasks/backup';
import {createLogbook, type Logbook} from '../../src/tasks/records/logbook';
import {createMapStore} from '../device/mapStore';
import {
  athlete,
  bulkyTrial,
  clock,
  idsIn,
  picked,
  start,
  startWith,
  textOf,
  times,
  trial,
  valueOf,
} from './builders';
import {createFaultyStore} from './faultyStore';

jest.mock('../../src/tasks/backup/backupFormat', () => ({
  ...jest.requireActual('../../src/tasks/backup/backupFormat'),
  MAX_BACKUP_BYTES: 2_000_000,
}));

const squadOf = (records: number) =>
  sampleSquad({athletes: 12, records, seed: 1, until: new Date('2026-06-01')});

const backupOf = async (logbook: Logbook) => {
  const file = valueOf(await writeBackup(logbook, clock));
  return valueOf(await readBackup(picked(textOf(file)), clock));
};

test('backup, wipe and restore gives back identical records, with progress', async () => {
  const squad = squadOf(2500);
  const old = createMapStore();
  await fillStore(old, clock, squad);
  const progress: number[] = [];
  const note = (fraction: number) => progress.push(fraction);

  const unloaded = createLogbook({store: old, clock});
  const file = valueOf(await writeBackup(unloaded, clock, note));
  const backup = valueOf(await readBackup(picked(textOf(file)), clock, note));
  const store = createMapStore();
  const logbook = createLogbook({store, clock});
  const plan = valueOf(await planRestore(logbook, backup));
  expect(store.values.size).toBe(0);
  valueOf(await applyRestore(logbook, plan, note));

  expect(file.name).toMatch(/^offblocks-backup-\d{4}-\d\d-\d\d\.json$/);
  expect(logbook.getSnapshot().entries).toEqual(squad.entries);
  expect(valueOf(await (await start(store)).readAll())).toEqual(squad);
  expect(progress).toEqual(times(3, () => [0.4, 0.8, 1]).flat());
});

test('a backup of nothing can be read', async () => {
  const backup = await backupOf(await start(createMapStore()));
  expect(backup).toMatchObject({athletes: [], entries: []});
});

test('unknown fields and the id of a missing athlete are backed up', async () => {
  const entry = trial(1, {athleteId: 'gone', ...{lane: 4}});
  const backup = await backupOf(await startWith(createMapStore(), [entry]));
  expect(backup.entries).toEqual([entry]);
});

test('what is on the phone wins, and restoring twice adds nothing', async () => {
  const store = createMapStore();
  const logbook = await startWith(
    store,
    [trial(1), trial(3)],
    [athlete('a', 'Zoë')],
  );
  const backup = {
    athletes: [athlete('a', 'Zoe'), athlete('b')],
    entries: [trial(2), trial(2, {athleteId: 'b'}), trial(1, {athleteId: 'a'})],
  };
  const plan = valueOf(await planRestore(logbook, backup));
  expect(plan).toEqual({
    athletes: [athlete('b')],
    entries: [trial(2)],
    alreadyHere: 3,
  });
  await Promise.all([applyRestore(logbook, plan), applyRestore(logbook, plan)]);

  expect(valueOf(await (await start(store)).readAll())).toEqual({
    athletes: [athlete('a', 'Zoë'), athlete('b')],
    entries: [trial(3), trial(2), trial(1)],
  });
  expect(valueOf(await planRestore(logbook, backup)).alreadyHere).toBe(5);
});

test('a restore that is cut off at any write is completed by a repeat', async () => {
  const squad = squadOf(1050);
  const plan = {...squad, alreadyHere: 0};
  const uncut = createFaultyStore();
  await applyRestore(await start(uncut), plan);
  const writes = uncut.calls.filter(({type}) => type === 'write').length;
  expect(writes).toBeGreaterThan(10);

  for (let cutAt = 0; cutAt < writes; cutAt++) {
    const store = createFaultyStore();
    const logbook = await start(store);
    let written = 0;
    store.faultFor = ({type}) =>
      type === 'write' && written++ >= cutAt && 'fail';
    await expect(applyRestore(logbook, plan)).rejects.toThrow('not write');
    store.mend();
    const restarted = await start(store);
    expect(idsIn(logbook)).toEqual(idsIn(restarted));
    await applyRestore(restarted, plan);
    expect(store.values).toEqual(uncut.values);
  }
});

test('nothing is backed up or restored while a page is unread', async () => {
  const store = createFaultyStore();
  store.failReadsOf('plans');
  const logbook = await start(store);
  const plan = {athletes: [athlete('a')], entries: [trial(1)], alreadyHere: 0};
  const incomplete = {ok: false, reason: 'incomplete'};

  expect(await writeBackup(logbook, clock)).toEqual(incomplete);
  expect(await planRestore(logbook, plan)).toEqual(incomplete);
  expect(await applyRestore(logbook, plan)).toEqual(incomplete);
  expect(store.values.size).toBe(0);
});

test.each([
  ['characters', times(90, n => bulkyTrial(n))],
  ['bytes', times(30, n => trial(n, {trace: '走'.repeat(25_000)}))],
])('a backup of too many %s to read is not written', async (_, entries) => {
  const logbook = await startWith(createMapStore(), entries);
  expect(await writeBackup(logbook, clock)).toEqual({
    ok: false,
    reason: 'too_large',
  });
});

test('an outsize file is refused even if its size was not known', async () => {
  const file = {...picked('x'.repeat(2_000_001)), sizeBytes: 0};
  expect(await readBackup(file, clock)).toEqual({
    ok: false,
    reason: 'too_large',
  });
});
