import * as system from "expo-local-authentication";
import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
const { AuthenticationType, SecurityLevel } = system;
const phone = jest.mocked(system);

test.each([
  [SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FACIAL_RECOGNITION, "Face ID"],
  [SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FINGERPRINT, "Touch ID"],
  [SecurityLevel.BIOMETRIC_WEAK, AuthenticationType.FACIAL_RECOGNITION, null],
  [SecurityLevel.SECRET, AuthenticationType.FINGERPRINT, null],
])("enrolment level %d with sensor %d is offered as %p", async (level, sensor, name) => {
  phone.getEnrolledLevelAsync.mockResolvedValue(level);
  phone.supportedAuthenticationTypesAsync.mockResolvedValue([sensor]);
  expect(await biometrics.name()).toBe(name);
});

test("only a recognised owner passes, and never by the phone's own code", async () => {
  phone.authenticateAsync
    .mockResolvedValueOnce({ success: false, error: "user_cancel" })
    .mockResolvedValueOnce({ success: true });
  expect([await biometrics.prompt(), await biometrics.prompt()]).toEqual([false, true]);
  expect(phone.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: "strong" }),
  );
});
