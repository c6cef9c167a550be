import {baselineBefore, motionOf} from './motion';
import {LISTEN_MS} from './reaction';
import {between, intervalOf} from './stamps';
import type {Sample} from './types';

const BEFORE_MS = 100;

/** A trace runs this far past the onset, which takes in the push. */
export const TRACE_AFTER_MS = 400;

const MAX_POINTS = 180;

// One character a point, on a log scale: steps of 3 mg at the weakest onset,
// and of 12% in the push.
const LEVELS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const KNEE_G = 0.005;
const TOP_G = 8;
const LOG_STEP = Math.log1p(TOP_G / KNEE_G) / (LEVELS.length - 1);

/** The first point's ms after the tone, the ms between points, the levels. */
const FORMAT = /^(-?\d{1,6}):([1-9]\d{0,3}):([\w-]{1,200})$/;

export interface TracePoint {
  /** After the tone. */
  ms: number;
  g: number;
}

const levelOf = (g: number) =>
  LEVELS.charAt(Math.round(Math.log1p(Math.min(g, TOP_G) / KNEE_G) / LOG_STEP));

/** The motion around a start as short text; empty if there is none to show. */
export function encodeTrace(
  samples: readonly Sample[],
  toneAt: number,
  motionAt: number | null,
): string {
  const restUntil = Math.min(toneAt, motionAt ?? toneAt);
  const to = motionAt === null ? toneAt + LISTEN_MS : motionAt + TRACE_AFTER_MS;
  const motion = motionOf(
    between(samples, restUntil - BEFORE_MS, to),
    baselineBefore(samples, restUntil),
  ).filter(({g}) => Number.isFinite(g));
  const [first, second] = motion;
  if (!first || !second) {
    return '';
  }

  const stepMs = Math.max(
    Math.ceil((to - first.at) / MAX_POINTS),
    Math.round(intervalOf(motion)),
  );
  // Peaks, not means: an onset is often a spike one sample wide.
  const peaks: (number | undefined)[] = [];
  for (const {at, g} of motion) {
    const index = Math.round((at - first.at) / stepMs);
    peaks[index] = Math.max(peaks[index] ?? 0, g);
  }
  let levels = '';
  for (const peak of peaks) {
    levels += peak === undefined ? levels.slice(-1) : levelOf(peak);
  }
  return `${Math.round(first.at - toneAt)}:${stepMs}:${levels}`;
}

/** Empty for text that is not a trace. */
export function decodeTrace(text: string): TracePoint[] {
  const [, firstMs, stepMs, levels = ''] = FORMAT.exec(text) ?? [];
  return Array.from(levels, (level, index) => ({
    ms: Number(firstMs) + index * Number(stepMs),
    g: KNEE_G * Math.expm1(LEVELS.indexOf(level) * LOG_STEP),
  }));
}
