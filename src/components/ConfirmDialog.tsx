import type {PropsWithChildren} from 'react';
import {useLanguage} from '../contexts/LanguageContext';
import {Button} from './Button';
import {Dialog, DialogBody} from './Dialog';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  onCancel(): void;
}

/** A question, with its answers as children and Cancel below them. */
export function ConfirmDialog({
  title,
  message,
  onCancel,
  children,
}: PropsWithChildren<Props>) {
  const {t} = useLanguage();
  return (
    <Dialog title={title} onClose={onCancel}>
      <DialogBody>
        <Text>{message}</Text>
        {children}
        <Button look="onCard" label={t('common.cancel')} onPress={onCancel} />
      </DialogBody>
    </Dialog>
  );
}
