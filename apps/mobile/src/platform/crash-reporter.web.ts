import type { CrashReporter } from "./crash-reporter";

/** Crashlytics has no browser SDK. */
export const crashReporter: CrashReporter = { available: false, setEnabled: async () => {}, report() {} };
