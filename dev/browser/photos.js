import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createId } from '../../src/storage/createId';
import { encodeBase64 } from './encodeBase64';

// Photos share localStorage's 5 MB with the app's records, so they are smaller than on a phone.
const WIDTH_PX = 720;
const KEY_PREFIX = 'dev.photo.';

export function setPhotoUri(fileName, uri) {
  localStorage.setItem(KEY_PREFIX + fileName, uri);
}

async function storePhoto({ uri }) {
  const image = await ImageManipulator.manipulate(uri).resize({ width: WIDTH_PX }).renderAsync();
  const options = { format: SaveFormat.JPEG, compress: 0.7, base64: true };
  const { base64 } = await image.saveAsync(options);
  const fileName = `${createId()}.jpg`;
  setPhotoUri(fileName, `data:image/jpeg;base64,${base64}`);
  return fileName;
}

/** The library is the browser's file chooser. The camera is always denied, to show that state. */
export const photos = {
  async importPhotos(source, maxCount) {
    if (source === 'camera') return { fileNames: [], failure: 'permissionDenied' };
    if (source === 'pending') return { fileNames: [], failure: null };
    const { assets } = await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true });
    const results = await Promise.allSettled((assets ?? []).slice(0, maxCount).map(storePhoto));
    const fileNames = results.map((result) => result.value).filter(Boolean);
    return { fileNames, failure: fileNames.length < results.length ? 'storeFailed' : null };
  },

  // An empty data URI fails to load, as a missing file does.
  getPhotoUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? 'data:image/jpeg,',

  listPhotos: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),

  async readPhoto(fileName) {
    if (!photos.listPhotos().includes(fileName)) throw new Error(`No photo ${fileName}`);
    return (await fetch(photos.getPhotoUri(fileName))).bytes();
  },

  async writePhoto(fileName, bytes) {
    setPhotoUri(fileName, `data:image/jpeg;base64,${encodeBase64(bytes)}`);
  },

  deletePhotos(fileNames) {
    fileNames.forEach((fileName) => localStorage.removeItem(KEY_PREFIX + fileName));
  },

  deleteAllPhotos() {
    photos.deletePhotos(photos.listPhotos());
  },
};
