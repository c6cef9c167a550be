import {screen} from '@testing-library/react-native';
import {
  AMARA,
  buildPlan,
  buildTrial,
  createStore,
  KOFI,
  launchApp,
  openScreen,
  pressButton,
  readStoredAthletes,
  readStoredRecords,
  renderApp,
  type StoredData,
  type TestApp,
} from './harness';

const AMARA_TRIAL = buildTrial({athlete: AMARA});
const KOFI_TRIAL = buildTrial({athlete: KOFI});
const KOFI_PLAN = buildPlan({athlete: KOFI});
const SQUAD = {
  athletes: [AMARA, KOFI],
  entries: [AMARA_TRIAL, KOFI_TRIAL, KOFI_PLAN],
};

const buildBackup = (overrides?: object) =>
  JSON.stringify({
    app: 'offblocks',
    format: 1,
    athletes: SQUAD.athletes,
    trials: [AMARA_TRIAL.record, KOFI_TRIAL.record],
    plans: [KOFI_PLAN.record],
    ...overrides,
  });

async function openSettings(data?: StoredData) {
  const app = await renderApp(data);
  await openScreen('Settings');
  return app;
}

async function pickBackup({script}: TestApp, text: string) {
  script.files.nextPick = text;
  await pressButton('Restore');
}

test('a backup restores athletes and records on a new phone', async () => {
  const oldPhone = await openSettings(SQUAD);
  await pressButton('Back up');
  const [file] = oldPhone.script.files.saved;
  expect(file?.name).toBe('offblocks-backup-2026-06-15.json');
  await screen.unmountAsync();

  const newPhone = await openSettings();
  await pickBackup(newPhone, file?.text ?? '');
  await pressButton('Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readStoredAthletes(newPhone)).toEqual(SQUAD.athletes);
  expect(await readStoredRecords(newPhone)).toEqual(
    SQUAD.entries.map(entry => entry.record),
  );
});

test('the preview counts only what is missing', async () => {
  const app = await openSettings({athletes: [AMARA], entries: [AMARA_TRIAL]});
  await pickBackup(app, buildBackup());
  expect(screen.getByText('1 athlete · 2 records')).toBeVisible();
});

test('cancelling the preview adds nothing', async () => {
  const app = await openSettings();
  await pickBackup(app, buildBackup());
  await pressButton('Cancel');
  expect(await readStoredAthletes(app)).toEqual([]);
  expect(await readStoredRecords(app)).toEqual([]);
});

test('a second restore adds nothing', async () => {
  const app = await openSettings();
  await pickBackup(app, buildBackup());
  await pressButton('Restore');
  await pickBackup(app, buildBackup());
  expect(screen.getByText(/is already here$/)).toBeOnTheScreen();
  expect(await readStoredRecords(app)).toHaveLength(3);
});

test.each([
  ['The file is empty or cut short.', buildBackup().slice(0, 200)],
  ['The file is not an Offblocks backup.', '{"contacts":[]}'],
  ['The backup is from a newer version', buildBackup({format: 999})],
  ['The backup is damaged.', buildBackup({trials: [{id: 'incomplete'}]})],
])('refuses a file with "%s" and changes nothing', async (message, text) => {
  const app = await openSettings();
  const valuesBefore = new Map(app.store.values);
  await pickBackup(app, text);
  expect(screen.getByText(message, {exact: false})).toBeVisible();
  expect(app.store.values).toEqual(valuesBefore);
});

test('refuses a file over the size limit without reading it', async () => {
  const {device} = await openSettings();
  const readText = jest.fn();
  device.files.pick = async () => ({sizeBytes: 200_000_001, readText});
  await pressButton('Restore');
  expect(screen.getByText(/larger than the 200 MB/)).toBeVisible();
  expect(readText).not.toHaveBeenCalled();
});

test('a restore that cannot write says that it stopped', async () => {
  const app = await openSettings();
  await pickBackup(app, buildBackup());
  app.store.failWrites();
  await pressButton('Restore');
  expect(screen.getByText(/^The restore stopped before the end/)).toBeVisible();
});

test('refuses to back up while records are unread', async () => {
  const store = await createStore(SQUAD);
  store.failReadsOf('trials');
  const {script} = await launchApp(store);
  await openScreen('Settings');
  await pressButton('Back up');
  expect(screen.getByText(/^This cannot be done while/)).toBeVisible();
  expect(script.files.saved).toEqual([]);
});
