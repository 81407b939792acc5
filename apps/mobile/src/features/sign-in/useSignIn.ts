import { Refusal } from "@messenger/contract";
import { useState } from "react";
import { messenger } from "../../account";
import { openSignInSheet, redirectUri } from "../../platform/sign-in-sheet";

const UNREACHABLE = "Can't reach sign-in, try again";

function explain(error: unknown): string {
  if (error instanceof Refusal) return error.code === "unavailable" ? UNREACHABLE : error.message;
  const blocked = error instanceof Error && "code" in error && error.code === "ERR_WEB_BROWSER_BLOCKED";
  return blocked ? "Your browser blocked the sign-in window. Allow pop-ups for this site and try again." : UNREACHABLE;
}

export function useSignIn() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function signIn(serverUrl: string) {
    setBusy(true);
    setError(null);
    try {
      const [attempt] = await Promise.all([
        messenger.prepareSignIn(serverUrl, redirectUri),
        messenger.checkServer(serverUrl),
      ]);
      const returnedUrl = await openSignInSheet(attempt.url);
      if (returnedUrl) await messenger.completeSignIn(serverUrl, attempt.proofFrom(returnedUrl));
    } catch (failure) {
      setError(explain(failure));
    } finally {
      setBusy(false);
    }
  }

  return { signIn, busy, error };
}
