import {
  type Judgement,
  roundMs,
  TONE_LENGTH_MS,
  untimed,
} from '../../athletics/reaction';
import type {Range} from '../../athletics/types';
import type {Device} from '../../device/types';
import type {RecordOf} from '../records/schemas';
import {
  judgeSensor,
  type Measurement,
  measureStart,
  type StartPlan,
  traceOf,
} from './measure';
import {currentRoute, isTimedRoute, openOutput, type Output} from './output';
import {type Aborted, type Run, type Running, supervise} from './run';
import {openSensor, type Sensor} from './sensor';
import {
  command,
  type Commands,
  type Line,
  playCue,
  playRecall,
  speakOrSilence,
} from './sounds';
import {atTime, sleepUntil} from './waiting';

export {isTimedRoute} from './output';
export type {AbortCause} from './run';
export type {Line} from './sounds';

export const SET_HOLD_MS: Range = {min: 1500, max: 2500};

export interface StartOptions {
  placementS: number;
  marksS: number;
  randomHold: boolean;
  offsetMs: number;
  /** `intro` is spoken as placement begins, and has no beep. */
  lines: Commands & {intro?: Line};
}

export type StartPhase =
  | {name: 'placing'; secondsLeft: number}
  | {name: 'marks' | 'set' | 'toneFired' | 'listening'};

export type MeasuredTrial = Omit<RecordOf<'trial'>, 'id' | 'athleteId'>;
export type StartOutcome = Aborted | {trial: MeasuredTrial};

interface StartRun extends Run {
  enter(phase: StartPhase): Promise<void>;
}

type Traced = Measurement & {trace?: string};

const drawHoldMs = (isRandom: boolean) =>
  SET_HOLD_MS.min +
  (SET_HOLD_MS.max - SET_HOLD_MS.min) * (isRandom ? Math.random() : 0.5);

async function bringToMarks(
  run: StartRun,
  {placementS, marksS, lines}: StartOptions,
) {
  const {clock} = run;
  const placedAt = clock.now() + placementS * 1000;
  const intro = lines.intro && speakOrSilence(run, lines.intro);
  for (let left = Math.ceil(placementS); left > 0; left--) {
    await run.enter({name: 'placing', secondsLeft: left});
    await sleepUntil(clock, placedAt - (left - 1) * 1000);
  }
  await intro;
  await run.enter({name: 'marks'});
  await command(run, lines, 'marks');
  await sleepUntil(clock, clock.now() + marksS * 1000);
}

async function fireUntimed(
  run: StartRun,
  {toneAt, audioRoute}: StartPlan,
  judgement: Judgement,
): Promise<Traced> {
  await sleepUntil(run.clock, toneAt);
  await Promise.all([playCue(run, 'tone'), run.enter({name: 'toneFired'})]);
  return {...judgement, toneAt, audioRoute};
}

async function fireTimed(
  run: StartRun,
  plan: StartPlan,
  sensor: Sensor,
  output: Output,
): Promise<Traced> {
  const obstacle = (await output.isOpen)
    ? judgeSensor(sensor)
    : untimed('no_tone_time');
  if (obstacle) {
    return fireUntimed(run, plan, obstacle);
  }

  let cancelPhase = atTime(run.clock, plan.toneAt, () => {
    run.enter({name: 'toneFired'});
    cancelPhase = atTime(run.clock, plan.toneAt + TONE_LENGTH_MS, () =>
      run.enter({name: 'listening'}),
    );
  });
  const measurement = await measureStart(run, sensor, plan);
  if (measurement.state === 'false_start') {
    cancelPhase();
    // Cancels the tone if it is still scheduled.
    output.close();
    // Awaited, so that the spoken result does not overlap the recall.
    await playRecall(run);
  }
  return {...measurement, trace: await traceOf(sensor, measurement)};
}

async function conductStart(
  run: StartRun,
  options: StartOptions,
): Promise<MeasuredTrial> {
  const {offsetMs, lines, randomHold} = options;
  const startedAt = new Date().toISOString();
  const output = openOutput(run);
  const audioRoute = await currentRoute(run);
  const sensor = isTimedRoute(audioRoute)
    ? await run.act(() => openSensor(run))
    : null;

  await bringToMarks(run, options);
  sensor?.keepFrom(run.clock.now());
  await run.enter({name: 'set'});
  const setAt = await command(run, lines, 'set');
  const plannedAt = run.clock.now() + drawHoldMs(randomHold);
  const plan = {setAt, toneAt: plannedAt, offsetMs, audioRoute};

  const {toneAt, motionAt, trace, ...verdict} = await (sensor
    ? fireTimed(run, plan, sensor, output)
    : fireUntimed(run, plan, untimed('wireless')));
  return {
    ...verdict,
    startedAt,
    offsetMs,
    toneAt: roundMs(toneAt, 10),
    motionAt: motionAt === null ? null : roundMs(motionAt, 10),
    ...(trace ? {trace} : {}),
  };
}

/** One start, from the placement countdown to its verdict. */
export function runStart(
  device: Device,
  options: StartOptions,
  onPhase: (phase: StartPhase) => void,
): Running<StartOutcome> {
  return supervise(device, async run => {
    const enter = (phase: StartPhase) => run.act(() => onPhase(phase));
    return {trial: await conductStart({...run, enter}, options)};
  });
}
