import type {PropsWithChildren} from 'react';
import {Button} from '../../components/Button';
import {Body, Pinned} from '../../components/Frame';
import {Middle} from '../../components/layout';
import {useLanguage} from '../../contexts/LanguageContext';

/**
 * The screen while tones are sounding. Cancel lies below the round buttons
 * that lead here, so the second half of a double tap does not land on it.
 */
export function RunningView({
  onCancel,
  children,
}: PropsWithChildren<{onCancel(): void}>) {
  const {t} = useLanguage();
  return (
    <>
      <Body>
        <Middle>{children}</Middle>
      </Body>
      <Pinned>
        <Button
          look="danger"
          icon="xmark"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Pinned>
    </>
  );
}
