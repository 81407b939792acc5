import { blockScreenCapture } from "./screen-capture";

const mockNative = { preventScreenCapture: jest.fn(), allowScreenCapture: jest.fn() };
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  __esModule: true,
  get default() {
    return mockNative;
  },
}));

test("capture stays blocked until the last secret chat has let go", () => {
  const releases = [blockScreenCapture("first"), blockScreenCapture("second")];
  expect(mockNative.preventScreenCapture).toHaveBeenCalled();
  releases[0]?.();
  expect(mockNative.allowScreenCapture).not.toHaveBeenCalled();
  releases[1]?.();
  expect(mockNative.allowScreenCapture).toHaveBeenCalledTimes(1);
});
