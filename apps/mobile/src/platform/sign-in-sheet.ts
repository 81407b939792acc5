import { NATIVE_REDIRECT_URI } from "@messenger/contract";
import { openAuthSessionAsync } from "expo-web-browser";

export const redirectUri: string = NATIVE_REDIRECT_URI;

/** Resolves with the address that the page returned to, or null if the user closed it. Call it within a tap. */
export async function openSignInSheet(url: string): Promise<string | null> {
  // The page keeps no cookie worth sharing, and this spares iOS its extra consent dialog.
  const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
  return result.type === "success" ? result.url : null;
}
