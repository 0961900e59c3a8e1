import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer above the whole app. It does not animate, so there is no motion to reduce. */
export function Overlay({ label, onClose, children }: Props) {
  // iOS presents one view controller at a time, and drops a Modal, camera or share sheet that is
  // asked for while another Modal is up or leaving. A window overlay presents nothing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
