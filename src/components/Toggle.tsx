import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius} from '../theme/metrics';
import {ListRow} from './ListRow';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it can be hit without looking. */
export const Toggle = memo(function ToggleRow({
  label,
  hint,
  value,
  onChange,
}: Props) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      ground="card"
      title={label}
      hint={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            {backgroundColor: value ? colors.action : colors.outline},
          ]}>
          <View style={[styles.thumb, {backgroundColor: colors.card}]} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radius.round},
  on: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: radius.round},
});
