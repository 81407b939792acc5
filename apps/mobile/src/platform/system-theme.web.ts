import { useSyncExternalStore } from "react";
import type * as phone from "./system-theme";

const DARK = "(prefers-color-scheme: dark)";
// Never read: Chromium drops the change event of a query that is read first, as `useColorScheme` does on any render.
const watched = matchMedia(DARK);

function onSchemeChange(listener: () => void) {
  watched.addEventListener("change", listener);
  return () => watched.removeEventListener("change", listener);
}

export const useSystemIsDark: typeof phone.useSystemIsDark = () =>
  useSyncExternalStore(onSchemeChange, () => matchMedia(DARK).matches);

export const applySystemTheme: typeof phone.applySystemTheme = (preference) => {
  document.documentElement.dataset.theme = preference;
};
