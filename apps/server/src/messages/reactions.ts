import {
  canReact,
  LIMITS,
  notFound,
  Refusal,
  type Message,
  type MessageRef,
  type RequestPayload,
  type UserId,
} from "@messenger/contract";
import { and, eq, inArray } from "drizzle-orm";
import { assertOpen, lockChat, requireMember, type Actor } from "../chats/access";
import { isLarge } from "../chats/info";
import { transact } from "../chats/transaction";
import type { Context } from "../core/context";
import { entitlement } from "../premium/entitlement";
import { assertNoBlockBetween, assertSealing } from "./admission";
import { announceChange } from "./broadcast";
import { presentMessage } from "./present";
import { summarise, type Choice } from "./reaction-summary";
import { revise } from "./revise";
import { messages, reactions } from "./tables";
import { messageAt, messageColumns, requireMessage, type StoredMessage } from "./visibility";

/** In a large chat, the reactions to a message within this time share one commit and one broadcast. */
const GATHER_MS = 500;

export const reactionsTo = ({ chatId, seq }: MessageRef) => and(eq(reactions.chatId, chatId), eq(reactions.seq, seq));

const isSame = (a: Choice, b: Choice | undefined) =>
  a.ciphertext === (b?.ciphertext ?? null) && a.emojis.join() === (b?.emojis.join() ?? "");

/** Replaces these people's reactions to one message, as one revision of its chat. */
export function storeReactions(context: Context, ref: MessageRef, choices: Choice[]): Promise<StoredMessage> {
  return transact(context, async (work) => {
    const { tx } = work;
    const chat = await lockChat(tx, ref.chatId);
    const [message] = await tx.select(messageColumns).from(messages).where(messageAt(ref));
    if (!message || message.deletedAt) throw notFound("Message");

    const byThese = (list: Choice[]) =>
      and(
        reactionsTo(ref),
        inArray(
          reactions.userId,
          list.map(({ userId }) => userId),
        ),
      );
    const before = new Map((await tx.select().from(reactions).where(byThese(choices))).map((row) => [row.userId, row]));
    const changed = choices.filter((choice) => !isSame(choice, before.get(choice.userId)));
    if (changed.length === 0) return message;

    const createdAt = context.now();
    const kept = changed.filter(({ emojis, ciphertext }) => emojis.length > 0 || ciphertext);
    await tx.delete(reactions).where(byThese(changed));
    if (kept.length > 0) {
      await tx
        .insert(reactions)
        .values(kept.map((choice) => ({ ...choice, chatId: chat.id, seq: ref.seq, createdAt })));
    }

    const reactionSummary = summarise(message, before, changed, {
      rev: chat.rev + 1,
      at: createdAt.getTime(),
      anonymous: chat.type === "channel",
    });
    const revised = await revise(tx, chat, ref.seq, { reactionSummary });
    const reactors = new Map(changed.map(({ userId, emojis }) => [userId, emojis]));
    await announceChange(work, "reaction:set", chat, revised, reactors);
    return revised;
  });
}

export function createReactions(context: Context) {
  const { db } = context;
  const gathering = new Map<string, { choices: Map<UserId, Choice>; stored: Promise<StoredMessage> }>();

  function gather(ref: MessageRef, choice: Choice): Promise<StoredMessage> {
    const key = `${ref.chatId}:${ref.seq}`;
    const batch = gathering.getOrInsertComputed(key, () => {
      const choices = new Map<UserId, Choice>();
      const stored = Bun.sleep(GATHER_MS).then(() => {
        gathering.delete(key);
        return storeReactions(context, ref, [...choices.values()]);
      });
      return { choices, stored };
    });
    batch.choices.set(choice.userId, choice);
    return batch.stored;
  }

  /** Reactions from a lapsed Premium stay, and can be taken off one by one. Only new ones meet the limit. */
  async function assertWithinLimits(userId: UserId, message: StoredMessage, emojis: string[]): Promise<void> {
    const [current] = await db
      .select({ emojis: reactions.emojis })
      .from(reactions)
      .where(and(reactionsTo(message), eq(reactions.userId, userId)));
    if (emojis.every((emoji) => current?.emojis.includes(emoji))) return;

    const { reactionsPerMessage } = await entitlement(db, userId, context.now());
    if (emojis.length > reactionsPerMessage) {
      throw new Refusal("reaction_limit", `Your limit of reactions to one message is ${reactionsPerMessage}.`);
    }
    const shown = new Set(message.reactionSummary?.reactions?.map(({ emoji }) => emoji));
    if (shown.size >= LIMITS.distinctReactions && emojis.some((emoji) => !shown.has(emoji))) {
      throw new Refusal("forbidden", "This message has too many different reactions. Choose one that it has.");
    }
  }

  return async function react(actor: Actor, input: RequestPayload<"reaction:set">): Promise<Message> {
    const { chat, standing } = await requireMember(db, actor, input.chatId);
    const message = await requireMessage(db, actor, input);
    assertOpen(chat);
    if (!canReact(standing, presentMessage(message, chat.type))) {
      throw new Refusal("forbidden", "This message takes no reactions.");
    }
    const choice = { userId: actor.userId, emojis: [...new Set(input.emojis)], ciphertext: input.ciphertext ?? null };
    assertSealing(chat, choice.ciphertext !== null, choice.emojis.length > 0);
    await assertNoBlockBetween(db, chat, actor.userId, message, "alter");
    await assertWithinLimits(actor.userId, message, choice.emojis);

    const stored = await (isLarge(chat) ? gather(message, choice) : storeReactions(context, message, [choice]));
    return { ...presentMessage(stored, chat.type, actor.userId), myReactions: choice.emojis };
  };
}
