import type {Page} from '@playwright/test';
import type {AppDriver} from './support/AppDriver';
import {addAthletes} from './support/athleteSteps';
import {saveCalculation, WIND_FIELD} from './support/calculatorSteps';
import {expectEmptyApp} from './support/expectEmptyApp';
import {expect, test} from './support/fixtures';
import {
  ONSET_TOLERANCE_MS,
  openCalibration,
  readDialMs,
  runTrial,
  saveCalibration,
  saveTrial,
} from './support/timerSteps';

/** Returns the spoken text or the cue name of each sound played, in order. */
const getPlayedSounds = (page: Page) =>
  page.evaluate(() =>
    window.rig.script.sounded.map(sound => {
      if (sound.kind === 'line') {
        return sound.text;
      }
      return sound.kind === 'cue' ? sound.cue : sound.kind;
    }),
  );

async function predict200m(app: AppDriver, time60m: string, time100m: string) {
  await app.openScreen('Sprint Predictor');
  await app.fillField('Shorter race', '60');
  await app.fillField('Time of the shorter race', time60m);
  await app.fillField('Longer race', '100');
  await app.fillField('Time of the longer race', time100m);
  await app.fillField('Target distance', '200');
  await app.tapButton('Predict');
}

async function retypePoints(app: AppDriver, points: string) {
  await app.fillField('Points', '');
  await expect(app.getByRole('textbox', 'Performance')).toHaveValue('');
  await app.fillField('Points', points);
}

async function selectDarkDuskTheme(app: AppDriver) {
  await app.openScreen('Settings');
  await app.selectRadio('Dark');
  await app.selectRadio('Dusk');
}

const getColumnCells = (app: AppDriver, columnNumber: number) =>
  app.getByRole('table').locator(`[role="cell"]:nth-child(${columnNumber})`);

/** Returns the distinct colours of all gradients except the palette swatches. */
const getGradientColors = (app: AppDriver) =>
  app.page
    .locator('#app stop:not([role="radio"] *)')
    .evaluateAll(stops => [
      ...new Set(stops.map(stop => stop.getAttribute('stop-color'))),
    ]);

test('1. a fresh install has no history and no athletes', async ({app}) => {
  await app.launch();
  await expectEmptyApp(app);

  await app.restart();
  await expectEmptyApp(app);
});

test('2. a 150 ms push-off with a 20 ms offset reads about 130 ms, elite', async ({
  app,
}) => {
  await app.launch({route: 'speaker', pushOffAfterMs: 150});
  await openCalibration(app);
  await app.getByRole('button', 'Increase: Offset').click({clickCount: 20});
  await expect(app.getByTestId('figure')).toHaveText('20');
  await saveCalibration(app);

  await runTrial(app);

  const errorMs = Math.abs((await readDialMs(app)) - 130);
  expect(errorMs).toBeLessThanOrEqual(ONSET_TOLERANCE_MS);
  await expect(app.getByText('Elite')).toBeVisible();
});

test('3. on Bluetooth the start sounds but is not timed', async ({
  app,
  page,
}) => {
  // This event would replace the scripted voice list with the host's.
  await page.addInitScript(() =>
    speechSynthesis.addEventListener('voiceschanged', event =>
      event.stopImmediatePropagation(),
    ),
  );
  await app.launch({route: 'bluetooth'});
  await page.evaluate(() => {
    window.rig.script.voiceLanguages = ['en'];
  });
  await expect(app.getByText('Timing off: wireless audio')).toBeVisible();

  await runTrial(app);

  const sounds = await getPlayedSounds(page);
  expect(sounds.slice(0, 3)).toEqual(['On your marks', 'Set', 'tone']);
  await expect(app.getByTestId('figure')).toHaveText('—');
  await expect(app.getByText('Not timed')).toBeVisible();
  await expect(app.getByText('Timing off: wireless audio')).toBeVisible();
});

// With the random hold off, the hold runs from 400 to 2400 ms after "Set" begins.
// Movement in the first 1700 ms is the rise into Set if a push-off follows the tone.
const HOLD_MOVEMENTS = [
  {phase: 'early', moveInHoldAfterMs: 500, pushOffAfterMs: null},
  {phase: 'midway', moveInHoldAfterMs: 1300, pushOffAfterMs: null},
  {phase: 'late', moveInHoldAfterMs: 2200, pushOffAfterMs: 150},
];

for (const {phase, ...controls} of HOLD_MOVEMENTS) {
  test(`4. movement ${phase} in the hold is a false start`, async ({app}) => {
    await app.launch(controls);
    await app.getByRole('switch', /^Random hold/).click();
    await expect(app.getByText('2.0 s after “Set”')).toBeVisible();

    await runTrial(app);

    await expect(app.getByText('False start')).toBeVisible();
    await expect(app.getByRole('alert')).toContainText('before the tone');
    await expect(app.getByTestId('figure')).toHaveText('—');
  });
}

test('5. a 48.00 plan for men has ten hurdles and adds up to 48.00', async ({
  app,
}) => {
  await app.launch();
  await app.openScreen('Hurdle Calculator');

  await app.selectRadio('Men');
  await app.fillField('Target time', '48.00');

  const hurdleDistancesM = [45, 80, 115, 150, 185, 220, 255, 290, 325, 360];
  await expect(getColumnCells(app, 1)).toHaveText([
    ...hurdleDistancesM.map((_, index) => String(index + 1)),
    'Run-in',
  ]);
  await expect(getColumnCells(app, 2)).toHaveText(
    [...hurdleDistancesM, 400].map(distanceM => `${distanceM} m`),
  );
  const runInS = Number(await getColumnCells(app, 3).last().innerText());
  const lastHurdleS = Number(await getColumnCells(app, 4).nth(9).innerText());
  expect((lastHurdleS + runInS).toFixed(2)).toBe('48.00');
});

test('6. 60 m in 6.80 and 100 m in 10.50 predict 21.15 for 200 m, with the curve', async ({
  app,
}) => {
  await app.launch();

  await predict200m(app, '6.80', '10.50');

  await expect(app.getByTestId('figure')).toHaveText('21.15');
  await expect(app.getByText('Likely 20.51–21.78')).toBeVisible();
  const chart = app.getByRole('img', 'Chart of time against distance');
  // The markers are arcs, so the only path with line segments is the curve.
  await expect(chart.locator('path[d*="L"]')).toBeVisible();
});

test('7. 60 m in 9.00 and 100 m in 10.00 are refused as inconsistent', async ({
  app,
}) => {
  await app.launch();

  await predict200m(app, '9.00', '10.00');

  await expect(app.getByText('Performances look inconsistent')).toBeVisible();
  await expect(app.getByTestId('figure')).toHaveCount(0);
  await expect(app.getByRole('button', 'Save')).toBeDisabled();
});

test('8. a wind of 10.5 m/s is blocked with a range error', async ({app}) => {
  await app.launch();
  await app.openScreen('Wind & Altitude');
  await app.fillField('Time', '10.00');
  await expect(app.getByTestId('figure')).toBeVisible();

  await app.fillField(WIND_FIELD, '10.5');

  await expect(app.getByRole('alert')).toHaveText(
    /^Enter a value from −10\.0.* to \+10\.0/,
  );
  await expect(app.getByTestId('figure')).toHaveCount(0);
  await expect(app.getByRole('button', 'Save')).toBeDisabled();
});

test('9. a mark converted to points and back is the same mark', async ({
  app,
}) => {
  await app.launch();
  await app.openScreen('Scoring Tables');
  await app.selectRadio('Men');
  await app.selectDropdownOption('Event', '100 m');

  await app.fillField('Performance', '10.00');
  await expect(app.getByRole('textbox', 'Points')).toHaveValue('1206');
  await retypePoints(app, '1206');

  await expect(app.getByRole('textbox', 'Performance')).toHaveValue('10.00');
});

test('9. points that several marks share return the printed mark and the range', async ({
  app,
}) => {
  await app.launch();
  await app.openScreen('Scoring Tables');
  await app.selectRadio('Women');
  await app.selectDropdownOption('Event', '400 m');

  await app.fillField('Performance', '50.00');
  await expect(app.getByRole('textbox', 'Points')).toHaveValue('1205');
  await retypePoints(app, '1205');

  await expect(app.getByRole('textbox', 'Performance')).toHaveValue('50.02');
  await expect(app.getByText('Same score: 50.00–50.02')).toBeVisible();
});

test('10. a previewed theme reverts when discarded and persists when saved', async ({
  app,
}) => {
  const lightAquaColors = ['#FFFFFF', '#B1F0F7'];
  const darkDuskColors = ['#1C1C1E', '#2A1D4A'];
  await app.launch();

  await selectDarkDuskTheme(app);
  await expect.poll(() => getGradientColors(app)).toEqual(darkDuskColors);
  await app.tapButton('Back');
  await expect(app.getByRole('heading', 'Leave without saving?')).toBeVisible();
  await app.tapButton('Discard');
  await expect.poll(() => getGradientColors(app)).toEqual(lightAquaColors);
  await app.restart();
  expect(await getGradientColors(app)).toEqual(lightAquaColors);

  await selectDarkDuskTheme(app);
  await app.tapButton('Save');
  await expect(app.getByRole('button', 'Save')).toBeDisabled();
  await app.restart();
  expect(await getGradientColors(app)).toEqual(darkDuskColors);
  await app.openScreen('Settings');
  await expect(app.getByRole('radio', 'Dark')).toBeChecked();
  await expect(app.getByRole('radio', 'Dusk')).toBeChecked();
});

test('11. deleting an athlete and keeping the records leaves 3 unassigned trials', async ({
  app,
}) => {
  const trialCount = 3;
  await app.launch();
  await addAthletes(app, ['Amara']);
  await app.openScreen('Reaction Timer');
  for (let index = 0; index < trialCount; index++) {
    await runTrial(app);
    await saveTrial(app);
  }
  await app.openScreen('Athletes');
  await expect(app.getByRole('button', /^Amara.*3 records$/)).toBeVisible();

  await app.tapButton('Edit athlete: Amara');
  await app.tapButton('Delete athlete');
  await app.tapButton('Keep records as unassigned');
  await expect(app.getByText(/^No athletes yet\./)).toBeVisible();

  const expectedRows = Array(trialCount).fill(/Elite.*Unassigned/);
  await app.openScreen('History');
  await expect(app.getByTestId('record')).toHaveText(expectedRows);
  await app.restart();
  await app.openScreen('History');
  await app.selectDropdownOption('Athlete', 'Unassigned');
  await expect(app.getByTestId('record')).toHaveText(expectedRows);
});

test('12. every tool works offline and makes no request', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  // A phone has the fonts in its package; a browser fetches each on first use.
  await page.evaluate(async () => {
    await Promise.all([...document.fonts].map(font => font.load()));
  });
  const requestedUrls: string[] = [];
  context.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  await context.setOffline(true);

  await addAthletes(app, ['Amara']);
  await app.openScreen('Reaction Timer');
  await runTrial(app);
  await saveTrial(app);

  await app.openScreen('Hurdle Calculator');
  await app.fillField('Target time', '48.00');
  await saveCalculation(app, 'Save plan');

  await predict200m(app, '6.80', '10.50');
  await saveCalculation(app);

  await app.openScreen('Wind & Altitude');
  await app.fillField('Time', '10.00');
  await app.fillField(WIND_FIELD, '2.0');
  await saveCalculation(app);

  await app.openScreen('Scoring Tables');
  await app.fillField('Performance', '10.00');
  await saveCalculation(app);

  await app.openScreen('History');
  await expect(app.getByTestId('record')).toHaveText([
    /1206\spts/,
    /100\sm · 10\.00/,
    /Prediction.*21\.15/,
    /400\sm hurdles.*48\.00/,
    /Elite/,
  ]);

  await app.openScreen('Settings');
  await app.getByRole('combobox', 'Language').selectOption('Deutsch');
  await expect(app.getByRole('heading', 'Einstellungen')).toBeVisible();

  expect(requestedUrls.filter(url => !/^(data|blob):/.test(url))).toEqual([]);
});
