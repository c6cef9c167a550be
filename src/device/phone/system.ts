import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Appearance, AppState, BackHandler} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {System} from '../types';
import StartAudio from './specs/NativeStartAudio';

const awakeHolders = new Set<symbol>();

export const system: System = {
  languages: () => getLocales().map(locale => locale.languageTag),

  loudness: () => StartAudio.getLoudness(),

  setColorScheme(mode) {
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  },

  keepAwake() {
    const holder = Symbol();
    awakeHolders.add(holder);
    activateKeepAwake();
    return () => {
      if (awakeHolders.delete(holder) && awakeHolders.size === 0) {
        deactivateKeepAwake();
      }
    };
  },

  onBackground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  onBackButton(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },

  onAudioInterruption(listener) {
    const subscription = StartAudio.onInterruption(() => listener());
    return () => subscription.remove();
  },
};
