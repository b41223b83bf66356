import AsyncStorage from '@react-native-async-storage/async-storage';

import { startTimer } from '../domain/timer/timer';
import { createStorage } from './createStorage';
import { createTimerStore } from './createTimerStore';
import { timerStateModel } from './models/timerState';

async function createRunningTimerStore() {
  const storage = createStorage();
  const timerStore = createTimerStore(storage.getCollection(timerStateModel));
  timerStore.connect();
  timerStore.dispatch(startTimer);
  // A load queues behind the pending write, so it resolves after it.
  const flushWrites = () => storage.loadModels([timerStateModel]);
  await flushWrites();
  return { storage, timerStore, flushWrites };
}

test('writes nothing on a tick', async () => {
  const { timerStore, flushWrites } = await createRunningTimerStore();
  AsyncStorage.setItem.mockClear();

  timerStore.advance(Date.now() + 10000);
  await flushWrites();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('resets a running timer when user data is deleted', async () => {
  const { storage, timerStore } = await createRunningTimerStore();

  await storage.deleteUserData();

  expect(timerStore.getTimer().status).toBe('idle');
});
