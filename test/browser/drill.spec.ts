import type {Page} from '@playwright/test';
import type {AppDriver} from './support/AppDriver';
import {computeMedian} from './support/computeMedian';
import {downloadBackup} from './support/fileSteps';
import {expect, test} from './support/fixtures';
import {ONSET_TOLERANCE_MS, readDialMs} from './support/timerSteps';

/** The sample squad in alphabetical order, which is the default starting order. */
const ATHLETE_NAMES = [
  'Amara',
  'Freya',
  'Inès',
  'Kofi',
  'Łukasz',
  'Mateo',
  'Noah',
  'Omar',
  'Priya',
  'Tiago',
  'Yuki',
  'Zoë',
];

/** Added to an athlete's base push-off time, by round. */
const ROUND_DELAYS_MS = [14, 0, 30, 7, 22, 3];
/** Exceeds every round delay plus the tolerance, so no two athletes overlap. */
const ATHLETE_SPACING_MS = 40;
const FASTEST_PUSH_OFF_MS = 110;
const FALSE_START_LIMIT_MS = 100;
const FALSE_START = {name: 'Kofi', round: 2, pushOffAfterMs: 70};

interface Turn {
  name: string;
  round: number;
  pushOffAfterMs: number;
}

interface Trial {
  name: string;
  reactionMs: number;
}

/** Later starters are faster, so the ranking reverses the starting order. */
const TURNS: Turn[] = ROUND_DELAYS_MS.flatMap((delayMs, roundIndex) =>
  ATHLETE_NAMES.map((name, athleteIndex) => {
    const round = roundIndex + 1;
    if (name === FALSE_START.name && round === FALSE_START.round) {
      return FALSE_START;
    }
    const rankIndex = ATHLETE_NAMES.length - 1 - athleteIndex;
    const baseMs = FASTEST_PUSH_OFF_MS + rankIndex * ATHLETE_SPACING_MS;
    return {name, round, pushOffAfterMs: baseMs + delayMs};
  }),
);

/** Runs each turn with one tap, and returns the reaction times shown. */
async function runTurns(app: AppDriver, turns: readonly Turn[]) {
  const trials: Trial[] = [];
  for (const {name, round, pushOffAfterMs} of turns) {
    await expect(app.getByText(`Next: ${name}`)).toBeVisible();
    await expect(app.getByText(`Round ${round} of 6`)).toBeVisible();
    await app.setRig({pushOffAfterMs});

    await app.tapButton('Start');
    // The drill advances only after the trial has been saved.
    await app
      .getByText(/^(Next: .+|Drill complete)$/)
      .filter({hasNotText: name})
      .waitFor();

    const reactionMs = await readDialMs(app);
    expect(
      Math.abs(reactionMs - pushOffAfterMs),
      `timing error of ${name} in round ${round}`,
    ).toBeLessThanOrEqual(ONSET_TOLERANCE_MS);
    trials.push({name, reactionMs});
  }
  return trials;
}

/** Restarts the app and reads the stored trials from a backup, oldest first. */
async function readStoredTrials(app: AppDriver) {
  await app.restart();
  const {athletes, trials} = await downloadBackup(app);
  return trials
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
    .map(({athleteId, reactionMs}) => ({
      name: athletes.find(({id}) => id === athleteId)?.name,
      reactionMs,
    }));
}

function formatExpectedStandings(trials: readonly Trial[]) {
  return [...ATHLETE_NAMES].reverse().map((name, rankIndex) => {
    const timesMs = trials
      .filter(trial => trial.name === name)
      .map(trial => trial.reactionMs);
    const validTimesMs = timesMs.filter(ms => ms >= FALSE_START_LIMIT_MS);
    const bestMs = Math.min(...validTimesMs);
    const medianMs = Math.round(computeMedian(validTimesMs));
    const falseStarts =
      name === FALSE_START.name ? '1 false start' : '0 false starts';
    return `${rankIndex + 1} ${name} ${bestMs} ms Median ${medianMs} ms · ${falseStarts}`;
  });
}

const installTapCounter = (page: Page) =>
  page.evaluateHandle(() => {
    const counter = {tapCount: 0};
    window.addEventListener('pointerdown', () => counter.tapCount++, true);
    return counter;
  });

test.beforeEach(async ({app}) => {
  await app.launch({speed: 50});
  await app.loadSampleSquad({athletes: 12, records: 0});
  await app.tapButton('Squad drill');
  await app.tapButton('Select all');
  await expect(app.getByText('12 athletes · 72 starts')).toBeVisible();
  await app.tapButton('Begin drill');
});

test.describe('on the production build', () => {
  test.use({buildMode: 'production'});

  test('a drill of 12 athletes and 6 rounds', async ({app, page}) => {
    const tapCounter = await installTapCounter(page);

    const trials = await runTurns(app, TURNS);

    await test.step('takes one tap per start', async () => {
      await expect(app.getByText('Drill complete')).toBeVisible();
      expect(await tapCounter.jsonValue()).toEqual({tapCount: 72});
    });
    await test.step("summarizes each athlete's rank, best and median", async () => {
      await app.tapButton('Drill summary');
      await expect(app.getByText(/ · 72 starts$/)).toBeVisible();
      await expect(app.getByRole('button', /Median/)).toHaveText(
        formatExpectedStandings(trials),
        {useInnerText: true},
      );
    });
    await test.step('stores 72 trials under the right names', async () => {
      expect(await readStoredTrials(app)).toEqual(trials);
    });
  });
});

test('a reload during a start resumes at the same turn and loses no trial', async ({
  app,
}) => {
  const trialsBeforeReload = await runTurns(app, TURNS.slice(0, 3));
  // A nearly stopped clock keeps the fourth start running until the reload.
  await app.setRig({speed: 0.001});
  await app.tapButton('Start');
  await expect(app.getByRole('button', 'Cancel')).toBeVisible();

  await app.restart();
  await app.setRig({speed: 50});
  await app.tapButton('Resume drill');
  const trialsAfterReload = await runTurns(app, TURNS.slice(3, 5));

  expect(await readStoredTrials(app)).toEqual([
    ...trialsBeforeReload,
    ...trialsAfterReload,
  ]);
});
