import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Papa from 'papaparse';
import type {AppDriver} from './support/AppDriver';
import {addAthletes} from './support/athleteSteps';
import {saveCalculation} from './support/calculatorSteps';
import {expectEmptyApp} from './support/expectEmptyApp';
import {
  type Backup,
  createBackupFile,
  downloadBackup,
  downloadText,
} from './support/fileSteps';
import {expect, test} from './support/fixtures';
import {recordToasts} from './support/recordToasts';
import {runTrial, saveTrial} from './support/timerSteps';

const BYTE_ORDER_MARK = '\ufeff';

/** Holds every kind of record. */
const FIXTURE_TEXT = readFileSync(
  join(__dirname, '../storage/fixtures/backup-format-1.json'),
  'utf8',
);
const FIXTURE_BACKUP: Backup = JSON.parse(FIXTURE_TEXT);
const FIXTURE_PREVIEW = '3 athletes · 13 records';

/** Taps Restore in Settings and gives the file chooser a file holding `text`. */
async function chooseBackupFile(app: AppDriver, text: string) {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.tapButton('Restore');
  const chooser = await chooserEvent;
  await chooser.setFiles(createBackupFile(text));
}

async function restoreBackup(
  app: AppDriver,
  text: string,
  expectedPreview: string,
) {
  const getToasts = await recordToasts(app.page);
  await app.openScreen('Settings');
  await chooseBackupFile(app, text);
  await expect(app.getByText(expectedPreview)).toBeVisible();
  await app.tapButton('Restore');
  await expect.poll(getToasts).toContain('Backup restored');
}

/** Restarts the app, so that the comparison is with stored data only. */
async function expectStoredData(app: AppDriver, expected: Backup) {
  await app.restart();
  expect(await downloadBackup(app)).toEqual({
    ...expected,
    savedAt: expect.any(String),
  });
}

test.beforeEach(({app}) => app.launch());

test('backup, wipe and restore gives identical records of every kind', async ({
  app,
  page,
}) => {
  await app.loadSampleSquad({athletes: 12, records: 900});
  await app.openScreen('Settings');
  const backupText = await downloadText(app, 'Back up');
  const backup: Backup = JSON.parse(backupText);
  const {trials, plans, predictions, adjustments, conversions} = backup;
  expect([
    trials,
    plans,
    predictions,
    adjustments,
    conversions,
  ]).not.toContainEqual([]);

  await page.evaluate(() => window.rig.erase());
  await app.restart();
  await expectEmptyApp(app);
  await restoreBackup(app, backupText, '12 athletes · 900 records');

  await expectStoredData(app, backup);
});

test('restoring the same backup twice adds nothing', async ({app, page}) => {
  await restoreBackup(app, FIXTURE_TEXT, FIXTURE_PREVIEW);
  const getToasts = await recordToasts(page);

  await chooseBackupFile(app, FIXTURE_TEXT);

  await expect
    .poll(getToasts)
    .toContain('Everything in this backup is already here');
  await expectStoredData(app, FIXTURE_BACKUP);
});

test('a backup re-saved with a byte-order mark, CRLF and tabs restores the same', async ({
  app,
}) => {
  const indentedText = JSON.stringify(FIXTURE_BACKUP, null, '\t');
  const resavedText = BYTE_ORDER_MARK + indentedText.replaceAll('\n', '\r\n');

  await restoreBackup(app, resavedText, FIXTURE_PREVIEW);

  await expectStoredData(app, FIXTURE_BACKUP);
});

test('a truncated backup is refused and changes nothing', async ({app}) => {
  await app.openScreen('Settings');

  await chooseBackupFile(app, FIXTURE_TEXT.slice(0, FIXTURE_TEXT.length / 2));

  await expect(
    app.getByText('The file is empty or cut short. Nothing was changed.'),
  ).toBeVisible();
  await app.restart();
  await expectEmptyApp(app);
});

test('the CSV export holds the filtered records, with every name as text', async ({
  app,
}) => {
  const names = ['Zoë Müller', '山田 太郎', 'ليلى', 'O"Neil, Jo', '=1+1'];
  await addAthletes(app, names);
  await app.openScreen('Reaction Timer');
  await runTrial(app);
  await saveTrial(app);
  await app.openScreen('Hurdle Calculator');
  for (const [index, name] of names.entries()) {
    await app.selectDropdownOption('Athlete', name);
    await app.fillField('Target time', `${50 + index}.25`);
    await saveCalculation(app, 'Save plan');
  }
  await app.openScreen('History');
  await expect(app.getByTestId('record')).toHaveCount(names.length + 1);
  await app.selectDropdownOption('Tool', 'Hurdle Calculator');

  const csv = await downloadText(app, 'Export as CSV');

  // Spreadsheets need the byte-order mark to detect UTF-8.
  expect(csv[0]).toBe(BYTE_ORDER_MARK);
  const {data, errors} = Papa.parse(csv, {header: true, skipEmptyLines: true});
  expect(errors).toEqual([]);
  expect(data).toMatchObject([
    {tool: 'plan', athlete: "'=1+1", targetS: '54.25'},
    {tool: 'plan', athlete: 'O"Neil, Jo', targetS: '53.25'},
    {tool: 'plan', athlete: 'ليلى', targetS: '52.25'},
    {tool: 'plan', athlete: '山田 太郎', targetS: '51.25'},
    {tool: 'plan', athlete: 'Zoë Müller', targetS: '50.25'},
  ]);
});
