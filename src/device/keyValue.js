import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

/** Values in the order of `keys`, with null for a missing one. */
export const readValues = async keys => {
  const found = new Map(keys.length ? await AsyncStorage.multiGet(keys) : []);
  return keys.map(key => found.get(key) ?? null);
};

export const writeValue = (key, value) => AsyncStorage.setItem(key, value);

export const removeValues = async keys =>
  keys.length && AsyncStorage.multiRemove(keys);

export const allKeys = () => AsyncStorage.getAllKeys();

// Background handlers run in the app's one JavaScript runtime, so they share this lock.
const lock = new Mutex();

export const exclusively = work => lock.runExclusive(work);
