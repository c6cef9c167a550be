import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius} from '../theme/metrics';
import type {Tone} from '../theme/palettes';

interface Props {
  /** Its length as a share of the room it has, 0 to 1. */
  share?: number;
  tone?: Tone;
}

export const Bar = memo(function FilledBar({
  share = 1,
  tone = 'action',
}: Props) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {width: `${share * 100}%`, backgroundColor: colors[tone]},
      ]}
    />
  );
});

export function ProgressBar({label, share}: {label: string; share: number}) {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <Bar share={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, minWidth: 8, borderRadius: radius.round},
});
