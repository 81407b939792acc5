import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const OWNER = "app-lock";
const FULL_BLUR = 1;

/** Has the system hide the app in its switcher, since it may take its picture before our cover is drawn. */
export function setHiddenInAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === "ios") {
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  }
  // Android has one flag for the switcher and for screenshots.
  return hidden ? preventScreenCaptureAsync(OWNER) : allowScreenCaptureAsync(OWNER);
}
