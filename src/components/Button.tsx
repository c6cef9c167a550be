import {StyleSheet} from 'react-native';
import {space} from '../theme/metrics';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

const looks = {
  primary: {ground: 'action', ink: 'onAction'},
  secondary: {ground: 'card', ink: 'action'},
  onCard: {ground: 'row', ink: 'action'},
  danger: {ground: 'danger', ink: 'onAction'},
} as const;

export interface Action {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface Props extends Action {
  look?: keyof typeof looks;
  icon?: IconName;
}

export function Button({label, look = 'primary', icon, ...rest}: Props) {
  const {ground, ink} = looks[look];
  return (
    <Touch
      aria-label={label}
      style={[useSurface(ground), styles.button]}
      {...rest}>
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Text variant="strong" tone={ink} centered>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({label, icon, ...rest}: Action & {icon: IconName}) {
  return (
    <Touch aria-label={label} {...rest}>
      <Icon name={icon} size={20} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
