import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';

import { Screen } from '../../components/screen/Screen';

/** A full-screen modal with a close button. `children` scroll themselves. */
export function ModalScreen({ title, onClose, children }) {
  // Below Android 11, a list spends its first tap on an input that is still focused underneath.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen title={title} backIcon="close" onBack={onClose} isScrollable={false}>
        {children}
      </Screen>
    </Modal>
  );
}
