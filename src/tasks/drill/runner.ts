import {v4 as uuid} from 'uuid';
import type {Device} from '../../device/types';
import type {Drill} from '../documents';
import type {Logbook} from '../records/logbook';
import {findRecords} from '../records/queries';
import type {RecordOf} from '../records/schemas';
import {type AbortCause, type Running, supervise} from '../start/run';
import {runStart, type StartOptions, type StartPhase} from '../start/sequence';
import {sleepUntil} from '../start/waiting';
import {athleteAt, turnCount} from './turns';

type Trial = RecordOf<'trial'>;

export type DrillStage =
  | {name: 'ready' | 'saving' | 'unsaved'}
  | {name: 'starting'; phase: StartPhase}
  | {name: 'resting'; secondsLeft: number}
  | {name: 'paused'; cause: AbortCause};

export interface DrillState {
  stage: DrillStage;
  /** The next turn to run; the number of turns once all are done. */
  turn: number;
  /** The turn that can be undone or redone. */
  last: {
    turn: number;
    /** Null for a skipped turn. */
    trial: Trial | null;
    /** The trial that a redo overwrote. Undo restores it. */
    replaced?: Trial | null;
  } | null;
}

export interface DrillHost {
  device: Device;
  logbook: Logbook;
  saveTurn(turn: number): Promise<unknown>;
  startOptions(athleteId: string | null): StartOptions;
  /** Called after each turn, with its trial and the turn that follows. */
  onMovedOn(trial: Trial | null, nextTurn: number): void;
  onSaveFailed(trial: Trial): void;
}

/** Takes a drill up where its saved trials end. The history must be loaded. */
export function createDrillRunner(drill: Drill, host: DrillHost) {
  const {device, logbook} = host;
  const turns = turnCount(drill);
  const listeners = new Set<() => void>();
  let running: Running<unknown> | null = null;
  let pauseAsked: AbortCause | null = null;
  let retrySave = async () => {};

  /** Passes over the turns of athletes who have been deleted since. */
  function playableFrom(from: number) {
    const here = new Set<string | null>(
      logbook.getSnapshot().athletes.map(({id}) => id),
    );
    let turn = from;
    while (turn < turns && !here.has(athleteAt(drill, turn))) {
      turn++;
    }
    return turn;
  }

  function resumed(): DrillState {
    const {entries} = logbook.getSnapshot();
    const [trial] = findRecords(entries, {kind: 'trial', drillId: drill.id});
    const turn = trial?.drillTurn ?? -1;
    // A trial that was moved to another athlete no longer belongs to its turn.
    const isUndoable =
      trial?.athleteId === athleteAt(drill, turn) && turn + 1 >= drill.turn;
    return {
      stage: {name: 'ready'},
      turn: playableFrom(Math.max(drill.turn, turn + 1)),
      last: isUndoable ? {turn, trial} : null,
    };
  }

  let state = resumed();
  function update(patch: Partial<DrillState>) {
    state = {...state, ...patch};
    listeners.forEach(listener => listener());
  }

  /** Ends a rest, if there is one. False while a start or a save goes on. */
  function takeOver() {
    if (!['ready', 'resting', 'paused'].includes(state.stage.name)) {
      return false;
    }
    running?.abort('cancelled');
    running = null;
    pauseAsked = null;
    return true;
  }

  async function rest(seconds: number) {
    const resting = supervise(device, async ({clock, act}) => {
      const endsAt = clock.now() + seconds * 1000;
      for (let secondsLeft = seconds; secondsLeft > 0; secondsLeft--) {
        await act(() => update({stage: {name: 'resting', secondsLeft}}));
        await sleepUntil(clock, endsAt - (secondsLeft - 1) * 1000);
      }
      return null;
    });
    running = resting;
    const cut = await resting.outcome;
    if (running !== resting) {
      return;
    }
    if (cut) {
      update({stage: {name: 'paused', cause: cut.aborted}});
    } else {
      play(state.turn, null);
    }
  }

  function moveOn(last: NonNullable<DrillState['last']>, restS: number | null) {
    const turn = playableFrom(last.turn + 1);
    update({last, turn, stage: {name: 'ready'}});
    if (pauseAsked) {
      update({stage: {name: 'paused', cause: pauseAsked}});
      return;
    }
    host.onMovedOn(last.trial, turn);
    if (restS !== null && turn < turns) {
      rest(restS);
    }
  }

  async function file(turn: number, trial: Trial, replaced: Trial | null) {
    update({stage: {name: 'saving'}, last: {turn, trial, replaced}});
    try {
      // A redo is a single write, so a failure leaves exactly one trial.
      const entry = {kind: 'trial', record: trial} as const;
      await (replaced ? logbook.upsert(entry) : logbook.add(entry));
    } catch {
      retrySave = () => file(turn, trial, replaced);
      update({stage: {name: 'unsaved'}});
      host.onSaveFailed(trial);
      return;
    }
    moveOn({turn, trial, replaced}, drill.restS);
  }

  async function play(turn: number, replaced: Trial | null) {
    const athleteId = athleteAt(drill, turn);
    const options = host.startOptions(athleteId);
    const enter = (phase: StartPhase) =>
      update({stage: {name: 'starting', phase}});
    const turnBefore = state.turn;

    update({turn});
    enter({name: 'placing', secondsLeft: options.placementS});
    device.voice.stop();
    const start = runStart(device, options, enter);
    running = start;
    const outcome = await start.outcome;
    if ('aborted' in outcome) {
      const cause = outcome.aborted;
      update({stage: {name: 'paused', cause}, turn: turnBefore});
      return;
    }
    const filing = {
      id: replaced?.id ?? uuid(),
      athleteId,
      drillId: drill.id,
      drillTurn: turn,
    };
    await file(turn, {...outcome.trial, ...filing}, replaced);
  }

  async function restoreTrial(turn: number, trial: Trial) {
    await logbook.upsert({kind: 'trial', record: trial});
    update({last: {turn, trial}});
  }

  async function revertTurn(turn: number, trial: Trial | null) {
    await host.saveTurn(turn);
    if (trial) {
      await logbook.remove({kind: 'trial', record: trial});
    }
    update({turn: playableFrom(turn), last: null});
  }

  /** Rejects if a write fails, and the drill then stays where it was. */
  async function whileSaving(writes: () => Promise<unknown>) {
    update({stage: {name: 'saving'}});
    await writes().finally(() => update({stage: {name: 'ready'}}));
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      if (state.turn < turns && takeOver()) {
        play(state.turn, null);
      }
    },
    redo() {
      if (state.last && takeOver()) {
        play(state.last.turn, state.last.trial);
      }
    },
    async skip() {
      const {turn, stage} = state;
      if (turn < turns && takeOver()) {
        await whileSaving(() => host.saveTurn(turn + 1));
        const restLeftS = stage.name === 'resting' ? stage.secondsLeft : null;
        moveOn({turn, trial: null}, restLeftS);
      }
    },
    async undo() {
      const {last} = state;
      if (!last || !takeOver()) {
        return;
      }
      const {turn, trial, replaced} = last;
      await whileSaving(() =>
        replaced ? restoreTrial(turn, replaced) : revertTurn(turn, trial),
      );
      if (drill.restS !== null) {
        update({stage: {name: 'paused', cause: 'cancelled'}});
      }
    },
    retrySave() {
      if (state.stage.name === 'unsaved') {
        retrySave();
      }
    },
    pause(cause: AbortCause) {
      pauseAsked = cause;
      running?.abort(cause);
    },
  };
}

export type DrillRunner = ReturnType<typeof createDrillRunner>;
