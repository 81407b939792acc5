import type { Membership, MembershipChange, Message } from "@messenger/contract";
import { reuse, reuseList } from "../collections";
import { isPost, type Entry, type Post, type Target } from "../outbox/entry";
import { shownFile } from "../outbox/waiting-files";
import { bySeq } from "../replica/chat";
import { addRange } from "../replica/ranges";
import { readUpTo } from "../replica/update";
import type { Chat, PendingMessage } from "../state";

const pendingByEntry = new WeakMap<Post, PendingMessage>();

function pendingMessage(entry: Post): PendingMessage {
  const { id: clientId, chatId, createdAt, operation, failure } = entry;
  const pending = pendingByEntry.get(entry) ?? {
    clientId,
    chatId,
    createdAt,
    text: operation.text,
    ...(operation.type === "send"
      ? { file: shownFile(operation), replyToSeq: operation.replyTo?.seq }
      : { forwarded: true }),
    status: failure ? "failed" : "sending",
    error: failure,
  };
  pendingByEntry.set(entry, pending);
  return pending;
}

function withMyReactions(message: Message, emojis: string[]): Message {
  const counts = new Map(message.reactions?.map(({ emoji, count }) => [emoji, count]));
  for (const emoji of message.myReactions ?? []) counts.set(emoji, (counts.get(emoji) ?? 0) - 1);
  for (const emoji of emojis) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  const reactions = [...counts].flatMap(([emoji, count]) => (count > 0 ? [{ emoji, count }] : []));
  return { ...message, reactions, myReactions: emojis };
}

function tombstone({ id, chatId, seq, rev, senderId, clientId, kind, createdAt }: Message, deletedAt: number): Message {
  return { id, chatId, seq, rev, senderId, clientId, kind, createdAt, text: null, deletedAt };
}

function changeMembership(membership: Membership, change: MembershipChange, at: number): Membership {
  const { pinned = membership.pinnedAt !== null } = change;
  return {
    ...membership,
    pinnedAt: pinned ? (membership.pinnedAt ?? at) : null,
    alerts: { ...membership.alerts, ...change.alerts },
    isRequest: membership.isRequest && !change.accepted,
    clearedSeq: Math.max(membership.clearedSeq, change.clearedSeq ?? 0),
  };
}

function withoutUnread(chat: Chat, isGone: (seq: number) => boolean): Chat {
  const keep = (list: readonly number[]) => list.filter((seq) => !isGone(seq));
  return { ...chat, unread: keep(chat.unread), unreadMentions: keep(chat.unreadMentions) };
}

function withoutMessages(chat: Chat, isGone: (seq: number) => boolean): Chat {
  const kept = Object.values(chat.messages).filter(({ seq }) => !isGone(seq));
  return { ...withoutUnread(chat, isGone), messages: bySeq(kept), lastMessage: kept.at(-1) ?? null };
}

function applyEntry(chat: Chat, { operation, createdAt }: Entry, before: Chat | undefined): Chat {
  function rewrite({ seq, id }: Target, change: (message: Message) => Message): Chat {
    const held = chat.messages[seq];
    if (!held || held.id !== id || held.deletedAt !== undefined) return chat;
    const message = reuse(before?.messages[seq], change(held));
    const lastMessage = chat.lastMessage?.seq === seq ? message : chat.lastMessage;
    return { ...chat, messages: { ...chat.messages, [seq]: message }, lastMessage };
  }

  switch (operation.type) {
    case "edit":
      return rewrite(operation.target, (message) => ({ ...message, text: operation.text, editedAt: createdAt }));
    case "react":
      return rewrite(operation.target, (message) => withMyReactions(message, operation.emojis));
    case "remove": {
      const isTarget = (seq: number) => seq === operation.target.seq;
      if (operation.scope === "me") return withoutMessages(chat, isTarget);
      const deleted = rewrite(operation.target, (message) => tombstone(message, createdAt));
      return withoutUnread(deleted, isTarget);
    }
    case "read":
      return { ...chat, ...readUpTo(chat, operation.seq) };
    case "membership": {
      const membership = changeMembership(chat.membership, operation.change, createdAt);
      const { clearedSeq } = membership;
      if (clearedSeq === chat.membership.clearedSeq) return { ...chat, membership };
      const ranges = addRange(chat.ranges, 1, clearedSeq);
      return withoutMessages({ ...chat, membership, ranges }, (seq) => seq <= clearedSeq);
    }
    default:
      // Writing in a request accepts it.
      return chat.membership.isRequest ? { ...chat, membership: { ...chat.membership, isRequest: false } } : chat;
  }
}

/** A chat as it will be once the server has taken what waits. Parts that are as in `before` keep their identity. */
export function layOver(confirmed: Chat, entries: readonly Entry[], before: Chat | undefined): Chat {
  const chat = entries.reduce((result, entry) => applyEntry(result, entry, before), confirmed);
  return {
    ...chat,
    membership: reuse(before?.membership, chat.membership),
    unread: reuseList(before?.unread, chat.unread),
    unreadMentions: reuseList(before?.unreadMentions, chat.unreadMentions),
    pending: reuseList(before?.pending, entries.filter(isPost).map(pendingMessage)),
  };
}
