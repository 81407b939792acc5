import { queryMatcher, type ChatId, type Message } from "@messenger/contract";
import { chatTitle } from "../selectors";
import type { AccountState } from "../state";

const newestFirst = (a: Message, b: Message) => b.createdAt - a.createdAt || b.seq - a.seq;

/** My chats whose title, or whose other side's username, matches. In the order of the chat list. */
export function searchChats({ chatOrder, requestOrder, chats, profiles }: AccountState, query: string): ChatId[] {
  const matches = queryMatcher(query);
  return [...chatOrder, ...requestOrder].filter((chatId) => {
    const chat = chats[chatId];
    const username = chat?.peerId && profiles[chat.peerId]?.username;
    return chat && matches(`${chatTitle(chat, profiles)} ${username ?? ""}`);
  });
}

/** Messages that this device holds: those of secret chats, which the server cannot search, or all when offline. */
export function searchDevice(
  { chats, relations }: Pick<AccountState, "chats" | "relations">,
  query: string,
  scope: "secret" | "all",
): Message[] {
  const matches = queryMatcher(query);
  return Object.values(chats)
    .filter((chat) => scope === "all" || chat.info.type === "secret")
    .flatMap((chat) =>
      Object.values({ ...chat.messages, ...(chat.lastMessage && { [chat.lastMessage.seq]: chat.lastMessage }) }),
    )
    .filter(({ kind, text }) => kind !== "system" && text !== null && matches(text))
    .filter(
      ({ chatId, senderId }) => !(chats[chatId]?.info.type === "group" && senderId && relations[senderId]?.isBlocked),
    )
    .sort(newestFirst);
}

/** While the server has more pages, the device's older hits wait for theirs, so that rows are only added at the end. */
export function mergeHits(fromServer: Message[], fromDevice: Message[], serverHasMore: boolean): Message[] {
  const oldest = serverHasMore ? (fromServer.at(-1)?.createdAt ?? Infinity) : 0;
  return [...fromServer, ...fromDevice.filter(({ createdAt }) => createdAt >= oldest)].sort(newestFirst);
}
