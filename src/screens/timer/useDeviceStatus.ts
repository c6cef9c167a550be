import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useDevice} from '../../contexts/DeviceContext';
import type {Route} from '../../device/types';

/** Neither system announces a change of volume to an app that is silent. */
const CHECK_EVERY_MS = 1000;

export interface DeviceStatus {
  route: Route;
  muted: boolean;
  silent: boolean;
  hasSensor: boolean;
}

/** What a start would meet right now; null until the phone has answered. */
export function useDeviceStatus() {
  const device = useDevice();
  const [status, setStatus] = useState<DeviceStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      let known: DeviceStatus | null = null;
      let cancelNext = () => {};

      async function read() {
        const [route, {volume, silent}, hasSensor] = await Promise.all([
          device.audioRoute.current(),
          device.system.loudness(),
          device.accelerometer.isPresent(),
        ]);
        const now = {route, muted: volume === 0, silent, hasSensor};
        if (!shallowEqual(known, now)) {
          known = now;
          setStatus(now);
        }
      }
      function check() {
        cancelNext();
        cancelNext = device.clock.after(CHECK_EVERY_MS, check);
        // The next check is a second away, and a start asks for itself.
        read().catch(() => {});
      }

      check();
      const unsubscribe = device.audioRoute.onChange(check);
      return () => {
        cancelNext();
        unsubscribe();
      };
    }, [device]),
  );

  return status;
}
