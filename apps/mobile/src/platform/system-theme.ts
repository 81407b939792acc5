import type { Settings } from "@messenger/contract";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, useColorScheme } from "react-native";

export const useSystemIsDark = (): boolean => useColorScheme() === "dark";

/** Themes what the system draws for us: the keyboard, pickers, scroll bars and the window behind the app. */
export function applySystemTheme(preference: Settings["theme"], background: string): void {
  Appearance.setColorScheme(preference === "system" ? "auto" : preference);
  void setBackgroundColorAsync(background);
}
