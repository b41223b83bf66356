import AsyncStorage from '@react-native-async-storage/async-storage';

import { KEY_PREFIX } from '../src/constants/storage';
import STORAGE_FIXTURE from './fixtures/storageVersion1.json';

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

/** Stores every model, as the first release writes it. */
export function writeStorageFixture() {
  return AsyncStorage.multiSet(
    Object.entries(STORAGE_FIXTURE).map(([key, value]) => [key, JSON.stringify(value)])
  );
}

/** Returns `{ [key]: text }` for everything in storage. */
export async function readAllKeys() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Makes storage reject every write from the one at `writeIndex`, as if the app had terminated. */
export function failWritesFrom(writeIndex) {
  let writeCount = 0;
  const restorers = ['setItem', 'removeItem'].map((methodName) => {
    const write = AsyncStorage[methodName].getMockImplementation();
    AsyncStorage[methodName].mockImplementation((...args) => {
      writeCount += 1;
      return writeCount > writeIndex ? Promise.reject(new Error('Terminated')) : write(...args);
    });
    return () => AsyncStorage[methodName].mockImplementation(write);
  });
  return () => restorers.forEach((restoreMethod) => restoreMethod());
}

/** Makes only the next read of `modelName` reject. */
export function failNextRead(modelName) {
  const allowReads = failReads(modelName);
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) => {
    if (key === KEY_PREFIX + modelName) allowReads();
    return getItem(key);
  });
}
