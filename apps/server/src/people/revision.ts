import { notFound, type UserId } from "@messenger/contract";
import { eq, inArray, sql } from "drizzle-orm";
import type { Hub, Queryable } from "../core/context";
import { users } from "./tables";

export type Revisions = Map<UserId, number>;

/**
 * Raises these accounts' revisions. Their rows stay locked until the transaction ends, so each account's changes commit
 * in revision order. To avoid deadlock, lock any chats first.
 */
export async function raiseRevisions(tx: Queryable, userIds: UserId[]): Promise<Revisions> {
  const inOrder = tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for("no key update");
  const rows = await tx
    .update(users)
    .set({ rev: sql`${users.rev} + 1` })
    .where(inArray(users.id, inOrder))
    .returning({ id: users.id, rev: users.rev });
  return new Map(rows.map(({ id, rev }) => [id, rev]));
}

export async function raiseRevision(tx: Queryable, userId: UserId): Promise<number> {
  const [row] = await tx
    .update(users)
    .set({ rev: sql`${users.rev} + 1` })
    .where(eq(users.id, userId))
    .returning({ rev: users.rev });
  if (!row) throw notFound("User");
  return row.rev;
}

/** Call after the commit. */
export function announceRevision(hub: Hub, userId: UserId, rev: number): void {
  hub.emit([`user:${userId}`], "account:update", { rev });
}
