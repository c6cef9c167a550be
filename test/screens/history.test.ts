import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  AMARA,
  buildPlan,
  buildTrial,
  getButton,
  getRecordRows,
  getTexts,
  KOFI,
  openScreen,
  pressButton,
  pressByRole,
  readStoredRecords,
  renderApp,
  selectOption,
} from './harness';

const ENTRIES = [
  buildTrial({daysAgo: 10, reactionMs: 210}),
  buildPlan({athlete: AMARA, daysAgo: 1}),
  buildTrial({athlete: KOFI, state: 'false_start', reactionMs: 80}),
  buildTrial({athlete: AMARA, reactionMs: 142}),
];
const RECORDS = ENTRIES.map(entry => entry.record);

const AMARA_TRIAL = ['Elite', 'Amara', '142 ms'];
const KOFI_TRIAL = ['False start', 'Kofi', '80 ms'];
const AMARA_PLAN = ['400 m hurdles', 'Amara', '48.00'];
const UNASSIGNED_TRIAL = ['Valid start', 'Unassigned', '210 ms'];
const ALL_ROWS = [AMARA_TRIAL, KOFI_TRIAL, AMARA_PLAN, UNASSIGNED_TRIAL];

async function openHistory(entries = ENTRIES) {
  const app = await renderApp({athletes: [AMARA, KOFI], entries});
  await openScreen('History');
  return app;
}

describe('list', () => {
  test('with no records it says how to get some', async () => {
    await openHistory([]);
    expect(
      screen.getByText('No sessions yet — run a tool and tap Save.'),
    ).toBeVisible();
    expect(getButton('Export as CSV')).toBeDisabled();
  });

  test('groups records by day, newest first', async () => {
    await openHistory();
    const daysAndResults = /^(Today|Yesterday|June .*|\d+ ms|48\.00)$/;
    expect(screen.getAllByText(daysAndResults).flatMap(getTexts)).toEqual([
      'Today',
      '142 ms',
      '80 ms',
      'Yesterday',
      '48.00',
      'June 5, 2026',
      '210 ms',
    ]);
  });

  test.each([
    ['Athlete', 'Amara', [AMARA_TRIAL, AMARA_PLAN]],
    ['Athlete', 'Unassigned', [UNASSIGNED_TRIAL]],
    ['Tool', 'Hurdle Calculator', [AMARA_PLAN]],
  ])('filters by %s: %s', async (filter, option, expectedRows) => {
    await openHistory();
    await selectOption(filter, option);
    expect(getRecordRows()).toEqual(expectedRows);
  });

  test('filters with no match say so, and Show all clears them', async () => {
    await openHistory();
    await selectOption('Athlete', 'Kofi');
    await selectOption('Tool', 'Hurdle Calculator');
    expect(screen.getByText('No records match this filter.')).toBeVisible();
    await pressButton('Show all');
    expect(getRecordRows()).toEqual(ALL_ROWS);
  });

  test('exports only the current filter as CSV', async () => {
    const {script} = await openHistory();
    await selectOption('Athlete', 'Amara');
    await pressButton('Export as CSV');

    const [file] = script.files.saved;
    expect(file?.name).toBe('offblocks-history-2026-06-15.csv');
    expect(
      Papa.parse(file?.text ?? '', {header: true, skipEmptyLines: true}).data,
    ).toMatchObject([
      {athlete: 'Amara', reactionMs: '142'},
      {athlete: 'Amara', targetS: '48'},
    ]);
  });
});

describe('record', () => {
  async function openNewestRecord() {
    const app = await openHistory();
    await pressButton('142 ms');
    return app;
  }

  test('moves to another athlete', async () => {
    const app = await openNewestRecord();
    await pressButton('Move to…');
    await pressByRole('radio', 'Kofi');
    await pressButton('Back');
    expect(getRecordRows()[0]).toEqual(['Elite', 'Kofi', '142 ms']);
    expect((await readStoredRecords(app)).at(-1)?.athleteId).toBe(KOFI.id);
  });

  test('Delete removes it and returns to the list', async () => {
    const app = await openNewestRecord();
    await pressButton('Delete');
    expect(getRecordRows()).toEqual(ALL_ROWS.slice(1));
    expect(await readStoredRecords(app)).toEqual(RECORDS.slice(0, -1));
  });

  test('Undo restores a deleted record', async () => {
    const app = await openNewestRecord();
    await pressButton('Delete');
    await pressButton('Undo');
    expect(getRecordRows()).toEqual(ALL_ROWS);
    expect(await readStoredRecords(app)).toEqual(RECORDS);
  });

  test('an Undo that fails is offered until it succeeds', async () => {
    const app = await openNewestRecord();
    await pressButton('Delete');
    app.store.failWrites();
    await pressButton('Undo');
    await app.advanceTime(60_000);
    expect(screen.getByText('Could not save')).toBeOnTheScreen();

    app.store.mend();
    await pressButton('Undo');
    expect(await readStoredRecords(app)).toEqual(RECORDS);
  });

  test('a Delete that fails keeps the record open', async () => {
    const app = await openNewestRecord();
    app.store.failWrites();
    await pressButton('Delete');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('142')).toBeVisible();
  });
});
