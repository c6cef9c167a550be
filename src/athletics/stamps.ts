import type {Sample} from './types';

export const MIN_RATE_HZ = 50;

/** Stamps may disagree by this much and still be on one clock. */
export const STAMP_SLACK_MS = 5;

/** A silence of the sensor in which a whole movement could hide. */
export const BLIND_MS = 100;

export interface Recording {
  /** Finite readings with rising stamps. */
  samples: Sample[];
  /** The stamps jumped back, so nothing from there on was kept. */
  wentBack: boolean;
}

/** Adds a sample unless it is unusable, and says whether it did. */
export function record(recording: Recording, sample: Sample): boolean {
  const {samples} = recording;
  const lastAt = samples[samples.length - 1]?.at ?? -Infinity;
  if (sample.at < lastAt - STAMP_SLACK_MS) {
    recording.wentBack = true;
  }
  const usable =
    !recording.wentBack &&
    sample.at > lastAt &&
    Number.isFinite(sample.at + sample.x + sample.y + sample.z);
  if (usable) {
    samples.push(sample);
  }
  return usable;
}

/** From `from` up to, but not including, `to`. */
export const between = <Stamped extends {at: number}>(
  items: readonly Stamped[],
  from: number,
  to: number,
) => items.filter(({at}) => at >= from && at < to);

const stepsOf = (stamps: readonly number[]) =>
  stamps.slice(1).map((at, index) => at - (stamps[index] ?? at));

/** The mean time from sample to sample, outages aside. NaN without two samples. */
export function intervalOf(samples: readonly {at: number}[]): number {
  const all = stepsOf(samples.map(({at}) => at));
  const steady = all.filter(step => step <= BLIND_MS);
  const steps = steady.length > 0 ? steady : all;
  return steps.reduce((sum, step) => sum + step, 0) / steps.length;
}

/** Whole Hz. NaN without two samples. */
export const rateOf = (samples: readonly Sample[]) =>
  Math.round(1000 / intervalOf(samples));

/** The longest gap beside an onset: one lost sample at 100 Hz, none at 50. */
export const allowedGap = (samples: readonly Sample[]) =>
  Math.max(25, 1.75 * intervalOf(samples));

/** The longest stretch of a period in which no sample was taken. */
export function longestGap(
  samples: readonly Sample[],
  from: number,
  to: number,
): number {
  const inside = between(samples, from, to).map(({at}) => at);
  return Math.max(...stepsOf([from, ...inside, to]));
}
