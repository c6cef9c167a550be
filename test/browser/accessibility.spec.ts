import AxeBuilder from '@axe-core/playwright';
import {visitScreenStates} from './screenStates';
import {expect, test} from './support/fixtures';

test.use({buildMode: 'production'});
test.slow();

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe reports no serious violation in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    const findings: string[] = [];
    await visitScreenStates(app, 'en', async stateName => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .exclude('#panel')
        .options({resultTypes: ['violations']})
        .analyze();
      for (const {id, impact, nodes} of violations) {
        if (impact === 'serious' || impact === 'critical') {
          findings.push(`${stateName}: ${id}: ${nodes[0]?.html}`);
        }
      }
    });
    expect(findings).toEqual([]);
  });
}

/** Runs in the page. Returns the names of the controls smaller than 48 × 48 px. */
function findSmallTargets(controls: Element[]) {
  return controls
    .filter(control => {
      const {width, height} = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 48;
    })
    .map(control => control.ariaLabel ?? control.textContent);
}

test('every control is at least 48 × 48 px', async ({app, page}) => {
  // Below 376 px, calendar days rely on hitSlop, which the browser ignores.
  await page.setViewportSize({width: 376, height: 740});
  const smallTargets: string[] = [];
  await visitScreenStates(app, 'en', async stateName => {
    const names = await app.activeLayer
      .locator(
        'button, input, select, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
      )
      .filter({visible: true})
      .evaluateAll(findSmallTargets);
    smallTargets.push(...names.map(name => `${stateName}: ${name}`));
  });
  expect(smallTargets).toEqual([]);
});
