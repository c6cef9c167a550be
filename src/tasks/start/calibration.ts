import {
  acceptedMs,
  BEAT_ENDS_MS,
  BEAT_MS,
  COUNT_IN_BEATS,
  countEarly,
  judgeTaps,
  type Tap,
  tapThreshold,
  type TapVerdict,
  timeTap,
} from '../../athletics/taps';
import type {UntimedReason} from '../../athletics/types';
import type {Device, Route} from '../../device/types';
import {
  currentRoute,
  heardAt,
  isTimedRoute,
  openOutput,
  scheduleTone,
} from './output';
import {type Aborted, type Run, type Running, supervise} from './run';
import {openSensor, type Sensor} from './sensor';

/** For the press on Start to die away, and the sensor to show its rate. */
const SETTLE_MS = 600;

/** Tones are scheduled this far ahead, so a busy thread cannot bend the tempo. */
const BEATS_AHEAD = 3;

export interface CalibrationProgress {
  /** Count-in beats left; 0 once tapping. */
  countIn: number;
  samples: number[];
  lastTap: Tap['kind'] | null;
  earlyTaps: number;
}

type Calibrated = TapVerdict | {untimed: UntimedReason};
export type CalibrationOutcome = Aborted | Calibrated;

type Report = (countIn: number, taps: readonly Tap[]) => Promise<void>;

/** Starts the beat, and returns the way to wait for each tone in turn. */
function startBeat(run: Run, route: Route) {
  let lastAt = -Infinity;
  function schedule() {
    // After a very long stall the beat resumes; it does not catch up.
    lastAt = Math.max(lastAt, run.clock.now()) + BEAT_MS;
    return scheduleTone(run, lastAt, route);
  }
  const pending = Array.from({length: BEATS_AHEAD}, schedule);
  return () => {
    const toneReport = pending.shift() ?? schedule();
    pending.push(schedule());
    return toneReport();
  };
}

async function collectTaps(
  run: Run,
  sensor: Sensor,
  route: Route,
  report: Report,
): Promise<Calibrated> {
  sensor.keepFrom(run.clock.now());
  const nextTone = startBeat(run, route);
  const taps: Tap[] = [];
  let thresholdG: number | undefined;

  for (let beat = 1; ; beat++) {
    const heard = heardAt(await nextTone());
    if (!heard.ok) {
      return {untimed: heard.reason};
    }
    const toneAt = heard.value;
    if (beat <= COUNT_IN_BEATS) {
      await report(COUNT_IN_BEATS - beat, taps);
    }
    sensor.keepFrom(toneAt);
    const hasArrived = await sensor.reach(toneAt + BEAT_ENDS_MS);
    const fault = sensor.fault() ?? (hasArrived ? null : 'sensor_gap');
    if (fault) {
      return {untimed: fault};
    }
    // Nobody can tap on the first beat, so it shows the speaker's shake alone.
    thresholdG ??= tapThreshold(sensor.samples, toneAt);
    if (beat > COUNT_IN_BEATS) {
      taps.push(timeTap(sensor.samples, toneAt, thresholdG));
      await report(0, taps);
    }
    const verdict = judgeTaps(taps);
    if (verdict) {
      return verdict;
    }
  }
}

/** A count-in, then tones to tap on until the taps give a verdict. */
export function runCalibration(
  device: Device,
  onProgress: (progress: CalibrationProgress) => void,
): Running<CalibrationOutcome> {
  return supervise<Calibrated>(device, async run => {
    const report: Report = (countIn, taps) =>
      run.act(() =>
        onProgress({
          countIn,
          samples: acceptedMs(taps),
          lastTap: taps[taps.length - 1]?.kind ?? null,
          earlyTaps: countEarly(taps),
        }),
      );

    const output = openOutput(run);
    const route = await currentRoute(run);
    if (!isTimedRoute(route)) {
      return {untimed: 'wireless'};
    }
    await report(COUNT_IN_BEATS, []);
    const sensor = await run.act(() => openSensor(run));
    const settledAt = run.clock.now() + SETTLE_MS;
    // One stall could make every sample so far late, so wait for a prompt one.
    await sensor.until(
      ({at}) => at >= settledAt && sensor.fault() !== 'sensor_clock',
      settledAt,
    );
    const fault = (await output.isOpen) ? sensor.fault() : 'no_tone_time';
    return fault ? {untimed: fault} : collectTaps(run, sensor, route, report);
  });
}
