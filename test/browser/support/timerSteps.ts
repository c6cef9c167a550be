import type {AppDriver} from './AppDriver';

/** The onset is interpolated within one sample interval: 5 ms at 200 Hz. */
export const ONSET_TOLERANCE_MS = 5;

/** Taps Start on the Reaction Timer and waits for the result view. */
export async function runTrial(app: AppDriver) {
  await app.tapButton('Start');
  await app.getByRole('button', 'Discard').waitFor();
}

/** Taps Save on the result view and waits until the write has succeeded. */
export async function saveTrial(app: AppDriver) {
  await app.tapButton('Save');
  await app.getByRole('button', 'Start').waitFor();
}

/** Returns the number in the dial, or NaN if the dial shows none. */
export async function readDialMs(app: AppDriver) {
  return Number(await app.getByTestId('figure').innerText());
}

export async function openCalibration(app: AppDriver) {
  await app.tapButton(/Calibration$/);
  await app.getByRole('heading', 'Calibration').waitFor();
}

/** Saves the offset on the Calibration screen and returns to the timer. */
export async function saveCalibration(app: AppDriver) {
  await app.tapButton('Save');
  // Save is disabled once the write has succeeded.
  await app.page.getByRole('button', {name: 'Save', disabled: true}).waitFor();
  await app.tapButton('Back');
}
