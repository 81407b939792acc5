import type { ChatCatchUp, ChatInfo, Message, MessagePage, Ticks } from "@messenger/contract";
import { reuse, reuseList } from "../collections";
import { bySeq, isVisible, type ChatReplica, type Viewer } from "./chat";
import { mergeMessages, reach, recount } from "./merge-messages";
import { addRange } from "./ranges";

/** All that the server can say about a chat. */
export type ChatUpdate =
  | { type: "catchUp"; snapshot: ChatCatchUp }
  | { type: "page"; page: MessagePage }
  | { type: "event"; message: Message }
  | { type: "info"; info: ChatInfo }
  | { type: "ticks"; ticks: Ticks }
  | { type: "read"; seq: number }
  | { type: "reported"; seq: number };

/** What a first catch-up is applied to. */
export function blankChat({ info, membership, ticks }: ChatCatchUp): ChatReplica {
  const positions = { rev: 0, completeSince: 0, lastSeq: 0, readSeq: 0, countedSeq: 0, reportedSeq: 0 };
  const lists = { unread: [], unreadMentions: [], ranges: [], ahead: [], hidden: [] };
  const held = { lastMessage: null, messages: {}, myReactionsRev: {}, needsRecount: false };
  return { info, membership, ticks, ...positions, ...lists, ...held };
}

/** The one way into a chat's replica. Updates may repeat and may come in any order. */
export function applyUpdate(chat: ChatReplica, update: ChatUpdate, viewer: Viewer): ChatReplica {
  switch (update.type) {
    case "catchUp":
      return applyCatchUp(chat, update.snapshot, viewer);
    case "page":
      return applyPage(chat, update.page, viewer);
    case "event":
      return applyEvent(chat, update.message, viewer);
    case "info":
      return update.info.infoRev > chat.info.infoRev ? { ...chat, info: update.info } : chat;
    case "ticks":
      return { ...chat, ticks: laterTicks(chat.ticks, update.ticks) };
    case "read":
      return update.seq > chat.readSeq ? { ...chat, ...readUpTo(chat, update.seq) } : chat;
    case "reported":
      return update.seq > chat.reportedSeq ? { ...chat, reportedSeq: update.seq } : chat;
  }
}

/** An answer this old could bring back something whose later change the device no longer holds. */
export const isOutdated = (chat: ChatReplica, answer: { rev: number }): boolean => answer.rev < chat.completeSince;

type ReadState = Pick<ChatReplica, "readSeq" | "unread" | "unreadMentions">;

export function readUpTo(state: ReadState, seq: number): ReadState {
  const readSeq = Math.max(state.readSeq, seq);
  const stillUnread = (list: readonly number[]) =>
    reuseList(
      list,
      list.filter((unread) => unread > readSeq),
    );
  return { readSeq, unread: stillUnread(state.unread), unreadMentions: stillUnread(state.unreadMentions) };
}

function laterTicks(held: Ticks, incoming: Ticks): Ticks {
  return reuse(held, {
    deliveredSeq: Math.max(held.deliveredSeq, incoming.deliveredSeq),
    readSeq: Math.max(held.readSeq, incoming.readSeq),
    skipped: incoming.deliveredSeq >= held.deliveredSeq ? incoming.skipped : held.skipped,
  });
}

/** Moves `rev` over every revision that follows without a gap. */
function advance(chat: ChatReplica, from: number, seen: readonly number[]): ChatReplica {
  let rev = from;
  while (seen.includes(rev + 1)) rev++;
  return { ...chat, rev, ahead: seen.filter((other) => other > rev) };
}

function applyEvent(chat: ChatReplica, message: Message, viewer: Viewer): ChatReplica {
  if (message.rev <= chat.rev && !chat.messages[message.seq]) return chat;
  return advance(mergeMessages(chat, [message], "live", viewer), chat.rev, [...chat.ahead, message.rev]);
}

function applyPage(chat: ChatReplica, page: MessagePage, viewer: Viewer): ChatReplica {
  if (isOutdated(chat, page)) return chat;
  const merged = mergeMessages(chat, [...page.messages, ...page.quoted], "rest", viewer);
  return { ...merged, ranges: addRange(merged.ranges, page.fromSeq, Math.min(page.toSeq, merged.lastSeq)) };
}

/** For a device too far behind to be told each change. Only what is at least as new as the snapshot can stay. */
function dropHistory(chat: ChatReplica, snapshot: ChatCatchUp): ChatReplica {
  const lastSeq = Math.max(chat.lastSeq, snapshot.lastSeq);
  return {
    ...chat,
    lastSeq,
    completeSince: snapshot.rev,
    messages: bySeq(Object.values(chat.messages).filter(({ rev }) => rev > snapshot.rev)),
    ranges: addRange([], snapshot.lastMessage?.seq ?? 1, lastSeq),
  };
}

function applyMembership(chat: ChatReplica, { membership, hidden }: ChatCatchUp): ChatReplica {
  if (membership.rev < chat.membership.rev) return chat;
  const next = {
    ...chat,
    membership: reuse(chat.membership, membership),
    hidden: [...new Set([...chat.hidden, ...hidden])].filter((seq) => seq > membership.clearedSeq),
    ranges: addRange(chat.ranges, 1, membership.clearedSeq),
  };
  if (hidden.length === 0 && membership.clearedSeq === chat.membership.clearedSeq) return next;
  return { ...next, messages: bySeq(Object.values(chat.messages).filter((message) => isVisible(next, message))) };
}

function applyCatchUp(held: ChatReplica, snapshot: ChatCatchUp, viewer: Viewer): ChatReplica {
  if (isOutdated(held, snapshot)) return held;
  const { changes, lastMessage } = snapshot;
  let chat = changes ? reach(held, snapshot.lastSeq) : dropHistory(held, snapshot);
  chat = applyMembership(chat, snapshot);
  chat = mergeMessages(chat, [...(changes ?? []), ...(lastMessage ? [lastMessage] : [])], "rest", viewer);

  const messages = Object.values(chat.messages);
  const { unread, unreadMentions, readSeq } = readUpTo(snapshot, held.readSeq);
  chat = {
    ...chat,
    info: snapshot.info.infoRev >= held.info.infoRev ? reuse(held.info, snapshot.info) : held.info,
    ticks: laterTicks(held.ticks, snapshot.ticks),
    lastMessage: messages.at(-1) ?? null,
    readSeq,
    unread,
    unreadMentions,
    countedSeq: snapshot.lastSeq,
    needsRecount: false,
  };
  // Events that overtook the snapshot are counted on top of it.
  for (const message of messages) if (message.rev > snapshot.rev) chat = recount(chat, message, viewer);
  return advance(chat, Math.max(held.rev, snapshot.rev), held.ahead);
}
