import type {Accelerometer, Clock} from '../../src/device/types';
import {createListeners} from './listeners';
import type {Settings} from './script';
import type {ScriptedBlocks} from './scriptedBlocks';

const BATCH_MS = 20;

export function createScriptedSensor(
  clock: Clock,
  settings: Settings,
  blocks: ScriptedBlocks,
) {
  const subscriptions = createListeners();
  let stalledUntil = -Infinity;

  const accelerometer: Accelerometer = {
    isPresent: async () => settings.sensorPresent,
    subscribe(onSample, onError) {
      const uncount = subscriptions.add(onError);
      let isSubscribed = true;
      let lastAt = clock.now();
      let cancel = clock.after(BATCH_MS, deliverBatch);

      function deliverBatch() {
        if (!settings.sensorPresent) {
          onError();
          return;
        }
        cancel = clock.after(BATCH_MS, deliverBatch);
        const now = clock.now();
        while (isSubscribed && now >= stalledUntil) {
          const sample = blocks.sampleAfter(lastAt);
          if (sample.at > now || sample.at >= blocks.knownUntil()) {
            return;
          }
          lastAt = sample.at;
          onSample({...sample, at: sample.at + settings.stampShiftMs});
        }
      }

      return () => {
        isSubscribed = false;
        cancel();
        uncount();
      };
    },
  };

  return {
    accelerometer,
    count: subscriptions.count,
    stall(ms: number) {
      stalledUntil = clock.now() + ms;
    },
  };
}
