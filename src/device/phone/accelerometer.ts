import {Platform} from 'react-native';
import {
  accelerometer as readings,
  isAvailable,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type {Accelerometer} from '../types';

// Android refuses anything faster without a further permission.
const INTERVAL_MS = 5;
const UNITS_PER_G = Platform.OS === 'android' ? 9.80665 : 1;

export const accelerometer: Accelerometer = {
  // The library asks the phone once and remembers the answer.
  isPresent: () =>
    isAvailable('accelerometer').then(
      () => true,
      () => false,
    ),

  subscribe(onSample, onError) {
    // Android reads the interval only when the sensor starts.
    setUpdateIntervalForType('accelerometer', INTERVAL_MS);
    const subscription = readings.subscribe({
      next: ({timestamp, x, y, z}) =>
        onSample({
          at: timestamp,
          x: x / UNITS_PER_G,
          y: y / UNITS_PER_G,
          z: z / UNITS_PER_G,
        }),
      error: () => onError(),
    });
    return () => subscription.unsubscribe();
  },
};
