import type { NotificationSettings, Privacy, Settings, UserId } from "@messenger/contract";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";

export const users = pgTable("users", {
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
});

export const userColumn = (name: string) =>
  uuid(name)
    .$type<UserId>()
    .notNull()
    .references(() => users.id);

/** No row means the defaults. */
export const privacySettings = pgTable("privacy_settings", {
  userId: userColumn("user_id").primaryKey(),
  theme: text("theme").$type<Settings["theme"]>().notNull(),
  appLock: boolean("app_lock").notNull(),
  crashReports: boolean("crash_reports").notNull(),
  privacy: jsonb("privacy").$type<Privacy>().notNull(),
  notifications: jsonb("notifications").$type<NotificationSettings>().notNull(),
});

export const relations = pgTable(
  "relations",
  {
    ownerId: userColumn("owner_id"),
    otherId: userColumn("other_id"),
    isContact: boolean("is_contact").notNull().default(false),
    isBlocked: boolean("is_blocked").notNull().default(false),
    rev: integer("rev").notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.otherId] }), index().on(table.ownerId, table.rev)],
);
