import { randomBytes } from "node:crypto";
import { Refusal, type UserId } from "@messenger/contract";
import { and, eq, notExists, sql } from "drizzle-orm";
import { digest } from "../accounts/secrets";
import type { Queryable } from "../core/context";
import { users } from "../people/tables";
import { userIsGone } from "../privacy/gate";
import { numbersFor } from "./numbers";
import { bots, type BotRow } from "./tables";

/** Bot libraries expect the bot's number, a colon and the secret. */
export async function mintToken(db: Queryable, botId: UserId): Promise<{ token: string; tokenHash: string }> {
  const numberOf = await numbersFor(db, [botId]);
  const token = `${numberOf(botId)}:${randomBytes(32).toString("base64url")}`;
  return { token, tokenHash: digest(token) };
}

/** A bot stops while it or its owner is suspended or waiting for deletion. */
export const botIsRunning = (db: Queryable) =>
  notExists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(sql`${users.id} in (${bots.userId}, ${bots.ownerId})`, userIsGone)),
  );

export async function authenticateBot(db: Queryable, token: string): Promise<BotRow> {
  const [bot] = await db
    .select()
    .from(bots)
    .where(and(eq(bots.tokenHash, digest(token)), botIsRunning(db)));
  if (!bot) throw new Refusal("unauthorized", "the token is not valid");
  return bot;
}
