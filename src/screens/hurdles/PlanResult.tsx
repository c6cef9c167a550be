import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {HURDLE_COUNT, segmentsOf} from '../../athletics/hurdles';
import {roundTo} from '../../athletics/marks';
import {Bar} from '../../components/Bar';
import {Card} from '../../components/Card';
import {Table} from '../../components/Table';
import {Caption, Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import type {RecordOf} from '../../tasks/records/schemas';
import {space} from '../../theme/metrics';
import {RunComparison} from './RunComparison';

/** Speeds differ by a fifth at most, so bars start from here and not from zero. */
const BAR_FROM_SHARE = 0.7;

type Plan = Pick<RecordOf<'plan'>, 'rows' | 'runInS' | 'actualS'>;

/** Memoized: to two decimals, relative speeds rarely change with the target. */
const SpeedBar = memo(function RelativeSpeedBar({
  relativeSpeed,
}: {
  relativeSpeed: number;
}) {
  return (
    <View style={styles.bar}>
      <Bar share={(relativeSpeed - BAR_FROM_SHARE) / (1 - BAR_FROM_SHARE)} />
    </View>
  );
});

export function PlanResult({record: plan}: {record: Plan}) {
  const {t, format} = useLanguage();
  const segments = segmentsOf(plan);
  const speeds = segments.map(segment => segment.speedMs);
  const [slowest, fastest] = [Math.min(...speeds), Math.max(...speeds)];

  const splitWithBar = ({splitS, speedMs}: (typeof segments)[number]) => (
    <>
      <Text variant="note">{format.number(splitS, 2)}</Text>
      <SpeedBar relativeSpeed={roundTo(speedMs / fastest, 2)} />
    </>
  );

  return (
    <>
      {plan.actualS && <RunComparison plan={plan} actualS={plan.actualS} />}
      <Card style={styles.card}>
        <Table
          items={segments}
          columns={[
            {
              title: t('hurdles.hurdle'),
              flex: 1.15,
              cell: (_, index) =>
                index < HURDLE_COUNT
                  ? format.number(index + 1)
                  : t('hurdles.runIn'),
            },
            {
              title: t('common.distance'),
              flex: 1.35,
              leading: true,
              cell: ({distM}) => format.metres(distM),
            },
            {
              title: t('hurdles.split'),
              flex: 1.25,
              leading: true,
              cell: splitWithBar,
            },
            {
              title: t('common.time'),
              flex: 0.9,
              strong: true,
              cell: ({cumS}) => format.number(cumS, 2),
            },
          ]}
        />
        <Caption centered>
          {t('hurdles.speedHint', {
            range: format.unit(
              format.range(
                format.number(slowest, 1),
                format.number(fastest, 1),
              ),
              'mps',
            ),
          })}
        </Caption>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 6, paddingVertical: space.sm},
  bar: {flex: 1},
});
