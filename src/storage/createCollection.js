import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { saveRecoveryCopy } from './recovery';
import { assertValidData, parseStoredText, serializeData } from './serialization';
import { StorageError } from './StorageError';

/**
 * Holds one model's data in memory. `store.status` is 'loading', 'ready', 'readFailed' or
 * 'newerVersion'; writes are refused unless it is 'ready'. `enqueueTask` serializes all I/O, and
 * `prepareStorage` must resolve before a read.
 */
export function createCollection(model, { enqueueTask, prepareStorage }) {
  const store = createStore(() => ({
    status: 'loading',
    data: model.defaultData,
    isDamaged: false,
  }));

  async function readData() {
    try {
      await prepareStorage();
      const text = await AsyncStorage.getItem(model.key);
      const { data, isDamaged } = parseStoredText(model, text);
      if (isDamaged) await saveRecoveryCopy(model, text);
      store.setState({ status: 'ready', data, isDamaged });
    } catch (error) {
      store.setState({ status: error instanceof StorageError ? error.code : 'readFailed' });
    }
  }

  async function loadData() {
    if (store.getState().status !== 'ready') await readData();
  }

  async function writeData(getNextData) {
    await loadData();
    const { status, data } = store.getState();
    if (status !== 'ready') {
      throw new StorageError(status, `Cannot write key ${model.key}: its status is ${status}`);
    }
    const nextData = getNextData(data);
    if (nextData === data) return;
    assertValidData(model, nextData, data);
    await AsyncStorage.setItem(model.key, serializeData(model, nextData));
    store.setState({ data: nextData });
  }

  /** Writes `getNextData(data)`. The in-memory data changes only after the write succeeds. */
  const update = (getNextData) => enqueueTask(() => writeData(getNextData));
  const getRecordId = (record) => record[model.idField];

  return {
    model,
    store,
    update,
    getData: () => store.getState().data,
    isReady: () => store.getState().status === 'ready',

    /** Reads the model once, or again after a failure. Never rejects: see `store.status`. */
    load: () => enqueueTask(loadData),

    /** Reads the model even if it is loaded. Only for a task that is already in the queue. */
    readData,

    /** Replaces the record that has the same id as `record`, or appends `record`. */
    saveRecord: (record) =>
      update((records) => {
        const index = records.findIndex((other) => getRecordId(other) === getRecordId(record));
        if (index === -1) return [...records, record];
        return records.map((other, otherIndex) => (otherIndex === index ? record : other));
      }),

    deleteRecord: (id) =>
      update((records) => records.filter((record) => getRecordId(record) !== id)),

    /** Overwrites the damaged text, which has a recovery copy, with the valid data. */
    acknowledgeDamage: () =>
      enqueueTask(async () => {
        await AsyncStorage.setItem(model.key, serializeData(model, store.getState().data));
        store.setState({ isDamaged: false });
      }),
  };
}
