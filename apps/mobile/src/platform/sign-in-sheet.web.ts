import { WEB_REDIRECT_PATH } from "@messenger/contract";
import { openAuthSessionAsync } from "expo-web-browser";
import type * as phone from "./sign-in-sheet";

export const redirectUri: typeof phone.redirectUri = location.origin + WEB_REDIRECT_PATH;

const stateOf = (url: string) => new URL(url).searchParams.get("state");

/** The popup returns to public/signed-in.html, which reports its address and closes without loading the app. */
export const openSignInSheet: typeof phone.openSignInSheet = (url) => {
  const channel = new BroadcastChannel("signed-in");
  const returned = new Promise<string>((resolve) => {
    channel.addEventListener("message", ({ data }: MessageEvent<string>) => {
      if (stateOf(data) === stateOf(url)) resolve(data);
    });
  });
  const closed = openAuthSessionAsync(url, redirectUri).then(() => null);
  return Promise.race([returned, closed]).finally(() => channel.close());
};
