import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {type Standing, standingsOf} from '../../athletics/standings';
import {Badge} from '../../components/Badge';
import {useSurface} from '../../components/Card';
import {EmptyState, LoadingState} from '../../components/EmptyState';
import {Body, Frame} from '../../components/Frame';
import {Row} from '../../components/layout';
import type {StackProps} from '../../components/routes';
import {StorageNotice} from '../../components/StorageNotice';
import {Caption, Text} from '../../components/Text';
import {Touch} from '../../components/Touch';
import {joinFacts, NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName, useRecords} from '../../contexts/LogbookContext';
import {useTheme} from '../../contexts/ThemeContext';
import {findRecords} from '../../tasks/records/queries';
import {space} from '../../theme/metrics';
import {Podium} from './Podium';

function StandingRow({onPress, ...standing}: Standing & {onPress(): void}) {
  const {t, format} = useLanguage();
  const {athleteId, place, bestMs, medianMs, falseStarts} = standing;
  return (
    <Touch style={[useSurface('row'), styles.row]} onPress={onPress}>
      <Row style={styles.line}>
        <Row style={styles.who}>
          <Text variant="heading" tone="action" style={styles.place}>
            {place ? format.number(place) : NO_VALUE}
          </Text>
          <Text variant="strong">{useAthleteName(athleteId)}</Text>
        </Row>
        <Text variant="heading">{format.ms(bestMs)}</Text>
      </Row>
      <Row style={styles.line}>
        <Caption>
          {joinFacts(
            `${t('stats.median')} ${format.ms(medianMs)}`,
            t('counts.falseStarts', {count: falseStarts}),
          )}
        </Caption>
        {standing.personalBest && (
          <Badge tone="accent" icon="medal" label={t('stats.newBest')} />
        )}
      </Row>
    </Touch>
  );
}

export function DrillSummaryScreen({
  route,
  navigation,
}: StackProps<'drillSummary'>) {
  const {drillId} = route.params;
  const {t, format} = useLanguage();
  const {largeText} = useTheme();
  const {entries, allLoaded} = useRecords();
  const {trials, standings} = useMemo(() => {
    const history = findRecords(entries, {kind: 'trial'});
    const ofDrill = history.filter(trial => trial.drillId === drillId);
    return {trials: ofDrill, standings: standingsOf(ofDrill, history)};
  }, [entries, drillId]);
  const first = trials.at(-1);

  return (
    <Frame title={t('drill.summary')}>
      <Body>
        <StorageNotice />
        {!allLoaded && <LoadingState />}
        {allLoaded && !first && (
          <EmptyState icon="users" message={t('drill.noStarts')} />
        )}
        {allLoaded && first && (
          <>
            <Caption centered>
              {joinFacts(
                format.day(new Date(first.startedAt)),
                t('counts.starts', {count: trials.length}),
              )}
            </Caption>
            {!largeText && <Podium standings={standings} />}
            {standings.map(({athleteId, ...standing}) => (
              <StandingRow
                key={athleteId}
                {...standing}
                athleteId={athleteId}
                onPress={() => navigation.push('records', {athleteId, drillId})}
              />
            ))}
          </>
        )}
      </Body>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch', padding: space.md, gap: space.xs},
  line: {justifyContent: 'space-between', flexWrap: 'wrap', rowGap: space.xs},
  who: {flexShrink: 1},
  place: {flexShrink: 0},
});
