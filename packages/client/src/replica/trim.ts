import { bySeq, type ChatReplica } from "./chat";
import { rangesFrom } from "./ranges";

/** Keeps the newest `count` messages, those that they quote, and the pinned one. */
export function trimHistory(chat: ChatReplica, count: number): ChatReplica {
  const all = Object.values(chat.messages);
  const newest = all.slice(-count);
  const [oldest] = newest;
  if (!oldest || all.length <= count) return chat;

  const referred = [chat.info.pinnedSeq, ...newest.map(({ replyToSeq }) => replyToSeq)];
  const messages = bySeq([...referred.flatMap((seq) => (seq && chat.messages[seq]) || []), ...newest]);
  const newestDropped = all.reduce((rev, message) => (messages[message.seq] ? rev : Math.max(rev, message.rev)), 0);
  return {
    ...chat,
    messages,
    ranges: rangesFrom(chat.ranges, oldest.seq),
    completeSince: Math.max(chat.completeSince, newestDropped),
    myReactionsRev: Object.fromEntries(Object.entries(chat.myReactionsRev).filter(([seq]) => seq in messages)),
  };
}
