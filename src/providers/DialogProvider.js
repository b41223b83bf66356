import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { ChoiceDialog } from '../components/dialogs/ChoiceDialog';
import { NameDialog } from '../components/dialogs/NameDialog';
import { Toast } from '../components/dialogs/Toast';
import { DialogsContext } from '../context/dialogs';

function createDialogs(setDialog, setToast) {
  function openDialog(Component, props) {
    Keyboard.dismiss();
    // Screen readers announce a native modal by themselves, but not an overlay.
    AccessibilityInfo.announceForAccessibility(props.title);
    return new Promise((resolve) => {
      function closeDialog(result) {
        setDialog(null);
        resolve(result);
      }
      setDialog(<Component {...props} onClose={closeDialog} />);
    });
  }

  return {
    /** `{ title, message, options: [{ value, label, icon, variant }] }` → a value, or null. */
    choose: (props) => openDialog(ChoiceDialog, props),

    /** Resolves to true if the user chooses `confirmLabel`. */
    async confirm({ confirmLabel, isDestructive = false, ...props }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const options = [{ value: true, label: confirmLabel, variant }];
      return (await openDialog(ChoiceDialog, { ...props, options })) === true;
    },

    /** `{ title, label, initialName, onSave }` → true once `onSave(name)` resolves, or null. */
    promptForName: (props) => openDialog(NameDialog, props),

    showToast(message) {
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message });
    },
  };
}

/**
 * Dialogs are overlays, not native modals: iOS cannot present a share sheet or a picker while a
 * native modal is being dismissed.
 */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const dialogs = useMemo(() => createDialogs(setDialog, setToast), []);

  return (
    <DialogsContext value={dialogs}>
      <View style={styles.content} aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </View>
      {dialog}
      {toast && <Toast toast={toast} onChange={setToast} />}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
