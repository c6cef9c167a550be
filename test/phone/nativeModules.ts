import type {Outputs} from '../../src/device/phone/specs/NativeStartAudio';

const resolving = (value?: unknown) => jest.fn().mockResolvedValue(value);

const eventSource = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

function turboEvent<T>() {
  const listeners = new Set<(value: T) => void>();
  const subscribe = (listener: (value: T) => void) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  const emit = (value: T) => listeners.forEach(listener => listener(value));
  return Object.assign(subscribe, {emit});
}

/** The native side of each library, under the name that its JavaScript asks for. */
export const scriptNativeModules = () => ({
  StartAudio: {
    setUp: jest.fn(),
    getOutputs: jest.fn(),
    getLoudness: jest.fn(),
    openOutput: resolving(),
    playToneAt: jest.fn(),
    closeOutput: jest.fn(),
    onOutputsChange: turboEvent<Outputs>(),
    onInterruption: turboEvent<void>(),
  },
  RNSensorsAccelerometer: {
    ...eventSource(),
    isAvailable: resolving(null),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  },
  TextToSpeech: {
    ...eventSource(),
    getInitStatus: resolving('success'),
    voices: resolving([]),
    setDefaultVoice: resolving('success'),
    speak: jest.fn(),
    stop: resolving(true),
  },
  RNSound: {
    ...eventSource(),
    getDirectories: () => ({MainBundlePath: '/Offblocks.app'}),
    prepare: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
  },
  RNLocalize: {
    getCountry: jest.fn(() => 'GB'),
    getLocales: jest.fn(),
  },
  RNAsyncStorage: {
    legacy_multiGet: jest.fn(),
    legacy_multiSet: resolving(),
    legacy_multiRemove: resolving(),
  },
  RNDocumentPicker: {
    pick: jest.fn(),
    saveDocument: resolving({uri: 'content://saved'}),
    writeDocuments: resolving([{uri: 'content://saved', error: null}]),
    releaseSecureAccess: resolving(null),
  },
  FileAccess: {
    getConstants: () => ({CacheDir: '/App Caches'}),
    mkdir: resolving(),
    writeFile: resolving(),
    appendFile: resolving(),
    readFile: jest.fn(),
    unlink: resolving(),
  },
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
});
