import type {Unsubscribe} from '../types';

export interface Playback {
  readonly hasEnded: boolean;
  /** Only the first call counts. */
  end(error?: unknown): void;
  /** Runs when the playback ends, or at once if it has. */
  onEnd(cleanUp: Unsubscribe): void;
}

/** Sounds in flight, each of which can be ended at any stage of loading or playing. */
export function createPlaybacks() {
  const active = new Set<Playback>();
  return {
    start: (begin: (playback: Playback) => void) =>
      new Promise<void>((resolve, reject) => {
        const cleanUps: Unsubscribe[] = [];
        const playback: Playback = {
          get hasEnded() {
            return !active.has(playback);
          },
          end(error) {
            if (active.delete(playback)) {
              cleanUps.forEach(cleanUp => cleanUp());
              return error ? reject(error) : resolve();
            }
          },
          onEnd: cleanUp =>
            playback.hasEnded ? cleanUp() : cleanUps.push(cleanUp),
        };
        active.add(playback);
        begin(playback);
      }),
    endAll: () => active.forEach(playback => playback.end()),
  };
}
