import { LIMITS, type Message } from "@messenger/contract";
import { reuse } from "../collections";
import { isVisible, type ChatReplica, type Viewer } from "./chat";
import { addRange } from "./ranges";

/** A REST answer always states my reactions. A live event leaves them out unless they changed. */
export type Source = "rest" | "live";

interface Version {
  message: Message;
  myReactionsRev: number;
}

function newest(held: Version, incoming: Version): Version {
  const later = incoming.message.rev >= held.message.rev ? incoming.message : held.message;
  const mine = incoming.myReactionsRev >= held.myReactionsRev ? incoming : held;
  const { myReactions: _, ...message } = later;
  // A broadcast in a channel names no author, not even to the author.
  const { senderId, clientId } = later.senderId === null && held.message.senderId !== null ? held.message : later;
  const myReactions = mine.message.myReactions?.length ? { myReactions: mine.message.myReactions } : {};
  return {
    message: reuse(held.message, { ...message, senderId, clientId, ...myReactions }),
    myReactionsRev: mine.myReactionsRev,
  };
}

function countsAsUnread(chat: ChatReplica, message: Message, viewer: Viewer): boolean {
  const { senderId } = message;
  if (message.seq <= chat.readSeq || message.kind === "system" || message.deletedAt !== undefined) return false;
  if (senderId === null) return true;
  return senderId !== viewer.userId && !(chat.info.type === "group" && viewer.blocks(senderId));
}

function setListed(list: readonly number[], seq: number, listed: boolean): readonly number[] {
  if (list.includes(seq) === listed) return list;
  if (!listed) return list.filter((other) => other !== seq);
  return [...list, seq].sort((a, b) => a - b).slice(-LIMITS.unreadCap);
}

const lostFromFull = (before: readonly number[], after: readonly number[]) =>
  before.length === LIMITS.unreadCap && after.length < before.length;

/** Brings the unread lists in line with one message. The order in which messages come makes no difference. */
export function recount(chat: ChatReplica, message: Message, viewer: Viewer): ChatReplica {
  const { seq } = message;
  const counts = countsAsUnread(chat, message, viewer);
  const unread = setListed(chat.unread, seq, counts && (seq > chat.countedSeq || chat.unread.includes(seq)));
  const mentionsMe = counts && Boolean(message.mentions?.includes(viewer.userId));
  const unreadMentions = setListed(chat.unreadMentions, seq, mentionsMe);
  if (unread === chat.unread && unreadMentions === chat.unreadMentions) return chat;
  const lostEntry = lostFromFull(chat.unread, unread) || lostFromFull(chat.unreadMentions, unreadMentions);
  return { ...chat, unread, unreadMentions, needsRecount: chat.needsRecount || lostEntry };
}

/**
 * Notes that messages up to `seq` exist. Any that have not come yet are newer than `rev`, so a catch-up brings them,
 * and the newest range can grow over them at once.
 */
export function reach(chat: ChatReplica, seq: number): ChatReplica {
  return seq > chat.lastSeq ? { ...chat, lastSeq: seq, ranges: addRange(chat.ranges, chat.lastSeq + 1, seq) } : chat;
}

/** Keeps the newest version of each message. Safe to repeat and to reorder. */
export function mergeMessages(
  chat: ChatReplica,
  incoming: readonly Message[],
  source: Source,
  viewer: Viewer,
): ChatReplica {
  const changed: Record<number, Message> = {};
  const myReactionsRev = { ...chat.myReactionsRev };
  let next = chat;

  for (const arrival of incoming) {
    const { seq, rev } = arrival;
    next = reach(next, seq);
    if (!isVisible(chat, arrival)) continue;

    const statesMine = source === "rest" || arrival.myReactions !== undefined || !arrival.reactions?.length;
    const version = { message: arrival, myReactionsRev: statesMine ? rev : 0 };
    const held = changed[seq] ?? chat.messages[seq];
    const known = held ? { message: held, myReactionsRev: myReactionsRev[seq] ?? held.rev } : version;
    const merged = held || arrival.myReactions ? newest(known, version) : version;
    const { message } = merged;
    if (merged.myReactionsRev < message.rev) myReactionsRev[seq] = merged.myReactionsRev;
    else delete myReactionsRev[seq];
    if (message === held) continue;

    changed[seq] = message;
    next = recount(next, message, viewer);
    if (seq >= (next.lastMessage?.seq ?? 0)) next = { ...next, lastMessage: message };
  }

  const messages = Object.keys(changed).length > 0 ? { ...chat.messages, ...changed } : chat.messages;
  return { ...next, messages, myReactionsRev };
}
