import type { UserId } from "@messenger/contract";
import { and, eq, gt, inArray, notInArray, sql } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { presence, presenceServers, users } from "./tables";

export const HEARTBEAT_MS = 10_000;
const SILENCE_MS = 3 * HEARTBEAT_MS;
// By the database's clock, which is the only one that all servers share.
const aliveSince = sql`now() - ${SILENCE_MS} * interval '1 millisecond'`;

const uuids = (userIds: UserId[]) => sql`${sql.param(userIds)}::uuid[]`;

/** Says that this server is alive. True if the others had no record of it, and so none of its people either. */
export async function renewServer(tx: Queryable, id: string): Promise<boolean> {
  const [row] = await tx
    .insert(presenceServers)
    .values({ id, aliveAt: sql`now()` })
    .onConflictDoUpdate({ target: presenceServers.id, set: { aliveAt: sql`now()` } })
    .returning({ inserted: sql<boolean>`xmax = 0` });
  return row?.inserted ?? false;
}

export async function markOnline(tx: Queryable, serverId: string, userIds: UserId[]): Promise<void> {
  if (userIds.length === 0) return;
  await tx
    .insert(presence)
    .select(sql`select unnest(${uuids(userIds)}), ${serverId}::uuid`)
    .onConflictDoNothing();
}

export async function markOffline(tx: Queryable, serverId: string, userIds: UserId[], now: Date): Promise<void> {
  if (userIds.length === 0) return;
  await tx
    .delete(presence)
    .where(and(eq(presence.serverId, serverId), sql`${presence.userId} = any(${uuids(userIds)})`));
  await recordLastSeen(tx, userIds, now);
}

/** Takes the people of servers that have fallen silent offline, and returns them. */
export async function dropDeadServers(tx: Queryable, now: Date): Promise<UserId[]> {
  const alive = tx
    .select({ id: presenceServers.id })
    .from(presenceServers)
    .where(gt(presenceServers.aliveAt, aliveSince));
  const dead = await tx.delete(presenceServers).where(notInArray(presenceServers.id, alive)).returning();
  if (dead.length === 0) return [];
  const serverIds = dead.map(({ id }) => id);
  const dropped = await tx.delete(presence).where(inArray(presence.serverId, serverIds)).returning();
  const userIds = dropped.map(({ userId }) => userId);
  const lastHeard = Math.min(now.getTime(), Math.max(...dead.map(({ aliveAt }) => aliveAt.getTime())));
  await recordLastSeen(tx, userIds, new Date(lastHeard));
  return userIds;
}

async function recordLastSeen(tx: Queryable, userIds: UserId[], at: Date): Promise<void> {
  const inOrder = tx
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${uuids(userIds)})`)
    .orderBy(users.id)
    .for("no key update");
  await tx
    .update(users)
    .set({ lastSeenAt: sql`greatest(${users.lastSeenAt}, ${at})` })
    .where(inArray(users.id, inOrder));
}
