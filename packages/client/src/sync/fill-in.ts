import type { ChatId } from "@messenger/contract";
import { inBatches } from "../collections";
import { lastActivity, type ChatReplica } from "../replica/chat";
import type { Replica } from "../replica/replica";
import { ignore } from "../timing";
import type { Pages } from "./pages";

const TOP_CHATS = 20;
const UNREAD_CHATS = 100;
const PAGES_AT_ONCE = 6;

const pinnedThenRecent = (a: ChatReplica, b: ChatReplica) =>
  (b.membership.pinnedAt ?? 0) - (a.membership.pinnedAt ?? 0) || lastActivity(b) - lastActivity(a);

/** Fetches the newest page of chats with unread messages, for their alerts, and of the top chats, to open offline. */
export async function fillIn(chatIds: readonly ChatId[], replica: Replica, pages: Pages): Promise<void> {
  const lacking = chatIds
    .flatMap((chatId) => replica.chats.get(chatId) ?? [])
    .filter(({ ranges, lastSeq }) => lastSeq > 0 && ranges.at(-1)?.[0] !== 1)
    .sort(pinnedThenRecent);
  const unread = lacking.filter((chat) => chat.unread.length > 0).slice(0, UNREAD_CHATS);
  const wanted = new Set([...unread, ...lacking.slice(0, TOP_CHATS)]);
  for (const chats of inBatches([...wanted], PAGES_AT_ONCE)) {
    await Promise.all(chats.map(({ info }) => pages.loadPage(info.id).catch(ignore)));
  }
}
