import {
  type CalibrationProgress,
  runCalibration,
} from '../../src/tasks/start/calibration';
import {createRig, NOTHING_HELD, type Rig} from './startRig';

async function calibrate(rig: Rig) {
  const progress: CalibrationProgress[] = [];
  const running = runCalibration(rig.device, step => progress.push(step));
  const outcome = await rig.finish(running.outcome);
  expect(rig.held()).toEqual(NOTHING_HELD);
  return {outcome, progress};
}

// This latency puts each tap midway between two samples, so its time is exact.
const tapping = (pushOffAfterMs: number | null, lateMs = 0) =>
  createRig({pushOffAfterMs, toneLatencyMs: 2.5}, lateMs);

test.each([0, 400])(
  'counts in and takes five taps in tempo, with timers %d ms late',
  async lateMs => {
    const rig = tapping(20, lateMs);
    const {outcome, progress} = await calibrate(rig);
    expect(outcome).toEqual({
      verdict: 'good',
      offsetMs: 20,
      samples: [20, 20, 20, 20, 20],
    });
    expect(progress.map(step => step.countIn).join('')).toBe('4321000000');
    expect(progress.map(step => step.samples.length).join('')).toBe(
      '0000012345',
    );
    const tones = rig.script.sounded.map(({at}) => at);
    expect(tones).toEqual(tones.map((_, beat) => tones[0]! + 600 * beat));
  },
);

test.each([
  [170, 'accepted', {verdict: 'doubtful', offsetMs: 170}],
  [290, 'accepted', {verdict: 'refused', offsetMs: 290}],
  [-30, 'early', {verdict: 'no_delay', offsetMs: 0, samples: []}],
  [350, 'late', {verdict: 'no_taps'}],
  [null, 'missed', {verdict: 'no_taps'}],
])('taps at %s ms are %s and end in %j', async (ms, lastTap, verdict) => {
  const {outcome, progress} = await calibrate(tapping(ms));
  expect(outcome).toMatchObject(verdict);
  expect(progress.at(-1)).toMatchObject({
    lastTap,
    earlyTaps: lastTap === 'early' ? 3 : 0,
  });
});

test.each<[string, (rig: Rig) => unknown]>([
  ['wireless', ({script}) => script.setRoute('bluetooth')],
  ['no_sensor', ({script}) => (script.sensorPresent = false)],
  ['low_rate', ({script}) => (script.sampleRateHz = 25)],
  ['no_tone_time', ({script}) => (script.toneTimeKnown = false)],
  ['sensor_clock', ({script}) => (script.stampShiftMs = 1.8e12)],
  ['sensor_gap', rig => rig.clock.after(4000, () => rig.script.stall(1e6))],
])('gives no offset when the reason is %s', async (untimed, spoil) => {
  const rig = tapping(20);
  spoil(rig);
  expect((await calibrate(rig)).outcome).toEqual({untimed});
});

test('a stall as it begins is not taken for a faulty sensor', async () => {
  const rig = tapping(20);
  const {subscribe} = rig.device.accelerometer;
  // As on a phone, each queued sample then arrives as an event of its own.
  rig.device.accelerometer.subscribe = (onSample, onError) =>
    subscribe(
      sample => rig.clock.after(1000 - rig.clock.now(), () => onSample(sample)),
      onError,
    );
  expect((await calibrate(rig)).outcome).toMatchObject({offsetMs: 20});
});

test('an abort calls off the tones that were to come', async () => {
  const rig = tapping(20);
  rig.clock.after(2000, rig.script.background);
  expect((await calibrate(rig)).outcome).toEqual({aborted: 'backgrounded'});
  await rig.clock.advance(5000);
  expect(rig.heard()).toEqual(['tone', 'tone']);
});
