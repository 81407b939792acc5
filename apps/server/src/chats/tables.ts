import type {
  ChatAlerts,
  ChatId,
  ChatType,
  ClosedReason,
  DeviceId,
  Role,
  SecretEnd,
  UserId,
} from "@messenger/contract";
import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../people/tables";

export const chats = pgTable(
  "chats",
  {
    id: uuid("id").$type<ChatId>().primaryKey().defaultRandom(),
    type: text("type").$type<ChatType>().notNull(),
    title: text("title"),
    description: text("description").notNull().default(""),
    avatarKey: text("avatar_key"),
    /** In a direct chat, the side that opened it. */
    ownerId: userColumn("owner_id"),
    peerId: uuid("peer_id").$type<UserId>(),
    secretEnds: jsonb("secret_ends").$type<SecretEnd[]>(),
    inviteCode: text("invite_code").unique(),
    memberCount: integer("member_count").notNull(),
    lastSeq: integer("last_seq").notNull().default(0),
    rev: integer("rev").notNull().default(0),
    infoRev: integer("info_rev").notNull().default(1),
    pinnedSeq: integer("pinned_seq"),
    /** A send to this direct chat must ask the gate first. Off between two people who already talk freely. */
    guarded: boolean("guarded").notNull().default(false),
    hasBots: boolean("has_bots").notNull().default(false),
    closedReason: text("closed_reason").$type<ClosedReason>(),
    createdAt: instant("created_at").notNull(),
    lastMessageAt: instant("last_message_at"),
    /** A deleted chat is out of reach at once, and a job then clears its rows. */
    deletedAt: instant("deleted_at"),
  },
  (table) => [
    uniqueIndex("chats_one_per_pair")
      .on(sql`least(${table.ownerId}, ${table.peerId})`, sql`greatest(${table.ownerId}, ${table.peerId})`)
      .where(sql`${table.type} in ('private', 'bot')`),
    index("chats_deleted")
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

/** "dormant" is the side of a direct chat that nothing has reached yet. The last two are tombstones. */
export type MemberState = "active" | "request" | "dormant" | "left" | "removed";

export const memberships = pgTable(
  "memberships",
  {
    chatId: uuid("chat_id")
      .$type<ChatId>()
      .notNull()
      .references(() => chats.id),
    userId: userColumn("user_id"),
    /** A secret chat exists only for this device. */
    deviceId: uuid("device_id").$type<DeviceId>(),
    role: text("role").$type<Role>().notNull(),
    state: text("state").$type<MemberState>().notNull(),
    /** In a direct chat: this side has written, accepted a request or let a message in. Opening the chat is not enough. */
    takenUp: boolean("taken_up").notNull().default(false),
    isBot: boolean("is_bot").notNull().default(false),
    rev: integer("rev").notNull(),
    joinedAt: instant("joined_at").notNull(),
    addedBy: uuid("added_by").$type<UserId>(),
    pinnedAt: instant("pinned_at"),
    alerts: jsonb("alerts").$type<Partial<ChatAlerts>>(),
    clearedSeq: integer("cleared_seq").notNull().default(0),
    readSeq: integer("read_seq").notNull().default(0),
    deliveredSeq: integer("delivered_seq").notNull().default(0),
    /** What this member has been told about their own messages. */
    deliveredTick: integer("delivered_tick").notNull().default(0),
    readTick: integer("read_tick").notNull().default(0),
    skipped: jsonb("skipped").$type<[number, number][]>(),
  },
  (table) => [
    primaryKey({ columns: [table.chatId, table.userId] }),
    index().on(table.userId, table.rev),
    index("memberships_admins")
      .on(table.chatId, table.userId)
      .where(sql`${table.role} in ('owner', 'admin')`),
    index("memberships_removed")
      .on(table.chatId, table.userId)
      .where(sql`${table.state} = 'removed'`),
    index("memberships_bots")
      .on(table.chatId)
      .where(sql`${table.isBot}`),
  ],
);

export type ChatRow = typeof chats.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
