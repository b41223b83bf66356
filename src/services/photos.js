import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getStoredPhotoSize } from '../domain/reviews/photoRules';
import { getExportFile } from './files';

const JPEG_QUALITY = 0.8;
const DENIED_RESULT = { fileNames: [], failure: 'permissionDenied' };

export function getPhotoDirectory() {
  return new Directory(Paths.document, 'photos');
}

function deleteFileQuietly(file) {
  try {
    file.delete();
  } catch {
    // The file is already missing, or no record refers to it. Neither should fail the caller.
  }
}

/** Encodes the image at `uri` as a new JPEG in the cache, which drops its GPS metadata. */
async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    // The picker may report a size of 0, so the size comes from the decoded, upright image.
    original = await context.renderAsync();
    resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    [context, original, resized].forEach((sharedObject) => sharedObject?.release());
  }
}

/** Returns the stored photo's file name, which is the UUID that the encoder gave it. */
async function storePhoto(uri) {
  const file = await encodePhoto(uri);
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await file.move(directory);
  return file.name;
}

async function storePickedPhotos(pickerResult, maxCount) {
  const uris = (pickerResult?.assets ?? []).map((asset) => asset.uri);
  const fileNames = [];
  let failure = null;
  // One at a time: a decoded 12-megapixel photo takes 48 MB. Some Android pickers ignore the limit.
  for (const uri of uris.slice(0, maxCount)) {
    try {
      fileNames.push(await storePhoto(uri));
    } catch {
      failure = 'storeFailed';
    }
  }
  // The picker's full-size copies still hold their GPS metadata.
  const copyUris = uris.filter((uri) => uri.startsWith(Paths.cache.uri));
  copyUris.forEach((uri) => deleteFileQuietly(new File(uri)));
  return { fileNames, failure };
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return DENIED_RESULT;
  return storePickedPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
}

/** The system photo picker needs no permission. */
async function choosePhotos(maxCount) {
  const pickerResult = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return storePickedPhotos(pickerResult, maxCount);
}

async function recoverPhotos(maxCount) {
  return storePickedPhotos(await ImagePicker.getPendingResultAsync(), maxCount);
}

const IMPORTERS_BY_SOURCE = { camera: takePhoto, library: choosePhotos, pending: recoverPhotos };

export const photos = {
  /**
   * Stores up to `maxCount` photos from `source`: 'camera', 'library', or 'pending' for the result
   * of a picker that outlived the app on Android. Never rejects. Returns `{ fileNames, failure }`,
   * where `failure` is null, 'permissionDenied', 'pickerFailed' or 'storeFailed'.
   */
  async importPhotos(source, maxCount) {
    try {
      return await IMPORTERS_BY_SOURCE[source](maxCount);
    } catch (error) {
      // Below Android 10, launching the camera also asks for the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED_RESULT;
      return { fileNames: [], failure: 'pickerFailed' };
    }
  },

  getPhotoUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,

  listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  /** Resolves to the photo's bytes. Rejects if the file is missing. */
  readPhoto: (fileName) => new File(getPhotoDirectory(), fileName).bytes(),

  /** Writes through the cache, so that a failure cannot damage a photo of the same name. */
  async writePhoto(fileName, bytes) {
    const file = getExportFile('incoming-photo');
    file.write(bytes);
    getPhotoDirectory().create({ idempotent: true });
    await file.move(new File(getPhotoDirectory(), fileName), { overwrite: true });
  },

  deletePhotos(fileNames) {
    fileNames.forEach((fileName) => deleteFileQuietly(new File(getPhotoDirectory(), fileName)));
  },

  deleteAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
