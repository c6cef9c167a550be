import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: {width: 360, height: 740},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
