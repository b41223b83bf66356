import AsyncStorage from '@react-native-async-storage/async-storage';

import { KEY_PREFIX } from '../src/constants/storage';

/** Returns the stored data of the model `modelName`, or undefined if there is none. */
export async function readStoredData(modelName) {
  return JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + modelName))?.data;
}

/** Makes every write to `modelName` reject. Returns a function that lets writes succeed again. */
export function failWrites(modelName) {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === KEY_PREFIX + modelName ? Promise.reject(new Error('Disk is full')) : setItem(key, value)
  );
  return () => AsyncStorage.setItem.mockImplementation(setItem);
}

/** Makes every read of `modelName` reject. Returns a function that lets reads succeed again. */
export function failReads(modelName) {
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key === KEY_PREFIX + modelName ? Promise.reject(new Error('I/O error')) : getItem(key)
  );
  return () => AsyncStorage.getItem.mockImplementation(getItem);
}
