import { CONFIRM_PATH, Refusal, SIGN_IN_PATH } from "@messenger/contract";
import { base64urlnopad, utf8 } from "@scure/base";
import type { SignInAttempt } from "../interface";
import type { Platform } from "../platform";

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** A server's address as people type it, reduced to its origin. HTTPS is assumed, except for this machine. */
export function serverOrigin(typed: string, allowPlainHttp = false): string {
  const text = typed.trim();
  const hasScheme = text.includes("://");
  const url = parseUrl(hasScheme ? text : `https://${text}`);
  if (!url || !["http:", "https:"].includes(url.protocol)) {
    throw new Refusal("invalid_input", "Enter the server's address, such as chat.example.org.");
  }
  const isLocal = LOOPBACK.test(url.hostname);
  if (url.protocol === "http:" && !isLocal && !allowPlainHttp) {
    throw new Refusal("invalid_input", "This server's address must begin with https://.");
  }
  return isLocal && !hasScheme ? `http://${url.host}` : url.origin;
}

/** Binds one visit to the sign-in page to this app, by PKCE. */
export async function prepareSignIn(
  platform: Platform,
  origin: string,
  redirectUri: string,
  purpose: "signIn" | "confirm",
): Promise<SignInAttempt> {
  const codeVerifier = base64urlnopad.encode(platform.randomBytes(32));
  const state = base64urlnopad.encode(platform.randomBytes(16));
  const challenge = base64urlnopad.encode(await platform.sha256(utf8.decode(codeVerifier)));
  const query = new URLSearchParams({ redirect_uri: redirectUri, code_challenge: challenge, state });

  return {
    url: `${origin}${purpose === "confirm" ? CONFIRM_PATH : SIGN_IN_PATH}?${query.toString()}`,
    proofFrom(returnedUrl) {
      const answer = parseUrl(returnedUrl)?.searchParams;
      const code = answer?.get("code");
      if (!code || answer?.get("state") !== state) throw new Refusal("forbidden", "Sign-in did not finish. Try again.");
      return { code, codeVerifier };
    },
  };
}
