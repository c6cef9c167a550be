import {useRef} from 'react';
import {useDevice} from '../../contexts/DeviceContext';

const DOUBLE_TAP_MS = 300;

/** Returns a wrapper for press handlers that ignores the second tap of a double tap. */
export function useDoubleTapGuard() {
  const {clock} = useDevice();
  const lastPressAt = useRef(-Infinity);

  return (handlePress: () => void) => () => {
    if (clock.now() - lastPressAt.current >= DOUBLE_TAP_MS) {
      lastPressAt.current = clock.now();
      handlePress();
    }
  };
}
