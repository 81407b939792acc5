import { settingsSchema, type Settings } from "@messenger/contract";
import { create } from "zustand";
import { storage } from "../platform/storage";

/** public/index.html reads this key too. */
const KEY = "theme.v1";

/** A copy of the account's setting, kept on the device for the screens that draw before any account is open. */
export const useThemePreference = create<Settings["theme"]>(() => "system");

export async function loadThemePreference(): Promise<void> {
  const saved = await storage.get(KEY).catch(() => null);
  useThemePreference.setState(settingsSchema.shape.theme.catch("system").parse(saved), true);
}

export function saveThemePreference(preference: Settings["theme"]): void {
  useThemePreference.setState(preference, true);
  // On a full disk the account's own copy still applies, a moment later in the launch.
  storage.set(KEY, preference).catch(() => {});
}
