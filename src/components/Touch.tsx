import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../theme/metrics';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that is tapped: large enough for a thumb, and shows the press. */
export function Touch({style, disabled, ...rest}: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
