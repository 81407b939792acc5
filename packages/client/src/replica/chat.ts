import type { ChatInfo, Message, UserId } from "@messenger/contract";
import type { Chat } from "../state";

/** One chat as the server has told it to this device. Every change up to `rev` has been applied. */
export interface ChatReplica extends Omit<Chat, "peerId" | "pending"> {
  /** Revisions that arrived early. While there are any, an event is missing. */
  ahead: readonly number[];
  /** Every change after this revision is still in `messages`, so an answer read at or after it can be merged. */
  completeSince: number;
  /** The server counted what is unread up to this message. Later ones are counted here. */
  countedSeq: number;
  /** A capped unread list lost an entry, so only the server knows which comes next. */
  needsRecount: boolean;
  /** What I deleted for myself. Events about those messages still arrive. */
  hidden: readonly number[];
  /** For messages whose last change did not state my reactions, the revision at which they were last stated. */
  myReactionsRev: Readonly<Record<number, number>>;
  /** The last delivery that this device reported. */
  reportedSeq: number;
}

/** Whose replica it is. */
export interface Viewer {
  userId: UserId;
  blocks(userId: UserId): boolean;
}

export const peerOf = ({ pair }: ChatInfo, me: UserId): UserId | null =>
  pair.find((userId) => userId !== me) ?? pair[0] ?? null;

export const isVisible = (chat: ChatReplica, { seq }: Pick<Message, "seq">): boolean =>
  seq > chat.membership.clearedSeq && !chat.hidden.includes(seq);

export const lacksSomething = (chat: ChatReplica): boolean => chat.ahead.length > 0 || chat.needsRecount;

export const lastActivity = (chat: Pick<Chat, "lastMessage" | "membership">): number =>
  Math.max(chat.lastMessage?.createdAt ?? 0, chat.membership.joinedAt);

export const bySeq = (messages: readonly Message[]): Record<number, Message> =>
  Object.fromEntries(messages.map((message) => [message.seq, message]));
