import type {Clock, Device, Files, Route, Store} from '../../src/device/types';
import {createListeners} from './listeners';
import {createMapStore} from './mapStore';
import {defaultSettings, type Script, type Settings} from './script';
import {createScriptedAudio} from './scriptedAudio';
import {createScriptedBlocks} from './scriptedBlocks';
import {createScriptedSensor} from './scriptedSensor';

export type {Script, Sound} from './script';

const createScriptedFiles = (settings: Settings): Files => ({
  async save({name, mimeType, parts}) {
    const {acceptsSave, saved} = settings.files;
    if (acceptsSave) {
      saved.push({name, mimeType, text: parts.join('')});
    }
    return acceptsSave;
  },
  async pick() {
    const text = settings.files.nextPick;
    return text === null
      ? null
      : {
          sizeBytes: new TextEncoder().encode(text).length,
          readText: async () => text,
        };
  },
});

/** A phone that does what its script says, on any clock. */
export function createScriptedDevice({
  clock,
  store = createMapStore(),
}: {
  clock: Clock;
  store?: Store;
}): {device: Device; script: Script} {
  const settings = defaultSettings();
  let route: Route = 'speaker';
  const routeChanges = createListeners<Route>();
  const backgrounds = createListeners();
  const interruptions = createListeners();
  const backButtonListeners = createListeners();
  const awakeHolds = createListeners();

  const blocks = createScriptedBlocks(settings);
  const sensor = createScriptedSensor(clock, settings, blocks);
  const {sounded, onSound, ...audio} = createScriptedAudio(
    clock,
    settings,
    blocks,
    () => route,
  );

  const device: Device = {
    ...audio,
    clock,
    store,
    accelerometer: sensor.accelerometer,
    audioRoute: {current: async () => route, onChange: routeChanges.add},
    files: createScriptedFiles(settings),
    system: {
      languages: () => settings.languages,
      loudness: async () => ({...settings.loudness}),
      setColorScheme: () => {},
      keepAwake: () => awakeHolds.add(() => {}),
      onBackground: backgrounds.add,
      onBackButton: backButtonListeners.add,
      onAudioInterruption: interruptions.add,
    },
  };

  const actions: Omit<Script, keyof Settings> = {
    sounded,
    onSound,
    replay: blocks.replay,
    stall: sensor.stall,
    background: () => backgrounds.emit(),
    interrupt: () => interruptions.emit(),
    pressBackButton: () => backButtonListeners.emit(),
    pushOffNow() {
      blocks.push(clock.now());
    },
    setRoute(next) {
      if (next !== route) {
        route = next;
        routeChanges.emit(next);
      }
    },
    live: () => ({
      listeners:
        routeChanges.count() + backgrounds.count() + interruptions.count(),
      sensors: sensor.count(),
      keepAwake: awakeHolds.count(),
    }),
  };

  return {device, script: Object.assign(settings, actions)};
}
