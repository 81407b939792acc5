import type { UserId } from "@messenger/contract";
import { and, eq, inArray, sql } from "drizzle-orm";
import { chatIsVisible, ofItsChat } from "../chats/access";
import { chatRooms, memberRoom, type ChatAddress } from "../chats/rooms";
import { chats, memberships, type ChatRow } from "../chats/tables";
import type { Work } from "../chats/transaction";
import type { Hub } from "../core/context";
import { presentMessage, type PresentableMessage } from "./present";

type MessageEvent = "message:new" | "message:edit" | "message:delete" | "reaction:set";

interface Exceptions {
  /** The connection that has the message already, as its acknowledgement. */
  connectionId?: string;
  /** Members whose own reactions changed. */
  reactors?: ReadonlyMap<UserId, string[]>;
  /** People who would be addressed by name, but can no longer see the chat. */
  absent?: UserId[];
}

/** Sends one revision of a chat to its members: one shared copy, and a personal one to the few who may see more. */
export function broadcast(
  hub: Hub,
  event: MessageEvent,
  chat: ChatAddress,
  row: PresentableMessage,
  { connectionId, reactors, absent = [] }: Exceptions = {},
): void {
  const except: string[] = absent.map((userId) => memberRoom(chat, userId));
  if (connectionId) except.push(connectionId);
  const personal = reactors ? [...reactors.keys()] : [];
  if ((chat.type === "channel" || row.withheld) && !reactors?.has(row.senderId)) personal.push(row.senderId);

  const personalRooms = personal.map((userId) => {
    const room = memberRoom(chat, userId);
    const message = { ...presentMessage(row, chat.type, userId), myReactions: reactors?.get(userId) };
    hub.emit([room], event, message, except);
    return room;
  });
  if (!row.withheld) hub.emit(chatRooms(chat), event, presentMessage(row, chat.type), except.concat(personalRooms));
}

/**
 * Broadcasts a change to an earlier message once it is committed. Its author may have been removed since, and the other
 * side of a direct chat may have left it or deleted it as a request.
 */
export async function announceChange(
  { tx, context, afterCommit }: Work,
  event: Exclude<MessageEvent, "message:new">,
  chat: ChatRow,
  row: PresentableMessage,
  reactors?: Exceptions["reactors"],
): Promise<void> {
  const named = chat.peerId ? [chat.ownerId, chat.peerId] : [row.senderId, ...(reactors?.keys() ?? [])];
  const gone = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .where(and(eq(memberships.chatId, chat.id), inArray(memberships.userId, named), sql`not (${chatIsVisible})`));
  const absent = gone.map(({ userId }) => userId);
  afterCommit(() => broadcast(context.hub, event, chat, row, { reactors, absent }));
}
