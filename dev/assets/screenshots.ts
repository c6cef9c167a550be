// Writes docs/screens.png from the production build, with the sample squad.
import {chromium, type Page} from '@playwright/test';
import {AppDriver} from '../../test/browser/support/AppDriver';
import {getLaunchOptions} from '../../test/browser/support/chromium';
import {serveBuild} from '../../test/browser/support/serveBuild';

const OUTPUT_PATH = 'docs/screens.png';
const ANIMATION_MS = 600;

async function captureScreens(app: AppDriver) {
  const images: Buffer[] = [];
  async function captureScreen() {
    await app.page.waitForTimeout(ANIMATION_MS);
    images.push(await app.page.screenshot({style: '#panel {display: none}'}));
  }

  await app.launch();
  await app.loadSampleSquad({athletes: 4, records: 600});
  await app.tapButton('Next athlete');
  await app.tapButton('Start');
  await app.getByText('Elite').waitFor();
  await captureScreen();

  await app.openScreen('History');
  await app.getByText('Squad drill').first().click();
  await captureScreen();
  await app.tapButton('Back');

  await app.openScreen('Athletes');
  await app.getByTestId('athlete').first().click();
  await captureScreen();
  await app.tapButton('Back');

  await app.page.emulateMedia({colorScheme: 'dark'});
  await app.openScreen('Sprint Predictor');
  await app.fillField('Shorter race', '60');
  await app.fillField('Time of the shorter race', '6.80');
  await app.fillField('Longer race', '100');
  await app.fillField('Time of the longer race', '10.50');
  await app.fillField('Target distance', '200');
  await app.tapButton('Predict');
  await captureScreen();
  return images;
}

async function writeImageRow(page: Page, images: Buffer[]) {
  const tags = images.map(
    image =>
      `<img src="data:image/png;base64,${image.toString('base64')}" style="border-radius: 20px">`,
  );
  await page.setContent(
    `<main style="display: flex; width: max-content; gap: 16px; padding: 16px; background: #dde3e8">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: OUTPUT_PATH});
}

async function writeScreenshots() {
  const server = await serveBuild('production');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    baseURL: server.url,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
  });
  const images = await captureScreens(new AppDriver(page));
  await writeImageRow(await browser.newPage(), images);
  await browser.close();
  await server.close();
}

writeScreenshots();
