import type { UserId } from "@messenger/contract";
import { and, arrayContains, eq, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { Queryable } from "../core/context";
import { digest } from "./secrets";
import { credentials } from "./tables";

const CODE_COUNT = 8;
/** No letters that look like digits. Sixteen of these hold 79 bits. */
const ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz";

const hashOf = (typed: string) =>
  digest(
    typed
      .normalize("NFKC")
      .toLowerCase()
      .replace(/[^a-z0-9]/g, ""),
  );

export function createRecoveryCodes() {
  const quartet = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  const recoveryCodes = Array.from({ length: CODE_COUNT }, () => Array.from({ length: 4 }, quartet).join("-"));
  return { recoveryCodes, recoveryCodeHashes: recoveryCodes.map(hashOf) };
}

/** Whether the code was one of theirs. It then never works again. */
export async function spendRecoveryCode(db: Queryable, userId: UserId, typed: string): Promise<boolean> {
  const hash = hashOf(typed);
  const spent = await db
    .update(credentials)
    .set({ recoveryCodeHashes: sql`array_remove(${credentials.recoveryCodeHashes}, ${hash})` })
    .where(and(eq(credentials.userId, userId), arrayContains(credentials.recoveryCodeHashes, [hash])));
  return spent.rowCount === 1;
}
