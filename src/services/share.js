import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

// Each call resolves when the system sheet closes. On Android the receiving app may read a shared
// file after that, so the caller must not delete it at once.

function shareFile(uri, { mimeType, UTI, dialogTitle }) {
  return Sharing.shareAsync(uri, { mimeType, UTI, dialogTitle });
}

/** expo-sharing cannot attach text, and React Native's Share attaches a file only on iOS. */
const canShareImageWithText = Platform.OS === 'ios';

export const share = {
  canShareImageWithText,
  shareFile,
  shareText: (text) => Share.share({ message: text }),

  /** Shares the JPEG at `uri`, with `text` if `canShareImageWithText`. */
  shareImage(uri, { text, dialogTitle }) {
    return canShareImageWithText
      ? Share.share({ url: uri, message: text })
      : shareFile(uri, { mimeType: 'image/jpeg', dialogTitle });
  },
};
