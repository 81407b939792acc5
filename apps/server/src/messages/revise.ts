import { notFound } from "@messenger/contract";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { releaseAttachments } from "../attachments/release";
import { changeInfo } from "../chats/info";
import { chats, type ChatRow } from "../chats/tables";
import type { Work } from "../chats/transaction";
import type { Queryable } from "../core/context";
import { messages, reactions } from "./tables";
import { messageColumns, type StoredMessage } from "./visibility";

type Change = PgUpdateSetSource<typeof messages>;

/** Changes messages of a locked chat, each under a new revision of it. */
async function reviseAll(tx: Queryable, chat: ChatRow, seqs: number[], change: Change): Promise<StoredMessage[]> {
  await tx
    .update(chats)
    .set({ rev: chat.rev + seqs.length })
    .where(eq(chats.id, chat.id));
  const rev = sql`${chat.rev} + array_position(${sql.param(seqs)}::int[], ${messages.seq})`;
  return tx
    .update(messages)
    .set({ ...change, rev, revised: true })
    .where(and(eq(messages.chatId, chat.id), inArray(messages.seq, seqs)))
    .returning(messageColumns);
}

export async function revise(tx: Queryable, chat: ChatRow, seq: number, change: Change): Promise<StoredMessage> {
  const [revised] = await reviseAll(tx, chat, [seq], change);
  if (!revised) throw notFound("Message");
  return revised;
}

/** Leaves only a marker of each message: its text, file, reactions and pin all go. */
export async function erase(work: Work, chat: ChatRow, doomed: StoredMessage[]): Promise<StoredMessage[]> {
  const { tx, context } = work;
  const seqs = doomed.map(({ seq }) => seq);
  await tx.delete(reactions).where(and(eq(reactions.chatId, chat.id), inArray(reactions.seq, seqs)));
  if (chat.pinnedSeq && seqs.includes(chat.pinnedSeq)) await changeInfo(work, chat.id, { pinnedSeq: null });

  const files = doomed.flatMap(({ attachmentId }) => attachmentId ?? []);
  if (files.length > 0) work.afterCommit(() => releaseAttachments(context, files));
  return reviseAll(tx, chat, seqs, {
    deletedAt: context.now(),
    kind: "text",
    text: null,
    search: null,
    ciphertext: null,
    attachmentId: null,
    attachment: null,
    note: null,
    replyToSeq: null,
    forwardedFromId: null,
    mentions: null,
    editedAt: null,
    reactionSummary: null,
  });
}
