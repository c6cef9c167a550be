import fc from 'fast-check';
import {createLogbook} from '../../src/tasks/records/logbook';
import {
  athlete,
  bulkyTrial,
  clock,
  idsIn,
  plan,
  start,
  startWith,
  times,
  trial,
} from './builders';
import {createFaultyStore, type FaultyStore} from './faultyStore';

let store: FaultyStore;
beforeEach(() => {
  store = createFaultyStore();
});

test('a fresh install is empty and writes nothing', async () => {
  expect((await start(store)).getSnapshot()).toEqual({
    athletes: [],
    entries: [],
    loaded: 'all',
    problems: {unread: false, newer: false, damaged: false},
  });
  expect(store.values.size).toBe(0);
});

test('200 saves fired at once during the load all survive', async () => {
  const {add, loadRecords} = createLogbook({store, clock});
  const entries = times(200, n => trial(n, {trace: 'A'.repeat(4000)}));
  await Promise.all([loadRecords(), ...entries.map(add)]);
  expect((await start(store)).getSnapshot().entries).toEqual(entries.reverse());
});

test('a doubled save stores once, and Undo brings a deleted record back', async () => {
  const logbook = await start(store);
  await Promise.all([trial(1), trial(1), trial(2)].map(logbook.add));
  await logbook.remove(trial(1));
  await logbook.remove(trial(1));
  expect(idsIn(await start(store))).toEqual(['t2']);
  await logbook.add(trial(1));
  expect(idsIn(await start(store))).toEqual(['t2', 't1']);
});

test('entries are newest first in whatever order they were saved', async () => {
  const all = times(30, n => (n % 3 ? trial(n) : plan(n)));
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(all), async entries => {
      const logbook = await startWith(createFaultyStore(), entries.slice(10));
      await Promise.all(entries.slice(0, 10).map(logbook.add));
      expect(logbook.getSnapshot().entries).toEqual(
        all.filter(entry => entries.includes(entry)).reverse(),
      );
    }),
  );
});

test('the load publishes athletes, then the newest rows, then the rest', async () => {
  await startWith(store, times(200, bulkyTrial), [athlete('a')]);
  store.calls = [];
  const logbook = createLogbook({store, clock});
  const seen: unknown[] = [];
  logbook.subscribe(() => {
    const {loaded, entries} = logbook.getSnapshot();
    seen.push([loaded, entries.length, entries[0]?.record.id]);
  });

  await logbook.loadAthletes();
  expect(store.calls.filter(({key}) => !key.startsWith('athletes'))).toEqual(
    [],
  );
  await Promise.all([logbook.loadRecords(), logbook.loadRecords()]);
  expect(seen).toEqual([
    ['athletes', 0, undefined],
    ['newest', 50, 't199'],
    ['all', 200, 't199'],
  ]);
});

test('saving, moving and deleting do not wait for the older pages', async () => {
  await startWith(store, times(200, bulkyTrial), [athlete('a')]);
  const stoppedClock = {now: () => 0, after: () => () => {}};
  const logbook = createLogbook({store, clock: stoppedClock});
  logbook.loadRecords();
  await logbook.add(trial(200));
  await logbook.reassign(trial(200), 'a');
  await logbook.remove(trial(199));

  expect(logbook.getSnapshot().loaded).toBe('newest');
  expect((await start(store)).getSnapshot().entries.slice(0, 2)).toEqual([
    trial(200, {athleteId: 'a'}),
    bulkyTrial(198),
  ]);
});

test('a record saved again before its page has loaded is kept once', async () => {
  await startWith(store, times(100, bulkyTrial));
  const logbook = createLogbook({store, clock});
  await Promise.all([bulkyTrial(0), bulkyTrial(1)].map(logbook.add));
  await logbook.remove(bulkyTrial(1));
  await logbook.loadRecords();

  expect(idsIn(logbook).slice(-2)).toEqual(['t2', 't0']);
  expect([...store.values.values()].join().match(/"t[01]"/g)).toEqual(['"t0"']);
});

test('parts of the snapshot that did not change keep their identity', async () => {
  const logbook = await startWith(store, [trial(1)], [athlete('a')]);
  const first = logbook.getSnapshot();
  await logbook.add(trial(1));
  await logbook.retry();
  expect(logbook.getSnapshot()).toBe(first);

  await logbook.add(trial(2));
  const second = logbook.getSnapshot();
  expect(first.entries).toHaveLength(1);
  expect(second.athletes).toBe(first.athletes);
  expect(second.problems).toBe(first.problems);
  expect(second.entries[1]).toBe(first.entries[0]);

  await logbook.saveAthlete(athlete('a', 'Zoë'));
  expect(logbook.getSnapshot().athletes).toEqual([athlete('a', 'Zoë')]);
  expect(logbook.getSnapshot().entries).toBe(second.entries);
});

test.each([
  ['keep', [trial(3, {athleteId: 'b'}), plan(2), trial(1)]],
  ['delete', [trial(3, {athleteId: 'b'})]],
] as const)(
  'deleting an athlete can %s their records',
  async (choice, left) => {
    const logbook = await startWith(
      store,
      [
        trial(1, {athleteId: 'a'}),
        plan(2, {athleteId: 'a'}),
        trial(3, {athleteId: 'b'}),
      ],
      [athlete('a'), athlete('b')],
    );
    expect((await logbook.deleteAthlete('a', choice)).ok).toBe(true);
    expect(logbook.getSnapshot().entries).toEqual(left);
    expect(await (await start(store)).readAll()).toEqual({
      ok: true,
      value: {athletes: [athlete('b')], entries: left},
    });
  },
);

test('emptied pages do not hide the pages after them', async () => {
  const entries = times(81, n => bulkyTrial(n, n < 80 ? 'a' : null));
  const logbook = await startWith(store, entries, [athlete('a')]);
  await logbook.deleteAthlete('a', 'delete');
  expect(idsIn(await start(store))).toEqual(['t80']);
});

test('a record is unassigned for as long as its athlete is missing', async () => {
  const owned = trial(1, {athleteId: 'a'});
  const logbook = await startWith(store, [owned]);
  const listed = logbook.getSnapshot().entries[0]!;
  expect(listed).toEqual(trial(1));

  await logbook.remove(listed);
  await logbook.add(listed);
  await logbook.saveAthlete(athlete('a'));
  expect(logbook.getSnapshot().entries).toEqual([owned]);
});

test('a record that would not read back is refused', async () => {
  const logbook = await start(store);
  await expect(logbook.add(trial(1, {rawMs: NaN}))).rejects.toThrow('NaN');
  await expect(
    logbook.add(trial(1, {trace: 'A'.repeat(40_000)})),
  ).rejects.toThrow('at most');
  await expect(logbook.reassign(trial(1), 'a')).rejects.toThrow('no longer');
  expect(store.values.size).toBe(0);
});

test('fields of a later release survive every rewrite', async () => {
  const page = (record: object) =>
    JSON.stringify({format: 1, note: 'kept', records: [{...record, lane: 4}]});
  store.values.set('athletes', page(athlete('a')));
  store.values.set('trials', page(trial(1).record));
  const logbook = await start(store);
  await logbook.saveAthlete(athlete('a', 'Zoë'));
  await logbook.reassign(trial(1), 'a');
  await logbook.add(trial(2));

  expect(JSON.parse(store.values.get('athletes')!)).toMatchObject({
    note: 'kept',
    records: [{name: 'Zoë', lane: 4}],
  });
  expect(JSON.parse(store.values.get('trials')!)).toMatchObject({
    note: 'kept',
    records: [{athleteId: 'a', lane: 4}, {id: 't2'}],
  });
});
