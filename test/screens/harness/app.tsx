import {act, renderAsync, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../../src/App';
import {
  type Calibration,
  type Drill,
  openDocuments,
  type Preferences,
  type Settings,
} from '../../../src/tasks/documents';
import type {Athlete, Entry} from '../../../src/tasks/records/schemas';
import {createManualClock} from '../../device/manualClock';
import type {Settings as ScriptSettings} from '../../device/script';
import {createScriptedDevice} from '../../device/scriptedDevice';
import {start, startWith} from '../../storage/builders';
import {createFaultyStore, type FaultyStore} from '../../storage/faultyStore';

export interface StoredData {
  athletes?: Athlete[];
  entries?: Entry[];
  preferences?: Partial<Preferences>;
  settings?: Settings;
  calibration?: Calibration;
  drill?: Drill;
}

interface LaunchOptions {
  script?: Partial<ScriptSettings>;
  /** Called after each React commit. */
  onCommit?(): void;
}

/** The app's defaults, but with a fixed hold so that tone times are known. */
const PREFERENCES: Preferences = {
  randomHold: false,
  speakResult: true,
  placementS: 3,
  marksS: 5,
};

/**
 * Half the 5 ms sample interval. A push-off at a multiple of 5 ms after the
 * tone then falls midway between two samples, where it is measured exactly.
 */
const TONE_LATENCY_MS = 2.5;

export async function createStore(data: StoredData = {}) {
  const store = createFaultyStore();
  const documents = openDocuments(store);
  await startWith(store, data.entries ?? [], data.athletes);
  await documents.preferences.write({...PREFERENCES, ...data.preferences});
  if (data.settings) {
    await documents.settings.write(data.settings);
  }
  if (data.calibration) {
    await documents.calibration.write(data.calibration);
  }
  if (data.drill) {
    await documents.drill.write(data.drill);
  }
  return store;
}

/** Cold-starts the app on `store`, and waits until its records are loaded. */
export async function launchApp(
  store: FaultyStore,
  {onCommit = () => {}, ...options}: LaunchOptions = {},
) {
  const clock = createManualClock();
  const {device, script} = createScriptedDevice({clock, store});
  Object.assign(script, {toneLatencyMs: TONE_LATENCY_MS}, options.script);

  /** Advances the device's clock and the JavaScript timers together. */
  const advanceTime = (ms: number) =>
    act(async () => {
      jest.advanceTimersByTime(ms);
      await clock.advance(ms);
    });

  await renderAsync(
    <Profiler id="app" onRender={onCommit}>
      <App device={device} />
    </Profiler>,
  );
  await advanceTime(0);
  return {clock, device, script, store, advanceTime};
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

export const renderApp = async (options: StoredData & LaunchOptions = {}) =>
  launchApp(await createStore(options), options);

export async function restartApp({store}: TestApp, options?: LaunchOptions) {
  await screen.unmountAsync();
  return launchApp(store, options);
}

/** Reads a copy of the store, so that injected faults do not apply. */
async function readSnapshot({store}: TestApp) {
  const copy = createFaultyStore(Object.fromEntries(store.values));
  return (await start(copy)).getSnapshot();
}

/** The persisted records of every kind, oldest first. */
export const readStoredRecords = async (app: TestApp) =>
  (await readSnapshot(app)).entries.map(entry => entry.record).reverse();

export const readStoredAthletes = async (app: TestApp) =>
  (await readSnapshot(app)).athletes;
