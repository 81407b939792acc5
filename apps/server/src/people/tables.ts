import type { UserId } from "@messenger/contract";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";

export const users = pgTable(
  "users",
  {
    id: uuid("id").$type<UserId>().primaryKey().defaultRandom(),
    authSubject: text("auth_subject").unique(),
    username: text("username").unique(),
    displayName: text("display_name").notNull().default(""),
    avatarKey: text("avatar_key"),
    bio: text("bio").notNull().default(""),
    lastSeenAt: instant("last_seen_at"),
    premiumUntil: instant("premium_until"),
    isBot: boolean("is_bot").notNull().default(false),
    /** Rises with each change to what is this person's own. */
    rev: integer("rev").notNull().default(0),
    createdAt: instant("created_at").notNull().defaultNow(),
    suspendedAt: instant("suspended_at"),
    deletionRequestedAt: instant("deletion_requested_at"),
    /** An erased account keeps only its id, which other people's chats refer to. */
    erasedAt: instant("erased_at"),
  },
  (table) => [
    index("users_username_prefix").on(sql`${table.username} collate "C"`),
    index("users_awaiting_erasure")
      .on(table.deletionRequestedAt)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
);

export const userColumn = (name: string) =>
  uuid(name)
    .$type<UserId>()
    .notNull()
    .references(() => users.id);

export const relations = pgTable(
  "relations",
  {
    ownerId: userColumn("owner_id"),
    otherId: userColumn("other_id"),
    isContact: boolean("is_contact").notNull().default(false),
    isBlocked: boolean("is_blocked").notNull().default(false),
    rev: integer("rev").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.otherId] }),
    index().on(table.ownerId, table.rev),
    index().on(table.otherId),
  ],
);

/** A username that was given up. Until `until`, only its last holder can take it. */
export const usernameHolds = pgTable(
  "username_holds",
  { username: text("username").primaryKey(), userId: userColumn("user_id"), until: instant("until").notNull() },
  (table) => [index().on(table.userId)],
);

/** Each running server renews its row, so that the others notice when it dies. */
export const presenceServers = pgTable("presence_servers", {
  id: uuid("id").primaryKey(),
  aliveAt: instant("alive_at").notNull(),
});

/** Someone is online while a server holds a row for them. */
export const presence = pgTable(
  "presence",
  { userId: userColumn("user_id"), serverId: uuid("server_id").notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.serverId] })],
);

/** Written before a picture's files are, so that a job can find those that nothing refers to. */
export const avatarFiles = pgTable("avatar_files", {
  key: text("key").primaryKey(),
  createdAt: instant("created_at").notNull(),
});
