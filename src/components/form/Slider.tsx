import NativeSlider from '@react-native-community/slider';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {roundTo} from '../../athletics/marks';
import {clamp} from '../../athletics/range';
import type {Range} from '../../athletics/types';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {TOUCH_TARGET} from '../../theme/metrics';
import {IconButton} from '../Button';
import {Card} from '../Card';
import {Directed, Row} from '../layout';
import {Caption, Text} from '../Text';

interface Props {
  label: string;
  value: number;
  /** The value as it is read out and shown. */
  valueText: string;
  range: Range;
  step?: number;
  onChange(value: number): void;
}

/** Drag to get near, then step to the exact value. */
export const Slider = memo(function SteppedSlider({
  label,
  value,
  valueText,
  range,
  step = 1,
  onChange,
}: Props) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const moveTo = (next: number) => onChange(clamp(roundTo(next, 1), range));
  const stepsTo = (end: number) => Math.round((end - range.min) / step);
  return (
    <Directed direction="ltr" style={styles.row}>
      <IconButton
        icon="minus"
        label={t('input.decrease', {label})}
        disabled={value <= range.min}
        onPress={() => moveTo(value - step)}
      />
      {/* The library does not forward accessibility props to the iOS control. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stepsTo(range.max)}
        aria-valuenow={stepsTo(value)}
        aria-valuetext={valueText}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          moveTo(actionName === 'increment' ? value + step : value - step)
        }
        style={styles.container}>
        <NativeSlider
          aria-hidden
          importantForAccessibility="no"
          // Counts steps: the library takes a value of 0 to mean the minimum.
          value={stepsTo(value)}
          step={1}
          maximumValue={stepsTo(range.max)}
          onValueChange={steps =>
            steps !== stepsTo(value) && moveTo(range.min + steps * step)
          }
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.action}
          style={styles.slider}
        />
      </View>
      <IconButton
        icon="plus"
        label={t('input.increase', {label})}
        disabled={value >= range.max}
        onPress={() => moveTo(value + step)}
      />
    </Directed>
  );
});

export function SliderCard({hint, ...slider}: Props & {hint?: string}) {
  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <Text variant="strong">{slider.label}</Text>
        <Text variant="heading" tone="action">
          {slider.valueText}
        </Text>
      </Row>
      {hint && <Caption>{hint}</Caption>}
      <Slider {...slider} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  container: {flex: 1},
  slider: {height: TOUCH_TARGET},
  card: {gap: 2, paddingBottom: 2},
  top: {justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0},
});
