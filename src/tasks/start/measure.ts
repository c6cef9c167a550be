import {watchHold} from '../../athletics/hold';
import {
  confirmsStart,
  type Judgement,
  judgeStart,
  LISTEN_MS,
  TONE_LENGTH_MS,
  untimed,
} from '../../athletics/reaction';
import {rateOf} from '../../athletics/stamps';
import {encodeTrace, TRACE_AFTER_MS} from '../../athletics/trace';
import type {Route} from '../../device/types';
import {heardAt, scheduleTone} from './output';
import type {Run} from './run';
import type {Sensor} from './sensor';

export interface StartPlan {
  setAt: number;
  toneAt: number;
  offsetMs: number;
  audioRoute: Route;
}

export type Measurement = Judgement & Pick<StartPlan, 'toneAt' | 'audioRoute'>;

/** The judgement on a start whose sensor cannot be trusted, if it cannot. */
export function judgeSensor(sensor: Sensor): Judgement | null {
  const fault = sensor.fault();
  if (fault === 'low_rate') {
    return {...untimed(fault), sampleRateHz: rateOf(sensor.samples)};
  }
  return fault && untimed(fault);
}

/** Sounds the timed tone, and returns the moment that the verdict is in. */
export async function measureStart(
  run: Run,
  sensor: Sensor,
  {setAt, offsetMs, ...planned}: StartPlan,
): Promise<Measurement> {
  const {samples} = sensor;
  const judge = (toneAt: number) =>
    judgeSensor(sensor) ??
    judgeStart({
      samples,
      setAt,
      toneAt,
      toneLengthMs: TONE_LENGTH_MS,
      offsetMs,
    });

  const toneReport = scheduleTone(run, planned.toneAt, planned.audioRoute);
  const hold = watchHold(setAt, planned.toneAt);
  let isBroken = false;
  await sensor.until(sample => {
    isBroken = hold.isBrokenBy(sample);
    return isBroken || sample.at >= planned.toneAt;
  }, planned.toneAt);
  const early = isBroken ? judge(planned.toneAt) : null;
  if (early?.state === 'false_start') {
    return {...early, ...planned};
  }

  const tone = await toneReport();
  const heard = heardAt(tone);
  if (!heard.ok) {
    return {...untimed(heard.reason), ...planned, audioRoute: tone.route};
  }
  const toneAt = heard.value;
  const endAt = toneAt + LISTEN_MS;
  await sensor.until(({at}) => at >= toneAt, endAt);
  const confirms = confirmsStart(samples, toneAt);
  await sensor.until(sample => confirms(sample) || sample.at >= endAt, endAt);
  return {...judge(toneAt), toneAt, audioRoute: tone.route};
}

/** Waits for the rest of the push-off. Empty for a start that was not timed. */
export async function traceOf(
  sensor: Sensor,
  {state, toneAt, motionAt}: Measurement,
): Promise<string> {
  if (motionAt !== null) {
    await sensor.reach(motionAt + TRACE_AFTER_MS);
  }
  return state === 'suppressed'
    ? ''
    : encodeTrace(sensor.samples, toneAt, motionAt);
}
