import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Android's AudioDeviceInfo type numbers, or iOS's AVAudioSession port types. */
export type Outputs = {
  /** Where media goes. Before Android 13, empty unless our output is open. */
  routed: string[];
  /** Every attached output on Android. Empty on iOS. */
  attached: string[];
};

export type NativeLoudness = {
  volume: number;
  silent: boolean;
};

/** Times are ms on the clock of `performance.now()`. */
export type ToneReport = {
  /** When the first frame left the output. Absent if the system cannot say. */
  presentedAt?: number;
  /** When the output was seen to have played the last frame. */
  finishedAt: number;
  /** Whether the output ran dry around the tone. Android only. */
  underran?: boolean;
  outputs: Outputs;
};

export interface Spec extends TurboModule {
  /** Call once at launch: starts the events, and chooses iOS's audio category. */
  setUp(): void;
  getOutputs(): Promise<Outputs>;
  getLoudness(): Promise<NativeLoudness>;
  openOutput(): Promise<void>;
  playToneAt(atMs: number): Promise<ToneReport>;
  /** Rejects every pending tone. */
  closeOutput(): void;
  /** Also fires when media has not moved. */
  readonly onOutputsChange: CodegenTypes.EventEmitter<Outputs>;
  /** Fires only while the output is open. */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StartAudio');
