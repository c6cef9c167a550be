import {act} from '@testing-library/react-native';
import {useSyncExternalStore} from 'react';
import {BackHandler, useColorScheme} from 'react-native';
import type {Scheme} from '../../../src/theme/palettes';
import {createListeners} from '../../device/listeners';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

const schemeListeners = createListeners();
const backPressHandlers = new Set<BackPressHandler>();
let systemScheme: Scheme = 'light';

const useSystemScheme = () =>
  useSyncExternalStore(schemeListeners.add, () => systemScheme);

jest.mocked(useColorScheme).mockImplementation(useSystemScheme);

// Jest loads the iOS BackHandler, which drops its listeners.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  backPressHandlers.add(handler);
  return {remove: () => backPressHandlers.delete(handler)};
});

beforeEach(() => {
  systemScheme = 'light';
});

export const setSystemScheme = (scheme: Scheme) =>
  act(async () => {
    systemScheme = scheme;
    schemeListeners.emit();
  });

/** As on Android: handlers run newest first, until one returns true. */
export const pressHardwareBack = () =>
  act(async () => {
    const event = {type: 'hardwareBackPress', timeStamp: Date.now()};
    [...backPressHandlers].reverse().some(handler => handler(event));
  });
