import {act, screen, within} from '@testing-library/react-native';
import type {Drill} from '../../src/tasks/documents';
import {
  AMARA,
  buildTrial,
  doublePressButton,
  dragSlider,
  getButton,
  getRecordRows,
  getScreenTitle,
  getSounds,
  getTexts,
  getTextsByRole,
  KOFI,
  LENA,
  openScreen,
  PHASE_MS,
  pressButton,
  pressByRole,
  queryFigure,
  readStoredRecords,
  renderApp,
  restartApp,
  runStart,
  START_DURATION_MS,
  type TestApp,
} from './harness';

const ATHLETES = [AMARA, KOFI, LENA];
const DRILL: Drill = {
  id: 'drill',
  athleteIds: [AMARA.id, KOFI.id],
  rounds: 2,
  restS: null,
  turn: 0,
};

async function openSetup() {
  const app = await renderApp({athletes: ATHLETES});
  await pressButton('Squad drill');
  return app;
}

/** Opens a drill of two rounds, Amara then Kofi, before its first start. */
async function openDrill(overrides?: Partial<Drill>) {
  const app = await renderApp({
    athletes: ATHLETES,
    drill: {...DRILL, ...overrides},
  });
  await pressButton('Resume drill');
  return app;
}

const getNextTurn = () =>
  screen.queryAllByText(/^(Next: |Round \d|Drill complete)/).flatMap(getTexts);

const getStandings = () =>
  screen.getAllByRole('button', {name: /^Median /}).map(getTexts);

const readResults = async (app: TestApp) =>
  (await readStoredRecords(app)).map(record => [
    record.athleteId,
    'reactionMs' in record && record.reactionMs,
  ]);

describe('setup', () => {
  test('a drill needs an athlete', async () => {
    await openSetup();
    expect(getButton('Begin drill')).toBeDisabled();
    await pressButton('Select all');
    expect(screen.getByText('3 athletes · 18 starts')).toBeVisible();
    expect(getButton('Begin drill')).toBeEnabled();
  });

  test('the number of rounds is remembered for the next drill', async () => {
    await openSetup();
    await dragSlider('Rounds', 1);
    await pressButton('Select all');
    await pressButton('Begin drill');
    await pressButton('End drill');
    await pressButton('End drill');
    await pressButton('Back');
    await pressButton('Squad drill');
    await pressButton('Select all');
    expect(screen.getByText('3 athletes · 6 starts')).toBeVisible();
  });

  test('starts follow the picked order and are saved by name', async () => {
    const app = await openSetup();
    await dragSlider('Rounds', 1);
    await pressByRole('checkbox', 'Lena');
    await pressByRole('checkbox', 'Amara');
    await pressButton('Begin drill');

    for (const [name, round, reactionMs] of [
      ['Lena', 1, 150],
      ['Amara', 1, 160],
      ['Lena', 2, 170],
      ['Amara', 2, 180],
    ] as const) {
      expect(getNextTurn()).toEqual([`Next: ${name}`, `Round ${round} of 2`]);
      await runStart(app, reactionMs);
    }
    expect(getNextTurn()).toContain('Drill complete');
    expect(await readResults(app)).toEqual([
      [LENA.id, 150],
      [AMARA.id, 160],
      [LENA.id, 170],
      [AMARA.id, 180],
    ]);
  });

  test('hands-free runs every start from one tap', async () => {
    const app = await openSetup();
    await dragSlider('Rounds', 2);
    await pressByRole('switch', 'Hands-free');
    await dragSlider('Rest', 0);
    await pressByRole('checkbox', 'Kofi');
    await pressButton('Begin drill');

    await runStart(app, 150);
    expect(screen.getByText(/^Rest: \d s$/)).toBeVisible();
    expect(await readResults(app)).toHaveLength(1);
    await app.advanceTime(2 * (5000 + START_DURATION_MS));
    expect(getNextTurn()).toContain('Drill complete');
    expect(await readResults(app)).toHaveLength(3);
  });
});

describe('controls', () => {
  test('speaks who starts, the result and who is next', async () => {
    const app = await openDrill();
    await runStart(app, 150);
    expect(getSounds(app)).toEqual([
      'Amara',
      'On your marks',
      'Set',
      '[tone]',
      '150 milliseconds. Next: Kofi',
    ]);
  });

  test('a double tap on Start saves one trial', async () => {
    const app = await openDrill();
    await doublePressButton('Start');
    await app.advanceTime(START_DURATION_MS);
    expect(await readResults(app)).toHaveLength(1);
  });

  test('Skip gives the start to the next athlete', async () => {
    const app = await openDrill();
    await pressButton('Skip');
    expect(screen.getByText('Skipped: Amara')).toBeVisible();
    await runStart(app, 150);
    expect(await readResults(app)).toEqual([[KOFI.id, 150]]);
  });

  test('Redo replaces the last trial', async () => {
    const app = await openDrill();
    await runStart(app, 250);
    await runStart(app, 150, 'Redo');
    expect(await readResults(app)).toEqual([[AMARA.id, 150]]);
    expect(getNextTurn()).toContain('Next: Kofi');
  });

  test('a cancelled Redo keeps the last trial', async () => {
    const app = await openDrill();
    await runStart(app, 250);
    await pressButton('Redo');
    await pressButton('Cancel');
    expect(await readResults(app)).toEqual([[AMARA.id, 250]]);
    expect(getNextTurn()).toContain('Next: Kofi');
  });

  test('a Redo replaces the trial in a single write', async () => {
    const app = await openDrill();
    await runStart(app, 250);
    let writeCount = 0;
    app.store.faultFor = ({type}) =>
      type === 'write' && ++writeCount > 1 && 'fail';
    await runStart(app, 150, 'Redo');
    expect(await readResults(app)).toEqual([[AMARA.id, 150]]);
  });

  test('a trial that was moved to another athlete cannot be redone', async () => {
    const movedTrial = buildTrial({
      athlete: LENA,
      drillId: DRILL.id,
      drillTurn: 0,
    });
    await renderApp({athletes: ATHLETES, drill: DRILL, entries: [movedTrial]});
    await pressButton('Resume drill');
    expect(getButton('Redo')).toBeDisabled();
  });

  test('a redone trial no longer counts as the best', async () => {
    const app = await openDrill();
    await runStart(app, 120);
    await runStart(app, 160, 'Redo');
    expect(getTextsByRole('group')).toContainEqual(['160 ms', 'Best']);
  });

  test('Undo after a Redo restores the first trial', async () => {
    const app = await openDrill();
    await runStart(app, 140);
    await runStart(app, null, 'Redo');
    await pressButton('Undo');
    expect(await readResults(app)).toEqual([[AMARA.id, 140]]);
  });

  test('a double tap on Pause does not begin a start', async () => {
    const app = await openDrill({restS: 30});
    await runStart(app, 150);
    await pressButton('Pause');
    await app.advanceTime(150);
    await pressButton('Start');
    expect(getNextTurn()).toEqual(['Next: Kofi', 'Round 1 of 2 · Paused']);
  });

  test('a double tap on Skip skips one athlete', async () => {
    const app = await openDrill();
    await pressButton('Skip');
    await app.advanceTime(150);
    await pressButton('Skip');
    expect(getNextTurn()).toEqual(['Next: Kofi', 'Round 1 of 2']);
  });

  test('Undo deletes the last trial and returns to its turn', async () => {
    const app = await openDrill();
    await runStart(app, 150);
    await runStart(app, 160);
    await pressButton('Undo');
    expect(await readResults(app)).toEqual([[AMARA.id, 150]]);
    expect(getNextTurn()).toEqual(['Next: Kofi', 'Round 1 of 2']);
  });

  test('Pause stops a rest from leading to the next start', async () => {
    const app = await openDrill({restS: 5});
    await runStart(app, 150);
    await pressButton('Pause');
    await app.advanceTime(60_000);
    expect(getNextTurn()).toEqual(['Next: Kofi', 'Round 1 of 2 · Paused']);
    expect(await readResults(app)).toHaveLength(1);
  });

  test('ending early shows the summary of the starts so far', async () => {
    await runStart(await openDrill(), 150);
    await pressButton('End drill');
    await pressButton('End drill');
    expect(getStandings()).toEqual([
      ['1', 'Amara', '150 ms', 'Median 150 ms · 0 false starts'],
    ]);
    await pressButton('Back');
    expect(getButton('Squad drill')).toBeVisible();
  });
});

describe('interruptions', () => {
  test('a failed save holds the drill until Retry succeeds', async () => {
    const app = await openDrill({restS: 5});
    app.store.failWrites();
    await runStart(app, 150);
    await app.advanceTime(60_000);
    expect(screen.getByText('Could not save')).toBeVisible();
    expect(queryFigure()).toBe('150');

    app.store.mend();
    await pressButton('Retry');
    expect(await readResults(app)).toEqual([[AMARA.id, 150]]);
    expect(getNextTurn()).toContain('Next: Kofi');
  });

  test('a failed save is spoken', async () => {
    const app = await openDrill();
    app.store.failWrites();
    await runStart(app, 150);
    expect(getSounds(app).at(-1)).toBe('150 milliseconds. Could not save');
  });

  test('an aborted start pauses on the same athlete', async () => {
    const app = await openDrill({restS: 5});
    await pressButton('Start');
    await app.advanceTime(PHASE_MS.set);
    await act(async () => app.script.interrupt());
    await app.advanceTime(60_000);
    expect(
      screen.getByText('Stopped: the audio was interrupted'),
    ).toBeVisible();
    expect(getNextTurn()).toEqual(['Next: Amara', 'Round 1 of 2 · Paused']);
    expect(await readResults(app)).toEqual([]);
  });

  test('leaving during a rest stops the drill and its wake lock', async () => {
    const app = await openDrill({restS: 5});
    await runStart(app, 150);
    await pressButton('Back');
    await app.advanceTime(60_000);
    expect(await readResults(app)).toHaveLength(1);
    expect(app.script.live().keepAwake).toBe(0);
  });

  test('a restart resumes after the last start or skip', async () => {
    const app = await openDrill();
    await runStart(app, 150);
    await pressButton('Skip');
    await restartApp(app);
    await pressButton('Resume drill');
    expect(getNextTurn()).toEqual(['Next: Amara', 'Round 2 of 2']);
    expect(await readResults(app)).toEqual([[AMARA.id, 150]]);
  });

  test.each(['trials', 'athletes'])(
    'with %s unread, resuming waits for Retry',
    async key => {
      const app = await openDrill();
      await runStart(app, 150);
      app.store.failReadsOf(key);
      await restartApp(app);
      await pressButton('Resume drill');
      expect(
        screen.getByText(/^Some saved data could not be read/),
      ).toBeVisible();

      app.store.mend();
      await pressButton('Retry');
      expect(getNextTurn()).toEqual(['Next: Kofi', 'Round 1 of 2']);
    },
  );
});

describe('summary', () => {
  const drillId = DRILL.id;
  const FALSE_START = {drillId, state: 'false_start', reactionMs: 60} as const;
  const ENTRIES = [
    buildTrial({athlete: AMARA, daysAgo: 7, reactionMs: 145}),
    buildTrial({athlete: KOFI, daysAgo: 7, reactionMs: 145}),
    buildTrial({athlete: AMARA, drillId, reactionMs: 150}),
    buildTrial({athlete: KOFI, ...FALSE_START}),
    buildTrial({athlete: LENA, ...FALSE_START}),
    buildTrial({athlete: AMARA, drillId, reactionMs: 170}),
    buildTrial({athlete: KOFI, drillId, reactionMs: 140}),
    buildTrial({athlete: LENA, ...FALSE_START}),
  ];

  async function openSummaryFromHistory() {
    await renderApp({athletes: ATHLETES, entries: ENTRIES});
    await openScreen('History');
    await pressButton('3 athletes · 6 starts');
  }

  test('opens when the drill is complete', async () => {
    await runStart(await openDrill({athleteIds: [KOFI.id], rounds: 1}), 150);
    await pressButton('Drill summary');
    expect(getScreenTitle()).toBe('Drill summary');
    expect(screen.getByText('Today · 1 start')).toBeVisible();
  });

  test('reopens from History, ranked and with new bests marked', async () => {
    await openSummaryFromHistory();
    expect(getStandings()).toEqual([
      ['1', 'Kofi', '140 ms', 'Median 140 ms · 1 false start', 'New best'],
      ['2', 'Amara', '150 ms', 'Median 160 ms · 0 false starts'],
      ['—', 'Lena', '—', 'Median — · 2 false starts'],
    ]);
  });

  test('a row opens that athlete’s starts of the drill', async () => {
    await openSummaryFromHistory();
    await pressButton('Amara');
    expect(getRecordRows()).toEqual([
      ['Elite', 'Amara', '170 ms'],
      ['Elite', 'Amara', '150 ms'],
    ]);
  });
});

test('athletes who tie share a step of the podium', async () => {
  const entries = ATHLETES.map(athlete =>
    buildTrial({athlete, drillId: DRILL.id}),
  );
  await renderApp({athletes: ATHLETES, entries});
  await openScreen('History');
  await pressButton(/^Squad drill/);
  const options = {includeHiddenElements: true};
  const podium = within(screen.getByTestId('podium', options));
  expect(podium.getAllByText(/Amara|Kofi|Lena/, options)).toHaveLength(3);
  expect(podium.getAllByText('150 ms', options)).toHaveLength(1);
});
