import {screen} from '@testing-library/react-native';
import {
  AMARA,
  buildPlan,
  buildTrial,
  createStore,
  doublePressButton,
  getButton,
  getRecordRows,
  KOFI,
  launchApp,
  NOW,
  openScreen,
  pressButton,
  queryFigure,
  readStoredAthletes,
  readStoredRecords,
  renderApp,
  restartApp,
  runStart,
  selectOption,
  type StoredData,
  typeText,
} from './harness';

const AMARA_SELECTED = {
  athletes: [AMARA, KOFI],
  preferences: {athleteId: AMARA.id},
};

async function renderResult(data?: StoredData) {
  const app = await renderApp(data);
  await runStart(app, 150);
  return app;
}

describe('save flow', () => {
  test('the first save asks for a profile and then completes', async () => {
    const app = await renderResult();
    await pressButton('Save');
    expect(screen.getByText('Whose result is this?')).toBeVisible();
    expect(await readStoredRecords(app)).toEqual([]);

    await typeText('Name', 'Noor');
    await pressButton('Save');
    const [athlete] = await readStoredAthletes(app);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(getButton('Athlete: Noor')).toBeVisible();
    expect(await readStoredRecords(app)).toMatchObject([
      {athleteId: athlete?.id, reactionMs: 150, state: 'valid'},
    ]);
  });

  test('closing the prompt keeps the result and saves nothing', async () => {
    const app = await renderResult();
    await pressButton('Save');
    await pressButton('Close');
    expect(queryFigure()).toBe('150');
    expect(await readStoredRecords(app)).toEqual([]);
  });

  test('"Save as unassigned" is not asked again after a restart', async () => {
    const firstRun = await renderResult();
    await pressButton('Save');
    await pressButton('Save as unassigned');

    const app = await restartApp(firstRun);
    await runStart(app, 160);
    await pressButton('Save');
    expect(await readStoredRecords(app)).toMatchObject([
      {athleteId: null, reactionMs: 150},
      {athleteId: null, reactionMs: 160},
    ]);
  });

  test('the selected athlete owns saves after a restart', async () => {
    const firstRun = await renderApp(AMARA_SELECTED);
    await selectOption('Athlete', 'Kofi');

    const app = await restartApp(firstRun);
    await runStart(app, 150);
    expect(getButton('Athlete: Kofi')).toBeVisible();
    await pressButton('Save');
    expect(await readStoredRecords(app)).toMatchObject([{athleteId: KOFI.id}]);
  });

  test('the athlete can be changed after the start', async () => {
    const app = await renderResult(AMARA_SELECTED);
    await pressButton('Next athlete');
    await pressButton('Save');
    expect(await readStoredRecords(app)).toMatchObject([{athleteId: KOFI.id}]);
  });

  test('a double tap saves one record', async () => {
    const app = await renderResult(AMARA_SELECTED);
    await doublePressButton('Save');
    expect(await readStoredRecords(app)).toHaveLength(1);
  });

  test('a double tap in the prompt saves one athlete and record', async () => {
    const app = await renderResult();
    await pressButton('Save');
    await typeText('Name', 'Noor');
    await doublePressButton('Save');
    expect(await readStoredAthletes(app)).toHaveLength(1);
    expect(await readStoredRecords(app)).toHaveLength(1);
  });

  test.each(['fail', 'landed'] as const)(
    'a write error (%s) keeps the result, and a retry saves it once',
    async fault => {
      const app = await renderResult(AMARA_SELECTED);
      // Reads fail too, so the app cannot find out whether the write landed.
      app.store.faultFor = ({type}) => (type === 'write' ? fault : 'fail');
      await pressButton('Save');
      expect(screen.getByText('Could not save')).toBeOnTheScreen();
      expect(queryFigure()).toBe('150');

      app.store.mend();
      await pressButton('Save');
      expect(screen.getByText('Saved')).toBeOnTheScreen();
      expect(await readStoredRecords(app)).toMatchObject([{reactionMs: 150}]);
    },
  );
});

describe('storage notices', () => {
  const UNREAD = /^Some saved data could not be read/;
  const DAMAGED = /^Some saved data was damaged/;
  const PLAN_ROW = ['400 m hurdles', 'Unassigned', '48.00'];
  const TRIAL_ROW = ['Elite', 'Unassigned', '150 ms'];

  const createFilledStore = () =>
    createStore({entries: [buildTrial({reactionMs: 150}), buildPlan()]});

  test('unread records are reported, and Retry loads them', async () => {
    const store = await createFilledStore();
    store.failReadsOf('trials');
    await launchApp(store);
    await openScreen('History');
    expect(screen.getByText(UNREAD)).toBeVisible();
    expect(getRecordRows()).toEqual([PLAN_ROW]);

    store.mend();
    await pressButton('Retry');
    expect(screen.queryByText(UNREAD)).toBeNull();
    expect(getRecordRows()).toEqual([PLAN_ROW, TRIAL_ROW]);
  });

  test('unread preferences are reported, and Retry loads them', async () => {
    const store = await createStore(AMARA_SELECTED);
    store.failReadsOf('preferences');
    await launchApp(store);
    expect(screen.getByText(UNREAD)).toBeVisible();

    store.mend();
    await pressButton('Retry');
    expect(getButton('Athlete: Amara')).toBeVisible();
  });

  test('a change after a read error keeps the stored preferences', async () => {
    const store = await createStore({
      athletes: [AMARA],
      preferences: {placementS: 20},
    });
    store.failReadsOf('preferences');
    const app = await launchApp(store);
    store.mend();
    await pressButton('Next athlete');
    await restartApp(app);
    await pressButton('Start');
    expect(queryFigure()).toBe('20');
  });

  test('a failed Retry keeps the calibration that had loaded', async () => {
    const store = await createStore({
      calibration: {
        id: 'device',
        offsetMs: 20,
        samples: [],
        updatedAt: NOW.toISOString(),
      },
    });
    store.failReadsOf('trials');
    const app = await launchApp(store);
    store.failReadsOf('trials', 'calibration');
    await pressButton('Retry');
    await runStart(app, 150);
    expect(queryFigure()).toBe('130');
  });

  test('damage is reported until OK, and hides no other record', async () => {
    const store = await createFilledStore();
    store.values.set('trials', '{"format":1,"records":[{"id"');
    await launchApp(store);
    await openScreen('History');
    expect(screen.getByText(DAMAGED)).toBeVisible();

    await pressButton('OK');
    expect(screen.queryByText(DAMAGED)).toBeNull();
    expect(getRecordRows()).toEqual([PLAN_ROW]);
  });

  test('a newer format is reported and never overwritten', async () => {
    const newerPage = '{"format":999,"records":[]}';
    const store = await createStore(AMARA_SELECTED);
    store.values.set('trials', newerPage);
    const app = await launchApp(store);
    expect(screen.getByText(/saved by a newer version/)).toBeVisible();

    await runStart(app, 150);
    await pressButton('Save');
    expect(store.values.get('trials')).toBe(newerPage);
  });
});
