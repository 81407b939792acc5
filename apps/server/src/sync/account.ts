import type { EndpointRequest, EndpointResponse, syncAccount } from "@messenger/contract";
import { and, eq, gt, sql } from "drizzle-orm";
import { listSessions } from "../accounts/sessions";
import { chatIsVisible, inMyChats, ofItsChat, ownMemberships } from "../chats/access";
import { chats, memberships } from "../chats/tables";
import { inSnapshot } from "../chats/transaction";
import type { Context, Viewer } from "../core/context";
import { loadMe } from "../people/me";
import { relations, users } from "../people/tables";

export function readAccountChanges(
  context: Context,
  viewer: Viewer,
  { since, heads: scope }: EndpointRequest<typeof syncAccount>["query"],
): Promise<EndpointResponse<typeof syncAccount>> {
  return inSnapshot(context, async (tx) => {
    const now = context.now();
    const [account] = await tx.select({ rev: users.rev }).from(users).where(eq(users.id, viewer.userId));
    const accountRev = account?.rev ?? 0;

    const changedRelations =
      since === accountRev
        ? []
        : await tx
            .select({ userId: relations.otherId, isContact: relations.isContact, isBlocked: relations.isBlocked })
            .from(relations)
            .where(and(eq(relations.ownerId, viewer.userId), gt(relations.rev, since)));

    const heads = await tx
      .select({
        isVisible: sql<boolean>`${chatIsVisible}`,
        chatId: chats.id,
        rev: chats.rev,
        infoRev: chats.infoRev,
        membershipRev: memberships.rev,
        readSeq: memberships.readSeq,
        deliveredTick: memberships.deliveredTick,
        readTick: memberships.readTick,
      })
      .from(memberships)
      .innerJoin(chats, ofItsChat)
      .where(scope === "all" ? inMyChats(viewer) : and(ownMemberships(viewer), gt(memberships.rev, since)));

    const sessions = await listSessions(tx, viewer);
    const signedInAt = sessions.find(({ current }) => current)?.createdAt ?? Infinity;
    return {
      epoch: context.epoch,
      now: now.getTime(),
      accountRev,
      me: await loadMe(tx, viewer.userId, now),
      relations: changedRelations,
      // Of a chat that I am no longer in, the counters would tell how busy it still is.
      heads: heads.map(({ isVisible, ...head }) => (isVisible ? head : { ...head, rev: 0, infoRev: 0 })),
      newerSessions: sessions
        .filter(({ current, createdAt }) => !current && createdAt >= signedInAt)
        .map(({ id, deviceName, platform, createdAt }) => ({ id, deviceName, platform, createdAt })),
    };
  });
}
