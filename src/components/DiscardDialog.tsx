import {useLanguage} from '../contexts/LanguageContext';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

interface Props {
  onDiscard(): void;
  /** Called for either answer. */
  onClose(): void;
}

export function DiscardDialog({onDiscard, onClose}: Props) {
  const {t} = useLanguage();
  return (
    <ConfirmDialog
      title={t('save.leaveTitle')}
      message={t('save.leaveMessage')}
      onCancel={onClose}>
      <Button
        look="danger"
        label={t('common.discard')}
        onPress={() => {
          onClose();
          onDiscard();
        }}
      />
    </ConfirmDialog>
  );
}
