import { openAppLock, type Account, type Platform as Device } from "@messenger/client";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as capture from "expo-screen-capture";
import { Platform, Text } from "react-native";
import { createStore } from "zustand";
import { AccountContext } from "../../account/context";
import { biometrics } from "../../platform/biometrics";
import { LockGate } from "./LockGate";

jest.mock("expo-screen-capture");
jest.mock("../../account/messenger", () => ({}));
jest.mock("../../platform/biometrics", () => ({ biometrics: { name: async () => "Face ID", prompt: jest.fn() } }));

async function openChatWithLock(preferences: { autoLockMs: number; biometrics: boolean }) {
  const store = createStore(() => ({ attention: { inFront: true, locked: false, openChatId: null } }));
  const setAttention = (change: object) =>
    store.setState(({ attention }) => ({ attention: { ...attention, ...change } }));
  const secrets = { get: async () => null, set: async () => {}, remove: async () => {} };
  const platform = {
    device: { platform: "ios" },
    clock: { now: Date.now, after: () => () => {} },
    randomBytes: (length: number) => new Uint8Array(length),
  } as unknown as Device;
  const lock = await openAppLock({ secrets, platform, store, setAttention });
  await lock.setPasscode("1379");
  await lock.configure(preferences);
  const queries = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  await render(
    <AccountContext value={{ store, lock, platform } as unknown as Account}>
      <QueryClientProvider client={queries}>
        <LockGate>
          <Text>Your test result</Text>
        </LockGate>
      </QueryClientProvider>
    </AccountContext>,
  );
  return (inFront: boolean) => act(() => setAttention({ inFront }));
}

const chatText = () => screen.queryByText("Your test result");

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe.each([
  ["ios", capture.enableAppSwitcherProtectionAsync],
  ["android", capture.preventScreenCaptureAsync],
] as const)("on %s", (system, hideInSwitcher) => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", system));

  test("a backgrounded chat is covered at once, and back after a short absence", async () => {
    const setInFront = await openChatWithLock({ autoLockMs: 60_000, biometrics: false });
    expect(hideInSwitcher).toHaveBeenCalledTimes(1);
    await setInFront(false);
    expect(chatText()).toBeNull();
    await setInFront(true);
    expect(chatText()).toBeVisible();
  });

  test("a refused biometric prompt is not repeated, and the passcode still opens the chat", async () => {
    jest.mocked(biometrics).prompt.mockResolvedValue(false);
    const setInFront = await openChatWithLock({ autoLockMs: 0, biometrics: true });
    await setInFront(false);
    await setInFront(true);
    await screen.findByRole("button", { name: "Use Face ID" });
    await setInFront(false);
    await setInFront(true);
    expect(chatText()).toBeNull();

    for (const name of ["1", "3", "7", "9", "Unlock"]) await fireEvent.press(screen.getByRole("button", { name }));
    await waitFor(() => expect(chatText()).toBeVisible(), { timeout: 20_000 });
    expect(jest.mocked(biometrics).prompt).toHaveBeenCalledTimes(1);
  }, 30_000);
});
