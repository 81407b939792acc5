import { randomBytes } from "node:crypto";

export const randomToken = () => randomBytes(32).toString("base64url");

/** For secrets that we generated, which are too long to guess. It is also PKCE's S256. */
export const digest = (secret: string) => Bun.SHA256.hash(secret, "base64url");

/** Derived, so that it can be handed out again to whoever holds the session token, but not the other way round. */
export const downloadTokenOf = (sessionToken: string) => digest(`downloads ${sessionToken}`);
