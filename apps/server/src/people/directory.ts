import { cleanUsername, findUsers, lookUpProfiles, type Profile, type UserId } from "@messenger/contract";
import { and, ne, sql } from "drizzle-orm";
import type { Context } from "../core/context";
import { buildProfiles } from "./profiles";
import { users } from "./tables";

/** Shorter beginnings would let anyone list the whole server. */
const SEARCHABLE = /^[a-z0-9_]{3,32}$/;
const RESULTS = 20;
const CANDIDATES = 200;

async function findByUsername(context: Context, viewerId: UserId, typed: string): Promise<Profile[]> {
  const prefix = cleanUsername(typed);
  if (!SEARCHABLE.test(prefix)) return [];
  const byBytes = sql`${users.username} collate "C"`;
  const candidates = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(sql`${byBytes} >= ${prefix} and ${byBytes} < ${`${prefix}~`}`, ne(users.id, viewerId)))
    .orderBy(byBytes)
    .limit(CANDIDATES);
  const profiles = await buildProfiles(
    context,
    viewerId,
    candidates.map(({ id }) => id),
  );
  // A profile has a username only for a viewer who may find it.
  return profiles.filter(({ username }) => username !== null).slice(0, RESULTS);
}

export function serveDirectory(context: Context): void {
  context.http.serve(findUsers, "search", ({ viewer, query }) => findByUsername(context, viewer.userId, query.q));
  context.http.serve(lookUpProfiles, "read", ({ viewer, body }) => buildProfiles(context, viewer.userId, body.userIds));
}
