import type {AppDriver} from './AppDriver';

export const WIND_FIELD = 'Wind in m/s (+ tail, − head)';

/** Saves a calculator's result and waits until the write has succeeded. */
export async function saveCalculation(app: AppDriver, buttonName = 'Save') {
  await app.tapButton(buttonName);
  await app.getByRole('button', 'Saved').waitFor();
}
