import { userIdSchema, viewAs } from "@messenger/contract";
import { and, eq, inArray, sql } from "drizzle-orm";
import { chats, memberships } from "../chats/tables";
import type { Context, Queryable } from "../core/context";
import { loadSubjects, presentProfile } from "../people/profiles";
import type { Topic } from "./access";
import { askGateAbout, type Pair } from "./gate";

/** Whether the subject has a private chat with the viewer, and has accepted it. */
async function alreadyTalking(db: Queryable, { subjectId, viewerId }: Pair): Promise<boolean> {
  const [low, high] = [subjectId, viewerId].sort();
  const found = await db
    .select({ id: chats.id })
    .from(chats)
    .innerJoin(memberships, and(eq(memberships.chatId, chats.id), eq(memberships.userId, subjectId)))
    .where(
      and(
        inArray(chats.type, ["private", "bot"]),
        sql`least(${chats.ownerId}, ${chats.peerId}) = ${low} and greatest(${chats.ownerId}, ${chats.peerId}) = ${high}`,
        eq(memberships.state, "active"),
      ),
    );
  return found.length > 0;
}

export function serveViewAs({ db, http }: Context): void {
  http.serve(viewAs, "read", async ({ viewer, query }) => {
    // A new id is on no list, which is what a stranger is.
    const pair = { subjectId: viewer.userId, viewerId: query.userId ?? userIdSchema.parse(crypto.randomUUID()) };
    const subjects = await loadSubjects(db, [pair.subjectId]);
    const access = (await askGateAbout(db, pair)).asKnownToSubject();
    const explain = (topic: Topic) => ({ allowed: access.may(topic), rule: access.rule(topic) });
    return {
      profile: presentProfile(pair.subjectId, subjects, access),
      topics: {
        lastSeen: explain("lastSeen"),
        avatar: explain("avatar"),
        bio: explain("bio"),
        receipts: explain("receipts"),
        delivered: explain("delivered"),
        typing: explain("typing"),
        groupInvites: explain("groupInvites"),
        forwardLink: explain("forwardLink"),
        search: explain("search"),
      },
      messages: access.explainMessage(await alreadyTalking(db, pair)),
    };
  });
}
