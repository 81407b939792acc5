import { Refusal, type ChatId, type MembershipChange } from "@messenger/contract";
import { and, count, eq, gt, isNotNull, ne, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Context } from "../core/context";
import type { Receipts } from "../messages/receipts";
import { messages } from "../messages/tables";
import { selectVisibleIn } from "../messages/visibility";
import { entitlement } from "../premium/entitlement";
import { inMyChats, lockAsMember, ofItsChat, requireMember, type Actor } from "./access";
import { changeMembership, nextOwnRevision } from "./own-state";
import { chats, memberships } from "./tables";
import { transact, type Work } from "./transaction";

export function updatePreferences(
  context: Context,
  receipts: Receipts,
  actor: Actor,
  chatId: ChatId,
  { pinned, alerts, accepted, clearedSeq }: MembershipChange,
): Promise<void> {
  return transact(context, async (work) => {
    // Only a change of state can race with a send. A mute must not hold up a busy group.
    const mayChangeState = accepted || clearedSeq !== undefined;
    const { chat, membership } = await (mayChangeState ? lockAsMember : requireMember)(work.tx, actor, chatId);
    const change: PgUpdateSetSource<typeof memberships> = {};

    if (pinned !== undefined) change.pinnedAt = pinned ? (membership.pinnedAt ?? context.now()) : null;
    if (alerts) change.alerts = sql`coalesce(${memberships.alerts}, '{}') || ${JSON.stringify(alerts)}::jsonb`;
    if (clearedSeq !== undefined) {
      const upTo = Math.max(membership.clearedSeq, Math.min(clearedSeq, chat.lastSeq));
      change.clearedSeq = upTo;
      change.readSeq = sql`greatest(${memberships.readSeq}, ${upTo})`;
      // A deleted request is not an accepted one: the sender's next message has to ask again.
      if (membership.state === "request") {
        const remaining = await selectVisibleIn(work.tx, membership, gt(messages.seq, upTo)).limit(1);
        if (remaining.length === 0) Object.assign(change, { state: "dormant", pinnedAt: null });
      }
    }
    if (accepted && membership.state === "request") {
      change.state = "active";
      change.takenUp = true;
      work.afterCommit(() => receipts.release(actor, membership));
    }

    await changeMembership(work, chatId, actor.userId, change);
    // Without the chat's lock, a removal may have got in first. It locks the account too, so none can from here on.
    if (!mayChangeState) await requireMember(work.tx, actor, chatId);
    if (pinned && !membership.pinnedAt) await assertRoomForPin(work, actor, chatId);
  });
}

/** Counted while the account's row is locked, so two devices cannot both take the last place. */
async function assertRoomForPin({ tx, context }: Work, actor: Actor, chatId: ChatId): Promise<void> {
  const { pinnedChats } = await entitlement(tx, actor.userId, context.now());
  const [others] = await tx
    .select({ count: count() })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .where(and(inMyChats(actor), isNotNull(memberships.pinnedAt), ne(chats.id, chatId)));
  if ((others?.count ?? 0) >= pinnedChats) throw new Refusal("pin_limit", `You can pin up to ${pinnedChats} chats.`);
}

export function resetAlertOverrides(context: Context, { userId }: Actor): Promise<void> {
  return transact(context, async (work) => {
    const rev = await nextOwnRevision(work, userId);
    await work.tx
      .update(memberships)
      .set({ alerts: null, rev })
      .where(and(eq(memberships.userId, userId), isNotNull(memberships.alerts)));
  });
}
