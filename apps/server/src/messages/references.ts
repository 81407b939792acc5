import { findMentions, LIMITS, Refusal, type ChatId, type UserId } from "@messenger/contract";
import { and, eq, inArray } from "drizzle-orm";
import { requireMember, type Actor } from "../chats/access";
import { memberships } from "../chats/tables";
import type { Queryable } from "../core/context";
import { users } from "../people/tables";
import { messageAt } from "./visibility";
import { messages } from "./tables";

interface Content {
  chatId: ChatId;
  text?: string | null;
  replyToSeq?: number | null;
}

/** Whether `resolveMentions` has anything to look up. */
export const refersToAnyone = ({ text, replyToSeq }: Content): boolean =>
  typeof replyToSeq === "number" || Boolean(text?.includes("@"));

/** The members that a message names or replies to. Refuses a reply to a message that is not there. */
export async function resolveMentions(db: Queryable, author: Actor, { chatId, text, replyToSeq }: Content) {
  const { chat } = await requireMember(db, author, chatId);
  const mentioned = new Set<UserId>();

  if (typeof replyToSeq === "number") {
    // A reply that waited offline still goes, even if its target has since been deleted or hidden.
    const [target] = await db
      .select({ senderId: messages.senderId, kind: messages.kind, withheld: messages.withheld })
      .from(messages)
      .where(messageAt({ chatId, seq: replyToSeq }));
    if (!target || target.kind === "system" || (target.withheld && target.senderId !== author.userId)) {
      throw new Refusal("invalid_input", "The message that you are replying to is not in this chat.");
    }
    mentioned.add(target.senderId);
  }
  // Every subscriber gets the list, and must not learn from it who else subscribes or who wrote a post.
  if (chat.type === "channel") return undefined;

  const usernames = [...new Set(findMentions(text ?? "").map(({ username }) => username))];
  if (usernames.length > 0) {
    const named = await db
      .select({ id: users.id })
      .from(users)
      .innerJoin(memberships, and(eq(memberships.chatId, chatId), eq(memberships.userId, users.id)))
      .where(
        and(
          inArray(users.username, usernames.slice(0, LIMITS.mentionsPerMessage)),
          chat.type === "group" ? eq(memberships.state, "active") : undefined,
        ),
      );
    for (const { id } of named) mentioned.add(id);
  }
  mentioned.delete(author.userId);
  return mentioned.size > 0 ? [...mentioned] : undefined;
}
