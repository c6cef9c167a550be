import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useLanguage} from '../contexts/LanguageContext';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before a pushed screen is left: by arrow, hardware button or gesture. */
export function UnsavedGuard({unsaved}: {unsaved: boolean}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setWayOut(data.action));

  return (
    wayOut && (
      <ConfirmDialog
        title={t('save.leaveTitle')}
        message={t('save.leaveMessage')}
        onCancel={() => setWayOut(null)}>
        <Button
          look="danger"
          label={t('common.discard')}
          onPress={() => {
            setWayOut(null);
            navigation.dispatch(wayOut);
          }}
        />
      </ConfirmDialog>
    )
  );
}
