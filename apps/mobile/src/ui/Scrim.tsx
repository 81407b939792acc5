import { Pressable, StyleSheet } from "react-native";
import { useTheme } from "../theme";

/** Dims the app behind a sheet or dialog, and closes that when pressed. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label="Close"
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
