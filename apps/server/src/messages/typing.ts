import { canPost, type ChatId } from "@messenger/contract";
import { and, eq, ne } from "drizzle-orm";
import { requireMember, type Actor } from "../chats/access";
import { isLarge } from "../chats/info";
import { memberRoom } from "../chats/rooms";
import { memberships } from "../chats/tables";
import type { Context } from "../core/context";
import { askGate } from "../privacy/gate";

/** Each receiver is asked for at the gate, which is why large chats and channels go without. */
export async function announceTyping({ db, hub }: Context, actor: Actor, chatId: ChatId): Promise<void> {
  const { chat, membership, standing } = await requireMember(db, actor, chatId);
  if (isLarge(chat) || chat.type === "channel" || membership.state !== "active" || !canPost(standing)) return;

  const others = await db
    .select({ viewerId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.chatId, chatId), eq(memberships.state, "active"), ne(memberships.userId, actor.userId)));
  // Before the first message, the other side has not yet been asked whether they take messages from this person.
  if (others.length === 0 || chat.lastSeq === 0) return;

  const access = await askGate(
    db,
    others.map(({ viewerId }) => ({ subjectId: actor.userId, viewerId })),
  );
  const rooms = others
    .filter((_, index) => access[index]?.may("typing") && !access[index].blockedByViewer)
    .map(({ viewerId }) => memberRoom(chat, viewerId));
  hub.emit(rooms, "typing", { chatId, userId: actor.userId });
}
