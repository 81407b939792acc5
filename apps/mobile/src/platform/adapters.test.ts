import NetInfo from "@react-native-community/netinfo";
import { requireNativeModule } from "expo";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { AppState } from "react-native";
import { appPhase } from "./app-state";
import { linkSource } from "./links";
import { onNetwork } from "./network";
import { secrets } from "./secrets";
import { openSignInSheet } from "./sign-in-sheet";

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7, setItemAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  createURL: () => "securemessenger://",
  getLinkingURL: () => "securemessenger://join/launch",
}));
jest.mock("expo", () => {
  const linking = new (require("node:events").EventEmitter)();
  return { requireNativeModule: (name) => ({ ExpoLinking: linking })[name] };
});

test("secrets stay on this phone and are readable in the background", async () => {
  await secrets.set("session", "token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", { keychainAccessible: 7 });
});

test("the sign-in sheet returns to the app's scheme, and closing it is no error", async () => {
  WebBrowser.openAuthSessionAsync
    .mockResolvedValueOnce({ type: "success", url: "securemessenger://signed-in?code=1" })
    .mockResolvedValueOnce({ type: "cancel" });
  expect(await openSignInSheet("https://chat.test/auth/sign-in")).toBe("securemessenger://signed-in?code=1");
  expect(await openSignInSheet("https://chat.test/auth/sign-in")).toBeNull();
  expect(WebBrowser.openAuthSessionAsync.mock.calls[0][1]).toBe("securemessenger://signed-in");
});

test("a link waits for the navigator, opens once, and is not replaced by the return from sign-in", () => {
  const arrive = (url) => requireNativeModule("ExpoLinking").emit("onURLReceived", { url });
  arrive("securemessenger://signed-in?code=1");
  expect(linkSource.getInitialURL()).toBe("securemessenger://join/launch");
  expect(linkSource.getInitialURL()).toBeNull();

  const open = jest.fn();
  const unsubscribe = linkSource.subscribe(open);
  arrive("securemessenger://join/live");
  unsubscribe();
  arrive("securemessenger://join/later");
  expect(open.mock.calls).toEqual([["securemessenger://join/live"]]);
  expect(linkSource.getInitialURL()).toBe("securemessenger://join/later");
});

test("a network without internet counts, and no outside host is probed", () => {
  const listener = jest.fn();
  onNetwork(listener);
  const report = NetInfo.addEventListener.mock.calls[0][0];
  for (const isConnected of [true, null, false]) report({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([true, true, false]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ["active", "front"],
  ["inactive", "inactive"],
  ["background", "background"],
  ["unknown", "background"],
])("the system's %s state is %s", (currentState, phase) => {
  AppState.currentState = currentState;
  expect(appPhase()).toBe(phase);
});
