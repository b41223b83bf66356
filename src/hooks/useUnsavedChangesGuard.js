import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../context/dialogs';

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Returns `allowRemoval()`: call it
 * before navigating away in the same tick as a save, when `hasUnsavedChanges` is still true.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, onDiscard) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isRemovalAllowedRef.current) {
      const shouldDiscard = await confirm({
        title: 'Discard your changes?',
        message: "You haven't saved them yet.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!shouldDiscard) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowedRef.current = true;
  };
}
