async function downloadFile(uri, { dialogTitle }) {
  const link = document.createElement('a');
  link.href = uri;
  // The browser adds the extension of the URI's MIME type.
  link.download = dialogTitle;
  link.click();
}

/** A download stands in for the share sheet. */
export const share = {
  canShareImageWithText: false,
  shareFile: downloadFile,
  shareImage: downloadFile,
  shareText: (text) =>
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, {
      dialogTitle: 'Shared text',
    }),
};
