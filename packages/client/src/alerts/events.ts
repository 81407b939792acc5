import type { Message, UserId } from "@messenger/contract";
import type { Chat } from "../state";
import type { EventRef, Ledger } from "./ledger";

/** Something that may deserve an alert, as the replica has it now. */
export interface ChatEvent extends EventRef {
  status: "unread" | "read" | "gone";
  /** Who did it. Null in a channel, and while the message is not cached. */
  actorId: UserId | null;
  message: Message | undefined;
  mentionsMe: boolean;
}

const messageAt = (chat: Chat, seq: number): Message | undefined =>
  chat.lastMessage?.seq === seq ? chat.lastMessage : chat.messages[seq];

/** A chat that holds a message from beyond its revision has a gap, and is about to be caught up. */
export const hasGap = (chat: Chat): boolean => (chat.lastMessage?.rev ?? 0) > chat.rev;

export function marksOf(chat: Chat, ledger: Ledger): Pick<Ledger, "seq" | "rev" | "joinedAt"> {
  return {
    seq: Math.max(ledger.seq, chat.lastMessage?.seq ?? 0, chat.unread.at(-1) ?? 0),
    rev: Math.max(ledger.rev, chat.rev),
    joinedAt: chat.membership.joinedAt,
  };
}

/** All that has happened in a chat since its ledger's marks, oldest first. */
export function findNews(chat: Chat, ledger: Ledger, myId: UserId, now: number): EventRef[] {
  const { joinedAt, addedBy } = chat.membership;
  const isNewFromOthers = ({ seq, senderId, createdAt }: Message) =>
    seq > ledger.seq && senderId !== myId && createdAt >= joinedAt;
  const news: EventRef[] = [];

  if (joinedAt !== ledger.joinedAt && addedBy !== null && addedBy !== myId) {
    news.push({ kind: "added", seq: 0, rev: 0, at: joinedAt });
  }

  const seqs = new Set([...chat.unreadMentions, ...chat.unread].filter((seq) => seq > ledger.seq));
  // The newest message counts even if it is read or blocked, so that its silence can be explained.
  const { lastMessage: last } = chat;
  if (last && last.kind !== "system" && last.deletedAt === undefined && isNewFromOthers(last)) seqs.add(last.seq);
  for (const seq of [...seqs].sort((a, b) => a - b)) {
    news.push({ kind: "message", seq, rev: 0, at: messageAt(chat, seq)?.createdAt ?? last?.createdAt ?? now });
  }

  if (chat.rev <= ledger.rev) return news;
  for (const message of Object.values(chat.messages)) {
    const { seq, lastReaction: reaction } = message;
    if (message.note?.type === "pinned" && isNewFromOthers(message)) {
      news.push({ kind: "pin", seq, rev: chat.info.infoRev, at: message.createdAt });
    } else if (reaction && message.senderId === myId && reaction.at >= joinedAt) {
      const { rev, at } = reaction;
      if (rev > ledger.rev && rev <= chat.rev) news.push({ kind: "reaction", seq, rev, at });
    }
  }
  return news;
}

/** Reactions have no read position. They count as seen once I have read something that was written after them. */
function hasReadSince(chat: Chat, time: number): boolean {
  let seq = chat.readSeq;
  while (messageAt(chat, seq)?.kind === "system") seq -= 1;
  return (messageAt(chat, seq)?.createdAt ?? 0) > time;
}

function isUnpinned(chat: Chat, { note }: Message, { rev }: EventRef): boolean {
  if (note?.type !== "pinned") return false;
  // The note can arrive ahead of the chat's details, so only newer details can undo it.
  return chat.info.pinnedSeq !== note.seq && chat.info.infoRev > rev;
}

/** After a crash the saved replica can be older than the ledger. What it does not know of yet still stands. */
function statusOf(chat: Chat, ref: EventRef, message: Message | undefined): ChatEvent["status"] {
  const { kind, seq } = ref;
  if (kind === "added") return hasReadSince(chat, ref.at) ? "read" : "unread";
  if (message?.deletedAt !== undefined || seq <= chat.membership.clearedSeq) return "gone";
  if (kind === "reaction") {
    if (ref.rev <= chat.rev && message?.lastReaction?.rev !== ref.rev) return "gone";
    return hasReadSince(chat, ref.at) ? "read" : "unread";
  }
  if (seq <= chat.readSeq) return "read";
  if (message) return isUnpinned(chat, message, ref) ? "gone" : "unread";
  return seq > chat.lastSeq || chat.unread.includes(seq) || chat.unreadMentions.includes(seq) ? "unread" : "gone";
}

function actorOf(chat: Chat, { kind }: EventRef, message: Message | undefined): UserId | null {
  if (kind === "added") return chat.membership.addedBy;
  return (kind === "reaction" ? message?.lastReaction?.userId : message?.senderId) ?? chat.peerId;
}

export function resolveEvent(chat: Chat, ref: EventRef, myId: UserId): ChatEvent {
  const { kind, seq, rev, at } = ref;
  const message = messageAt(chat, seq);
  return {
    kind,
    seq,
    rev,
    at,
    message,
    status: statusOf(chat, ref, message),
    actorId: actorOf(chat, ref, message),
    mentionsMe: kind === "message" && (message?.mentions?.includes(myId) ?? chat.unreadMentions.includes(seq)),
  };
}
