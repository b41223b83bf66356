import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { getExportFile } from './files';

export const pdf = {
  /** Returns the bundled asset `assetModule` as base64, for a data URL. */
  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri).base64();
  },

  /** Renders `html` on pages of `pageSize` points to `fileName` in the cache. Returns its URI. */
  async createFile({ html, pageSize, fileName }) {
    const { uri } = await Print.printToFileAsync({ html, ...pageSize, textZoom: 100 });
    const file = getExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },

  async printLandscapeFile(uri) {
    try {
      await Print.printAsync({ uri, orientation: Print.Orientation.landscape });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
