import { create } from "zustand";
import { forgetLink, useWaitingLink } from "../platform/links";
import { claimLiveTab } from "../platform/live-tab";
import { loadThemePreference } from "../theme/preference";
import { messenger } from "./messenger";

export const useLaunch = create<"starting" | "live" | "elsewhere" | "failed">(() => "starting");

const themeLoaded = loadThemePreference();

export async function start(): Promise<void> {
  try {
    await Promise.all([themeLoaded, messenger.start()]);
    useLaunch.setState("live", true);
  } catch {
    useLaunch.setState("failed", true);
  }
}

async function standBy(): Promise<void> {
  useLaunch.setState("elsewhere", true);
  await messenger.stop();
}

/** Opens the saved session, and returns a way to take over from another tab. */
export function launch(): () => void {
  // The next person to sign in starts at their chats, not where the last one left off.
  messenger.session.subscribe((session, previous) => {
    if (previous.status === "signedIn" && session.status === "signedOut" && !useWaitingLink.getState().url)
      forgetLink();
  });
  return claimLiveTab({ start, standBy });
}
