import AsyncStorage from '@react-native-async-storage/async-storage';

import { KEY_PREFIX } from '../constants/storage';
import { createCollection } from './createCollection';
import { entitlementModel } from './models/entitlement';
import { serializeData } from './serialization';
import { rollBackTransaction, writeTransaction } from './transaction';

/** Returns a function that runs async tasks one at a time, in call order. */
function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/** All collections share one queue, so a deletion can never interleave with a pending write. */
export function createStorage() {
  const enqueueTask = createTaskQueue();
  const collectionsByModel = new Map();

  let isPrepared = false;

  async function prepareStorage() {
    if (!isPrepared) await rollBackTransaction();
    isPrepared = true;
  }

  function getCollection(model) {
    if (!collectionsByModel.has(model)) {
      collectionsByModel.set(model, createCollection(model, { enqueueTask, prepareStorage }));
    }
    return collectionsByModel.get(model);
  }

  async function removeUserData() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== entitlementModel.key)
    );
    for (const [model, { store }] of collectionsByModel) {
      if (model === entitlementModel) continue;
      store.setState({ status: 'ready', data: model.defaultData, isDamaged: false });
    }
  }

  async function replaceData(dataByModel) {
    const entries = [...dataByModel].map(([model, data]) => [
      model.key,
      serializeData(model, data),
    ]);
    await prepareStorage();
    try {
      await writeTransaction(entries);
    } finally {
      // After a failure, the first of these reads rolls the transaction back.
      isPrepared = false;
      for (const model of dataByModel.keys()) await getCollection(model).readData();
    }
  }

  return {
    getCollection,
    loadModels: (models) => Promise.all(models.map((model) => getCollection(model).load())),

    /** Replaces the data of every model in the Map `dataByModel`, or of none. */
    replaceModels: (dataByModel) => enqueueTask(() => replaceData(dataByModel)),

    /** Removes every key except the entitlement cache. */
    deleteUserData: () => enqueueTask(removeUserData),
  };
}
