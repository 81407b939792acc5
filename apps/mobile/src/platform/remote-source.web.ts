import type * as phone from "./remote-source";

/** The browser sends the download cookie by itself. */
export const remoteSource: typeof phone.remoteSource = (account, path) => ({ uri: account.serverUrl + path });
