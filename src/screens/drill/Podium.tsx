import {StyleSheet, View} from 'react-native';
import type {Standing} from '../../athletics/standings';
import {Icon} from '../../components/Icon';
import {Caption, Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName} from '../../contexts/LogbookContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space} from '../../theme/metrics';

/** In display order. */
const STEPS = [
  {rank: 2, medal: 'silver', minHeight: 72},
  {rank: 1, medal: 'gold', minHeight: 96},
  {rank: 3, medal: 'bronze', minHeight: 54},
] as const;

const AthleteName = ({athleteId}: Pick<Standing, 'athleteId'>) => (
  <Text variant="strong" centered numberOfLines={2}>
    {useAthleteName(athleteId)}
  </Text>
);

interface Props {
  standings: readonly Standing[];
}

/** Athletes who tie share one step. */
function Step({
  rank,
  medal,
  minHeight,
  standings,
}: (typeof STEPS)[number] & Props) {
  const {format} = useLanguage();
  const {colors, lift} = useTheme();
  const medalists = standings.filter(standing => standing.place === rank);
  if (!medalists[0]) {
    return null;
  }
  return (
    <View style={styles.column}>
      {rank === 1 && <Icon name="crown" size={22} tone="accent" />}
      {medalists.map(({athleteId}) => (
        <AthleteName key={athleteId} athleteId={athleteId} />
      ))}
      <Caption>{format.ms(medalists[0].bestMs)}</Caption>
      <View
        style={[
          styles.step,
          lift,
          {minHeight, backgroundColor: colors[medal]},
        ]}>
        <Text variant="display" tone="onMedal">
          {format.number(rank)}
        </Text>
      </View>
    </View>
  );
}

/** The list below it says the same, so screen readers pass it over. */
export function Podium({standings}: Props) {
  return (
    <View aria-hidden testID="podium" style={styles.podium}>
      {STEPS.map(step => (
        <Step key={step.rank} {...step} standings={standings} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
  },
  column: {flex: 1, maxWidth: 120, alignItems: 'center', gap: 2},
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderRadius: radius.card,
  },
});
