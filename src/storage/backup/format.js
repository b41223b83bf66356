import { reviewModel } from '../models/review';
import { reviewDraftModel } from '../models/reviewDraft';

export const BACKUP_FORMAT = 'demitasse-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const PHOTO_PATH_PREFIX = 'photos/';

export const getRecordsPath = (model) => `records/${model.name}.json`;

export const getPhotoName = (entry) => entry.path.slice(PHOTO_PATH_PREFIX.length);

/** Returns the file name of each photo that a record in the Map `dataByModel` refers to. */
export function getPhotoNames(dataByModel) {
  const records = [reviewModel, reviewDraftModel].flatMap((model) => dataByModel.get(model));
  return [...new Set(records.flatMap((record) => record.photoPaths))];
}
