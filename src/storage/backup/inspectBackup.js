import { strFromU8 } from 'fflate';
import * as v from 'valibot';

import { MAX_VALUE_BYTES } from '../../constants/storage';
import { BackupError } from '../../domain/backup/BackupError';
import { listZipEntries, readZipEntry } from '../../domain/backup/zipReader';
import { MAX_ARCHIVE_BYTES } from '../../domain/backup/zipWriter';
import { PHOTO_FILE_NAME_PATTERN } from '../../domain/reviews/photoRules';
import { timestampSchema } from '../defineModel';
import { parseStoredText } from '../serialization';
import { BACKUP_MODELS } from './backupModels';
import { forEachWithProgress } from './forEachWithProgress';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPhotoName,
  getRecordsPath,
  MANIFEST_PATH,
  PHOTO_PATH_PREFIX,
} from './format';

const MAX_PHOTO_BYTES = 10_000_000;

const manifestSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  modelNames: v.array(v.string()),
});

function isPhotoEntry(entry) {
  return (
    entry.path.startsWith(PHOTO_PATH_PREFIX) && PHOTO_FILE_NAME_PATTERN.test(getPhotoName(entry))
  );
}

function readEntry(file, entry, maxBytes) {
  if (Math.max(entry.size, entry.storedSize) > maxBytes) {
    throw new BackupError('tooLarge', `Entry ${entry.path} exceeds ${maxBytes} bytes`);
  }
  return readZipEntry(file, entry);
}

function readEntryText(file, entries, path, missingCode) {
  const entry = entries.find((other) => other.path === path);
  if (!entry) throw new BackupError(missingCode, `Archive has no entry ${path}`);
  return strFromU8(readEntry(file, entry, MAX_VALUE_BYTES));
}

function readManifest(file, entries) {
  const manifest = JSON.parse(readEntryText(file, entries, MANIFEST_PATH, 'foreign'));
  if (manifest?.format !== BACKUP_FORMAT)
    throw new BackupError('foreign', `Manifest format is not ${BACKUP_FORMAT}`);
  if (manifest.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup version ${manifest.version} exceeds ${BACKUP_VERSION}`
    );
  }
  return v.parse(manifestSchema, manifest);
}

function assertKnownEntries(entries, { modelNames }) {
  const unknownName = modelNames.find(
    (name) => !BACKUP_MODELS.some((model) => model.name === name)
  );
  if (unknownName)
    throw new BackupError('newerVersion', `Backup has the unknown model ${unknownName}`);

  const knownPaths = [
    MANIFEST_PATH,
    'records/',
    PHOTO_PATH_PREFIX,
    ...BACKUP_MODELS.map(getRecordsPath),
  ];
  const unexpectedEntry = entries.find(
    (entry) => !knownPaths.includes(entry.path) && !isPhotoEntry(entry)
  );
  if (unexpectedEntry)
    throw new BackupError('unexpectedPath', `Unexpected entry ${unexpectedEntry.path}`);
}

function readModelData(file, entries, model, { modelNames }) {
  // A backup that predates the model does not list it.
  if (!modelNames.includes(model.name)) return model.defaultData;
  const { data, isDamaged } = parseStoredText(
    model,
    readEntryText(file, entries, getRecordsPath(model), 'damaged')
  );
  if (isDamaged)
    throw new BackupError('damaged', `Entry ${getRecordsPath(model)} has invalid data`);
  return data;
}

/**
 * Validates every byte of the picked `file` and changes nothing. Returns the `backup` argument of
 * `restoreBackup`: `{ file, createdAt, dataByModel, photoEntries }`.
 */
export async function inspectBackup(file, onProgress) {
  if (file.size > MAX_ARCHIVE_BYTES)
    throw new BackupError('tooLarge', `File of ${file.size} bytes exceeds ${MAX_ARCHIVE_BYTES}`);
  const entries = listZipEntries(file);
  const manifest = readManifest(file, entries);
  assertKnownEntries(entries, manifest);
  const dataByModel = new Map(
    BACKUP_MODELS.map((model) => [model, readModelData(file, entries, model, manifest)])
  );

  const photoEntries = entries.filter(isPhotoEntry);
  await forEachWithProgress(photoEntries, onProgress, (entry) =>
    readEntry(file, entry, MAX_PHOTO_BYTES)
  );
  return { file, createdAt: manifest.createdAt, dataByModel, photoEntries };
}
