import { ActivityIndicator } from "react-native";
import { useTheme, type ColorName } from "../theme";

export function Spinner({ color = "accent", decorative }: { color?: ColorName; decorative?: boolean }) {
  return <ActivityIndicator color={useTheme().colors[color]} aria-label="Loading" aria-hidden={decorative} />;
}
