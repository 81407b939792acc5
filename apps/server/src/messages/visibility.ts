import { notFound, type MessageRef } from "@messenger/contract";
import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { inMyChats, ofItsChat, type Actor } from "../chats/access";
import { chats, memberships, type MembershipRow } from "../chats/tables";
import type { Queryable } from "../core/context";
import { relations } from "../people/tables";
import { hiddenMessages, messages, type MessageRow } from "./tables";

/** All but the search vector, which only the database reads. */
const { search: _search, ...columns } = getTableColumns(messages);
export const messageColumns = columns;
export type StoredMessage = Omit<MessageRow, "search">;

type Reader = Record<"chatId" | "userId" | "clearedSeq", SQLWrapper | string | number>;

const visibleTo = (reader: Reader): SQL => sql`${messages.chatId} = ${reader.chatId}
  and ${messages.seq} > ${reader.clearedSeq}
  and (${messages.withheld} is null or ${messages.senderId} = ${reader.userId})
  and not exists (
    select from ${hiddenMessages}
    where ${hiddenMessages.userId} = ${reader.userId}
      and ${hiddenMessages.chatId} = ${messages.chatId}
      and ${hiddenMessages.seq} = ${messages.seq})`;

/** A condition on `messages` and a row of `memberships`: that member may see that message, deleted or not. */
export const visibleToMember: SQL = visibleTo(memberships);

/** A condition on `messages`, `memberships` and `chats`: not a group post by someone whom that member blocks. */
export const notFoldedAway: SQL = sql`(${chats.type} <> 'group' or not exists (
  select from ${relations}
  where ${relations.ownerId} = ${memberships.userId} and ${relations.otherId} = ${messages.senderId}
    and ${relations.isBlocked}))`;

export const messageAt = ({ chatId, seq }: MessageRef) => and(eq(messages.chatId, chatId), eq(messages.seq, seq));

/** The messages of one chat that match `where` and that this member may see. */
export const selectVisibleIn = (db: Queryable, membership: MembershipRow, where?: SQL) =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(visibleTo(membership), where));

/** Undefined for a message that does not exist, and likewise for one that the actor may not see. */
export async function findVisibleMessage(db: Queryable, actor: Actor, ref: MessageRef) {
  const [message] = await db
    .select(messageColumns)
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .innerJoin(messages, visibleToMember)
    .where(and(inMyChats(actor), messageAt(ref)));
  return message;
}

export async function requireMessage(db: Queryable, actor: Actor, ref: MessageRef): Promise<StoredMessage> {
  const message = await findVisibleMessage(db, actor, ref);
  if (!message) throw notFound("Message");
  return message;
}
