import {sampleSquad} from '../../dev/sampleRecords';
import {addAthletes} from './support/athleteSteps';
import {expect, test} from './support/fixtures';
import {recordToasts} from './support/recordToasts';
import {readDialMs, runTrial, saveTrial} from './support/timerSteps';

const LARGE_SQUAD = {athletes: 50, records: 100_000};
const SCROLLED_ROW_COUNT = 350;
const COMPARED_ROW_COUNT = 5;

/** Returns the targets of one athlete's plans in the rig's squad, newest first. */
function getExpectedPlanTargets(athleteName: string) {
  // `until` shifts the timestamps only, so any date gives the rig's values.
  const {athletes, entries} = sampleSquad({
    ...LARGE_SQUAD,
    seed: 1,
    until: new Date('2026-06-01T18:00:00Z'),
  });
  const athleteId = athletes.find(({name}) => name === athleteName)?.id;
  return entries
    .filter(entry => entry.kind === 'plan')
    .filter(({record}) => record.athleteId === athleteId)
    .map(({record}) => record.targetS.toFixed(2));
}

test.describe('with 100,000 records', () => {
  test.use({buildMode: 'production'});

  test('History opens, scrolls and filters', async ({app, page}) => {
    const rows = app.getByTestId('record');
    await app.launch();
    await app.loadSampleSquad(LARGE_SQUAD);

    await test.step('opens and loads every record', async () => {
      await app.openScreen('History');
      await expect(rows.first()).toBeInViewport();
      // The export is disabled until the whole history has loaded.
      await expect(app.getByRole('button', 'Export as CSV')).toBeEnabled();
    });

    await test.step(`scrolls through ${SCROLLED_ROW_COUNT} rows`, async () => {
      const seenRowTexts = new Set<string>();
      async function scrollAndCountRows() {
        await page.mouse.wheel(0, 1500);
        (await rows.allTextContents()).forEach(text => seenRowTexts.add(text));
        return seenRowTexts.size;
      }
      await app.getByTestId('records').hover();
      await expect
        .poll(scrollAndCountRows, {intervals: [50], timeout: 90_000})
        .toBeGreaterThan(SCROLLED_ROW_COUNT);
    });

    await test.step('filters by athlete and tool', async () => {
      await app.selectDropdownOption('Athlete', 'Kofi');
      await app.selectDropdownOption('Tool', 'Hurdle Calculator');

      const expectedTargets = getExpectedPlanTargets('Kofi');
      for (let index = 0; index < COMPARED_ROW_COUNT; index++) {
        await expect(rows.nth(index)).toContainText(expectedTargets[index]!);
      }
      await expect(rows.filter({hasNotText: /hurdles.*Kofi/})).toHaveCount(0);
    });
  });
});

test('a failed save keeps the result on screen, and a retry stores it once', async ({
  app,
  page,
}) => {
  await app.launch();
  await addAthletes(app, ['Amara']);
  await app.openScreen('Reaction Timer');
  await runTrial(app);
  const reactionMs = await readDialMs(app);
  const getToasts = await recordToasts(page);

  await app.setRig({storageFault: 'writes'});
  await app.tapButton('Save');

  await expect.poll(getToasts).toContain('Could not save');
  expect(await readDialMs(app)).toBe(reactionMs);

  await app.setRig({storageFault: 'none'});
  await saveTrial(app);

  await app.restart();
  await app.openScreen('History');
  await expect(app.getByTestId('record')).toHaveText([
    new RegExp(`Amara.*${reactionMs}\\sms`),
  ]);
});
