import {
  canSeeMembers,
  LIMITS,
  notFound,
  Refusal,
  type ChatId,
  type MessagePage,
  type MessageRef,
  type UserId,
} from "@messenger/contract";
import { and, asc, desc, gt, inArray, isNull, lte, sql } from "drizzle-orm";
import { requireMember, type Actor } from "../chats/access";
import { chats } from "../chats/tables";
import { inSnapshot } from "../chats/transaction";
import type { Context, Queryable } from "../core/context";
import { users } from "../people/tables";
import { askGateAbout } from "../privacy/gate";
import { presenterFor, presentTo } from "./present";
import { reactionsTo } from "./reactions";
import { messages, reactions } from "./tables";
import { requireMessage, selectVisibleIn } from "./visibility";

interface Where {
  before?: number;
  after?: number;
  around?: number;
}

/** Where a page is split, and how many messages it takes up to that point and beyond it. */
function plan({ before, after, around }: Where, lastSeq: number) {
  const size = LIMITS.messagePage;
  if ([before, after, around].filter((given) => given !== undefined).length > 1) {
    throw new Refusal("invalid_input", "Give only one of before, after and around.");
  }
  if (after !== undefined) return { pivot: Math.min(after, lastSeq), older: 0, newer: size };
  if (around !== undefined) {
    const pivot = Math.min(around, lastSeq);
    const newer = Math.min(lastSeq - pivot, Math.max(size / 2, size - pivot));
    return { pivot, older: size - newer, newer };
  }
  return { pivot: before === undefined ? lastSeq : Math.min(Math.max(before - 1, 0), lastSeq), older: size, newer: 0 };
}

export function readPage(context: Context, actor: Actor, chatId: ChatId, where: Where): Promise<MessagePage> {
  return inSnapshot(context, async (tx) => {
    const { chat, membership } = await requireMember(tx, actor, chatId);
    const { pivot, older, newer } = plan(where, chat.lastSeq);
    const upTo = () => selectVisibleIn(tx, membership, lte(messages.seq, pivot)).orderBy(desc(messages.seq));
    const beyond = () => selectVisibleIn(tx, membership, gt(messages.seq, pivot)).orderBy(asc(messages.seq));
    const earlier = older > 0 ? (await upTo().limit(older)).reverse() : [];
    const later = newer > 0 ? await beyond().limit(newer) : [];

    const page = [...earlier, ...later];
    const fromSeq = earlier.length < older ? 1 : (earlier[0]?.seq ?? pivot + 1);
    const toSeq = later.length < newer ? chat.lastSeq : (later.at(-1)?.seq ?? pivot);
    const outside = page.flatMap(({ replyToSeq }) => (replyToSeq && replyToSeq < fromSeq ? replyToSeq : []));
    const quoted = outside.length > 0 ? await selectVisibleIn(tx, membership, inArray(messages.seq, outside)) : [];

    const present = await presenterFor(tx, actor.userId, [...page, ...quoted]);
    return {
      rev: chat.rev,
      fromSeq,
      toSeq,
      messages: page.map((row) => present(row, chat.type)),
      quoted: quoted.map((row) => present(row, chat.type)),
    };
  });
}

export function readMessage(context: Context, actor: Actor, ref: MessageRef) {
  return inSnapshot(context, async (tx) => {
    const { chat } = await requireMember(tx, actor, ref.chatId);
    return {
      rev: chat.rev,
      message: await presentTo(tx, actor.userId, await requireMessage(tx, actor, ref), chat.type),
    };
  });
}

/** Asked afresh each time, so that the link follows its author's current setting. */
export async function readOrigin(db: Queryable, actor: Actor, ref: MessageRef) {
  const { forwardedFromId } = await requireMessage(db, actor, ref);
  if (!forwardedFromId) throw notFound("Forwarded message");

  const [author] = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(sql`${users.id} = ${forwardedFromId}`);
  if (author) {
    const access = await askGateAbout(db, { subjectId: author.id, viewerId: actor.userId });
    if (access.gone) return { name: null, userId: null };
    return { name: author.name, userId: access.may("forwardLink") ? author.id : null };
  }
  const [channel] = await db
    .select({ title: chats.title })
    .from(chats)
    .where(and(sql`${chats.id} = ${forwardedFromId}`, isNull(chats.deletedAt)));
  return { name: channel?.title ?? null, userId: null };
}

export async function readReactors(db: Queryable, actor: Actor, ref: MessageRef, after: UserId | undefined) {
  const { standing } = await requireMember(db, actor, ref.chatId);
  if (!canSeeMembers(standing)) throw new Refusal("forbidden", "Only admins see who reacted in a channel.");
  await requireMessage(db, actor, ref);
  const rows = await db
    .select({ userId: reactions.userId, emojis: reactions.emojis })
    .from(reactions)
    .where(and(reactionsTo(ref), after && gt(reactions.userId, after)))
    .orderBy(reactions.userId)
    .limit(LIMITS.memberPage + 1);
  const reactors = rows.slice(0, LIMITS.memberPage);
  return { reactors, next: (rows.length > reactors.length && reactors.at(-1)?.userId) || null };
}
