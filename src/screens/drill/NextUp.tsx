import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../components/Bar';
import {Card} from '../../components/Card';
import {Caption, Text} from '../../components/Text';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName} from '../../contexts/LogbookContext';
import type {Drill} from '../../tasks/documents';
import type {DrillState} from '../../tasks/drill/runner';
import {athleteAt, roundAt, turnCount} from '../../tasks/drill/turns';
import {space} from '../../theme/metrics';

export function NextUp({drill, turn, stage}: DrillState & {drill: Drill}) {
  const {t, format} = useLanguage();
  const name = useAthleteName(athleteAt(drill, turn));
  const turns = turnCount(drill);
  const round = t('drill.round', {
    round: format.number(Math.min(roundAt(drill, turn), drill.rounds)),
    rounds: format.number(drill.rounds),
  });
  const call = stage.name === 'starting' ? name : t('drill.next', {name});

  return (
    <Card style={styles.card}>
      <Text variant="title" centered numberOfLines={2}>
        {turn < turns ? call : t('drill.complete')}
      </Text>
      <Caption centered>
        {joinFacts(round, stage.name === 'paused' && t('drill.paused'))}
      </Caption>
      {stage.name === 'resting' && (
        <Text variant="display" tone="action" centered>
          {t('common.labelled', {
            label: t('drill.rest'),
            value: format.seconds(stage.secondsLeft, 0),
          })}
        </Text>
      )}
      <ProgressBar label={round} share={Math.min(1, turn / turns)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs},
});
