import {format} from 'node:util';
import {cleanupAsync} from '@testing-library/react-native';
import {Dimensions, NativeModules} from 'react-native';
import {dependencies} from '../../../package.json';
import {NOW} from './fixtures';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);

// The preset reports version 1000, for which the drawer uses a deprecated API.
const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);
jest
  .spyOn(NativeModules.PlatformConstants, 'getConstants')
  .mockReturnValue({reactNativeVersion: {major, minor, patch}});

// The preset reports fontScale 2, which selects the large-text layouts.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

// Jest raises this to 100, which slows the stack that React captures per element.
Error.stackTraceLimit = 10;

const consoleMessages: string[] = [];

/** Removes and returns the logged messages, for a test that expects some. */
export const takeConsoleMessages = () => consoleMessages.splice(0);

for (const level of ['error', 'warn'] as const) {
  jest.spyOn(console, level).mockImplementation((...args) => {
    consoleMessages.push(format(...args));
  });
}

/** Replaced before the app is imported, so no module keeps the real ones. */
const networkApis = {
  fetch: jest.fn(),
  XMLHttpRequest: jest.fn(),
  WebSocket: jest.fn(),
};
Object.assign(globalThis, networkApis);

export const getCalledNetworkApis = () =>
  Object.entries(networkApis)
    .filter(([, api]) => api.mock.calls.length > 0)
    .map(([name]) => name);

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllMocks();
  expect(takeConsoleMessages()).toEqual([]);
});
