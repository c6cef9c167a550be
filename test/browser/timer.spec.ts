import type {Page} from '@playwright/test';
import Papa from 'papaparse';
import {
  type Scene,
  seededDraw,
  syntheticStart,
} from '../../bench/accuracy/syntheticStarts';
import {judgeStart, type Start} from '../../src/athletics/reaction';
import {computeMedian} from './support/computeMedian';
import {expect, test} from './support/fixtures';
import {
  ONSET_TOLERANCE_MS,
  openCalibration,
  readDialMs,
  runTrial,
  saveCalibration,
} from './support/timerSteps';

// The rig's panel is expanded at this width.
test.use({viewport: {width: 900, height: 800}});

const SEED = 2024;
const THREAD_BLOCK_MS = 200;

// No scene has a rise into Set: a replay is aligned to the tone, and the random
// hold would move the rise relative to the command.
const REPLAYS: (Scene & {verdict: string})[] = [
  {
    verdict: 'Elite',
    rateHz: 200,
    onsetMs: 143,
    disturbances: ['noise', 'speaker shake'],
  },
  {
    verdict: 'Valid start',
    rateHz: 100,
    onsetMs: 231,
    disturbances: ['jitter', 'stray blips'],
  },
  {
    verdict: 'False start',
    rateHz: 400,
    onsetMs: 90,
    disturbances: ['noise', 'jitter'],
  },
];

async function loadRecording(page: Page, {samples, toneAt}: Start) {
  const csv = Papa.unparse({
    fields: ['ms_after_tone', 'x_g', 'y_g', 'z_g'],
    data: samples.map(({at, x, y, z}) => [at - toneAt, x, y, z]),
  });
  await page.getByLabel('Replay a CSV').setInputFiles({
    name: 'start.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByText('Each start replays start.csv.').waitFor();
}

/** Busy-waits for THREAD_BLOCK_MS, from `startOffsetMs` after the next tone. */
const scheduleThreadBlock = (page: Page, startOffsetMs: number) =>
  page.evaluateHandle(
    ({offsetMs, durationMs}) => {
      const {script, device, set} = window.rig;
      const threadBlock = {hasRun: false};
      function blockThread() {
        const endTime = performance.now() + durationMs;
        while (performance.now() < endTime) {}
        threadBlock.hasRun = true;
      }
      script.onSound(({kind, at}) => {
        if (kind === 'toneScheduled') {
          set({speed: 1});
          device.clock.after(at + offsetMs - device.clock.now(), blockThread);
        }
      });
      return threadBlock;
    },
    {offsetMs: startOffsetMs, durationMs: THREAD_BLOCK_MS},
  );

/** Slows the clock to a near stop when the next tone sounds. */
const pauseClockAtTone = (page: Page) =>
  page.evaluate(() => {
    const {script, set} = window.rig;
    script.onSound(({kind}) => {
      if (kind === 'toneScheduled') {
        set({speed: 1});
      } else if (kind === 'tone') {
        set({speed: 0.001});
      }
    });
  });

/** Makes the rig tap after each tone, cycling through `tapDelaysMs`. */
const cycleTapDelays = (page: Page, tapDelaysMs: number[]) =>
  page.evaluate(delaysMs => {
    const {script} = window.rig;
    let toneCount = 0;
    script.onSound(({kind}) => {
      if (kind === 'toneScheduled') {
        script.pushOffAfterMs = delaysMs[toneCount++ % delaysMs.length] ?? null;
      }
    });
  }, tapDelaysMs);

for (const {verdict, ...scene} of REPLAYS) {
  test(`a replayed ${scene.rateHz} Hz recording shows the result of judgeStart: ${verdict}`, async ({
    app,
    page,
  }) => {
    const start = syntheticStart(seededDraw(SEED), scene);
    await app.launch();
    await loadRecording(page, start);

    await runTrial(app);

    expect(await readDialMs(app)).toBe(judgeStart(start).reactionMs);
    await expect(app.getByText(verdict)).toBeVisible();
  });
}

for (const {blockedEvent, startOffsetMs} of [
  {blockedEvent: 'tone', startOffsetMs: -100},
  {blockedEvent: 'push-off', startOffsetMs: 50},
]) {
  test(`a ${THREAD_BLOCK_MS} ms thread block around the ${blockedEvent} does not change the result`, async ({
    app,
    page,
  }) => {
    const start = syntheticStart(seededDraw(SEED), {
      rateHz: 200,
      onsetMs: 125,
      disturbances: ['noise'],
    });
    await app.launch();
    await loadRecording(page, start);
    const threadBlock = await scheduleThreadBlock(page, startOffsetMs);

    await runTrial(app);

    expect(await threadBlock.jsonValue()).toEqual({hasRun: true});
    expect(await readDialMs(app)).toBe(judgeStart(start).reactionMs);
  });
}

test('the space bar pushes off', async ({app, page}) => {
  await app.launch({pushOffAfterMs: null});
  // The key press then falls inside the listening window on any machine.
  await pauseClockAtTone(page);
  await app.tapButton('Start');
  await page.waitForFunction(() => window.rig.controls().speed < 1);

  await page.keyboard.press('Space');
  await app.setRig({speed: 20});

  await expect(app.getByRole('button', 'Discard')).toBeVisible();
  // The graph's legend has this entry only if an onset was detected.
  await expect(app.getByText('Movement')).toBeVisible();
});

test('a start without a push-off reads "No movement"', async ({app}) => {
  await app.launch({pushOffAfterMs: null});

  await runTrial(app);

  await expect(app.getByText('No movement')).toBeVisible();
  await expect(app.getByText('Movement')).toHaveCount(0);
});

test('calibration saves the median of five taps as the offset', async ({
  app,
  page,
}) => {
  const tapDelaysMs = [8, 16, 24, 60, 110];
  await app.launch({pushOffAfterMs: null});
  await cycleTapDelays(page, tapDelaysMs);
  await openCalibration(app);

  await app.tapButton('Start');

  await expect(app.getByText(/^The offset is the median/)).toBeVisible();
  const sampleTexts = await app.getByRole('listitem').allInnerTexts();
  const samplesMs = sampleTexts.map(Number).sort((a, b) => a - b);
  const errorsMs = tapDelaysMs.map((delayMs, index) =>
    Math.abs((samplesMs[index] ?? NaN) - delayMs),
  );
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(ONSET_TOLERANCE_MS);
  const expectedOffsetMs = computeMedian(samplesMs);
  expect(await readDialMs(app)).toBe(expectedOffsetMs);

  await saveCalibration(app);
  await app.restart();
  await expect(
    app.getByRole('button', `${expectedOffsetMs} ms Calibration`),
  ).toBeVisible();
});
