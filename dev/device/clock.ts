import type {Clock} from '../../src/device/types';

export interface BrowserClock extends Clock {
  speed(): number;
  setSpeed(times: number): void;
}

/** Real time, which can be made to run faster. */
export function createBrowserClock(): BrowserClock {
  let speed = 1;
  let since = {real: 0, clock: 0};
  const reschedulers = new Set<() => void>();
  const now = () => since.clock + (performance.now() - since.real) * speed;

  return {
    now,
    speed: () => speed,
    setSpeed(times) {
      since = {clock: now(), real: performance.now()};
      speed = times;
      reschedulers.forEach(schedule => schedule());
    },
    after(delayMs, callback) {
      const dueAt = now() + delayMs;
      let timer: number | undefined;
      function cancel() {
        window.clearTimeout(timer);
        reschedulers.delete(schedule);
      }
      function fire() {
        cancel();
        callback();
      }
      function schedule() {
        window.clearTimeout(timer);
        timer = window.setTimeout(fire, Math.ceil((dueAt - now()) / speed));
      }
      reschedulers.add(schedule);
      schedule();
      return cancel;
    },
  };
}
