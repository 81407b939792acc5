import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { NativeModules } from "react-native";
import { backgroundDelivery } from "./background-delivery";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  registerTaskAsync: jest.fn(),
  getStatusAsync: async () => 2,
}));

test("the periodic task that is scheduled is the one that catches up, and tells the system of a failure", async () => {
  backgroundDelivery.define(jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error("offline")));
  await backgroundDelivery.schedule(true);
  const [[name, task]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([1, 2]);
});

test("an iPhone is told plainly that it is not alerted at once", async () => {
  expect(await backgroundDelivery.describe()).toEqual({
    atOnce: false,
    text: expect.stringContaining("suspended iPhone"),
  });
});

test("Stay connected starts one remote-messaging service, however often it is asked", async () => {
  const service = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.RNBackgroundActions = service;
  const { stayConnected } = require("./stay-connected.android");
  await Promise.all([stayConnected.set(true), stayConnected.set(true)]);
  expect(service.start.mock.calls).toEqual([[expect.objectContaining({ foregroundServiceType: ["remoteMessaging"] })]]);
  await stayConnected.set(false);
  expect([service.stop.mock.calls.length, stayConnected.isRunning()]).toEqual([1, false]);
});
