import type { ChatId, UserId } from "@messenger/contract";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { announceRevision, raiseRevision } from "../people/revision";
import { membershipOf } from "./access";
import { memberships } from "./tables";
import type { Work } from "./transaction";

/** Raises someone's own revision, and tells their devices after the commit. */
export async function nextOwnRevision(work: Work, userId: UserId): Promise<number> {
  const rev = await raiseRevision(work.tx, userId);
  work.afterCommit(() => announceRevision(work.context.hub, userId, rev));
  return rev;
}

/** Changes one membership under a new revision of its account, which it returns. */
export async function changeMembership(
  work: Work,
  chatId: ChatId,
  userId: UserId,
  change: PgUpdateSetSource<typeof memberships>,
): Promise<number> {
  const rev = await nextOwnRevision(work, userId);
  await work.tx
    .update(memberships)
    .set({ ...change, rev })
    .where(membershipOf(chatId, userId));
  return rev;
}
