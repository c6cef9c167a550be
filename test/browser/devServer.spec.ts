import {test as appTest, expect} from './support/fixtures';
import {startDevServer} from './support/startDevServer';
import {ONSET_TOLERANCE_MS, readDialMs, runTrial} from './support/timerSteps';

const WIDE_VIEWPORT = {width: 1280, height: 900};
const NARROW_VIEWPORT = {width: 360, height: 740};

const test = appTest.extend<object, {devServerUrl: string}>({
  devServerUrl: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server.url);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({devServerUrl}, provide) => provide(devServerUrl),
});

// One worker, so that one server at a time writes Vite's dependency cache.
test.describe.configure({mode: 'default'});

test("one tap on Start gives a reaction time with the rig's defaults", async ({
  app,
  page,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto('/');

  await runTrial(app);

  const errorMs = Math.abs((await readDialMs(app)) - 150);
  expect(errorMs).toBeLessThanOrEqual(ONSET_TOLERANCE_MS);
  await expect(app.getByText('Elite')).toBeVisible();
});

test('a wide window shows a phone-sized frame with the rig beside it', async ({
  app,
  page,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto('/');

  await expect(app.getByRole('button', 'Start')).toBeInViewport();
  await expect(page.getByRole('button', {name: 'Push off now'})).toBeVisible();
  await expect(page.locator('#panel')).toBeInViewport({ratio: 1});
  const frameBox = await page.locator('#app').boundingBox();
  const rigBox = await page.locator('#panel').boundingBox();
  expect(frameBox).toMatchObject({width: 390, height: 844});
  expect(rigBox!.x).toBeGreaterThan(frameBox!.x + frameBox!.width);
});

test('a narrow window is filled by the app, with the rig collapsed until tapped', async ({
  app,
  page,
}) => {
  const pushOffButton = page.getByRole('button', {name: 'Push off now'});
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.goto('/');

  await expect(app.getByRole('button', 'Start')).toBeInViewport();
  const frameBox = await page.locator('#app').boundingBox();
  expect(frameBox).toEqual({x: 0, y: 0, ...NARROW_VIEWPORT});
  await expect(pushOffButton).toBeHidden();

  await page.getByText('Test rig').click();
  await expect(pushOffButton).toBeVisible();
});
