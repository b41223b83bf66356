import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import { CAPTURE_DIRECTORY_NAME, deleteCacheDirectory } from './files';

const JPEG_QUALITY = 0.92;

export const viewCapture = {
  /** Saves the view of `viewRef` as a JPEG that replaces the previous capture. Returns its URI. */
  async captureView(viewRef) {
    // The library's own temporary files are outside Paths.cache, where nothing would delete them.
    const options = { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' };
    const base64 = await captureRef(viewRef, options);
    deleteCacheDirectory(CAPTURE_DIRECTORY_NAME);
    // A receiving app may cache its preview by file name, so each capture has a new one.
    const file = new File(Paths.cache, CAPTURE_DIRECTORY_NAME, `demitasse-${Date.now()}.jpg`);
    file.create({ intermediates: true });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
