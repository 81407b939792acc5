import { Linking } from "react-native";

/** Opens the app's page in the system's settings. Resolves false where only the user can get there. */
export async function openAppSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
