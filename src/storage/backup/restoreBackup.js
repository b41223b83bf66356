import { readZipEntry } from '../../domain/backup/zipReader';
import { forEachWithProgress } from './forEachWithProgress';
import { getPhotoName, getPhotoNames } from './format';

function subtractNames(names, excludedNames) {
  const excluded = new Set(excludedNames);
  return names.filter((name) => !excluded.has(name));
}

/**
 * Replaces all user data with `backup`, the result of `inspectBackup`. Photos are added first and
 * the old ones deleted last, so every record has its photos wherever the restore stops.
 */
export async function restoreBackup({ storage, photos }, backup, onProgress) {
  const { file, dataByModel, photoEntries } = backup;
  const oldNames = photos.listPhotos();
  try {
    await forEachWithProgress(photoEntries, onProgress, (entry) =>
      photos.writePhoto(getPhotoName(entry), readZipEntry(file, entry))
    );
    await storage.replaceModels(dataByModel);
  } catch (error) {
    photos.deletePhotos(subtractNames(photos.listPhotos(), oldNames));
    throw error;
  }
  photos.deletePhotos(subtractNames(photos.listPhotos(), getPhotoNames(dataByModel)));
}
