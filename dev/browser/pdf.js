import { Asset } from 'expo-asset';

import { encodeBase64 } from './encodeBase64';

/** A browser cannot write a PDF, so the "file" is its HTML, which the browser can print. */
export const pdf = {
  async readAssetBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
  },

  async createFile({ html }) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  },

  async printLandscapeFile(uri) {
    const printWindow = window.open(uri);
    printWindow.addEventListener('load', () => printWindow.print());
  },
};
