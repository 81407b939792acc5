import { APP_SCHEME } from "@messenger/contract";
import { create } from "zustand";
import type * as phone from "./links";

/** The address bar holds a link until the navigator reads it, and is always this server's. */
export const useWaitingLink: typeof phone.useWaitingLink = create<{ url: string | null }>(() => ({ url: null }));

export const forgetLink: typeof phone.forgetLink = () => history.replaceState(null, "", "/");

export const linkSource: typeof phone.linkSource = { prefixes: [] };

export const installedAppLink: typeof phone.installedAppLink = () =>
  /Android|iPhone|iPad/.test(navigator.userAgent) && location.pathname !== "/"
    ? `${APP_SCHEME}:/${location.pathname}?server=${encodeURIComponent(location.origin)}`
    : null;
