import {type AbortCause, runStart} from '../../src/tasks/start/sequence';
import type {Script} from '../device/scriptedDevice';
import {createRig, LINES, NOTHING_HELD, type Rig} from './startRig';

const PHASES = ['placing', 'marks', 'set', 'toneFired', 'listening'] as const;

async function expectSilence(rig: Rig) {
  const heard = rig.heard();
  expect(rig.held()).toEqual(NOTHING_HELD);
  await rig.clock.advance(20_000);
  expect(rig.heard()).toEqual(heard);
  expect(rig.held()).toEqual(NOTHING_HELD);
}

test.each(PHASES)('cancelling as %s begins ends everything', async phase => {
  const rig = createRig();
  const entered: string[] = [];
  const running = runStart(
    rig.device,
    {placementS: 1, marksS: 0, randomHold: true, offsetMs: 0, lines: LINES},
    ({name}) => {
      entered.push(name);
      if (name === phase) {
        running.abort('cancelled');
      }
    },
  );
  expect(await rig.finish(running.outcome)).toEqual({aborted: 'cancelled'});
  await expectSilence(rig);
  expect(entered.at(-1)).toBe(phase);
});

test.each(PHASES)('leaving during %s ends everything', async phase => {
  const rig = createRig();
  const running = rig.start();
  await rig.reach(phase);
  expect(rig.held()).toMatchObject({sensors: 1, keepAwake: 1});
  running.abort('left_screen');
  await expectSilence(rig);
  expect(await running.outcome).toEqual({aborted: 'left_screen'});
});

test('cancelling in the same instant as Start starts nothing', async () => {
  const rig = createRig();
  rig.start().abort('cancelled');
  await expectSilence(rig);
  expect(rig.phases).toEqual([]);
});

test.each<[AbortCause, (script: Script) => void]>([
  ['route_changed', script => script.setRoute('bluetooth')],
  ['interrupted', script => script.interrupt()],
  ['backgrounded', script => script.background()],
])('%s calls off a tone that is already scheduled', async (cause, happen) => {
  const rig = createRig();
  const {outcome} = rig.start();
  await rig.reach('set');
  await rig.clock.advance(2390);
  happen(rig.script);
  await expectSilence(rig);
  expect(await outcome).toEqual({aborted: cause});
  expect(rig.heard()).toEqual(['On your marks', 'Set']);
});

test('a voice that is found only after Cancel says nothing', async () => {
  const rig = createRig();
  rig.device.voice.speaks = () =>
    new Promise(resolve => rig.clock.after(300, () => resolve(true)));
  const running = rig.start();
  await rig.reach('marks');
  running.abort('cancelled');
  await rig.clock.advance(5000);
  expect(rig.heard()).toEqual([]);
});

test.each(['speaker', 'bluetooth'] as const)(
  'a tone that cannot sound on %s leaves no record',
  async route => {
    const rig = createRig();
    rig.script.setRoute(route);
    jest.spyOn(rig.device.tone, 'playAt').mockRejectedValue('no audio');
    jest.spyOn(rig.device.cues, 'play').mockRejectedValue('no audio');
    expect(await rig.finish(rig.start().outcome)).toEqual({
      aborted: 'no_sound',
    });
    await expectSilence(rig);
  },
);

test('an abort after the result silences nothing', async () => {
  const rig = createRig({pushOffAfterMs: 50});
  const stop = jest.spyOn(rig.device.cues, 'stop');
  const running = rig.start();
  await rig.trial(running);
  running.abort('left_screen');
  expect(stop).not.toHaveBeenCalled();
});
