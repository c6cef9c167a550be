import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {space} from '../theme/metrics';
import {IconButton} from './Button';
import {useSurface} from './Card';
import {Directed, Row} from './layout';
import {Heading} from './Text';

interface Props {
  title: string;
  /** Left out while work is going on that cannot be stopped. */
  onClose?(): void;
  /** Keeps its height, for a list that is being searched. */
  tall?: boolean;
}

export function Dialog({
  title,
  onClose,
  tall,
  children,
}: PropsWithChildren<Props>) {
  const {t, direction} = useLanguage();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <Directed
          direction={direction}
          style={[
            useSurface(),
            styles.card,
            tall && styles.tall,
            {
              marginTop: insets.top + space.lg,
              marginBottom: insets.bottom + space.lg,
            },
          ]}>
          <Row style={styles.top}>
            <Heading variant="title" grow style={styles.title}>
              {title}
            </Heading>
            {onClose && (
              <IconButton
                icon="xmark"
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </Row>
          {children}
        </Directed>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export const DialogBody = ({children}: PropsWithChildren) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.section}>
    {children}
  </ScrollView>
);

/** Stays in place while the body scrolls. */
export const DialogBar = ({children}: PropsWithChildren) => (
  <View style={styles.section}>{children}</View>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  card: {width: '100%', maxWidth: 400, flexShrink: 1, paddingBottom: space.sm},
  tall: {flexGrow: 1, maxHeight: 720},
  top: {padding: space.xs, gap: 0},
  title: {padding: space.md},
  section: {gap: 10, paddingHorizontal: space.lg, paddingVertical: space.sm},
});
