import fc from 'fast-check';
import {
  athlete,
  bulkyTrial,
  idsIn,
  start,
  startWith,
  times,
  trial,
} from './builders';
import {createFaultyStore, type FaultyStore} from './faultyStore';

const NO_PROBLEMS = {unread: false, newer: false, damaged: false};
const INCOMPLETE = {ok: false, reason: 'incomplete'};

let store: FaultyStore;
beforeEach(() => {
  store = createFaultyStore();
});

describe('a failed write', () => {
  test('rejects, shows nothing as saved, and can be tried again', async () => {
    const logbook = await startWith(store, [trial(1)]);
    store.failWrites();
    await expect(logbook.add(trial(2))).rejects.toThrow('Could not write');
    await expect(logbook.remove(trial(1))).rejects.toThrow('Could not write');
    expect(idsIn(logbook)).toEqual(['t1']);
    store.mend();
    await logbook.add(trial(2));
    expect(idsIn(await start(store))).toEqual(['t2', 't1']);
  });

  test('counts as saved if it landed after all', async () => {
    const logbook = await start(store);
    store.failWrites('landed');
    await logbook.add(trial(1));
    expect(idsIn(logbook)).toEqual(['t1']);
  });

  test('of unknown outcome is not doubled by trying again', async () => {
    const logbook = await startWith(store, [trial(1)]);
    store.faultFor = () => 'landed';
    await expect(logbook.add(trial(2))).rejects.toThrow('Could not write');
    expect(logbook.getSnapshot().problems.unread).toBe(true);
    store.mend();
    await logbook.add(trial(2));
    expect(logbook.getSnapshot().problems).toEqual(NO_PROBLEMS);
    expect([...store.values.values()].join().match(/"t2"/g)).toHaveLength(1);
  });
});

describe('a failed read', () => {
  test('of the last page leaves it alone while saves go on', async () => {
    await startWith(store, [trial(1)], [athlete('a')]);
    const before = store.values.get('trials');
    store.failReadsOf('trials');
    const logbook = await start(store);
    await logbook.add(trial(2));

    expect(idsIn(logbook)).toEqual(['t2']);
    expect(logbook.getSnapshot().problems.unread).toBe(true);
    expect(await logbook.deleteAthlete('a', 'keep')).toEqual(INCOMPLETE);
    await expect(logbook.remove(trial(1))).rejects.toThrow('cannot be read');
    expect(store.values.get('trials')).toBe(before);

    store.mend();
    await logbook.retry();
    expect(idsIn(logbook)).toEqual(['t2', 't1']);
    expect(logbook.getSnapshot().problems).toEqual(NO_PROBLEMS);
  });

  test('of keys that held nothing leaves no hole that hides a save', async () => {
    store.failReadsOf('trials', 'trials.1');
    await (await start(store)).add(trial(1));
    store.mend();
    expect(idsIn(await start(store))).toEqual(['t1']);
  });

  test('of everything refuses saves until the store is back', async () => {
    await startWith(store, times(95, bulkyTrial));
    const before = new Map(store.values);
    store.faultFor = ({type}) => type === 'read' && 'fail';
    const logbook = await start(store);
    await expect(logbook.add(trial(95))).rejects.toThrow('safely');
    expect(store.values).toEqual(before);

    store.mend();
    await logbook.add(trial(95));
    expect(logbook.getSnapshot().problems.unread).toBe(true);
    await logbook.retry();
    expect(idsIn(logbook)).toHaveLength(96);
    expect(logbook.getSnapshot().problems).toEqual(NO_PROBLEMS);
  });

  test('of any keys at any start loses no save', async () => {
    const keys = ['trials', ...times(8, n => `trials.${n + 1}`)];
    await fc.assert(
      fc.asyncProperty(fc.array(fc.subarray(keys)), async starts => {
        const flaky = createFaultyStore();
        const saved: string[] = [];
        for (const [n, unreadable] of starts.entries()) {
          flaky.failReadsOf(...unreadable);
          await (await start(flaky)).add(trial(n)).then(
            () => saved.unshift(`t${n}`),
            () => {},
          );
        }
        flaky.mend();
        expect(idsIn(await start(flaky))).toEqual(saved);
      }),
    );
  });
});

test.each(['{"format":2,"rows":{}}', '{"format":2,"records":[{"id"'])(
  'the newer page %s is left alone while saves go on',
  async text => {
    store.values.set('trials', text);
    const logbook = await start(store);
    await logbook.add(trial(1));
    expect(logbook.getSnapshot().problems).toEqual({
      ...NO_PROBLEMS,
      newer: true,
    });
    expect(await logbook.deleteAthlete('a', 'delete')).toEqual(INCOMPLETE);
    expect(store.values.get('trials')).toBe(text);
    expect(idsIn(await start(store))).toEqual(['t1']);
  },
);

describe('damage', () => {
  async function damage(spoil: (text: string) => string) {
    await startWith(store, [trial(1), trial(2), trial(3)]);
    const text = spoil(store.values.get('trials')!);
    store.values.set('trials', text);
    return text;
  }

  test.each<[string, (text: string) => string, string[]]>([
    ['a bad field', text => text.replace('"t2"', '2'), ['t3', 't1']],
    ['broken JSON', text => text.replace('"t2"', '"t2'), ['t3', 't1']],
    ['a cut', text => text.slice(0, -20), ['t2', 't1']],
    ['a broken head', text => text.slice(5), ['t3', 't2', 't1']],
    [
      'a renamed list',
      text => text.replace('records', 'r'),
      ['t3', 't2', 't1'],
    ],
    ['empty text', () => '', []],
  ])(
    'by %s is set aside once and hides nothing else',
    async (_, spoil, left) => {
      const text = await damage(spoil);
      const logbook = await start(store);
      expect(idsIn(logbook)).toEqual(left);
      expect(logbook.getSnapshot().problems).toEqual({
        ...NO_PROBLEMS,
        damaged: true,
      });
      logbook.acknowledgeDamage();
      expect(logbook.getSnapshot().problems).toEqual(NO_PROBLEMS);

      expect((await start(store)).getSnapshot()).toEqual(logbook.getSnapshot());
      expect([...store.values.keys()]).toEqual(['trials', 'trials.damaged.1']);
      expect(store.values.get('trials.damaged.1')).toBe(text);
    },
  );

  test('a second time does not overwrite the first copy', async () => {
    await damage(() => 'first');
    await damage(() => 'second');
    await start(store);
    expect(store.values.get('trials.damaged.1')).toBe('first');
    expect(store.values.get('trials.damaged.2')).toBe('second');
  });

  test.each(['trials.damaged.1', 'trials'])(
    'stays in place while %s cannot be written',
    async stuck => {
      const text = await damage(whole => whole.slice(0, -20));
      store.faultFor = ({type, key}) =>
        type === 'write' && key === stuck && 'fail';
      await (await start(store)).add(trial(4));
      expect(idsIn(await start(store))).toEqual(['t4', 't2', 't1']);
      expect(store.values.get('trials')).toBe(text);
      expect(store.values.has('trials.damaged.2')).toBe(false);
    },
  );

  test('to any one character costs at most the records on either side', async () => {
    await startWith(store, times(6, trial));
    const text = store.values.get('trials')!;
    const slip = fc.constantFrom('', '"', '}', '\n', '\u0000', 'x');
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length - 1), slip, async (at, typed) => {
        const trials = text.slice(0, at) + typed + text.slice(at + 1);
        const logbook = await start(createFaultyStore({trials}));
        expect(idsIn(logbook).length).toBeGreaterThanOrEqual(
          text[at] === '\n' ? 4 : 5,
        );
      }),
    );
  });
});
