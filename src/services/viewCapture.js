import { Directory, File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

function getCaptureDirectory() {
  return new Directory(Paths.cache, 'captures');
}

function deleteCapture() {
  const directory = getCaptureDirectory();
  if (directory.exists) directory.delete();
}

export const viewCapture = {
  /** Saves the view of `viewRef` as a JPEG that replaces the previous capture. Returns its URI. */
  async captureView(viewRef) {
    // The library's own temporary files are outside Paths.cache, where nothing would delete them.
    const options = { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' };
    const base64 = await captureRef(viewRef, options);
    deleteCapture();
    // A receiving app may cache its preview by file name, so each capture has a new one.
    const file = new File(getCaptureDirectory(), `demitasse-${Date.now()}.jpg`);
    file.create({ intermediates: true });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
