import {accept, refuse, type Result} from '../../athletics/result';
import type {UntimedReason} from '../../athletics/types';
import type {Route, SoundedTone} from '../../device/types';
import type {Run} from './run';
import {unlessOverdue} from './waiting';

const WARM_UP_DUE_MS = 2000;

/** Any other route delays the sound by an amount that the phone cannot know. */
export const isTimedRoute = (route: Route) =>
  route === 'speaker' || route === 'wired';

export const currentRoute = (run: Run) =>
  run.device.audioRoute.current().catch(run.failToSound);

export interface Output {
  isOpen: Promise<boolean>;
  /** Calls off every pending tone. The end of the run does so too. */
  close(): void;
}

/** Opens the audio session, and the output that can time a tone. */
export function openOutput({device: {tone}, clock, own}: Run): Output {
  const opening = tone.warmUp().then(
    () => true,
    () => false,
  );
  return {
    isOpen: unlessOverdue(clock, clock.now() + WARM_UP_DUE_MS, opening).then(
      Boolean,
    ),
    close: own(() => tone.release()),
  };
}

/**
 * Schedules a tone, and returns the way to wait for its report. Only that wait
 * aborts the run if it never sounded: a tone that is called off harms nothing.
 */
export function scheduleTone(run: Run, at: number, route: Route) {
  const report = run.act(() => run.device.tone.playAt(at)).catch(() => null);
  return async (): Promise<SoundedTone> => {
    const tone = await unlessOverdue(run.clock, at, report);
    return tone === null ? run.failToSound() : (tone ?? {at: null, route});
  };
}

/** When a tone was heard, or why nothing can be timed from it. */
export function heardAt({
  at,
  route,
}: SoundedTone): Result<number, UntimedReason> {
  if (!isTimedRoute(route)) {
    return refuse('wireless');
  }
  return at === null ? refuse('no_tone_time') : accept(at);
}
