import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {type Action, Button} from './Button';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Caption, Text} from './Text';

interface Props {
  icon: IconName;
  message: string;
  action?: Action;
}

export function EmptyState({icon, message, action}: Props) {
  return (
    <View style={styles.state}>
      <View style={[useSurface(), styles.disc]}>
        <Icon name={icon} size={32} tone="action" />
      </View>
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button look="secondary" {...action} />}
    </View>
  );
}

export function LoadingState() {
  const {t} = useLanguage();
  const {colors} = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Caption centered>{t('history.loading')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  message: {paddingHorizontal: space.lg},
  disc: {
    width: 80,
    height: 80,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
