import type {Clock, Device, Unsubscribe} from '../../device/types';

export type AbortCause =
  | 'cancelled'
  | 'route_changed'
  | 'interrupted'
  | 'backgrounded'
  | 'left_screen'
  | 'no_sound';

export interface Aborted {
  aborted: AbortCause;
}

export interface Running<Outcome> {
  outcome: Promise<Outcome>;
  /** Does nothing once the outcome is known. */
  abort(cause: AbortCause): void;
}

/** What the steps of a run work through, so that none outlives it. */
export interface Run {
  device: Device;
  /** Its timers end with the run. */
  clock: Clock;
  /** Calls `release` once: when the run ends, or sooner through the result. */
  own(release: Unsubscribe): Unsubscribe;
  /** Acts unless the run is over, in which case the caller never resumes. */
  act<Value>(action: () => Value | Promise<Value>): Promise<Value>;
  /** Aborts because the audio failed. The caller never resumes. */
  failToSound(): Promise<never>;
}

const never = () => new Promise<never>(() => {});

/**
 * Runs work that makes sound, with the screen awake, until it finishes or
 * something aborts it. Only an abort silences what is sounding.
 */
export function supervise<Outcome>(
  device: Device,
  work: (run: Run) => Promise<Outcome>,
): Running<Outcome | Aborted> {
  const owned = new Set<Unsubscribe>();
  let isOver = false;
  let reportAbort: (aborted: Aborted) => void;
  const aborted = new Promise<Aborted>(resolve => {
    reportAbort = resolve;
  });

  function own(release: Unsubscribe): Unsubscribe {
    const releaseOnce = () => {
      if (owned.delete(releaseOnce)) {
        release();
      }
    };
    owned.add(releaseOnce);
    if (isOver) {
      releaseOnce();
    }
    return releaseOnce;
  }

  function end() {
    isOver = true;
    owned.forEach(release => release());
  }

  function abort(cause: AbortCause) {
    if (!isOver) {
      end();
      device.voice.stop();
      device.cues.stop();
      reportAbort({aborted: cause});
    }
  }

  own(device.system.keepAwake());
  own(device.audioRoute.onChange(() => abort('route_changed')));
  own(device.system.onAudioInterruption(() => abort('interrupted')));
  own(device.system.onBackground(() => abort('backgrounded')));

  const finished = work({
    device,
    own,
    clock: {
      now: () => device.clock.now(),
      after: (delayMs, callback) => own(device.clock.after(delayMs, callback)),
    },
    act: async action => (isOver ? never() : action()),
    failToSound() {
      abort('no_sound');
      return never();
    },
  }).finally(end);

  return {outcome: Promise.race([aborted, finished]), abort};
}
