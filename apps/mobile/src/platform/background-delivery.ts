import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { stayConnected } from "./stay-connected";

const CATCH_UP_TASK = "alert-catch-up";
/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/** How alerts get through while the app is not in front. */
export interface BackgroundDelivery {
  /** Whether the system may freeze the app once it is not in front. */
  mayBeSuspended(): boolean;
  /** Names the work of the periodic task. Call it as the bundle loads. */
  define(catchUp: () => Promise<void>): void;
  schedule(wanted: boolean): Promise<void>;
  /** What this device can do as it is set up now, in plain words. */
  describe(): Promise<{ atOnce: boolean; text: string }>;
}

export const backgroundDelivery: BackgroundDelivery = {
  mayBeSuspended: () => !stayConnected?.isRunning(),

  define(catchUp) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(CATCH_UP_TASK, () =>
      catchUp().then(
        () => Success,
        () => Failed,
      ),
    );
  },

  schedule: (wanted) =>
    wanted
      ? BackgroundTask.registerTaskAsync(CATCH_UP_TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(CATCH_UP_TASK),

  async describe() {
    if (stayConnected?.isRunning()) {
      return { atOnce: true, text: "Stay connected is on, so alerts arrive at once. Battery saving can delay them." };
    }
    const limit =
      Platform.OS === "ios"
        ? "Without Apple's push service, a suspended iPhone is not alerted at once."
        : "Without Stay connected, Android stops the connection soon after you leave the app.";
    const checks =
      (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available
        ? `The app checks when the system lets it, at best every ${INTERVAL_MINUTES} minutes.`
        : "Background checks are off, so alerts wait until you open the app.";
    return { atOnce: false, text: `${limit} ${checks}` };
  },
};
