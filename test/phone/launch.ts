import type {Device} from '../../src/device/types';
import {scriptNativeModules} from './nativeModules';

export const SYSTEMS = ['android', 'ios'] as const;
export type OS = (typeof SYSTEMS)[number];

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Loads the adapters and their libraries afresh, over scripted native modules. */
export function launch(os: OS) {
  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  const native = scriptNativeModules();
  Object.assign(reactNative.Platform, {OS: os});
  Object.assign(reactNative.NativeModules, native);
  const phone: Device = require('../../src/device/phone').phone;

  async function emit(event: string, body: object) {
    reactNative.DeviceEventEmitter.emit(event, body);
    await settle();
  }
  return {phone, native, emit, reactNative};
}

/** A rejection as a native module makes it. */
export const nativeError = (code: string) =>
  Object.assign(new Error(code), {code});

export async function stateOf(promise: Promise<unknown>) {
  return Promise.race([
    promise.then(
      () => 'resolved',
      () => 'rejected',
    ),
    settle().then(() => 'pending'),
  ]);
}
