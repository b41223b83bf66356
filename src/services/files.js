import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

export const CAPTURE_DIRECTORY_NAME = 'captures';
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// Where this app and the Expo modules put user content. The rest of the cache must stay: it holds
// copies of bundled fonts, whose URIs expo-asset remembers.
const USER_CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  CAPTURE_DIRECTORY_NAME,
  PICKER_DIRECTORY_NAME,
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Returns the location of `fileName` in the cache directory of files that the app shares. */
export function getExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function readRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const files = {
  /** Replaces earlier exports with what `writeContent(appendBytes)` appends. Returns the URI. */
  async writeExport(fileName, writeContent) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = getExportFile(fileName);
    file.create();
    try {
      await writeContent((bytes) => file.write(bytes, { append: true }));
    } catch (error) {
      file.delete();
      throw error;
    }
    return file.uri;
  },

  /** Resolves to `{ size, readRange(offset, length) }`, or null if the user cancels. */
  async pickFile() {
    files.deletePickedFile();
    // Providers disagree on a ZIP file's MIME type, so the picker offers every file.
    const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readRange: (offset, length) => readRange(file, offset, length) };
  },

  deletePickedFile: () => deleteCacheDirectory(PICKER_DIRECTORY_NAME),
  deleteCachedUserFiles: () => USER_CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
};
