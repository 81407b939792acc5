import { chatAvatarUrl, isDirect, LIMITS, notFound, type ChatId, type ChatInfo } from "@messenger/contract";
import { and, eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Context } from "../core/context";
import { chatIsVisible, ofItsChat } from "./access";
import { chatRooms, memberRoom } from "./rooms";
import { chats, memberships, type ChatRow } from "./tables";
import type { Work } from "./transaction";

const GATHER_MS = 1000;
/** The newest details of each large chat whose announcement is being held back. */
const gathering = new WeakMap<Context, Map<ChatId, ChatRow>>();

export const isLarge = (chat: ChatRow): boolean => chat.memberCount > LIMITS.smallChatMembers;

export const presentInfo = (chat: ChatRow): ChatInfo => ({
  id: chat.id,
  infoRev: chat.infoRev,
  type: chat.type,
  title: chat.title,
  description: chat.description,
  avatarUrl: chat.avatarKey && chatAvatarUrl(chat.id, chat.avatarKey),
  memberCount: chat.memberCount,
  pair: chat.peerId ? [chat.ownerId, chat.peerId] : [],
  secretEnds: chat.secretEnds,
  pinnedSeq: chat.pinnedSeq,
  closedReason: chat.closedReason,
  createdAt: chat.createdAt.getTime(),
});

/** Changes what every member sees of a chat, and tells them after the commit. */
export async function changeInfo(
  work: Work,
  chatId: ChatId,
  change: PgUpdateSetSource<typeof chats>,
): Promise<ChatRow> {
  const [chat] = await work.tx
    .update(chats)
    .set({ ...change, infoRev: sql`${chats.infoRev} + 1` })
    .where(eq(chats.id, chatId))
    .returning();
  if (!chat) throw notFound("Chat");

  if (change.memberCount !== undefined && isLarge(chat)) {
    work.afterCommit(() => announceSoon(work.context, chat));
  } else {
    const rooms = isDirect(chat.type) ? await sidesThatSee(work, chat) : chatRooms(chat);
    work.afterCommit(() => work.context.hub.emit(rooms, "chat:update", presentInfo(chat)));
  }
  return chat;
}

async function sidesThatSee({ tx }: Work, chat: ChatRow) {
  const sides = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .where(and(eq(chats.id, chat.id), chatIsVisible));
  return sides.map(({ userId }) => memberRoom(chat, userId));
}

/** A thousand people joining must not cause a million events. */
function announceSoon(context: Context, chat: ChatRow): void {
  const held = gathering.getOrInsertComputed(context, () => new Map());
  const isFirst = !held.has(chat.id);
  held.set(chat.id, chat);
  if (!isFirst) return;
  setTimeout(() => {
    context.hub.emit(chatRooms(chat), "chat:update", presentInfo(held.get(chat.id) ?? chat));
    held.delete(chat.id);
  }, GATHER_MS).unref();
}
