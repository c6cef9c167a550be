import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardDialog} from './DiscardDialog';

/** Asks before a pushed screen is left: by arrow, hardware button or gesture. */
export function UnsavedGuard({unsaved}: {unsaved: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(unsaved, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
