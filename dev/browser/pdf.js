import { Asset } from 'expo-asset';

/** A browser cannot write a PDF, so the "file" is its HTML, which the browser can print. */
export const pdf = {
  async readAssetBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async createFile({ html }) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  },

  async printLandscapeFile(uri) {
    const printWindow = window.open(uri);
    printWindow.addEventListener('load', () => printWindow.print());
  },
};
