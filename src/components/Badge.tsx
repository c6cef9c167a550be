import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: 'success' | 'danger' | 'accent' | 'muted';
}

export const Badge = memo(function IconBadge({label, icon, tone}: BadgeProps) {
  const {colors} = useTheme();
  const ink = tone === 'accent' ? 'onMedal' : 'onAction';
  return (
    <View style={[styles.badge, {backgroundColor: colors[tone]}]}>
      <Icon name={icon} size={13} tone={ink} />
      <Text variant="label" tone={ink} centered>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card + space.xs,
  },
});
