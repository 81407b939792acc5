import {
  canSeeMembers,
  cleanUsername,
  isAdmin,
  isDirect,
  LIMITS,
  Refusal,
  userIdSchema,
  type ChatId,
  type EndpointRequest,
  type listMembers,
  type UserId,
} from "@messenger/contract";
import { and, desc, eq, exists, gt, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { asAdmin, inMyChats, ofItsChat, requireMember, type Actor } from "../chats/access";
import { chats, memberships } from "../chats/tables";
import type { Context, Queryable } from "../core/context";
import { buildProfiles } from "../people/profiles";
import { users } from "../people/tables";
import { askGateAbout } from "../privacy/gate";

type Query = EndpointRequest<typeof listMembers>["query"];

/** Written as in the partial index that serves it. */
const holdsOffice = sql`${memberships.role} in ('owner', 'admin')`;

/** A cursor names the section that the last page ended in, and its last member. */
function parseCursor(cursor: string | undefined): { inAdmins: boolean; after?: UserId } {
  if (cursor === undefined) return { inAdmins: true };
  const [section, id] = cursor.split(":");
  const after = userIdSchema.safeParse(id);
  if (!after.success) throw new Refusal("invalid_input", "after: Use the `next` value of the previous page.");
  return { inAdmins: section === "admin", after: after.data };
}

function usernameBegins(db: Queryable, typed: string): SQL {
  const pattern = `${cleanUsername(typed).replace(/[\\%_]/g, "\\$&")}%`;
  return exists(
    db
      .select()
      .from(users)
      .where(and(eq(users.id, memberships.userId), sql`${users.username} collate "C" like ${pattern}`)),
  );
}

export async function readMembers(context: Context, actor: Actor, chatId: ChatId, query: Query) {
  const { db } = context;
  const { state = "active", q } = query;
  const member = await requireMember(db, actor, chatId);
  if (isDirect(member.chat.type)) throw new Refusal("invalid_input", "Only groups and channels list their members.");
  if (state === "removed") asAdmin(member);
  if (!canSeeMembers(member.standing)) throw new Refusal("forbidden", "Only admins see who subscribes to a channel.");

  const section = (which: SQL, after: UserId | undefined, limit: number) =>
    db
      .select({ userId: memberships.userId, role: memberships.role })
      .from(memberships)
      .where(
        and(
          eq(memberships.chatId, chatId),
          eq(memberships.state, state),
          which,
          after && gt(memberships.userId, after),
          q ? usernameBegins(db, q) : undefined,
        ),
      )
      .orderBy(memberships.userId)
      .limit(limit);

  const { inAdmins, after } = parseCursor(query.after);
  const wanted = LIMITS.memberPage + 1;
  const rows = inAdmins ? await section(holdsOffice, after, wanted) : [];
  if (rows.length < wanted) {
    rows.push(...(await section(not(holdsOffice), inAdmins ? undefined : after, wanted - rows.length)));
  }

  const page = rows.slice(0, LIMITS.memberPage);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  const profiles = await buildProfiles(
    context,
    actor.userId,
    page.map(({ userId }) => userId),
  );
  const profileOf = new Map(profiles.map((profile) => [profile.id, profile]));
  return {
    members: page.flatMap(({ userId, role }) => {
      const profile = profileOf.get(userId);
      // A match on a username that is hidden from the viewer would let them spell it out.
      return profile && (!q || profile.username) ? { profile, role } : [];
    }),
    next: last ? `${isAdmin(last.role) ? "admin" : "member"}:${last.userId}` : null,
  };
}

/** Channels are left out, since their subscribers do not know of each other. */
export async function readCommonGroups(db: Queryable, actor: Actor, otherId: UserId): Promise<ChatId[]> {
  if ((await askGateAbout(db, { subjectId: otherId, viewerId: actor.userId })).gone) return [];
  const theirs = alias(memberships, "theirs");
  const rows = await db
    .select({ id: chats.id })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .innerJoin(theirs, and(eq(theirs.chatId, chats.id), eq(theirs.userId, otherId), eq(theirs.state, "active")))
    .where(and(inMyChats(actor), eq(chats.type, "group")))
    .orderBy(desc(chats.lastMessageAt))
    .limit(LIMITS.memberPage);
  return rows.map(({ id }) => id);
}
