import type {Clock} from '../types';

// React Native has this global, but its types leave it out.
declare const performance: {now(): number};

export const clock: Clock = {
  now: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
