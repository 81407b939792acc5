import type { CrashReporter } from "./crash-reporter";

const SECRET = "meet Ada\n    at the.pier:10:30";

function launch(crashReports: boolean) {
  const sdkHandler = jest.fn();
  const sdk = {
    getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler(sdkHandler)),
    setCrashlyticsCollectionEnabled: jest.fn(),
    deleteUnsentReports: jest.fn(),
    recordError: jest.fn(),
  };
  const load = jest.fn(() => sdk);
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { crashReports } } }));
  jest.doMock("@react-native-firebase/crashlytics", load);
  const reporter: CrashReporter = require("./crash-reporter").crashReporter;
  return { reporter, sdk, sdkHandler, load };
}

beforeEach(() => {
  let handler: unknown;
  Object.assign(ErrorUtils, { getGlobalHandler: () => handler, setGlobalHandler: (next: unknown) => (handler = next) });
});

test("a build without the Google files never loads Crashlytics", async () => {
  const { reporter, load } = launch(false);
  await reporter.setEnabled(true);
  reporter.report(new Error("Boom"));
  expect(load).not.toHaveBeenCalled();
});

test("caught and uncaught errors keep their kind and stack, and lose their message", async () => {
  const { reporter, sdk, sdkHandler } = launch(true);
  await reporter.setEnabled(true);
  reporter.report(new TypeError(SECRET));
  ErrorUtils.getGlobalHandler()(new TypeError(SECRET), true);
  ErrorUtils.getGlobalHandler()(SECRET, true);

  const [caught, uncaught, thrownText] = [
    sdk.recordError.mock.calls[0][1],
    ...sdkHandler.mock.calls.map(([error]) => error),
  ];
  for (const error of [caught, uncaught]) {
    expect(error).toMatchObject({ message: "TypeError", stack: expect.stringContaining("crash-reporter.test.ts") });
  }
  for (const error of [caught, uncaught, thrownText]) expect(error.message + error.stack).not.toMatch(/Ada|pier/);
});

test("nothing is reported before the switch is known, or once it is off", async () => {
  const { reporter, sdk } = launch(true);
  reporter.report(new Error("Early"));
  await reporter.setEnabled(true);
  await reporter.setEnabled(false);
  reporter.report(new Error("Late"));
  expect(sdk.recordError).not.toHaveBeenCalled();
  expect(sdk.setCrashlyticsCollectionEnabled.mock.calls.map(([, enabled]) => enabled)).toEqual([true, false]);
  expect(sdk.deleteUnsentReports).toHaveBeenCalledTimes(1);
});
