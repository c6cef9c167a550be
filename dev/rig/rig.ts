import type {Device, Route} from '../../src/device/types';
import type {Script} from '../../test/device/script';
import {createScriptedDevice} from '../../test/device/scriptedDevice';
import {createBrowserClock} from '../device/clock';
import {browserFiles} from '../device/files';
import {connectSpeaker} from '../device/speaker';
import {createBrowserStore, type StorageFault} from '../device/store';
import {scaleText} from '../device/textSize';
import {fillStore, sampleSquad} from '../sampleRecords';

const DEFAULTS = {
  pushOffAfterMs: 150 as number | null,
  moveInHoldAfterMs: null as number | null,
  route: 'speaker' as Route,
  volume: 0.8,
  silent: false,
  sampleRateHz: 200,
  sensorPresent: true,
  voice: 'speaks' as Script['voice'],
  storageFault: 'none' as StorageFault,
  speed: 1,
  textScale: 1,
};

export type Controls = typeof DEFAULTS;

/** The stand-in phone, and the levers on it. */
export function createRig() {
  // Kept over a reload, which stands in for restarting the app.
  let controls: Controls = {
    ...DEFAULTS,
    ...JSON.parse(sessionStorage.getItem('rig') ?? '{}'),
  };
  const clock = createBrowserClock();
  const {store, erase} = createBrowserStore(() => controls.storageFault);
  const {device: scripted, script} = createScriptedDevice({clock, store});
  const device: Device = {...scripted, files: browserFiles};

  function set(patch: Partial<Controls>) {
    controls = {...controls, ...patch};
    sessionStorage.setItem('rig', JSON.stringify(controls));
    clock.setSpeed(controls.speed);
    script.pushOffAfterMs = controls.pushOffAfterMs;
    script.moveInHoldAfterMs = controls.moveInHoldAfterMs;
    script.sampleRateHz = controls.sampleRateHz;
    script.sensorPresent = controls.sensorPresent;
    script.voice = controls.voice;
    script.loudness = {volume: controls.volume, silent: controls.silent};
    script.setRoute(controls.route);
    return controls;
  }

  set({});
  script.languages = [...navigator.languages];
  connectSpeaker(script, clock);
  scaleText(controls.textScale);

  return {
    device,
    script,
    set,
    erase,
    controls: () => controls,
    /** The app shows it after a reload. */
    storeSampleSquad: (size = {athletes: 12, records: 900}, seed = 1) =>
      fillStore(store, clock, sampleSquad({...size, seed, until: new Date()})),
  };
}

export type Rig = ReturnType<typeof createRig>;

declare global {
  interface Window {
    /** For browser tests, the benchmark and the console. */
    rig: Rig;
  }
}
