import {visitScreenStates} from './screenStates';
import type {AppDriver} from './support/AppDriver';
import {findTextOverflow, type TextOverflow} from './support/findTextOverflow';
import {expect, test} from './support/fixtures';
import {LANGUAGE_TAGS} from './support/translator';

test.use({buildMode: 'production', viewport: {width: 320, height: 568}});

async function collectTextOverflow(
  app: AppDriver,
  languageTag: string,
  textScale = 1,
) {
  const overflows: (TextOverflow & {stateName: string})[] = [];
  await visitScreenStates(
    app,
    languageTag,
    async stateName => {
      const found = await app.activeLayer.evaluate(findTextOverflow);
      overflows.push(...found.map(overflow => ({...overflow, stateName})));
    },
    {textScale},
  );
  return overflows;
}

test('the overflow check reports text that is too wide', async ({app}) => {
  await app.launch();
  await app.getByText('Options').evaluate(label => {
    label.textContent = 'W'.repeat(20);
  });
  expect(await app.activeLayer.evaluate(findTextOverflow)).toEqual([
    {kind: 'split word', text: 'W'.repeat(20)},
  ]);
});

for (const languageTag of LANGUAGE_TAGS) {
  test.describe(`language ${languageTag}`, () => {
    test.use({locale: languageTag});

    test('no text is clipped or split at 320 px', async ({app}) => {
      expect(await collectTextOverflow(app, languageTag)).toEqual([]);
    });
  });
}

test('no text is clipped or split at 200% text size', async ({app, page}) => {
  await page.setViewportSize({width: 360, height: 740});
  expect(await collectTextOverflow(app, 'en', 2)).toEqual([]);
});

test('Cancel does not overlap Start, so a double tap cannot cancel', async ({
  app,
}) => {
  await app.launch({speed: 0.001});
  const start = (await app.getByRole('button', 'Start').boundingBox())!;
  await app.tapButton('Start');
  const cancel = (await app.getByRole('button', 'Cancel').boundingBox())!;
  expect(cancel.y + cancel.height).toBeLessThanOrEqual(start.y);
});

test('selecting Arabic mirrors the open screen', async ({app}) => {
  await app.launch();
  await app.openScreen('Settings');
  const backButton = app.getByRole('button').first();
  const getLeftEdge = async () => (await backButton.boundingBox())!.x;
  expect(await getLeftEdge()).toBeLessThan(20);
  await app.getByRole('combobox').selectOption('ar');
  await expect.poll(getLeftEdge).toBeGreaterThan(250);
});

test('content is at most 560 px wide on a tablet', async ({app, page}) => {
  await page.setViewportSize({width: 820, height: 1180});
  await app.launch();
  const toolBar = (await app.getByRole('tablist').boundingBox())!;
  expect(toolBar.width).toBeLessThanOrEqual(560);
});

test('an unbroken 60-character name leaves the header button on screen', async ({
  app,
}) => {
  await app.launch();
  await app.openScreen('Athletes');
  await app.tapButton('Add athlete');
  await app.fillField('Name', 'W'.repeat(60));
  await app.tapButton('Save');
  await app.getByTestId('athlete').click();
  await expect(app.getByRole('button', 'Edit athlete')).toBeInViewport({
    ratio: 1,
  });
});
