import type {Clock} from '../../src/device/types';

export interface ManualClock extends Clock {
  /** Moves time on, firing each timer at its moment. */
  advance(ms: number): Promise<void>;
  /** Moves time on as a blocked thread does: timers fire at the next advance. */
  block(ms: number): void;
  pendingTimers(): number;
}

/** Longer than any chain of promises between two timers. */
const PROMISE_TURNS = 100;

function flushPromises(): Promise<void> {
  let chain = Promise.resolve();
  for (let turn = 0; turn < PROMISE_TURNS; turn++) {
    chain = chain.then();
  }
  return chain;
}

export function createManualClock(): ManualClock {
  let now = 0;
  let timers: {at: number; callback: () => void}[] = [];

  return {
    now: () => now,
    pendingTimers: () => timers.length,
    after(delayMs, callback) {
      const timer = {at: now + Math.max(0, delayMs), callback};
      timers = [...timers, timer].sort((a, b) => a.at - b.at);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    block(ms) {
      now += ms;
    },
    async advance(ms) {
      const until = now + ms;
      await flushPromises();
      for (let next = timers[0]; next && next.at <= until; next = timers[0]) {
        timers.shift();
        now = Math.max(now, next.at);
        next.callback();
        await flushPromises();
      }
      now = Math.max(now, until);
    },
  };
}
