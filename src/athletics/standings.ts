import {beatsBest, type Summary, summarize, type Trial} from './progress';

export interface Standing extends Summary {
  athleteId: string | null;
  /** Shared by athletes who tie. Null without a valid start or an athlete. */
  place: number | null;
  personalBest: boolean;
}

const LAST = Number.MAX_SAFE_INTEGER;

const byBestThenMedian = (a: Summary, b: Summary) =>
  (a.bestMs ?? LAST) - (b.bestMs ?? LAST) ||
  (a.medianMs ?? LAST) - (b.medianMs ?? LAST);

/** Ranks one drill. `history` tells who beat their best from before it. */
export function standingsOf(
  drill: readonly Trial[],
  history: readonly Trial[],
): Standing[] {
  const athleteIds = new Set(drill.map(trial => trial.athleteId));
  const [began = ''] = drill.map(trial => trial.startedAt).sort();
  const earlier = history.filter(
    trial => athleteIds.has(trial.athleteId) && trial.startedAt < began,
  );

  const results = [...athleteIds].map(athleteId => {
    const isTheirs = (trial: Trial) => trial.athleteId === athleteId;
    const theirs = drill.filter(isTheirs);
    return {
      ...summarize(theirs),
      athleteId,
      personalBest:
        athleteId !== null && beatsBest(theirs, earlier.filter(isTheirs)),
    };
  });
  const ranked = results.filter(
    ({athleteId, bestMs}) => athleteId !== null && bestMs !== null,
  );

  return results
    .map(result => ({
      ...result,
      place: ranked.includes(result)
        ? 1 + ranked.filter(rival => byBestThenMedian(rival, result) < 0).length
        : null,
    }))
    .sort((a, b) => (a.place ?? LAST) - (b.place ?? LAST));
}
