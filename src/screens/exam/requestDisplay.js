export const STATUS_DISPLAY = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'accent' },
  sent: { label: 'Sent', icon: 'checkmark-circle', tone: 'success' },
};

export function getDeletePrompt({ status }) {
  return status === 'sent'
    ? {
        title: 'Delete this request?',
        message: 'This only removes it from your phone. To cancel, write to the provider.',
      }
    : { title: 'Delete this draft?' };
}
