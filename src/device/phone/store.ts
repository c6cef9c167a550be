import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Store} from '../types';

export const store: Store = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
};
