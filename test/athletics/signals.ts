import type {Sample} from '../../src/athletics/types';

/** A sideways force in g, by ms after the tone. */
export type Force = (ms: number) => number;

export const nudge =
  (fromMs: number, g = 0.5, lengthMs = 100): Force =>
  ms =>
    ms >= fromMs && ms < fromMs + lengthMs ? g : 0;

/** A phone lying flat, with the tone at 0 and midway between two samples. */
export function samplesOf(
  forces: Force[],
  {rateHz = 200, untilMs = 1600} = {},
): Sample[] {
  const stepMs = 1000 / rateHz;
  const samples = [];
  for (let at = -3000 + stepMs / 2; at < untilMs; at += stepMs) {
    const x = forces.reduce((sum, force) => sum + force(at), 0);
    samples.push({at, x, y: 0.002 * Math.sin(at), z: 1});
  }
  return samples;
}
