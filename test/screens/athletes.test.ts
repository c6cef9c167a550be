import {screen} from '@testing-library/react-native';
import {
  AMARA,
  buildPlan,
  buildTrial,
  getButton,
  getRecordRows,
  getScreenTitle,
  getTexts,
  getTextsByRole,
  KOFI,
  openScreen,
  pressButton,
  pressByRole,
  readStoredAthletes,
  readStoredRecords,
  renderApp,
  type StoredData,
  typeText,
} from './harness';

async function openAthletes(data?: StoredData) {
  const app = await renderApp(data);
  await openScreen('Athletes');
  return app;
}

async function addAthlete(name: string) {
  await pressButton('Add athlete');
  await typeText('Name', name);
  await pressButton('Save');
}

describe('adding and editing', () => {
  test('the list starts empty and shows an added athlete', async () => {
    const app = await openAthletes();
    expect(screen.getByText(/^No athletes yet/)).toBeVisible();

    await pressButton('Add athlete');
    await typeText('Name', '  Zoë   Åberg ');
    await pressByRole('radio', 'Women');
    await pressButton('Save');
    expect(getTexts(getButton('Zoë Åberg'))).toContain('Women · 0 records');
    expect(await readStoredAthletes(app)).toMatchObject([
      {name: 'Zoë Åberg', sex: 'F'},
    ]);
  });

  test('accepts 60 characters of two UTF-16 units each', async () => {
    const name = '𠮷'.repeat(60);
    const app = await openAthletes();
    await addAthlete(name);
    expect(await readStoredAthletes(app)).toMatchObject([{name}]);
  });

  test.each([
    ['Enter a name.', '   '],
    ['Use at most 60 characters.', 'a'.repeat(61)],
  ])('rejects a name with "%s"', async (message, name) => {
    const app = await openAthletes();
    await addAthlete(name);
    expect(screen.getByRole('alert', {name: message})).toBeVisible();
    expect(await readStoredAthletes(app)).toEqual([]);
  });

  test('a duplicate name shows a notice and can still be saved', async () => {
    const app = await openAthletes({athletes: [AMARA]});
    await pressButton('Add athlete');
    await typeText('Name', 'amara');
    expect(screen.getByText(/^Another athlete has this name/)).toBeVisible();
    await pressButton('Save');
    expect(await readStoredAthletes(app)).toHaveLength(2);
  });

  test('a failed save keeps the typed name', async () => {
    const app = await openAthletes();
    app.store.failWrites();
    await addAthlete('Noor');
    expect(screen.getByText('Could not save')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  test('a renamed athlete keeps their records', async () => {
    const app = await openAthletes({
      athletes: [AMARA],
      entries: [buildTrial({athlete: AMARA})],
    });
    await pressButton('Edit athlete: Amara');
    await typeText('Name', 'Amara O.');
    await pressButton('Save');
    expect(getTexts(getButton('Amara O.'))).toContain('Women · 1 record');
    expect(await readStoredAthletes(app)).toEqual([
      {...AMARA, name: 'Amara O.'},
    ]);
  });

  test('search filters the list', async () => {
    await openAthletes({athletes: [AMARA, KOFI]});
    await typeText('Search', 'ko');
    expect(screen.getByText('Kofi')).toBeVisible();
    expect(screen.queryByText('Amara')).toBeNull();
  });
});

describe('deleting', () => {
  const SQUAD = {
    athletes: [AMARA, KOFI],
    entries: [
      buildTrial({athlete: AMARA}),
      buildPlan({athlete: AMARA}),
      buildTrial({athlete: KOFI}),
    ],
  };

  test.each([
    ['Delete their records too', [KOFI.id]],
    ['Keep records as unassigned', [null, null, KOFI.id]],
  ])('"%s" leaves the owners %j', async (answer, expectedOwners) => {
    const app = await openAthletes(SQUAD);
    await pressButton('Edit athlete: Amara');
    await pressButton('Delete athlete');
    await pressButton(answer);

    const records = await readStoredRecords(app);
    expect(records.map(record => record.athleteId)).toEqual(expectedOwners);
    expect(await readStoredAthletes(app)).toEqual([KOFI]);
    expect(screen.queryByText('Amara')).toBeNull();
  });

  test('deleting from the athlete page returns to the list', async () => {
    await openAthletes(SQUAD);
    await pressButton('Amara');
    await pressButton('Edit athlete');
    await pressButton('Delete athlete');
    await pressButton('Keep records as unassigned');
    expect(getScreenTitle()).toBe('Athletes');
    expect(screen.queryByText('Amara')).toBeNull();
  });
});

describe('athlete page', () => {
  const NO_TREND = /^Save a valid start/;
  const SEASON = [
    buildTrial({athlete: AMARA, daysAgo: 20, reactionMs: 200}),
    buildTrial({athlete: AMARA, daysAgo: 2, reactionMs: 140}),
    buildTrial({athlete: AMARA, daysAgo: 2, reactionMs: 150}),
    buildTrial({athlete: KOFI, daysAgo: 2, reactionMs: 110}),
    buildTrial({athlete: AMARA, reactionMs: 170}),
    buildTrial({athlete: AMARA, state: 'false_start', reactionMs: 80}),
    buildTrial({athlete: AMARA, state: 'no_motion', reactionMs: null}),
    buildPlan({athlete: AMARA}),
  ];

  async function openAthletePage(entries: StoredData['entries']) {
    await openAthletes({athletes: [AMARA, KOFI], entries});
    await pressButton('Amara');
  }

  test('with no trials it shows dashes and how to begin', async () => {
    await openAthletePage([]);
    expect(getTextsByRole('group')).toEqual([
      ['—', 'Best'],
      ['—', 'Median'],
      ['—', 'Spread'],
      ['—', 'False starts'],
    ]);
    expect(screen.getByText(NO_TREND)).toBeVisible();
  });

  test('with one trial it has a trend but no spread', async () => {
    await openAthletePage([buildTrial({athlete: AMARA, reactionMs: 163})]);
    expect(getTextsByRole('group')).toEqual([
      ['163 ms', 'Best'],
      ['163 ms', 'Median'],
      ['—', 'Spread'],
      ['0%', 'False starts'],
    ]);
    expect(screen.queryByText(NO_TREND)).toBeNull();
  });

  test('with many trials only their valid ones count as times', async () => {
    await openAthletePage(SEASON);
    // Mean 165; squared deviations 1225 + 625 + 225 + 25; √(2100 / 3) = 26.46.
    expect(getTextsByRole('group')).toEqual([
      ['140 ms', 'Best'],
      ['160 ms', 'Median'],
      ['±26 ms', 'Spread'],
      ['20%', 'False starts'],
    ]);
    expect(getRecordRows()).toEqual([['400 m hurdles', 'Amara', '48.00']]);
  });

  test('a training day opens their records of that day', async () => {
    await openAthletePage(SEASON);
    await pressButton('June 13, 2026: 2 records');
    expect(getRecordRows()).toEqual([
      ['Elite', 'Amara', '150 ms'],
      ['Elite', 'Amara', '140 ms'],
    ]);
  });

  test('the calendar pages to earlier months', async () => {
    await openAthletePage(SEASON);
    await pressButton('Previous month');
    expect(getButton('May 26, 2026: 1 record')).toBeVisible();
  });
});
