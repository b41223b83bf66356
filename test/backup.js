import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import fs from 'node:fs';
import path from 'node:path';

import { photos } from '../src/services/photos';
import STORAGE_FIXTURE from './fixtures/storageVersion1.json';
import { writeStorageFixture } from './storage';

export const FIXTURE_PHOTO_NAMES = STORAGE_FIXTURE['demitasse.review'].data.flatMap(
  (review) => review.photoPaths
);

/** Photo bytes that contain ZIP signatures, as any JPEG may. */
export const createPhotoBytes = (name) =>
  Uint8Array.from(Buffer.from(`PK\x07\x08${name}PK\x03\x04PK\x01\x02`));

export function readBackupFixture() {
  return Uint8Array.from(fs.readFileSync(path.join(__dirname, 'fixtures/backupVersion1.zip')));
}

export async function writeFixtureWithPhotos() {
  await writeStorageFixture();
  for (const name of FIXTURE_PHOTO_NAMES) await photos.writePhoto(name, createPhotoBytes(name));
}

/** Makes the document picker return a copy of `bytes` in its cache directory. */
export function setPickedFile(bytes) {
  DocumentPicker.getDocumentAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'DocumentPicker', 'picked.zip');
    file.create({ intermediates: true });
    file.write(bytes);
    return { canceled: false, assets: [{ uri: file.uri }] };
  });
}
