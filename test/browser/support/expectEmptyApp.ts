import {expect} from '@playwright/test';
import type {AppDriver} from './AppDriver';

/** Asserts that History and Athletes both show their empty state. */
export async function expectEmptyApp(app: AppDriver) {
  await app.openScreen('History');
  await expect(
    app.getByText('No sessions yet — run a tool and tap Save.'),
  ).toBeVisible();
  await app.openScreen('Athletes');
  await expect(app.getByText(/^No athletes yet\./)).toBeVisible();
}
