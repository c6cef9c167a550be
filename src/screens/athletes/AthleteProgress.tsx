import {useNavigation} from '@react-navigation/native';
import {Fragment, memo, useMemo} from 'react';
import {byDay, dailyMedians, summarize} from '../../athletics/progress';
import {LoadingState} from '../../components/EmptyState';
import {Pairs} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {routeIcons} from '../../components/routes';
import {StatTile} from '../../components/StatTile';
import {Heading} from '../../components/Text';
import {NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useRecords} from '../../contexts/LogbookContext';
import {findEntries, findRecords} from '../../tasks/records/queries';
import {type Entry, momentOf} from '../../tasks/records/schemas';
import {RecordRow} from '../history/RecordRow';
import {TrainingCalendar} from './TrainingCalendar';
import {TrendCard} from './TrendCard';

const ROWS_PER_SECTION = 2;

function progressOf(theirs: readonly Entry[]) {
  const trials = findRecords(theirs, {kind: 'trial'});
  const scores = theirs.filter(entry => entry.kind === 'conversion');
  return {
    ...summarize(trials),
    recordCount: theirs.length,
    trend: dailyMedians(trials),
    dayCounts: new Map(
      byDay(theirs, momentOf).map(({day, items}) => [
        day.getTime(),
        items.length,
      ]),
    ),
    sections: [
      ['plans', findEntries(theirs, {kind: 'plan'})],
      ['predictions', findEntries(theirs, {kind: 'prediction'})],
      ['points', scores.sort((a, b) => b.record.points - a.record.points)],
    ] as const,
  };
}

export const AthleteProgress = memo(function Progress({
  athleteId,
}: {
  athleteId: string;
}) {
  const {t, format} = useLanguage();
  const navigation = useNavigation();
  const {entries, allLoaded} = useRecords();
  // A best or a median of part of the history would be a wrong one.
  const progress = useMemo(
    () => allLoaded && progressOf(findEntries(entries, {athleteId})),
    [allLoaded, entries, athleteId],
  );
  if (!progress) {
    return <LoadingState />;
  }
  const {spreadMs, falseStartRate, recordCount} = progress;

  return (
    <>
      <Pairs>
        <StatTile
          icon="medal"
          label={t('stats.best')}
          value={format.ms(progress.bestMs)}
        />
        <StatTile
          icon="chart-simple"
          label={t('stats.median')}
          value={format.ms(progress.medianMs)}
        />
        <StatTile
          icon="arrows-left-right"
          label={t('stats.spread')}
          value={
            spreadMs === null
              ? NO_VALUE
              : format.unit(format.plusMinus(spreadMs), 'ms')
          }
        />
        <StatTile
          icon="flag"
          label={t('stats.falseStarts')}
          value={
            falseStartRate === null ? NO_VALUE : format.percent(falseStartRate)
          }
        />
      </Pairs>
      <TrendCard days={progress.trend} />
      <TrainingCalendar
        counts={progress.dayCounts}
        onOpen={day => navigation.navigate('records', {athleteId, day})}
      />
      {progress.sections.map(([name, listed]) => (
        <Fragment key={name}>
          {listed.length > 0 && <Heading>{t(`stats.${name}`)}</Heading>}
          {listed.slice(0, ROWS_PER_SECTION).map(entry => (
            <RecordRow key={entry.record.id} entry={entry} dated />
          ))}
        </Fragment>
      ))}
      {recordCount > 0 && (
        <ListRow
          ground="card"
          icon={routeIcons.history}
          title={t('history.title')}
          hint={t('counts.records', {count: recordCount})}
          onPress={() => navigation.navigate('records', {athleteId})}
        />
      )}
    </>
  );
});
