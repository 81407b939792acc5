import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app. It is no native modal, because iOS cannot present a picker while one is closing. */
export function Layer({ onClose, children }: LayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
