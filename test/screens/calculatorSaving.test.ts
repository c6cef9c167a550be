import {
  AMARA,
  enterValidInput,
  getButton,
  KOFI,
  pressButton,
  pressByRole,
  queryFigure,
  readStoredRecords,
  renderApp,
  selectOption,
  TOOL_TITLES,
  typeText,
} from './harness';

test.each(TOOL_TITLES)('%s: the first save cannot be repeated', async title => {
  await renderApp();
  await pressByRole('tab', title);
  await enterValidInput[title]();
  await pressButton(/^Save( plan)?$/);
  await typeText('Name', 'Noor');
  await pressButton('Save');
  expect(getButton('Saved')).toBeDisabled();
});

test("the first save stores the result for the new athlete's sex", async () => {
  const app = await renderApp();
  await pressByRole('tab', 'Scoring Tables');
  await typeText('Performance', '11.50');
  await pressButton('Save');
  await typeText('Name', 'Noor');
  await pressByRole('radio', 'Women');
  await pressButton('Save');
  expect(queryFigure()).toBe('1093');
  expect(await readStoredRecords(app)).toMatchObject([
    {sex: 'F', points: 1093},
  ]);
});

test('a result stays saved after saving it for another athlete', async () => {
  await renderApp({athletes: [AMARA, KOFI], preferences: {athleteId: KOFI.id}});
  await pressByRole('tab', 'Sprint Predictor');
  await enterValidInput['Sprint Predictor']();
  await pressButton('Save');
  await selectOption('Athlete', 'Amara');
  await pressButton('Save');
  await selectOption('Athlete', 'Kofi');
  expect(getButton('Saved')).toBeDisabled();
});
