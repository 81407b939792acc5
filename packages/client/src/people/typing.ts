import type { ChatId, UserId } from "@messenger/contract";
import { withKey } from "../collections";
import type { Clock } from "../platform";
import { ignore } from "../timing";
import type { Link } from "../transport/link";
import type { View } from "../view/view";
import type { Profiles } from "./profiles";

const REPEAT_MS = 4000;
const SHOWN_MS = 6000;

/** Shows who is typing, and returns the way to tell others that I am. */
export function followTyping(link: Link, view: View, profiles: Profiles, clock: Clock): (chatId: ChatId) => void {
  const expiries = new Map<string, () => void>();
  const recentlyTold = new Set<ChatId>();

  function setTyping(chatId: ChatId, userId: UserId, isTyping: boolean): void {
    const key = `${chatId} ${userId}`;
    const wasTyping = expiries.has(key);
    const expire = () => setTyping(chatId, userId, false);
    expiries.get(key)?.();
    if (isTyping) expiries.set(key, clock.after(SHOWN_MS, expire));
    else expiries.delete(key);
    if (isTyping === wasTyping) return;

    const { typing } = view.state;
    const others = (typing[chatId] ?? []).filter((other) => other !== userId);
    const people = isTyping ? [...others, userId] : others;
    view.set({ typing: withKey(typing, chatId, people.length > 0 ? people : undefined) });
  }

  link.on("typing", ({ chatId, userId }) => {
    const { me, relations, chats } = view.state;
    if (userId === me.id || relations[userId]?.isBlocked || !chats[chatId]) return;
    void profiles.load([userId]);
    setTyping(chatId, userId, true);
  });
  link.on("message:new", ({ chatId, senderId }) => senderId && setTyping(chatId, senderId, false));

  return (chatId) => {
    if (recentlyTold.has(chatId) || view.state.chats[chatId]?.info.type === "channel") return;
    recentlyTold.add(chatId);
    clock.after(REPEAT_MS, () => recentlyTold.delete(chatId));
    link.request("typing", { chatId }).catch(ignore);
  };
}
