import type { AlertLevel, ChatType, NotificationSettings, Preview } from "@messenger/contract";
import type { AccountState, Chat } from "../state";

/** The three kinds of chat that have a default level, named as in the settings. */
export type ChatKind = "privateChats" | "groups" | "channels";

export const kindOf = (type: ChatType): ChatKind =>
  type === "group" ? "groups" : type === "channel" ? "channels" : "privateChats";

/** When a chat's timed mute ends, if one is running. */
export function mutedUntil(chat: Chat, now: number): number | null {
  const until = chat.membership.alerts.mutedUntil;
  return until !== null && until > now ? until : null;
}

/** A timed mute comes first, then the chat's own level, then the default for its kind. */
export function levelOf(chat: Chat, settings: NotificationSettings, now: number): AlertLevel {
  if (mutedUntil(chat, now) !== null) return "muted";
  return chat.membership.alerts.level ?? settings[kindOf(chat.info.type)];
}

export const isMuted = (chat: Chat, settings: NotificationSettings, now: number): boolean =>
  levelOf(chat, settings, now) === "muted";

export function previewOf(chat: Chat, settings: NotificationSettings, locked: boolean): Preview {
  if (locked || chat.info.type === "secret") return "none";
  return chat.membership.alerts.preview ?? settings.preview;
}

/** What one chat adds to the badge. */
export function badgeShare(chat: Chat, settings: NotificationSettings, now: number): number {
  if (chat.membership.isRequest) return 0;
  return settings.badgeCountsMuted || !isMuted(chat, settings, now) ? chat.unread.length : 0;
}

export function badgeCount({ chats, me }: Pick<AccountState, "chats" | "me">, now: number): number {
  return Object.values(chats).reduce((sum, chat) => sum + badgeShare(chat, me.settings.notifications, now), 0);
}
