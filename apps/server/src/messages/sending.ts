import {
  canForward,
  notFound,
  Refusal,
  type Answer,
  type AttachmentId,
  type Message,
  type RequestPayload,
  type Send,
} from "@messenger/contract";
import { and, eq } from "drizzle-orm";
import { attachments } from "../attachments/tables";
import { lockAsMember, requireMember, type Actor } from "../chats/access";
import { chats } from "../chats/tables";
import { transact } from "../chats/transaction";
import type { Context, Queryable } from "../core/context";
import type { RateTier } from "../core/rate-tiers";
import { admit, assertSealing } from "./admission";
import { broadcast } from "./broadcast";
import { commitChecked, createGroupCommit, type Committed, type Draft } from "./commit";
import { presentMessage, presentTo } from "./present";
import type { Receipts } from "./receipts";
import { refersToAnyone, resolveMentions } from "./references";
import { messages } from "./tables";
import { messageColumns, requireMessage } from "./visibility";

export interface SendOptions {
  /** The connection to leave out of the broadcast, since it gets the answer. */
  connectionId?: string;
  tier?: RateTier;
}

/** The one way in for a message: check, commit, then broadcast and acknowledge. */
export function createSending(context: Context, receipts: Receipts, onBotUpdates: () => void) {
  const { db, hub, limits } = context;
  const commitWithOthers = createGroupCommit(context.pool, () => context.now());
  const lastInLine = new Map<string, Promise<unknown>>();

  /** Keeps one author's sends to a chat in order, though some need more checks than others. */
  function inTurn(author: Actor, draft: Pick<Draft, "chatId">, send: () => Promise<Message>): Promise<Message> {
    const key = author.userId + draft.chatId;
    const sent = lastInLine.get(key)?.then(send, send) ?? send();
    const leaveLine = () => lastInLine.get(key) === sent && lastInLine.delete(key);
    lastInLine.set(key, sent);
    sent.then(leaveLine, leaveLine);
    return sent;
  }

  /** The slower way, for whatever the group commit passed over: every rule is checked, and a refusal says why. */
  function commitAlone(author: Actor, draft: Draft): Promise<Committed | undefined> {
    return transact(context, async (work) => {
      const member = await lockAsMember(work.tx, author, draft.chatId);
      const file = draft.attachmentId ? await claimAttachment(work.tx, draft, draft.attachmentId) : undefined;
      const isSealed = Boolean(draft.ciphertext);
      assertSealing(
        member.chat,
        isSealed || Boolean(file?.attachment.encrypted),
        !isSealed || file?.attachment.encrypted === false,
      );
      const withheld = (await admit(work, member)) === "withhold" || undefined;
      if (member.membership.state === "request") work.afterCommit(() => receipts.release(author, member.membership));
      return commitChecked(work.tx, { ...draft, ...file, withheld }, context.now());
    });
  }

  async function deliver(author: Actor, draft: Draft, connectionId?: string): Promise<Message> {
    const committed =
      (draft.attachmentId ? undefined : await commitWithOthers(draft)) ?? (await commitAlone(author, draft));
    if (!committed) throw new Refusal("conflict", "This clientId has been used already.");
    broadcast(hub, "message:new", committed.chat, committed.message, { connectionId });
    if (committed.forBots) onBotUpdates();
    return presentMessage(committed.message, committed.chat.type, author.userId);
  }

  /** A repeat is answered with the stored message, whatever would refuse it as a new one. */
  async function answerRepeat(author: Actor, target: Pick<Draft, "chatId" | "clientId">, error: unknown) {
    if (!(error instanceof Refusal) || error.code === "unavailable") throw error;
    await limits.charge("signal", author.userId);
    const [stored] = await db
      .select({ message: messageColumns, chatType: chats.type })
      .from(messages)
      .innerJoin(chats, eq(chats.id, messages.chatId))
      .where(and(eq(messages.senderId, author.userId), eq(messages.clientId, target.clientId)));
    if (stored?.message.chatId !== target.chatId) throw error;
    return presentTo(db, author.userId, stored.message, stored.chatType);
  }

  function send(author: Actor, input: Send, { connectionId, tier = "message" }: SendOptions = {}): Promise<Message> {
    return inTurn(author, input, async () => {
      let charged = false;
      try {
        await limits.charge(tier, author.userId);
        charged = true;
        if (input.ciphertext && input.text) throw new Refusal("invalid_input", "Send text or ciphertext, not both.");
        const draft = newDraft(author, input);
        if (refersToAnyone(input)) draft.mentions = await resolveMentions(db, author, input);
        return await deliver(author, draft, connectionId);
      } catch (error) {
        const stored = await answerRepeat(author, input, error);
        if (charged) await limits.refund(tier, author.userId);
        return stored;
      }
    });
  }

  /** Each target gets a separate copy, and together they count once against the rate limit. */
  async function forward(author: Actor, { source, targets }: RequestPayload<"message:forward">) {
    const charge = limits.charge("message", author.userId);
    const original = charge.then(() => forwardedContent(db, author, source));
    let repeats = 0;
    const answers = targets.map(async (target): Promise<Answer<Message>> => {
      try {
        const data = await inTurn(author, target, () =>
          original
            .then((content) => deliver(author, { ...newDraft(author, target), ...content }))
            .catch(async (error: unknown) => {
              const stored = await answerRepeat(author, target, error);
              repeats++;
              return stored;
            }),
        );
        return { ok: true, data };
      } catch (error) {
        if (error instanceof Refusal) return { ok: false, error: error.toJSON() };
        throw error;
      }
    });
    // Each target handles a refusal of the source for itself, perhaps only once its turn comes.
    original.catch(() => {});
    const results = await Promise.all(answers);
    const wasCharged = await charge.then(
      () => true,
      () => false,
    );
    if (wasCharged && repeats === targets.length) await limits.refund("message", author.userId);
    return results;
  }

  return { send, forward };
}

const newDraft = (author: Actor, input: Send): Draft => ({
  id: crypto.randomUUID(),
  chatId: input.chatId,
  senderId: author.userId,
  deviceId: author.deviceId,
  clientId: input.clientId,
  kind: "text",
  text: input.text || undefined,
  ciphertext: input.ciphertext,
  attachmentId: input.attachmentId,
  replyToSeq: input.replyToSeq,
  silent: input.silent || undefined,
});

/** The share lock keeps the file from being released before the message that uses it is committed. */
async function claimAttachment(tx: Queryable, draft: Draft, id: AttachmentId) {
  const [file] = await tx.select().from(attachments).where(eq(attachments.id, id)).for("share");
  if (!file || (!draft.forwardedFromId && file.ownerId !== draft.senderId)) throw notFound("Attachment");
  return { kind: file.kind, attachment: file.facts };
}

async function forwardedContent(db: Queryable, author: Actor, source: RequestPayload<"message:forward">["source"]) {
  const { chat, standing } = await requireMember(db, author, source.chatId);
  const message = await requireMessage(db, author, source);
  if (!canForward(standing, presentMessage(message, chat.type))) {
    throw new Refusal("forbidden", "This message cannot be forwarded.");
  }
  return {
    text: message.text,
    attachmentId: message.attachmentId,
    forwardedFromId: message.forwardedFromId ?? (chat.type === "channel" ? chat.id : message.senderId),
  };
}
