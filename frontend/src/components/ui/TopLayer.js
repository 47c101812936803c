import { Modal } from "react-native";

/**
 * Draws over the whole app. With `onClose` it is modal: it holds the focus, and Escape and
 * Android's back button close it.
 */
export default function TopLayer({ label, onClose, children }) {
  if (!onClose) return children;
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
