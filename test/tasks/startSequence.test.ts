import * as v from 'valibot';
import {seededDraw, syntheticStart} from '../../bench/accuracy/syntheticStarts';
import {judgeStart} from '../../src/athletics/reaction';
import {decodeTrace} from '../../src/athletics/trace';
import {recordSchemas} from '../../src/tasks/records/schemas';
import {CUE_MS} from '../device/scriptedAudio';
import {createRig, line, LINES, NOTHING_HELD, type Rig} from './startRig';

afterEach(() => jest.restoreAllMocks());

describe('a clean start', () => {
  test('goes through every phase on time, and ends with the push', async () => {
    const rig = createRig({pushOffAfterMs: 150});
    await rig.trial(rig.start({placementS: 3, marksS: 5}));
    expect(rig.phases).toEqual([
      {name: 'placing', secondsLeft: 3, at: 0},
      {name: 'placing', secondsLeft: 2, at: 1000},
      {name: 'placing', secondsLeft: 1, at: 2000},
      {name: 'marks', at: 3000},
      {name: 'set', at: 8400},
      {name: 'toneFired', at: 10800},
      {name: 'listening', at: 10860},
    ]);
    expect(rig.clock.now()).toBeLessThan(11400);
    expect(rig.heard()).toEqual(['On your marks', 'Set', 'tone']);
    expect(rig.held()).toEqual(NOTHING_HELD);
  });

  test('is timed from when the tone was heard, ready to store', async () => {
    const rig = createRig({pushOffAfterMs: 150, toneLatencyMs: 42.46});
    const trial = await rig.trial(rig.start({offsetMs: 20}));
    expect(trial).toStrictEqual({
      state: 'valid',
      toneAt: 4842.5,
      motionAt: 4992.5,
      rawMs: 150,
      offsetMs: 20,
      reactionMs: 130,
      audioRoute: 'speaker',
      sampleRateHz: 200,
      startedAt: expect.any(String),
      trace: expect.any(String),
    });
    const record = {...trial, id: 'a', athleteId: null};
    expect(v.parse(recordSchemas.trial, record)).toEqual(record);
  });

  test.each([
    [0, 1500],
    [1, 2500],
  ])('a draw of %d holds %d ms from the end of "Set"', async (draw, holdMs) => {
    const rig = createRig({pushOffAfterMs: 150});
    jest.spyOn(Math, 'random').mockReturnValueOnce(draw);
    const {toneAt} = await rig.trial(rig.start({randomHold: true}));
    expect(toneAt).toBe(2800 + holdMs);
  });
});

test('with no movement it listens for 1500 ms', async () => {
  const rig = createRig();
  const {state, toneAt} = await rig.trial();
  expect(state).toBe('no_motion');
  expect(rig.clock.now() - toneAt).toBe(1500);
});

describe.each([
  [200, 143],
  [104, 260],
  [200, -120],
])('a recording at %d Hz that moves at %d ms', (rateHz, onsetMs) => {
  const start = syntheticStart(seededDraw(rateHz), {
    rateHz,
    onsetMs,
    disturbances: ['noise', 'jitter', 'stray blips', 'speaker shake'],
  });

  async function replay(rig: Rig, disturb = () => {}, afterSetMs = 0) {
    rig.script.replay(
      start.samples.map(s => ({...s, at: s.at - start.toneAt})),
    );
    const running = rig.start();
    await rig.reach('set');
    await rig.clock.advance(afterSetMs);
    disturb();
    return {...(await rig.trial(running)), startedAt: ''};
  }

  test.each([0, 400])('is judged alike with timers %d ms late', async late => {
    const {state, rawMs, reactionMs} = judgeStart(start);
    const trial = await replay(createRig({}, late));
    expect(trial).toMatchObject({state, rawMs, reactionMs});
    expect(Math.abs(rawMs! - onsetMs)).toBeLessThan(30);
  });

  test.each([2250, 2500])('survives a stall %d ms after "Set"', async ms => {
    const smooth = await replay(createRig());
    const [stalled, blocked] = [createRig(), createRig()];
    const stall = () => stalled.script.stall(200);
    const block = () => blocked.clock.block(200);
    expect(await replay(stalled, stall, ms)).toEqual(smooth);
    expect(await replay(blocked, block, ms)).toEqual(smooth);
  });
});

describe('a false start', () => {
  test.each([
    [0, 'left_early', ['tone', 'recall cue']],
    [1200, 'left_early', ['tone', 'recall cue']],
    [2200, 'moved_in_hold', ['recall cue']],
  ])('%d ms into the hold is %s', async (moveInHoldAfterMs, reason, sounds) => {
    const rig = createRig({moveInHoldAfterMs, voiceLanguages: ['sv']});
    const trial = await rig.trial();
    expect(trial).toMatchObject({
      state: 'false_start',
      reason,
      reactionMs: null,
      toneAt: 4800,
      motionAt: 2397.5 + moveInHoldAfterMs,
    });
    expect(decodeTrace(trial.trace!).some(({g}) => g > 1)).toBe(true);
    expect(rig.held()).toEqual(NOTHING_HELD);
    expect(rig.heard().slice(2)).toEqual(sounds);
  });

  test('is recalled at once, and nothing cuts the recall off', async () => {
    const rig = createRig({pushOffAfterMs: 60});
    const onSound = jest.fn();
    rig.script.onSound(onSound);
    const release = jest.spyOn(rig.device.tone, 'release');
    const {reason, toneAt} = await rig.trial();
    expect(reason).toBe('too_quick');
    expect(release).toHaveBeenCalledTimes(1);
    expect(onSound).toHaveBeenLastCalledWith({
      kind: 'cue',
      cue: 'recall',
      at: toneAt + 60,
    });
  });

  test('resolves only after the recall has ended', async () => {
    const rig = createRig({moveInHoldAfterMs: 0});
    await rig.trial();
    const recallAt = rig.script.sounded.at(-1)!.at;
    expect(rig.clock.now()).toBeGreaterThanOrEqual(recallAt + CUE_MS.recall);
  });
});

test.each<[string, string, (rig: Rig) => unknown]>([
  ['wireless', 'tone cue', ({script}) => script.setRoute('bluetooth')],
  ['wireless', 'tone cue', ({script}) => script.setRoute('other')],
  ['no_sensor', 'tone cue', ({script}) => (script.sensorPresent = false)],
  ['low_rate', 'tone cue', ({script}) => (script.sampleRateHz = 40)],
  ['sensor_clock', 'tone cue', ({script}) => (script.stampShiftMs = 30)],
  ['sensor_clock', 'tone cue', ({script}) => (script.stampShiftMs = -300)],
  ['no_tone_time', 'tone', ({script}) => (script.toneTimeKnown = false)],
  [
    'no_tone_time',
    'tone cue',
    ({device}) => jest.spyOn(device.tone, 'warmUp').mockRejectedValue('busy'),
  ],
  [
    'sensor_gap',
    'tone',
    ({clock, script}) => clock.after(4000, () => script.stall(Infinity)),
  ],
])('%s makes it a start signal with a %s (%#)', async (reason, tone, spoil) => {
  const rig = createRig({pushOffAfterMs: 150});
  const warmUp = jest.spyOn(rig.device.tone, 'warmUp');
  spoil(rig);
  const trial = await rig.trial();
  expect(trial).toMatchObject({
    state: 'suppressed',
    reason,
    motionAt: null,
    rawMs: null,
    reactionMs: null,
  });
  expect(JSON.parse(JSON.stringify(trial))).toStrictEqual(trial);
  expect(warmUp).toHaveBeenCalledTimes(1);
  expect(rig.heard()).toEqual(['On your marks', 'Set', tone]);
  expect(rig.held()).toEqual(NOTHING_HELD);
});

const BEEPS = ['marks cue', 'set cue'];

test.each<[Parameters<typeof createRig>[0], string[]]>([
  [{voiceLanguages: ['sv', 'en']}, ['Nästa', 'På era platser', 'Färdiga']],
  [{voiceLanguages: ['en']}, ['Next', 'On your marks', 'Set']],
  [{voiceLanguages: []}, BEEPS],
  [{voice: 'fails'}, BEEPS],
  [{voice: 'hangs'}, BEEPS],
])('with %j the commands are %j', async (settings, commands) => {
  const rig = createRig({...settings, pushOffAfterMs: 150});
  const lines = {...LINES, intro: line('Nästa', 'Next')};
  expect((await rig.trial(rig.start({lines}))).state).toBe('valid');
  expect(rig.heard()).toEqual([...commands, 'tone']);
});
