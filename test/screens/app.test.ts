import {screen} from '@testing-library/react-native';
import {
  buildPlan,
  enterValidInput,
  getCalledNetworkApis,
  getRecordRows,
  openScreen,
  pressButton,
  pressByRole,
  readStoredRecords,
  renderApp,
  runStart,
  takeConsoleMessages,
  TOOL_TITLES,
} from './harness';

test('using every tool calls no network API', async () => {
  const app = await renderApp({preferences: {athleteId: null}});
  await runStart(app, 150);
  await pressButton('Save');
  for (const title of TOOL_TITLES) {
    await pressByRole('tab', title);
    await enterValidInput[title]();
    await pressButton(/^Save( plan)?$/);
  }
  await openScreen('History');
  await pressButton('Export as CSV');
  await openScreen('Settings');
  await pressButton('Back up');

  expect(await readStoredRecords(app)).toHaveLength(5);
  expect(app.script.files.saved).toHaveLength(2);
  expect(getCalledNetworkApis()).toEqual([]);
});

test('a render error shows the recovery screen and loses no data', async () => {
  await renderApp({entries: [buildPlan()]});
  // History is the first screen that formats a date.
  const dateFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(() => {
      throw new RangeError('Injected Intl.DateTimeFormat failure');
    });
  await openScreen('History');
  dateFormat.mockRestore();
  expect(screen.getByText(/^Something went wrong/)).toBeVisible();
  expect(takeConsoleMessages()).toEqual([
    expect.stringContaining('Injected Intl.DateTimeFormat failure'),
  ]);

  await pressButton('Back to the timer');
  await openScreen('History');
  expect(getRecordRows()).toEqual([['400 m hurdles', 'Unassigned', '48.00']]);
});
