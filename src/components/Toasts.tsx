import {useCallback} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {space, TOUCH_TARGET} from '../theme/metrics';
import type {Action} from './Button';
import {useSurface} from './Card';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {Touch} from './Touch';

const looks = {
  success: {ground: 'success', icon: 'circle-check', shownMs: 2500},
  error: {ground: 'danger', icon: 'circle-exclamation', shownMs: 5000},
  info: {ground: 'action', icon: 'circle-info', shownMs: 8000},
} as const;

type Look = keyof typeof looks;

export function showToast(type: Look, message: string, action?: Action) {
  Toast.show({
    type,
    text1: message,
    props: {action},
    // An error that offers a retry stays until it is used or swiped away.
    autoHide: !(type === 'error' && action),
    visibilityTime: looks[type].shownMs,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Waits for a write, says so if it failed, and tells whether it succeeded. */
export function useWrite() {
  const {t} = useLanguage();
  return useCallback(
    (write: Promise<unknown>) =>
      write.then(
        () => true,
        () => {
          showToast('error', t('save.failed'));
          return false;
        },
      ),
    [t],
  );
}

type Message = ToastConfigParams<{action?: Action}>;

function ToastCard({look, text1, props, hide}: Message & {look: Look}) {
  const {ground, icon} = looks[look];
  const {action} = props;
  return (
    <Row role="status" style={[useSurface(ground), styles.toast]}>
      <Row style={styles.message}>
        <Icon name={icon} tone="onAction" />
        <Text variant="label" tone="onAction">
          {text1}
        </Text>
      </Row>
      {action && (
        <Touch
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text variant="strong" tone="onAction" style={styles.action}>
            {action.label}
          </Text>
        </Touch>
      )}
    </Row>
  );
}

const cardFor = (look: Look) => (message: Message) =>
  message.isVisible && <ToastCard {...message} look={look} />;

const config = {
  success: cardFor('success'),
  error: cardFor('error'),
  info: cardFor('info'),
};

export function Toasts() {
  const {top} = useSafeAreaInsets();
  const {reducedMotion} = useTheme();
  return (
    <Toast
      config={config}
      topOffset={top + space.xs}
      animationConfig={{type: 'timing', duration: reducedMotion ? 0 : 120}}
    />
  );
}

const styles = StyleSheet.create({
  // Covers the title, and leaves the header's two buttons free.
  toast: {
    minHeight: TOUCH_TARGET,
    minWidth: 216,
    marginHorizontal: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    justifyContent: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  message: {maxWidth: '100%', paddingVertical: space.sm, gap: space.sm},
  action: {textDecorationLine: 'underline'},
});
