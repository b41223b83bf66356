import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getPhotoSource } from '../../src/curriculum/outline';
import { getPhotoDirectory } from '../../src/services/photos';

/** Stores a copy of the bundled photograph `photoId` as a review photo. Returns its file name. */
export async function storeSamplePhoto(photoId) {
  const fileName = `sample-${photoId}.jpg`;
  const asset = Asset.fromModule(getPhotoSource(photoId));
  if (Platform.OS === 'web') {
    require('../browser/photos').setPhotoUri(fileName, asset.uri);
    return fileName;
  }
  const { localUri } = await asset.downloadAsync();
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await new File(localUri).copy(new File(directory, fileName), { overwrite: true });
  return fileName;
}
