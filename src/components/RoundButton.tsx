import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../theme/metrics';
import type {Action} from './Button';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

const LARGE = 72;
const SMALL = 58;

interface Props extends Action {
  icon: IconName;
  tone?: 'action' | 'danger' | 'success' | 'card';
  large?: boolean;
}

export function RoundButton({
  label,
  icon,
  tone = 'action',
  large,
  ...rest
}: Props) {
  return (
    <Touch aria-label={label} style={styles.button} {...rest}>
      <View style={[useSurface(tone), styles.disc, large && styles.large]}>
        <Icon
          name={icon}
          size={large ? 28 : 22}
          tone={tone === 'card' ? 'action' : 'onAction'}
        />
      </View>
      <Text variant="label" centered>
        {label}
      </Text>
    </Touch>
  );
}

export const RoundButtons = ({children}: PropsWithChildren) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: space.xs,
  },
  button: {flex: 1, maxWidth: 124, gap: space.xs},
  disc: {
    width: SMALL,
    height: SMALL,
    marginTop: LARGE - SMALL,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {width: LARGE, height: LARGE, marginTop: 0},
});
