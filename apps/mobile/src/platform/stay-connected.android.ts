import { NativeModules } from "react-native";
import BackgroundService from "react-native-background-actions";
import type { StayConnected } from "./stay-connected";

/** The service does no work of its own. While this is pending, Android keeps the app and its timers running. */
const forever = () => new Promise<void>(() => {});

let lastChange: Promise<void> = Promise.resolve();

async function apply(running: boolean): Promise<void> {
  if (running === BackgroundService.isRunning()) return;
  if (!running) return BackgroundService.stop();
  await BackgroundService.start(forever, {
    taskName: "stay-connected",
    taskTitle: "Stay connected",
    taskDesc: "Messages arrive at once",
    taskIcon: { name: "notification_icon", type: "drawable" },
    foregroundServiceType: ["remoteMessaging"],
  });
}

const service: StayConnected = {
  isRunning: () => BackgroundService.isRunning(),
  // The library reports a start only once it is over, so changes take turns.
  set: (running) => (lastChange = lastChange.catch(() => {}).then(() => apply(running))),
};

/** Expo Go has no such service. */
export const stayConnected = NativeModules.RNBackgroundActions ? service : null;
