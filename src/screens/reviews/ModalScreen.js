import { Modal } from 'react-native';

import { Screen } from '../../components/screen/Screen';

/** A full-screen modal with a close button. `children` scroll themselves. */
export function ModalScreen({ title, onClose, children }) {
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
