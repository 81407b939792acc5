import type { EndpointRequest, EndpointResponse, syncAccount } from "@messenger/contract";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { listSessions } from "../accounts/sessions";
import { chatIsVisible, GIVEN_ACTOR, itsChat, ownMemberships } from "../chats/access";
import { chats, memberships } from "../chats/tables";
import type { Context, Viewer } from "../core/context";
import { loadMe } from "../people/me";
import { relations, users } from "../people/tables";

const given = { ...GIVEN_ACTOR, since: sql.placeholder("since") };

/** Of a chat that I am no longer in, the counters would tell how busy it still is. */
const whileVisible = (counter: typeof chats.rev | typeof chats.infoRev) =>
  sql<number>`case when ${chatIsVisible} then ${counter} else 0 end`;

/** Every device asks this on every connection, so its queries are prepared. */
export function createAccountSync(context: Context) {
  const { db } = context;
  const revisionOf = db.select({ rev: users.rev }).from(users).where(eq(users.id, given.userId)).prepare("account_rev");
  const changedRelations = db
    .select({ userId: relations.otherId, isContact: relations.isContact, isBlocked: relations.isBlocked })
    .from(relations)
    .where(and(eq(relations.ownerId, given.userId), gt(relations.rev, given.since)))
    .prepare("changed_relations");
  const headsWhere = (condition: SQL) =>
    db
      .select({
        chatId: chats.id,
        rev: whileVisible(chats.rev),
        infoRev: whileVisible(chats.infoRev),
        membershipRev: memberships.rev,
        readSeq: memberships.readSeq,
        deliveredTick: memberships.deliveredTick,
        readTick: memberships.readTick,
      })
      .from(memberships)
      .crossJoinLateral(itsChat(db))
      .where(and(ownMemberships(given), condition));
  const heads = {
    all: headsWhere(chatIsVisible).prepare("all_heads"),
    changed: headsWhere(gt(memberships.rev, given.since)).prepare("changed_heads"),
  };

  return async (
    viewer: Viewer,
    { since, heads: scope }: EndpointRequest<typeof syncAccount>["query"],
  ): Promise<EndpointResponse<typeof syncAccount>> => {
    const values = { ...viewer, since };
    const now = context.now();
    // Read first: all that follows is then at least as new, and whatever is newer is simply sent again next time.
    const [account] = await revisionOf.execute(values);
    const accountRev = account?.rev ?? 0;
    const sessions = await listSessions(db, viewer);
    const signedInAt = sessions.find(({ current }) => current)?.createdAt ?? Infinity;
    return {
      epoch: context.epoch,
      now: now.getTime(),
      accountRev,
      me: await loadMe(db, viewer.userId, now),
      relations: since === accountRev ? [] : await changedRelations.execute(values),
      heads: await heads[scope].execute(values),
      newerSessions: sessions
        .filter(({ current, createdAt }) => !current && createdAt >= signedInAt)
        .map(({ id, deviceName, platform, createdAt }) => ({ id, deviceName, platform, createdAt })),
    };
  };
}
