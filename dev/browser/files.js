import * as DocumentPicker from 'expo-document-picker';

/** Files are blobs in memory, so there is nothing to delete. */
export const files = {
  async writeExport(fileName, writeContent) {
    const chunks = [];
    await writeContent((bytes) => chunks.push(bytes));
    return URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
  },

  async pickFile() {
    const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
    if (!assets) return null;
    const bytes = await assets[0].file.bytes();
    return {
      size: bytes.length,
      readRange: (offset, length) => bytes.slice(offset, offset + length),
    };
  },

  deletePickedFile() {},
  deleteCachedUserFiles() {},
};
