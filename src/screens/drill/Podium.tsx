import {StyleSheet, View} from 'react-native';
import type {Standing} from '../../athletics/standings';
import {Icon} from '../../components/Icon';
import {Caption, Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName} from '../../contexts/LogbookContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space} from '../../theme/metrics';

const STEPS = [
  {medal: 'gold', minHeight: 96},
  {medal: 'silver', minHeight: 72},
  {medal: 'bronze', minHeight: 54},
] as const;

function Step({athleteId, place, bestMs}: Standing) {
  const {format} = useLanguage();
  const {colors, lift} = useTheme();
  const name = useAthleteName(athleteId);
  const step = place && STEPS[place - 1];
  if (!step) {
    return null;
  }
  return (
    <View style={styles.place}>
      {place === 1 && <Icon name="crown" size={22} tone="accent" />}
      <Text variant="strong" centered>
        {name}
      </Text>
      <Caption>{format.ms(bestMs)}</Caption>
      <View
        style={[
          styles.step,
          lift,
          {minHeight: step.minHeight, backgroundColor: colors[step.medal]},
        ]}>
        <Text variant="display" tone="onMedal">
          {format.number(place)}
        </Text>
      </View>
    </View>
  );
}

/** The list below it says the same, so screen readers pass it over. */
export function Podium({standings}: {standings: readonly Standing[]}) {
  const [first, second, third] = standings;
  return (
    <View aria-hidden testID="podium" style={styles.podium}>
      {[second, first, third].map(
        standing => standing && <Step key={standing.athleteId} {...standing} />,
      )}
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
  place: {flex: 1, maxWidth: 120, alignItems: 'center', gap: 2},
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderRadius: radius.card,
  },
});
