import {startOfDay} from 'date-fns/startOfDay';
import {median} from './statistics';
import type {StartState} from './types';

export interface Trial {
  athleteId: string | null;
  startedAt: string;
  state: StartState;
  reactionMs: number | null;
}

export interface Summary {
  bestMs: number | null;
  medianMs: number | null;
  /** The sample standard deviation, which takes two starts. */
  spreadMs: number | null;
  falseStarts: number;
  /** Among the starts that got a verdict: valid or false. */
  falseStartRate: number | null;
}

const validTimes = (trials: readonly Trial[]) =>
  trials.flatMap(({state, reactionMs}) =>
    state === 'valid' && reactionMs !== null ? reactionMs : [],
  );

const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0);

function deviation(values: readonly number[]) {
  const mean = sum(values) / values.length;
  const squares = sum(values.map(value => (value - mean) ** 2));
  return Math.sqrt(squares / (values.length - 1));
}

export function bestOf(trials: readonly Trial[]) {
  const times = validTimes(trials);
  return times.length > 0 ? times.reduce((a, b) => Math.min(a, b)) : null;
}

export function summarize(trials: readonly Trial[]): Summary {
  const times = validTimes(trials);
  const falseStarts = trials.filter(
    ({state}) => state === 'false_start',
  ).length;
  const judged = times.length + falseStarts;
  return {
    bestMs: bestOf(trials),
    medianMs: times.length > 0 ? median(times) : null,
    spreadMs: times.length > 1 ? deviation(times) : null,
    falseStarts,
    falseStartRate: judged > 0 ? falseStarts / judged : null,
  };
}

/** A first time beats nothing, and an equal one is not new. */
export function beatsBest(trials: readonly Trial[], earlier: readonly Trial[]) {
  const [now, before] = [bestOf(trials), bestOf(earlier)];
  return now !== null && before !== null && now < before;
}

/**
 * Splits items, newest first, at each local midnight. Moments are compared as
 * text, so a date is built once a day and not once an item.
 */
export function byDay<Item>(
  items: readonly Item[],
  momentOf: (item: Item) => string,
) {
  const days: {day: Date; items: Item[]}[] = [];
  let midnight = '';
  for (const item of items) {
    const moment = momentOf(item);
    if (days.length === 0 || moment < midnight) {
      const day = startOfDay(moment);
      midnight = day.toISOString();
      days.push({day, items: []});
    }
    days.at(-1)?.items.push(item);
  }
  return days;
}

/** The median of each day with a valid start, oldest first. */
export const dailyMedians = (newestFirst: readonly Trial[]) =>
  byDay(newestFirst, trial => trial.startedAt)
    .flatMap(({day, items}) => {
      const times = validTimes(items);
      return times.length > 0 ? {day, medianMs: median(times)} : [];
    })
    .reverse();
