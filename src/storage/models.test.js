import AsyncStorage from '@react-native-async-storage/async-storage';
import fs from 'node:fs';
import path from 'node:path';

import STORAGE_FIXTURE from '../../test/fixtures/storageVersion1.json';
import { failReads, failWrites, readAllKeys, writeStorageFixture } from '../../test/storage';
import { BACKUP_MODELS } from './backup/backupModels';
import { createStorage } from './createStorage';

const MODELS = fs
  .readdirSync(path.join(__dirname, 'models'))
  .map((fileName) => require(`./models/${fileName}`)[`${path.basename(fileName, '.js')}Model`]);

const getFixtureData = (model) => STORAGE_FIXTURE[model.key].data;
const writeDefault = (collection) =>
  collection.update(
    () => structuredClone(collection.model.defaultData) ?? getFixtureData(collection.model)
  );

async function openCollection(model) {
  const collection = createStorage().getCollection(model);
  await collection.load();
  return collection;
}

beforeEach(writeStorageFixture);

test('a backup holds every model except the entitlement and the live timer', () => {
  const excludedNames = MODELS.filter((model) => !BACKUP_MODELS.includes(model)).map(
    (model) => model.name
  );

  expect(excludedNames).toEqual(['entitlement', 'timerState']);
});

describe.each(MODELS)('$name', (model) => {
  test('opens its version 1 fixture whole', async () => {
    const { store } = await openCollection(model);

    expect(store.getState()).toEqual({
      status: 'ready',
      data: getFixtureData(model),
      isDamaged: false,
    });
    expect(getFixtureData(model)).not.toEqual(model.defaultData);
  });

  test.each(['{"version":1,"da', 'null', '{"version":1,"data":7}'])(
    'keeps a recovery copy of the corrupt value %s',
    async (text) => {
      await AsyncStorage.setItem(model.key, text);

      const collection = await openCollection(model);
      await writeDefault(collection);

      expect(collection.store.getState().isDamaged).toBe(true);
      expect(await AsyncStorage.getItem(`demitasse.recovery.${model.name}.1`)).toBe(text);
    }
  );

  test('never overwrites a newer version', async () => {
    const text = '{"version":99,"data":"future"}';
    await AsyncStorage.setItem(model.key, text);

    await expect(writeDefault(await openCollection(model))).rejects.toMatchObject({
      code: 'newerVersion',
    });

    expect(await AsyncStorage.getItem(model.key)).toBe(text);
  });

  test('blocks writes after a rejected read', async () => {
    failReads(model.name);

    await expect(writeDefault(await openCollection(model))).rejects.toMatchObject({
      code: 'readFailed',
    });
  });

  test('keeps its data after a rejected write', async () => {
    const collection = await openCollection(model);
    failWrites(model.name);

    await expect(writeDefault(collection)).rejects.toThrow('Disk is full');

    expect(collection.getData()).toEqual(getFixtureData(model));
  });

  test('blocks writes if the recovery copy cannot be written', async () => {
    await AsyncStorage.setItem(model.key, '{');
    failWrites(`recovery.${model.name}.1`);
    const keysBefore = await readAllKeys();

    await expect(writeDefault(await openCollection(model))).rejects.toMatchObject({
      code: 'readFailed',
    });

    expect(await readAllKeys()).toEqual(keysBefore);
  });
});

test.each(MODELS.filter((model) => model.isList))(
  '$name keeps the valid records beside invalid ones',
  async (model) => {
    const records = getFixtureData(model);
    const invalidRecords = [null, { ...records[0], [model.idField]: 7 }];
    await AsyncStorage.setItem(
      model.key,
      JSON.stringify({ version: 1, data: [...invalidRecords, ...records] })
    );

    const { store } = await openCollection(model);

    expect(store.getState()).toMatchObject({ data: records, isDamaged: true });
  }
);
