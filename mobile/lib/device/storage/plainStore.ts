import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './types';

/** Not encrypted. */
export const plainStore: TextStore = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, text) => AsyncStorage.setItem(name, text),
  remove: (names) => AsyncStorage.multiRemove(names),
  names: async () => [...(await AsyncStorage.getAllKeys())],
};
