import type { ReactNode } from "react";
import { BackHandler, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface TopLayerProps {
  label: string;
  children: ReactNode;
}

/** Fills the window above everything, open modals included, and cannot be dismissed. */
export function TopLayer({ label, children }: TopLayerProps) {
  // iOS refuses to present a modal while another is open.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
