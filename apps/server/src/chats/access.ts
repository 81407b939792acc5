import {
  canManage,
  notFound,
  Refusal,
  type ChatId,
  type DeviceId,
  type Standing,
  type UserId,
} from "@messenger/contract";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { prepared } from "../db/prepared";
import { chats, memberships, type ChatRow, type MembershipRow } from "./tables";

/** A signed-in person, or a bot, which has no device. */
export interface Actor {
  userId: UserId;
  deviceId?: DeviceId;
}

export interface Member {
  chat: ChatRow;
  membership: MembershipRow;
  standing: Standing;
}

/** The actor of a prepared statement. */
export const GIVEN_ACTOR = { userId: sql.placeholder("userId"), deviceId: sql.placeholder("deviceId") };

export const ofItsChat = eq(chats.id, memberships.chatId);

/** For a lateral join in place of `chats`. Without statistics, the planner would walk every chat to find one person's. */
export const itsChat = (db: Queryable) => db.select().from(chats).where(ofItsChat).limit(1).as("chats");

export const membershipOf = (chatId: ChatId, userId: UserId) =>
  and(eq(memberships.chatId, chatId), eq(memberships.userId, userId));

/** The actor's membership rows, ended ones included, but no secret chat of another device. */
export const ownMemberships = (actor: Actor | typeof GIVEN_ACTOR): SQL =>
  sql`${memberships.userId} = ${actor.userId}
    and (${memberships.deviceId} is null or ${memberships.deviceId} = ${actor.deviceId ?? null})`;

/** A condition on `memberships` joined to `chats`: the member can see the chat. */
export const chatIsVisible: SQL = sql`${memberships.state} in ('active', 'request') and ${chats.deletedAt} is null`;

/** A condition on `memberships` joined to `chats`: the chats that the actor can see. */
export const inMyChats = (actor: Actor): SQL => sql`${ownMemberships(actor)} and ${chatIsVisible}`;

const standingOf = (chat: ChatRow, { userId, role }: MembershipRow): Standing => ({
  userId,
  role,
  type: chat.type,
  closedReason: chat.closedReason,
});

const memberOfChat = prepared((db) =>
  db
    .select({ chat: chats, membership: memberships })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .where(and(eq(memberships.chatId, sql.placeholder("chatId")), ownMemberships(GIVEN_ACTOR), chatIsVisible))
    .prepare("member_of_chat"),
);

/** To an outsider, a chat does not exist. */
export async function requireMember(db: Queryable, actor: Actor, chatId: ChatId): Promise<Member> {
  const [row] = await memberOfChat(db).execute({ chatId, userId: actor.userId, deviceId: actor.deviceId ?? null });
  if (!row) throw notFound("Chat");
  return { ...row, standing: standingOf(row.chat, row.membership) };
}

/** Holds off every other change to the chat until the transaction ends. */
export async function lockChat(tx: Queryable, chatId: ChatId): Promise<ChatRow> {
  const [chat] = await tx.select().from(chats).where(eq(chats.id, chatId)).for("no key update");
  if (!chat || chat.deletedAt) throw notFound("Chat");
  return chat;
}

/** The membership is read after the lock is won, so it cannot be out of date. */
export async function lockAsMember(tx: Queryable, actor: Actor, chatId: ChatId): Promise<Member> {
  await lockChat(tx, chatId);
  return requireMember(tx, actor, chatId);
}

export function asAdmin(member: Member): Member {
  if (!canManage(member.standing)) throw new Refusal("forbidden", "Only an admin of a group or channel can do that.");
  return member;
}

export function assertOpen(chat: ChatRow): void {
  if (chat.closedReason) throw new Refusal("chat_closed", "This chat is closed.");
}
