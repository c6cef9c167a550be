// Gives Hermes the crypto.getRandomValues that record ids need.
import 'react-native-get-random-values';
import type {Device} from '../types';
import {accelerometer} from './accelerometer';
import {audioRoute} from './audioRoute';
import {clock} from './clock';
import {cues} from './cues';
import {clearStaging, files} from './files';
import StartAudio from './specs/NativeStartAudio';
import {store} from './store';
import {system} from './system';
import {tone} from './tone';
import {voice} from './voice';

StartAudio.setUp();
// The app may have been closed with the save dialog open.
clearStaging();

export const phone: Device = {
  clock,
  store,
  audioRoute,
  accelerometer,
  tone,
  cues,
  voice,
  files,
  system,
};
