import {StyleSheet} from 'react-native';
import {segmentsOf} from '../../athletics/hurdles';
import {Card} from '../../components/Card';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import type {RecordOf} from '../../tasks/records/schemas';
import {space} from '../../theme/metrics';
import {RunComparison} from './RunComparison';
import {SplitsTable} from './SplitsTable';

type Plan = Pick<RecordOf<'plan'>, 'rows' | 'runInS' | 'actualS'>;

export function PlanResult({record: plan}: {record: Plan}) {
  const {t, format} = useLanguage();
  const segments = segmentsOf(plan);
  const speeds = segments.map(segment => segment.speedMs);
  const speedRange = format.range(
    format.number(Math.min(...speeds), 1),
    format.number(Math.max(...speeds), 1),
  );

  return (
    <>
      {plan.actualS && <RunComparison plan={plan} actualS={plan.actualS} />}
      <Card style={styles.card}>
        <SplitsTable segments={segments} />
        <Caption centered>
          {t('hurdles.speedHint', {range: format.unit(speedRange, 'mps')})}
        </Caption>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 6, paddingVertical: space.sm},
});
