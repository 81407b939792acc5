import type { ChatId } from "@messenger/contract";
import type { Clock } from "../platform";
import type { ChatReplica } from "../replica/chat";
import type { Replica } from "../replica/replica";
import { Alarm } from "../timing";
import type { Link } from "../transport/link";

/** One receipt covers all that came meanwhile. A group has many devices reporting, so each does it less often. */
const GATHER_MS = { direct: 50, group: 1000 };

function unreportedSeq(chat: ChatReplica | undefined): number | null {
  if (!chat || chat.info.type === "channel" || chat.membership.isRequest || chat.ahead.length > 0) return null;
  const seq = chat.unread.at(-1) ?? 0;
  return seq > chat.reportedSeq ? seq : null;
}

/** Tells the server what has reached this device. Returns a way to check every chat, for after a catch-up. */
export function reportDeliveries(link: Link, replica: Replica, clock: Clock, isCaughtUp: () => boolean): () => void {
  function gatherer(delayMs: number) {
    const due = new Set<ChatId>();
    const alarm = new Alarm(clock, () => {
      const chatIds = [...due];
      due.clear();
      void report(chatIds);
    });
    return (chatId: ChatId) => {
      due.add(chatId);
      alarm.set(delayMs);
    };
  }

  async function report(chatIds: ChatId[]): Promise<void> {
    for (const chatId of chatIds) {
      const seq = unreportedSeq(replica.chats.get(chatId));
      if (seq === null || !isCaughtUp()) continue;
      await link.request("message:delivered", { chatId, seq }).then(
        () => replica.apply(chatId, { type: "reported", seq }),
        // The next comparison finds it still unreported.
        () => {},
      );
    }
  }

  const gather = { direct: gatherer(GATHER_MS.direct), group: gatherer(GATHER_MS.group) };
  function check(chatId: ChatId): void {
    const chat = replica.chats.get(chatId);
    if (unreportedSeq(chat) !== null) gather[chat?.info.type === "group" ? "group" : "direct"](chatId);
  }

  replica.chatChanges.add(check);
  return () => {
    for (const chatId of replica.chats.keys()) check(chatId);
  };
}
