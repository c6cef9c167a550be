import {createContext, memo, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {HURDLE_COUNT, type segmentsOf} from '../../athletics/hurdles';
import {roundTo} from '../../athletics/marks';
import {Bar} from '../../components/Bar';
import {Table} from '../../components/Table';
import {Text, type TextVariant} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';

/** Speeds differ by a fifth at most, so bars start from here and not from zero. */
const MIN_RELATIVE_SPEED = 0.7;

/** One for each hurdle, and the run-in. */
const SEGMENT_INDEXES = Array.from(
  {length: HURDLE_COUNT + 1},
  (_, index) => index,
);

type Segments = ReturnType<typeof segmentsOf>;

const SegmentsContext = createContext<Segments>([]);

interface ValueProps {
  index: number;
  field: 'distM' | 'splitS' | 'cumS';
}

function SegmentValue({index, field}: ValueProps) {
  const {format} = useLanguage();
  const value = useContext(SegmentsContext)[index]![field];
  return field === 'distM' ? format.metres(value) : format.number(value, 2);
}

const SegmentText = ({
  variant,
  ...value
}: ValueProps & {variant: TextVariant}) => (
  <Text variant={variant} style={styles.number}>
    <SegmentValue {...value} />
  </Text>
);

function SpeedBar({index}: {index: number}) {
  const speeds = useContext(SegmentsContext).map(segment => segment.speedMs);
  const relativeSpeed = roundTo(speeds[index]! / Math.max(...speeds), 2);
  return (
    <Bar
      share={(relativeSpeed - MIN_RELATIVE_SPEED) / (1 - MIN_RELATIVE_SPEED)}
    />
  );
}

const TableLayout = memo(function SplitsTableLayout() {
  const {t, format} = useLanguage();
  return (
    <Table
      items={SEGMENT_INDEXES}
      columns={[
        {
          title: t('hurdles.hurdle'),
          flex: 1.15,
          renderCell: index =>
            index < HURDLE_COUNT
              ? format.number(index + 1)
              : t('hurdles.runIn'),
        },
        {
          title: t('common.distance'),
          flex: 1.35,
          leading: true,
          renderCell: index => (
            <SegmentText variant="note" index={index} field="distM" />
          ),
        },
        {
          title: t('hurdles.split'),
          flex: 1.25,
          leading: true,
          renderCell: index => (
            <>
              <SegmentText variant="note" index={index} field="splitS" />
              <View style={styles.bar}>
                <SpeedBar index={index} />
              </View>
            </>
          ),
        },
        {
          title: t('common.time'),
          flex: 0.9,
          renderCell: index => (
            <SegmentText variant="strong" index={index} field="cumS" />
          ),
        },
      ]}
    />
  );
});

/** Passes values by context, so that a keystroke re-renders the numbers only. */
export const SplitsTable = ({segments}: {segments: Segments}) => (
  <SegmentsContext value={segments}>
    <TableLayout />
  </SegmentsContext>
);

const styles = StyleSheet.create({
  number: {fontVariant: ['tabular-nums']},
  bar: {flex: 1},
});
