import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../../contexts/DeviceContext';

/** Handles Android's back button while `enabled` and the screen is focused. */
export function useBackButton(enabled: boolean, onPress: () => void) {
  const {system} = useDevice();
  const isActive = useIsFocused() && enabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isActive ? system.onBackButton(() => handlePress()) : undefined),
    [system, isActive],
  );
}
