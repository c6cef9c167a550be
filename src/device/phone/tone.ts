import type {Tone} from '../types';
import {routeOf} from './outputs';
import StartAudio, {type ToneReport} from './specs/NativeStartAudio';

// The tone, a buffer or two and a thread's wake-up all fit well inside this.
const LATEST_FINISH_MS = 200;

function trustedTime({presentedAt, finishedAt, underran}: ToneReport) {
  if (presentedAt === undefined || underran) {
    return null;
  }
  const tookMs = finishedAt - presentedAt;
  return tookMs >= 0 && tookMs <= LATEST_FINISH_MS ? presentedAt : null;
}

export const tone: Tone = {
  warmUp: () => StartAudio.openOutput(),
  async playAt(at) {
    const report = await StartAudio.playToneAt(at);
    return {at: trustedTime(report), route: routeOf(report.outputs)};
  },
  release: () => StartAudio.closeOutput(),
};
