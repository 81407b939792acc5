import type { Account } from "@messenger/client";

export interface RemoteSource {
  uri: string;
  headers?: Record<string, string>;
}

/** What an image or media view needs in order to fetch a path on the server. */
export const remoteSource = (account: Account, path: string): RemoteSource => ({
  uri: account.serverUrl + path,
  headers: account.authHeaders,
});
