import { useDialogs } from '../context/dialogs';

/**
 * Returns `deleteAfterConfirming({ title, message, onDelete })`, which asks first, reports the
 * outcome in a toast and resolves to whether `onDelete` succeeded.
 */
export function useConfirmedDelete() {
  const { confirm, showToast } = useDialogs();

  return async function deleteAfterConfirming({
    title,
    message = "This can't be undone.",
    onDelete,
  }) {
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true })))
      return false;
    try {
      await onDelete();
      showToast('Deleted');
      return true;
    } catch {
      showToast("We couldn't delete that. Try again.");
      return false;
    }
  };
}
