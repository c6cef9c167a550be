import {useMemo} from 'react';
import {beatsBest, bestOf, summarize} from '../../athletics/progress';
import {Badge} from '../../components/Badge';
import {Pairs} from '../../components/layout';
import {StatTile} from '../../components/StatTile';
import {useLanguage} from '../../contexts/LanguageContext';
import {useRecords} from '../../contexts/LogbookContext';
import {findEntries, findRecords} from '../../tasks/records/queries';
import type {Entry} from '../../tasks/records/schemas';
import type {MeasuredTrial} from '../../tasks/start/sequence';
import {TrialResult} from './TrialResult';

interface Props {
  trial: MeasuredTrial;
  athleteId: string | null;
}

/** Counts this start once, whether or not it has been saved yet. */
function formOf(entries: readonly Entry[], {trial, athleteId}: Props) {
  const theirs = findEntries(entries, {athleteId});
  const others = (day?: number) =>
    findRecords(theirs, {kind: 'trial', day}).filter(
      ({startedAt}) => startedAt !== trial.startedAt,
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
  const {entries, allLoaded} = useRecords();
  const form = useMemo(
    () =>
      allLoaded && athleteId !== null && formOf(entries, {trial, athleteId}),
    [allLoaded, entries, trial, athleteId],
  );

  return (
    <TrialResult record={trial}>
      {form && form.isNewBest && (
        <Badge tone="accent" icon="medal" label={t('stats.newBest')} />
      )}
      {form && (
        <Pairs>
          <StatTile
            icon="medal"
            label={t('stats.best')}
            value={format.ms(form.bestMs)}
          />
          <StatTile
            icon="chart-simple"
            label={t('stats.medianToday')}
            value={format.ms(form.todayMs)}
          />
        </Pairs>
      )}
    </TrialResult>
  );
}
