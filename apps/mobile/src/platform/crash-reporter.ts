import Constants from "expo-constants";

export interface CrashReporter {
  /** Whether this build can send reports at all. */
  available: boolean;
  setEnabled(enabled: boolean): Promise<void>;
  report(error: unknown): void;
}

/** True only in builds with the Google files. Elsewhere, merely importing Crashlytics throws. */
const available = Constants.expoConfig?.extra?.crashReports === true;

/** Keeps an error's kind and stack. Its message can quote anything that the app was handling. */
function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error("A value that is not an error was thrown");
  const error = new Error(thrown.name);
  const frames = (thrown.stack ?? "").replace(thrown.message, "").match(/^\s+at .*:\d+:\d+\)?$/gm) ?? [];
  error.stack = [thrown.name, ...frames].join("\n");
  return error;
}

function startCrashlytics() {
  const sdk: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
  const instance = sdk.getCrashlytics();
  // That call installed a handler for uncaught errors, which would send their messages.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => handle(withoutMessage(error), fatal));
  return { sdk, instance };
}

let crashlytics: ReturnType<typeof startCrashlytics> | undefined;
let reporting = false;

export const crashReporter: CrashReporter = {
  available,
  async setEnabled(enabled) {
    if (!available) return;
    reporting = enabled;
    const { sdk, instance } = (crashlytics ??= startCrashlytics());
    await sdk.setCrashlyticsCollectionEnabled(instance, enabled);
    if (!enabled) await sdk.deleteUnsentReports(instance);
  },
  report(error) {
    if (reporting) crashlytics?.sdk.recordError(crashlytics.instance, withoutMessage(error));
  },
};
