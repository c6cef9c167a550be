import {screen} from '@testing-library/react-native';
import type {Calibration} from '../../src/tasks/documents';
import {
  dragSlider,
  getButton,
  getTexts,
  getTextsByRole,
  NOW,
  pressButton,
  queryFigure,
  renderApp,
  restartApp,
  runStart,
  type StoredData,
  type TestApp,
} from './harness';

const COUNT_IN = [null, null, null, null];

const SAVED_CALIBRATION: Calibration = {
  id: 'device',
  offsetMs: 20,
  samples: [],
  updatedAt: NOW.toISOString(),
};

async function openCalibration(data?: StoredData) {
  const app = await renderApp(data);
  await pressButton('Calibration');
  return app;
}

/** After the count-in, taps each beat after the next delay; null skips it. */
async function tapBeats(
  {script, advanceTime}: TestApp,
  delaysMs: (number | null)[],
) {
  const pendingDelays = [...COUNT_IN, ...delaysMs];
  const scriptNextTap = () => {
    script.pushOffAfterMs = pendingDelays.shift() ?? null;
  };
  scriptNextTap();
  const unsubscribe = script.onSound(
    sound => sound.kind === 'toneScheduled' && scriptNextTap(),
  );
  await pressButton('Start');
  await advanceTime(10_000);
  unsubscribe();
}

test('shows five taps and takes their median as the offset', async () => {
  await tapBeats(await openCalibration(), [10, 60, 20, 25, 5]);
  expect(queryFigure()).toBe('20');
  expect(screen.getAllByText(/^\d+$/).flatMap(getTexts).slice(1)).toEqual([
    '10',
    '60',
    '20',
    '25',
    '5',
  ]);
  expect(screen.getByText(/^The offset is the median/)).toBeVisible();
});

test('a tap over 300 ms late is rejected and taken again', async () => {
  await tapBeats(await openCalibration(), [25, 350, null, 20, 15, 10, 5]);
  expect(queryFigure()).toBe('15');
  expect(screen.queryByText('350')).toBeNull();
});

test('a median over 30 ms is doubted, and Redo comes before Save', async () => {
  await tapBeats(await openCalibration(), [170, 170, 170, 170, 170]);
  expect(screen.getByText(/more likely the finger/)).toBeVisible();
  expect(getTextsByRole('button').flat()).toEqual(['Redo', 'Reset', 'Save']);
});

test('a median over 200 ms cannot be saved', async () => {
  await tapBeats(await openCalibration(), [250, 250, 250, 250, 250]);
  expect(screen.getByText(/^Over 200 ms cannot be/)).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('three early taps offer an offset of 0', async () => {
  const app = await openCalibration({calibration: SAVED_CALIBRATION});
  await tapBeats(app, [-30, -30, -30]);
  expect(screen.getByText(/^No measurable delay/)).toBeVisible();
  expect(queryFigure()).toBe('0');
  expect(getButton('Save')).toBeEnabled();
});

test('the slider sets the offset from −50 to 200 ms', async () => {
  await openCalibration();
  await dragSlider('Offset', 0);
  expect(queryFigure()).toBe('−50');
  expect(getButton('Decrease: Offset')).toBeDisabled();
  await dragSlider('Offset', 250);
  expect(queryFigure()).toBe('200');
  expect(getButton('Increase: Offset')).toBeDisabled();
});

test('a saved offset is subtracted from the next start', async () => {
  const app = await openCalibration();
  await tapBeats(app, [20, 20, 20, 20, 20]);
  await pressButton('Save');
  await pressButton('Back');
  await runStart(app, 150);
  expect(queryFigure()).toBe('130');
});

test('an offset that is discarded on leaving does not apply', async () => {
  await openCalibration({calibration: SAVED_CALIBRATION});
  await pressButton('Increase: Offset');
  await pressButton('Back');
  await pressButton('Discard');
  expect(getTexts(getButton('Calibration'))).toContain('20 ms');
});

test('Reset removes the saved offset', async () => {
  const app = await openCalibration({calibration: SAVED_CALIBRATION});
  expect(queryFigure()).toBe('20');
  await pressButton('Reset');
  await restartApp(app);
  expect(getTexts(getButton('Calibration'))).toContain('0 ms');
});
