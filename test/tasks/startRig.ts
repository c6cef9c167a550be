import {
  runStart,
  type StartOptions,
  type StartPhase,
} from '../../src/tasks/start/sequence';
import {createManualClock} from '../device/manualClock';
import type {Settings, Sound} from '../device/script';
import {createScriptedDevice} from '../device/scriptedDevice';

export const line = (swedish: string, english: string) => [
  {text: swedish, language: 'sv'},
  {text: english, language: 'en'},
];

export const LINES = {
  marks: line('På era platser', 'On your marks'),
  set: line('Färdiga', 'Set'),
};

export const NOTHING_HELD = {listeners: 0, sensors: 0, keepAwake: 0, timers: 0};

const OPTIONS: StartOptions = {
  placementS: 1,
  marksS: 1,
  randomHold: false,
  offsetMs: 0,
  lines: LINES,
};

function nameOf(sound: Sound) {
  if (sound.kind === 'line') {
    return sound.text;
  }
  return sound.kind === 'cue' ? `${sound.cue} cue` : sound.kind;
}

/** A scripted phone on a manual clock, whose timers may all fire late. */
export function createRig(settings: Partial<Settings> = {}, lateMs = 0) {
  const clock = createManualClock();
  const {device, script} = createScriptedDevice({
    clock: {
      now: clock.now,
      after: (ms, callback) => clock.after(ms + lateMs, callback),
    },
  });
  Object.assign(script, {voiceLanguages: ['en']}, settings);
  const phases: (StartPhase & {at: number})[] = [];

  async function advanceUntil(isDone: () => boolean) {
    await clock.advance(0);
    while (!isDone()) {
      if (clock.now() > 100_000) {
        throw new Error('It never happened');
      }
      await clock.advance(20);
    }
  }

  async function finish<Value>(promise: Promise<Value>) {
    let isSettled = false;
    const settled = promise.finally(() => (isSettled = true));
    await advanceUntil(() => isSettled);
    return settled;
  }

  const start = (options: Partial<StartOptions> = {}) =>
    runStart(device, {...OPTIONS, ...options}, phase =>
      phases.push({...phase, at: clock.now()}),
    );

  return {
    clock,
    device,
    script,
    phases,
    start,
    finish,
    reach: (phase: StartPhase['name']) =>
      advanceUntil(() => phases.some(({name}) => name === phase)),
    async trial(running = start()) {
      const outcome = await finish(running.outcome);
      if ('aborted' in outcome) {
        throw new Error(`Aborted: ${outcome.aborted}`);
      }
      return outcome.trial;
    },
    heard: () => script.sounded.map(nameOf),
    held: () => ({...script.live(), timers: clock.pendingTimers()}),
  };
}

export type Rig = ReturnType<typeof createRig>;
