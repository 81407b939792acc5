import type { ChatId } from "@messenger/contract";
import type { Actor } from "../chats/access";
import { changeInfo } from "../chats/info";
import type { Context } from "../core/context";
import { postNote } from "../messages/notes";
import { manage } from "./managing";

/** Sets or clears the picture, for an admin. Returns the key of the one that it replaced, for the caller to remove. */
export function setGroupPicture(context: Context, actor: Actor, chatId: ChatId, avatarKey: string | null) {
  return manage(context, actor, chatId, async (work, { chat }) => {
    if (avatarKey === chat.avatarKey) return null;
    await changeInfo(work, chatId, { avatarKey });
    await postNote(work, chatId, actor.userId, { type: "pictureChanged" });
    return chat.avatarKey;
  });
}
