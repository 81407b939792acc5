import type { UserId } from "@messenger/contract";
import { chatRooms, memberRoom, type ChatAddress } from "../chats/rooms";
import type { Hub } from "../core/context";
import { presentMessage, type PresentableMessage } from "./present";

type MessageEvent = "message:new" | "message:edit" | "message:delete" | "reaction:set";

interface Exceptions {
  /** The connection that has the message already, as its acknowledgement. */
  connectionId?: string;
  /** Members whose own reactions changed. */
  reactors?: ReadonlyMap<UserId, string[]>;
}

/** Sends one revision of a chat to its members: one shared copy, and a personal one to the few who may see more. */
export function broadcast(
  hub: Hub,
  event: MessageEvent,
  chat: ChatAddress,
  row: PresentableMessage,
  { connectionId, reactors }: Exceptions = {},
): void {
  const except = connectionId ? [connectionId] : [];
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
