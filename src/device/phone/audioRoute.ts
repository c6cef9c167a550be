import type {AudioRoute} from '../types';
import {hasMoved, isRouted, routeOf} from './outputs';
import StartAudio, {type Outputs} from './specs/NativeStartAudio';

export const audioRoute: AudioRoute = {
  current: async () => routeOf(await StartAudio.getOutputs()),

  onChange(listener) {
    let last: Outputs | undefined;
    StartAudio.getOutputs().then(outputs => {
      last ??= outputs;
    });
    const subscription = StartAudio.onOutputsChange(outputs => {
      const moved = last !== undefined && hasMoved(last, outputs);
      // A moment with no route, midway through a move, must not hide that move.
      if (moved || isRouted(outputs)) {
        last = outputs;
      }
      if (moved) {
        listener(routeOf(outputs));
      }
    });
    return () => subscription.remove();
  },
};
