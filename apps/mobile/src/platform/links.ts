import { NATIVE_REDIRECT_URI } from "@messenger/contract";
import { requireNativeModule, type NativeModule } from "expo";
import { createURL, getLinkingURL } from "expo-linking";
import { create } from "zustand";

/** The latest link that no navigator has opened yet, as when it arrives before sign-in. */
export const useWaitingLink = create<{ url: string | null }>(() => ({ url: getLinkingURL() }));

type LinkEvents = { onURLReceived: (event: { url: string }) => void };

// On Android this code outlives the app's window, and also starts without one. React Native's "url" event misses a
// link that opens a new window. This one does not, but expo-linking offers it only as a hook.
requireNativeModule<InstanceType<typeof NativeModule<LinkEvents>>>("ExpoLinking").addListener(
  "onURLReceived",
  ({ url }) => {
    if (!url.startsWith(NATIVE_REDIRECT_URI)) useWaitingLink.setState({ url });
  },
);

export function forgetLink(): void {
  useWaitingLink.setState({ url: null });
}

function takeLink(): string | null {
  const { url } = useWaitingLink.getState();
  if (url) forgetLink();
  return url;
}

/** Where React Navigation gets its links from. */
export const linkSource: { prefixes: string[]; getInitialURL?: typeof takeLink; subscribe?: typeof subscribe } = {
  prefixes: [createURL("/")],
  getInitialURL: takeLink,
  subscribe,
};

function subscribe(open: (url: string) => void): () => void {
  return useWaitingLink.subscribe(() => {
    const url = takeLink();
    if (url) open(url);
  });
}

/** In a phone's browser, the link that opens the current address in the installed app. */
export const installedAppLink = (): string | null => null;
