import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Announces `message` to screen readers when it changes on the focused screen.
 * A live region would work on Android only.
 */
export function useAnnouncement(message: string | null) {
  useFocusEffect(
    useCallback(() => {
      if (message) {
        AccessibilityInfo.announceForAccessibility(message);
      }
    }, [message]),
  );
}
