import { strToU8 } from 'fflate';

import { toLocalDate } from '../../domain/dates/localDate';
import { createZipWriter } from '../../domain/backup/zipWriter';
import { serializeData } from '../serialization';
import { BACKUP_MODELS } from './backupModels';
import { forEachWithProgress } from './forEachWithProgress';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPhotoNames,
  getRecordsPath,
  MANIFEST_PATH,
  PHOTO_PATH_PREFIX,
} from './format';

/** Returns a Map of each user model's data. Throws unless all load: a backup is never partial. */
export function getUserData(storage) {
  return new Map(
    BACKUP_MODELS.map((model) => {
      const { status, data } = storage.getCollection(model).store.getState();
      if (status !== 'ready')
        throw new Error(`Cannot use key ${model.key}: its status is ${status}`);
      return [model, data];
    })
  );
}

/**
 * Writes a ZIP file with one photo in memory at a time, and calls `onProgress(fraction)`. Returns
 * `{ uri, missingPhotoCount }`.
 */
export async function exportBackup({ storage, photos, files }, onProgress) {
  await storage.loadModels(BACKUP_MODELS);
  const dataByModel = getUserData(storage);
  const photoNames = getPhotoNames(dataByModel);
  const createdAt = new Date().toISOString();
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    modelNames: BACKUP_MODELS.map((model) => model.name),
  };
  let missingPhotoCount = 0;

  const uri = await files.writeExport(
    `Demitasse-backup-${toLocalDate(createdAt)}.zip`,
    async (appendBytes) => {
      const zip = createZipWriter(appendBytes);
      zip.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));
      for (const [model, data] of dataByModel) {
        zip.addEntry(getRecordsPath(model), strToU8(serializeData(model, data)));
      }
      await forEachWithProgress(photoNames, onProgress, async (name) => {
        const bytes = await photos.readPhoto(name).catch(() => null);
        if (bytes) zip.addEntry(PHOTO_PATH_PREFIX + name, bytes);
        else missingPhotoCount += 1;
      });
      zip.finish();
    }
  );
  return { uri, missingPhotoCount };
}
