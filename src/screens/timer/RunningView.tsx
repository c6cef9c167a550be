import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Body, Pinned} from '../../components/Frame';
import {Middle} from '../../components/layout';
import {useLanguage} from '../../contexts/LanguageContext';

/** The combined height of the tool bar and the buttons that start a run. */
const START_CONTROLS_HEIGHT = 160;

interface Props {
  onCancel(): void;
  /** Non-interactive content below Cancel. */
  footer?: ReactNode;
}

/**
 * The screen during a start or a calibration. Cancel is above the area of the
 * start controls, so that the second tap of a double tap cannot hit it.
 */
export function RunningView({
  onCancel,
  footer,
  children,
}: PropsWithChildren<Props>) {
  const {t} = useLanguage();
  return (
    <>
      <Body>
        <Middle>{children}</Middle>
      </Body>
      <Pinned>
        <View style={styles.cancel}>
          <Button
            look="danger"
            icon="xmark"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
        <View style={styles.footer}>{footer}</View>
      </Pinned>
    </>
  );
}

const styles = StyleSheet.create({
  cancel: {alignSelf: 'center', minWidth: 200},
  footer: {minHeight: START_CONTROLS_HEIGHT, justifyContent: 'center'},
});
