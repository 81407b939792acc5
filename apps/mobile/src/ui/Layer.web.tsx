import { Modal } from "react-native";
import type { LayerProps } from "./Layer";

/** In a browser, a modal keeps the focus inside it and closes on Escape. */
export function Layer({ label, onClose, children }: LayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
