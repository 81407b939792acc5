import { serverOrigin } from "@messenger/client";

/** The origin of a typed or linked address, or null if this build cannot use it. */
export function usableOrigin(address: string | null | undefined): string | null {
  try {
    return address ? serverOrigin(address, __DEV__) : null;
  } catch {
    return null;
  }
}

/** The server that a link into the app names. */
export const linkedServer = (link: string | null): string | null =>
  usableOrigin(new URLSearchParams(link?.split("?")[1]).get("server"));
