import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {beatsBest, bestOf, summarize} from '../../athletics/progress';
import {Badge} from '../../components/Badge';
import {Pairs} from '../../components/layout';
import {StatTile} from '../../components/StatTile';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbook, useLogbookPart} from '../../contexts/LogbookContext';
import {findEntries, findRecords} from '../../tasks/records/queries';
import type {Entry} from '../../tasks/records/schemas';
import type {MeasuredTrial} from '../../tasks/start/sequence';
import {TrialResult} from './TrialResult';

interface Props {
  /** In a drill, `id` is also the id of the trial that a redo overwrites. */
  trial: MeasuredTrial & {id?: string};
  athleteId: string | null;
}

/** Counts this start once, whether or not it has been saved yet. */
function computeStats(entries: readonly Entry[], {trial, athleteId}: Props) {
  const theirs = findEntries(entries, {athleteId});
  const others = (day?: number) =>
    findRecords(theirs, {kind: 'trial', day}).filter(
      ({id, startedAt}) => id !== trial.id && startedAt !== trial.startedAt,
    );
  const fresh = {...trial, athleteId};
  const earlier = others();
  return {
    isNewBest: beatsBest([fresh], earlier),
    bestMs: bestOf([fresh, ...earlier]),
    todayMs: summarize([fresh, ...others(Date.parse(trial.startedAt))])
      .medianMs,
  };
}

/** A start that has just happened, beside the athlete's other ones. */
export function FreshResult({trial, athleteId}: Props) {
  const {t, format} = useLanguage();
  const {getSnapshot} = useLogbook();
  const allLoaded = useLogbookPart('loaded') === 'all';
  const isFocused = useIsFocused();
  // Saving this trial does not change the statistics, so they are recomputed on
  // focus instead of on every logbook change.
  const stats = useMemo(
    () =>
      isFocused &&
      allLoaded &&
      athleteId !== null &&
      computeStats(getSnapshot().entries, {trial, athleteId}),
    [isFocused, allLoaded, getSnapshot, trial, athleteId],
  );

  return (
    <TrialResult record={trial}>
      {stats && stats.isNewBest && (
        <Badge tone="accent" icon="medal" label={t('stats.newBest')} />
      )}
      {stats && (
        <Pairs>
          <StatTile
            icon="medal"
            label={t('stats.best')}
            value={format.ms(stats.bestMs)}
          />
          <StatTile
            icon="chart-simple"
            label={t('stats.medianToday')}
            value={format.ms(stats.todayMs)}
          />
        </Pairs>
      )}
    </TrialResult>
  );
}
