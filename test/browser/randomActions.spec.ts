import type {Page} from '@playwright/test';
import {type Draw, seededDraw} from '../../bench/accuracy/syntheticStarts';
import english from '../../src/assets/locales/en.json';
import {createBackupFile} from './support/fileSteps';
import {expect, test} from './support/fixtures';
import {chooseAction} from './support/randomActions/chooseAction';
import {
  createScreenProbe,
  type ScreenState,
} from './support/randomActions/screenProbe';
import {followRoute, SCREEN_ROUTES} from './support/randomActions/screenRoutes';

const SEED = Number(process.env.RANDOM_ACTIONS_SEED ?? 20240);
const ACTION_COUNT = 2000;
const ACTIONS_PER_SCREEN = Math.ceil(
  ACTION_COUNT / Object.keys(SCREEN_ROUTES).length,
);
/** Otherwise the next action would abort every measurement before its result. */
const AWAIT_MEASUREMENT_PROBABILITY = 0.6;
const REPORTED_ACTION_COUNT = 15;

const FORBIDDEN_PATTERNS = [
  /NaN|undefined|Infinity|∞|\[object /,
  /{{|}}/,
  // A raw translation key, such as "timer.start".
  new RegExp(`\\b(${Object.keys(english).join('|')})\\.[A-Za-z]+`),
];

test.use({buildMode: 'production', reducedMotion: 'reduce'});

function findDefect({text}: ScreenState) {
  if (text.includes(english.recovery.message)) {
    return 'The recovery screen is shown';
  }
  if (text.includes(english.storage.damaged)) {
    return 'Data that the app stored cannot be read back';
  }
  const pattern = FORBIDDEN_PATTERNS.find(candidate => candidate.test(text));
  return pattern && `The screen's text matches ${pattern}`;
}

/** Throws at the first defect. Returns the actions performed. */
async function performRandomActions(
  page: Page,
  draw: Draw,
  consoleProblems: readonly string[],
) {
  const probeHandle = await page.evaluateHandle(createScreenProbe);
  const readState = () => probeHandle.evaluate(probe => probe.readState());
  const actions = [];
  let state = await readState();

  while (actions.length < ACTIONS_PER_SCREEN) {
    // A dialog disables all of its controls while it deletes an athlete.
    if (state.controls.length === 0) {
      await page.waitForFunction(
        probe => probe.readState().controls.length > 0,
        probeHandle,
      );
      state = await readState();
    }
    const action = chooseAction(draw, state.controls);
    actions.push({...action, isInDialog: state.hasDialog});
    state = await probeHandle.evaluate(
      (probe, nextAction) => probe.performAction(nextAction),
      action,
    );
    if (state.isMeasuring && draw(0, 1) < AWAIT_MEASUREMENT_PROBABILITY) {
      await page.waitForFunction(
        probe => !probe.readState().isMeasuring,
        probeHandle,
      );
      state = await readState();
    }

    const defect = consoleProblems[0] ?? findDefect(state);
    if (defect) {
      const lastActions = actions
        .slice(-REPORTED_ACTION_COUNT)
        .map(entry => JSON.stringify(entry));
      throw new Error(
        [defect, 'Last actions:', ...lastActions, 'Screen:', state.text].join(
          '\n',
        ),
      );
    }
  }
  return actions;
}

test(`${ACTION_COUNT} random actions break no screen (seed ${SEED})`, async ({
  app,
  page,
  consoleProblems,
}) => {
  test.slow();
  const draw = seededDraw(SEED);
  const actions = [];
  page.on('filechooser', chooser => chooser.setFiles(createBackupFile('{}')));
  await app.launch({speed: 50});
  await app.loadSampleSquad({athletes: 12, records: 400});

  for (const [screenName, route] of Object.entries(SCREEN_ROUTES)) {
    const screenActions =
      await test.step(`starting from ${screenName}`, async () => {
        // Routes use English labels, and an action may have saved another language.
        await page.evaluate(() => window.rig.device.store.remove('settings'));
        await app.restart();
        await followRoute(app, route);
        return performRandomActions(page, draw, consoleProblems);
      });
    actions.push(...screenActions);
  }

  expect(new Set(actions.map(({kind}) => kind))).toEqual(
    new Set(['button', 'textField', 'select', 'slider']),
  );
  expect(actions.some(({isInDialog}) => isInDialog)).toBe(true);
});
