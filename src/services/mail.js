import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

export const mail = {
  getIsAvailable: () => MailComposer.isAvailableAsync().catch(() => false),

  /**
   * Opens the mail composer. Resolves to 'sent', 'notSent' or 'unknown', and rejects if no mail
   * app can open.
   */
  async composeMessage({ recipient, subject, body }) {
    const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    // Android reports 'sent' whenever the composer closes, even on cancel.
    if (Platform.OS === 'android') return 'unknown';
    return status === 'sent' ? 'sent' : 'notSent';
  },
};
