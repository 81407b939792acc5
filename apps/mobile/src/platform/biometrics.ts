import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

export interface Biometrics {
  /** What this phone calls them, or null unless a strong kind is set up. */
  name(): Promise<string | null>;
  /** Resolves true if the system recognises the owner. */
  prompt(): Promise<boolean>;
}

export const biometrics: Biometrics = {
  async name() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    if (Platform.OS !== "ios") return "biometrics";
    const kinds = await supportedAuthenticationTypesAsync();
    return kinds.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
  },
  async prompt() {
    const { success } = await authenticateAsync({
      promptMessage: "Unlock Secure Messenger",
      cancelLabel: "Use passcode",
      fallbackLabel: "",
      // Whoever knows the phone's own code must not get in with it.
      disableDeviceFallback: true,
      biometricsSecurityLevel: "strong",
    });
    return success;
  },
};
