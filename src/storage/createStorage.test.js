import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { failWritesFrom, readStoredData } from '../../test/storage';
import { createStorage } from './createStorage';
import { defineListModel } from './defineModel';

const schema = v.object({ id: v.string(), text: v.optional(v.string()) });
const noteModel = defineListModel({ name: 'note', schema });
const tagModel = defineListModel({ name: 'tag', schema });

const openNotes = () => createStorage().getCollection(noteModel);

test('applies concurrent writes in order', async () => {
  const notes = openNotes();

  await Promise.all([
    notes.saveRecord({ id: 'a' }),
    notes.saveRecord({ id: 'b' }),
    notes.deleteRecord('a'),
  ]);

  expect(await readStoredData('note')).toEqual([{ id: 'b' }]);
});

test('refuses a value of more than 1.5 MB, counted in bytes', async () => {
  await expect(
    openNotes().saveRecord({ id: 'a', text: '豆'.repeat(500_000) })
  ).rejects.toMatchObject({ code: 'tooLarge' });
});

test('refuses a record that would not load again', async () => {
  await expect(openNotes().saveRecord({ id: 7 })).rejects.toThrow('Expected string');
});

test('migrates an older version on load', async () => {
  await AsyncStorage.setItem('demitasse.note', '{"version":1,"data":["a"]}');
  const migrations = [(ids) => ids.map((id) => ({ id }))];
  const notes = createStorage().getCollection(
    defineListModel({ name: 'note', schema, migrations })
  );

  await notes.load();

  expect(notes.getData()).toEqual([{ id: 'a' }]);
});

test('makes one recovery copy of damage that several launches see', async () => {
  await AsyncStorage.setItem('demitasse.note', '{');

  await openNotes().load();
  await openNotes().load();

  expect(await AsyncStorage.getAllKeys()).toEqual(['demitasse.note', 'demitasse.recovery.note.1']);
});

test('deletes a write that was pending when all data was deleted', async () => {
  const storage = createStorage();

  storage.getCollection(noteModel).saveRecord({ id: 'a' });
  await storage.deleteUserData();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

// A transaction of two keys has six writes: two undo copies, the marker, two values and the commit.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'replaces both models or neither if terminated at write %d',
  async (writeIndex) => {
    const storage = createStorage();
    await storage.getCollection(noteModel).saveRecord({ id: 'old' });
    const restoreWrites = failWritesFrom(writeIndex);
    const newData = [{ id: 'new' }];
    await storage
      .replaceModels(
        new Map([
          [noteModel, newData],
          [tagModel, newData],
        ])
      )
      .catch(() => {});
    restoreWrites();

    const restartedStorage = createStorage();
    await restartedStorage.loadModels([noteModel, tagModel]);

    const data = [noteModel, tagModel].map((model) =>
      restartedStorage.getCollection(model).getData()
    );
    expect(data).toEqual(writeIndex < 6 ? [[{ id: 'old' }], []] : [newData, newData]);
  }
);
