import {
  MIN_RATE_HZ,
  rateOf,
  record,
  type Recording,
  STAMP_SLACK_MS,
} from '../../athletics/stamps';
import type {Sample, UntimedReason} from '../../athletics/types';
import type {Run} from './run';
import {unlessOverdue} from './waiting';

/** If even the promptest sample is older than this, it is on another clock. */
const MAX_LAG_MS = 250;

/** The past that is kept for baselines and noise. */
const HISTORY_MS = 1500;
const TRIM_BY = 100;

export interface Sensor {
  /** The recent samples. The same array grows as more arrive. */
  samples: readonly Sample[];
  /** Keeps all that is needed to judge from this moment on. */
  keepFrom(at: number): void;
  /**
   * Shows `test` each kept sample and then each new one, until it passes one
   * (true) or that sample is overdue (false). One wait at a time.
   */
  until(test: (sample: Sample) => boolean, dueAt: number): Promise<boolean>;
  /** Waits for the samples up to a moment; false if they never came. */
  reach(at: number): Promise<boolean>;
  /** Why the samples so far cannot time anything, if so. */
  fault(): UntimedReason | null;
}

/** Listens to the accelerometer until the run ends. */
export function openSensor({device, clock, own}: Run): Sensor {
  const recording: Recording = {samples: [], wentBack: false};
  const {samples} = recording;
  let keptFrom = Infinity;
  let hasFailed = false;
  // The smallest, because a busy thread makes any one sample late.
  let leastLagMs = Infinity;
  let watcher: ((sample: Sample) => void) | null = null;

  function onSample(sample: Sample) {
    if (!record(recording, sample)) {
      return;
    }
    leastLagMs = Math.min(leastLagMs, clock.now() - sample.at);
    const neededFrom = Math.min(keptFrom, sample.at) - HISTORY_MS;
    if ((samples[TRIM_BY]?.at ?? Infinity) < neededFrom) {
      samples.splice(0, TRIM_BY);
    }
    watcher?.(sample);
  }

  const until: Sensor['until'] = async (test, dueAt) => {
    if (samples.some(sample => test(sample))) {
      return true;
    }
    const passed = new Promise<true>(resolve => {
      watcher = sample => {
        if (test(sample)) {
          watcher = null;
          resolve(true);
        }
      };
    });
    const hasPassed = await unlessOverdue(clock, dueAt, passed);
    watcher = null;
    return hasPassed ?? false;
  };

  own(
    device.accelerometer.subscribe(onSample, () => {
      hasFailed = true;
    }),
  );

  return {
    samples,
    until,
    reach: at => until(sample => sample.at >= at, at),
    keepFrom(at) {
      keptFrom = at;
    },
    fault() {
      if (hasFailed || samples.length === 0) {
        return 'no_sensor';
      }
      if (
        recording.wentBack ||
        leastLagMs < -STAMP_SLACK_MS ||
        leastLagMs > MAX_LAG_MS
      ) {
        return 'sensor_clock';
      }
      return rateOf(samples) < MIN_RATE_HZ ? 'low_rate' : null;
    },
  };
}
