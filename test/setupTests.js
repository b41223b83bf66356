import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, TextInput } from 'react-native';

import { resetImagePicker } from './mocks/expoImagePicker';
import { resetDisk } from './mocks/memoryDisk';

const STORAGE_METHOD_NAMES = ['getItem', 'setItem', 'removeItem', 'multiSet', 'multiRemove'];
const storageImplementations = STORAGE_METHOD_NAMES.map((name) => [
  name,
  AsyncStorage[name].getMockImplementation(),
]);

// React Native's mock of AppState never emits, so `emitChange` stands in for the platform.
const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((eventName, listener) => {
  if (eventName === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
AppState.emitChange = (state) => {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
};

// React Native's mock of TextInput omits this method.
TextInput.prototype.setSelection = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 2, 9, 41) });
  jest.clearAllMocks();
  resetDisk();
  resetImagePicker();
  AppState.currentState = 'active';
  for (const [name, implementation] of storageImplementations) {
    AsyncStorage[name].mockImplementation(implementation);
  }
  await AsyncStorage.clear();
});
