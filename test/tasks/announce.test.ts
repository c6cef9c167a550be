import {announce, runSoundTest} from '../../src/tasks/start/announce';
import {createRig, line, LINES, NOTHING_HELD} from './startRig';

test.each([
  ['speaks', ['False start']],
  ['fails', []],
  ['hangs', []],
] as const)('an announcement ends when the voice %s', async (voice, heard) => {
  const rig = createRig({voice});
  await rig.finish(announce(rig.device, line('Tjuvstart', 'False start')));
  expect(rig.heard()).toEqual(heard);
  expect(rig.held()).toEqual(NOTHING_HELD);
});

test('the sound test plays both commands and then the tone', async () => {
  const rig = createRig();
  await rig.finish(runSoundTest(rig.device, LINES).outcome);
  expect(rig.heard()).toEqual(['On your marks', 'Set', 'tone cue']);
  expect(rig.held()).toEqual(NOTHING_HELD);
});

test('a sound test that is stopped plays no more', async () => {
  const rig = createRig();
  const {outcome, abort} = runSoundTest(rig.device, LINES);
  await rig.clock.advance(100);
  abort('cancelled');
  await outcome;
  expect(rig.held()).toEqual(NOTHING_HELD);
  await rig.clock.advance(10_000);
  expect(rig.heard()).toEqual(['On your marks']);
});
