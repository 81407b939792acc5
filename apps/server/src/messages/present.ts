import { attachmentPath, type ChatId, type ChatType, type Message, type UserId } from "@messenger/contract";
import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { reactions } from "./tables";
import type { StoredMessage } from "./visibility";

type Essentials = "id" | "chatId" | "seq" | "rev" | "senderId" | "clientId" | "kind" | "createdAt";
export type PresentableMessage = Pick<StoredMessage, Essentials> & Partial<StoredMessage>;

/** A message as it leaves the server. Without `viewerId`, it holds only what every member may see. */
export function presentMessage(row: PresentableMessage, chatType: ChatType, viewerId?: UserId): Message {
  const message: Message = {
    id: row.id,
    chatId: row.chatId,
    seq: row.seq,
    rev: row.rev,
    senderId: chatType === "channel" && viewerId !== row.senderId ? null : row.senderId,
    clientId: row.clientId,
    kind: row.kind,
    text: row.text ?? null,
    createdAt: row.createdAt.getTime(),
  };
  if (row.ciphertext) message.ciphertext = row.ciphertext;
  if (row.attachment) {
    const { hasThumbnail, ...facts } = row.attachment;
    const thumbUrl = hasThumbnail ? attachmentPath(row, "thumbnail") : null;
    message.attachment = { ...facts, url: attachmentPath(row, "file"), thumbUrl };
  }
  if (row.note) message.note = row.note;
  if (row.replyToSeq) message.replyToSeq = row.replyToSeq;
  if (row.forwardedFromId) message.forwarded = true;
  if (row.mentions) message.mentions = row.mentions;
  if (row.silent) message.silent = true;
  if (row.editedAt) message.editedAt = row.editedAt.getTime();
  if (row.deletedAt) message.deletedAt = row.deletedAt.getTime();
  return Object.assign(message, row.reactionSummary);
}

/** Reads the viewer's own reactions to these messages in one query, and returns a function that presents any of them. */
export async function presenterFor(db: Queryable, viewerId: UserId, rows: StoredMessage[]) {
  const key = (ref: { chatId: ChatId; seq: number }) => `${ref.chatId}:${ref.seq}`;
  const reactedTo = rows.filter((row) => row.reactionSummary?.reactions);
  const refs = sql`select * from unnest(
    ${sql.param(reactedTo.map((row) => row.chatId))}::uuid[], ${sql.param(reactedTo.map((row) => row.seq))}::int[])`;
  const own =
    reactedTo.length === 0
      ? []
      : await db
          .select()
          .from(reactions)
          .where(and(eq(reactions.userId, viewerId), sql`(${reactions.chatId}, ${reactions.seq}) in (${refs})`));
  const emojisByMessage = new Map(own.map((reaction) => [key(reaction), reaction.emojis]));

  return (row: StoredMessage, chatType: ChatType): Message => {
    const message = presentMessage(row, chatType, viewerId);
    const myReactions = emojisByMessage.get(key(row));
    return myReactions ? { ...message, myReactions } : message;
  };
}

export async function presentTo(db: Queryable, viewerId: UserId, row: StoredMessage, chatType: ChatType) {
  return (await presenterFor(db, viewerId, [row]))(row, chatType);
}
