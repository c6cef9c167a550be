import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import german from '../../src/assets/locales/de.json';
import type {Script} from '../device/script';
import {
  AMARA,
  buildTrial,
  doublePressButton,
  dragSlider,
  getButton,
  getSounds,
  getTextsByRole,
  PHASE_MS,
  pressButton,
  pressByRole,
  queryFigure,
  readStoredRecords,
  renderApp,
  restartApp,
  runStart,
  START_DURATION_MS,
} from './harness';

const START_SOUNDS = ['On your marks', 'Set', '[tone]'];

describe('start sequence', () => {
  test('shows and speaks each phase in order', async () => {
    const app = await renderApp();
    await pressButton('Start');
    for (const secondsLeft of ['3', '2', '1']) {
      expect(queryFigure()).toBe(secondsLeft);
      expect(getSounds(app)).toEqual([]);
      await app.advanceTime(1000);
    }
    expect(screen.getByText('On your marks')).toBeVisible();
    expect(getSounds(app)).toEqual(['On your marks']);

    await app.advanceTime(PHASE_MS.set - PHASE_MS.marks);
    expect(screen.getByText('Set')).toBeVisible();
    expect(getSounds(app)).toEqual(['On your marks', 'Set']);

    await app.advanceTime(PHASE_MS.tone - PHASE_MS.set);
    expect(screen.getByText('Go!')).toBeVisible();
    expect(getSounds(app)).toEqual(START_SOUNDS);
  });

  test('a double tap on Start runs one sequence', async () => {
    const app = await renderApp();
    await doublePressButton('Start');
    await app.advanceTime(PHASE_MS.listening);
    expect(getSounds(app)).toEqual(START_SOUNDS);
  });

  test('holds the wake lock and the sensor only while it runs', async () => {
    const app = await renderApp();
    expect(app.script.live()).toMatchObject({keepAwake: 0, sensors: 0});
    await pressButton('Start');
    expect(app.script.live()).toMatchObject({keepAwake: 1, sensors: 1});
    await app.advanceTime(START_DURATION_MS);
    expect(app.script.live()).toMatchObject({keepAwake: 0, sensors: 0});
  });

  test.each(['marks', 'set', 'listening'] as const)(
    'sensor samples cause no React commit in the %s phase',
    async phase => {
      const onCommit = jest.fn();
      const app = await renderApp({onCommit});
      await pressButton('Start');
      await app.advanceTime(PHASE_MS[phase]);
      expect(onCommit).toHaveBeenCalled();

      onCommit.mockClear();
      await app.advanceTime(1200);
      expect(app.script.live().sensors).toBe(1);
      expect(onCommit).not.toHaveBeenCalled();
    },
  );
});

describe('result', () => {
  test.each([
    [95, 'False start'],
    [100, 'Elite'],
    [180, 'Elite'],
    [185, 'Valid start'],
  ])('a reaction of %d ms is "%s"', async (reactionMs, band) => {
    await runStart(await renderApp(), reactionMs);
    expect(queryFigure()).toBe(String(reactionMs));
    expect(screen.getByText(band)).toBeVisible();
  });

  test('shows the elite band, the graph and the sensor rate', async () => {
    await runStart(await renderApp({script: {sampleRateHz: 100}}), 150);
    expect(screen.getByText('100–180')).toBeVisible();
    expect(screen.getByRole('img', {name: /^Graph of/})).toBeVisible();
    expect(screen.getByText('Sensor rate 100 Hz')).toBeVisible();
  });

  test('movement in the hold is recalled and cancels the tone', async () => {
    const app = await renderApp({script: {moveInHoldAfterMs: 1900}});
    await runStart(app, null);
    expect(queryFigure()).toBe('—');
    expect(screen.getByText(/began before the tone/)).toBeVisible();
    expect(getSounds(app).slice(2)).toEqual(['[recall cue]', 'False start']);
  });

  test('no movement gives no time', async () => {
    await runStart(await renderApp(), null);
    expect(queryFigure()).toBe('—');
    expect(screen.getByText('No movement')).toBeVisible();
  });

  test('a 200 ms stall across the push-off does not change it', async () => {
    const app = await renderApp();
    app.script.pushOffAfterMs = 150;
    await pressButton('Start');
    await app.advanceTime(PHASE_MS.tone - 10);
    app.clock.block(200);
    await app.advanceTime(2000);
    expect(queryFigure()).toBe('150');
  });

  test('Retry replaces it without saving', async () => {
    const app = await renderApp();
    await runStart(app, 150);
    await runStart(app, 170, 'Retry');
    expect(queryFigure()).toBe('170');
    expect(await readStoredRecords(app)).toEqual([]);
  });

  test('Discard returns to Ready without saving', async () => {
    const app = await renderApp();
    await runStart(app, 150);
    await pressButton('Discard');
    expect(screen.getByText('Ready')).toBeVisible();
    expect(await readStoredRecords(app)).toEqual([]);
  });

  test('marks a new best beside the median of today', async () => {
    const app = await renderApp({
      athletes: [AMARA],
      preferences: {athleteId: AMARA.id},
      entries: [
        buildTrial({athlete: AMARA, reactionMs: 145, daysAgo: 1}),
        buildTrial({athlete: AMARA, reactionMs: 180}),
      ],
    });
    await runStart(app, 140);
    expect(screen.getByText('New best')).toBeVisible();
    expect(getTextsByRole('group')).toEqual([
      ['140 ms', 'Best'],
      ['160 ms', 'Median today'],
    ]);
  });

  test('is spoken', async () => {
    const app = await renderApp();
    await runStart(app, 150);
    expect(getSounds(app)).toEqual([...START_SOUNDS, '150 milliseconds']);
  });

  test('is announced to screen readers even if it is not spoken', async () => {
    await runStart(await renderApp({preferences: {speakResult: false}}), 150);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '150 milliseconds',
    );
  });
});

describe('aborts', () => {
  test.each(Object.entries(PHASE_MS))(
    'Cancel in the %s phase stops the voice, the tone and the sensor',
    async (_, phaseMs) => {
      const app = await renderApp();
      await pressButton('Start');
      await app.advanceTime(phaseMs + 20);
      const soundsBefore = getSounds(app);
      const stopVoice = jest.spyOn(app.device.voice, 'stop');

      await pressButton('Cancel');
      expect(stopVoice).toHaveBeenCalled();
      expect(app.script.live()).toMatchObject({keepAwake: 0, sensors: 0});

      await app.advanceTime(START_DURATION_MS);
      expect(getSounds(app)).toEqual(soundsBefore);
      expect(screen.getByText('Ready')).toBeVisible();
    },
  );

  test('Cancel in the hold cancels the scheduled tone', async () => {
    const app = await renderApp();
    await pressButton('Start');
    await app.advanceTime(PHASE_MS.tone - 10);
    await pressButton('Cancel');
    await app.advanceTime(START_DURATION_MS);
    expect(getSounds(app)).toEqual(['On your marks', 'Set']);
  });

  test.each<[string, (script: Script) => unknown]>([
    ['the audio route changed', script => script.setRoute('wired')],
    ['the audio was interrupted', script => script.interrupt()],
    ['the app went to the background', script => script.background()],
    ['you left the screen', () => pressButton('Menu')],
  ])('stops with no tone and no record when %s', async (cause, abortStart) => {
    const app = await renderApp();
    app.script.pushOffAfterMs = 150;
    await pressButton('Start');
    await app.advanceTime(PHASE_MS.tone - 100);

    await act(async () => abortStart(app.script));
    expect(screen.getByText(`Stopped: ${cause}`)).toBeOnTheScreen();

    await app.advanceTime(START_DURATION_MS);
    expect(getSounds(app)).toEqual(['On your marks', 'Set']);
    expect(queryFigure()).toBeNull();
    expect(await readStoredRecords(app)).toEqual([]);
  });
});

describe('device notices', () => {
  test('Bluetooth shows the route and the banner before Start', async () => {
    const app = await renderApp();
    await act(async () => app.script.setRoute('bluetooth'));
    expect(screen.getByText('Bluetooth')).toBeVisible();
    expect(screen.getByText('Timing off: wireless audio')).toBeVisible();
  });

  test('Bluetooth sounds the start but gives no time', async () => {
    const app = await renderApp();
    await act(async () => app.script.setRoute('bluetooth'));
    await runStart(app, 150);
    expect(getSounds(app)).toEqual(['On your marks', 'Set', '[tone cue]']);
    expect(queryFigure()).toBe('—');
    expect(screen.getByText('Timing off: wireless audio')).toBeVisible();
  });

  test('without a sensor the timer is a start signal only', async () => {
    const app = await renderApp({script: {sensorPresent: false}});
    expect(screen.getByText(/^No motion sensor/)).toBeVisible();
    await runStart(app, 150);
    expect(getSounds(app)).toEqual(['On your marks', 'Set', '[tone cue]']);
    expect(queryFigure()).toBe('—');
  });

  test('the zero-volume warning goes when the volume is raised', async () => {
    const app = await renderApp({
      script: {loudness: {volume: 0, silent: false}},
    });
    expect(screen.getByText(/^The volume is at zero/)).toBeVisible();
    app.script.loudness.volume = 0.5;
    await app.advanceTime(1000);
    expect(screen.queryByText(/^The volume is at zero/)).toBeNull();
  });

  test('silent mode shows a warning', async () => {
    await renderApp({script: {loudness: {volume: 1, silent: true}}});
    expect(screen.getByText(/^The phone is in silent mode/)).toBeVisible();
  });
});

describe('voice fallback', () => {
  test.each([
    {voiceLanguages: ['de', 'en'], commands: ['Auf die Plätze', 'Fertig']},
    {voiceLanguages: ['en'], commands: ['On your marks', 'Set']},
    {voiceLanguages: [], commands: ['[marks cue]', '[set cue]']},
  ])(
    'German with voices for $voiceLanguages gives $commands',
    async ({voiceLanguages, commands}) => {
      const app = await renderApp({
        script: {languages: ['de-DE'], voiceLanguages},
      });
      await runStart(app, 150, german.timer.start);
      expect(getSounds(app).slice(0, 3)).toEqual([...commands, '[tone]']);
    },
  );

  test.each(['fails', 'hangs'] as const)(
    'beeps replace a voice that %s',
    async voice => {
      const app = await renderApp({script: {voice}});
      await runStart(app, 150);
      // A line that hangs is replaced only after its timeout.
      await app.advanceTime(10_000);
      expect(getSounds(app)).toEqual(['[marks cue]', '[set cue]', '[tone]']);
      expect(queryFigure()).toBe('150');
    },
  );
});

describe('options', () => {
  test('the Random hold switch persists', async () => {
    const app = await renderApp();
    expect(screen.getByText('2.0 s after “Set”')).toBeVisible();
    await pressByRole('switch', 'Random hold');
    await restartApp(app);
    expect(screen.getByRole('switch', {name: 'Random hold'})).toBeChecked();
    expect(screen.getByText('1.5–2.5 s after “Set”')).toBeVisible();
  });

  test('longer pauses delay the commands', async () => {
    const app = await renderApp();
    await pressButton('Options');
    await pressButton('Increase: Time to place the phone');
    await dragSlider('Time to settle', 7);
    expect(screen.getByText('4 s')).toBeVisible();
    expect(screen.getByText('10 s')).toBeVisible();

    await pressButton('Back');
    await pressButton('Start');
    await app.advanceTime(15_000);
    expect(app.script.sounded).toMatchObject([
      {text: 'On your marks', at: 4000},
      {text: 'Set', at: 14_400},
    ]);
  });

  test('the result is not spoken with the switch off', async () => {
    const app = await renderApp();
    await pressButton('Options');
    await pressByRole('switch', 'Speak the result');
    await pressButton('Back');
    await runStart(app, 150);
    expect(getSounds(app)).toEqual(START_SOUNDS);
  });

  test('the sound test plays both commands and the tone', async () => {
    const app = await renderApp();
    await pressButton('Options');
    await pressButton('Sound test');
    await app.advanceTime(3000);
    expect(getSounds(app)).toEqual(['On your marks', 'Set', '[tone cue]']);
    expect(getButton('Sound test')).toBeVisible();
  });

  test.each(['Stop the test', 'Back'])(
    '"%s" ends the sound test',
    async buttonName => {
      const app = await renderApp();
      await pressButton('Options');
      await pressButton('Sound test');
      await app.advanceTime(100);
      await pressButton(buttonName);
      await app.advanceTime(3000);
      expect(getSounds(app)).toEqual(['On your marks']);
    },
  );
});

describe("Android's back button", () => {
  test('cancels a running start', async () => {
    const app = await renderApp();
    await pressButton('Start');
    await act(async () => app.script.pressBackButton());
    await app.advanceTime(START_DURATION_MS);
    expect(getSounds(app)).toEqual([]);
  });

  test('asks before discarding a result', async () => {
    const app = await renderApp();
    await runStart(app, 150);
    await act(async () => app.script.pressBackButton());
    expect(screen.getByText('Leave without saving?')).toBeVisible();
    await pressButton('Discard');
    expect(queryFigure()).toBeNull();
  });
});
