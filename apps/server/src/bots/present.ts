import type { ChatId, ChatType, Message, Profile, UserId } from "@messenger/contract";
import type { Queryable } from "../core/context";
import { buildProfiles } from "../people/profiles";
import { numbersFor } from "./numbers";

/** A message, with what the Bot API tells of its chat. */
export interface Located {
  message: Message;
  chat: { id: ChatId; type: ChatType; title: string | null; ownerId: UserId };
}

const COMMAND = /(?<!\S)\/\w{1,32}(?:@\w{5,32})?(?![\w/])/g;

/** Offsets count UTF-16 units, as JavaScript's do. */
function commandEntities(text: string) {
  const found = Array.from(text.matchAll(COMMAND), ({ 0: command, index }) => ({
    type: "bot_command",
    offset: index,
    length: command.length,
  }));
  return found.length > 0 ? found : undefined;
}

export const presentUser = (profile: Profile, number: number) => ({
  id: number,
  is_bot: profile.isBot,
  first_name: profile.displayName,
  username: profile.username ?? undefined,
});

export const inSeconds = (instant: number): number => Math.floor(instant / 1000);

function presentContent({ id, kind, text, attachment }: Message) {
  if (!attachment) return { text: text ?? "", entities: commandEntities(text ?? "") };
  const { name, mime, sizeBytes, width, height, durationSec } = attachment;
  const file = { file_id: id, file_unique_id: id, file_size: sizeBytes };
  const caption = text ? { caption: text, caption_entities: commandEntities(text) } : {};
  const timed = { ...file, mime_type: mime, duration: durationSec ?? 0 };
  if (kind === "photo") return { ...caption, photo: [{ ...file, width, height }] };
  if (kind === "video") return { ...caption, video: { ...timed, width: width ?? 0, height: height ?? 0 } };
  if (kind === "voice") return { ...caption, voice: timed };
  return { ...caption, document: { ...file, file_name: name, mime_type: mime } };
}

/** Messages in Telegram's form. A bot sees each person through the gate, as anyone else does. */
export async function presentMessages(db: Queryable, botId: UserId, located: Located[]) {
  if (located.length === 0) return [];
  // A person opens every chat with a bot, so its owner is the other side.
  const people = located.flatMap(({ message, chat }) => [
    ...(message.senderId ? [message.senderId] : []),
    ...(chat.type === "bot" ? [chat.ownerId] : []),
  ]);
  const groups = located.flatMap(({ chat }) => (chat.type === "bot" ? [] : [chat.id]));
  const numberOf = await numbersFor(db, [...people, ...groups]);
  const profiles = await buildProfiles({ db }, botId, [...new Set(people)]);
  const users = new Map(profiles.map((profile) => [profile.id, presentUser(profile, numberOf(profile.id))]));

  return located.map(({ message, chat }) => {
    const peer = users.get(chat.ownerId);
    return {
      message_id: message.seq,
      from: message.senderId ? users.get(message.senderId) : undefined,
      chat:
        chat.type === "bot"
          ? { id: peer?.id, type: "private", first_name: peer?.first_name, username: peer?.username }
          : { id: -numberOf(chat.id), type: "group", title: chat.title },
      date: inSeconds(message.createdAt),
      edit_date: message.editedAt && inSeconds(message.editedAt),
      ...presentContent(message),
    };
  });
}
