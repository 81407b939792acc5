import type { Audience, AudienceTopic, NotificationSettings, Privacy, Settings, UserId } from "@messenger/contract";
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { userColumn } from "../people/tables";

export type AudienceBases = Partial<Record<AudienceTopic, Audience["base"]>>;
export type ExceptionList = "always" | "never";

/** No row means the defaults. */
export const privacySettings = pgTable("privacy_settings", {
  userId: userColumn("user_id").primaryKey(),
  theme: text("theme").$type<Settings["theme"]>().notNull(),
  appLock: boolean("app_lock").notNull(),
  crashReports: boolean("crash_reports").notNull(),
  audiences: jsonb("audiences").$type<AudienceBases>().notNull(),
  firstMessages: text("first_messages").$type<Privacy["firstMessages"]>().notNull(),
  notifications: jsonb("notifications").$type<NotificationSettings>().notNull(),
});

/** The "always" and "never" lists, a row an entry, so that asking about one viewer never reads a whole list. */
export const audienceExceptions = pgTable(
  "audience_exceptions",
  {
    ownerId: userColumn("owner_id"),
    otherId: uuid("other_id").$type<UserId>().notNull(),
    topic: text("topic").$type<AudienceTopic>().notNull(),
    list: text("list").$type<ExceptionList>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.otherId, table.topic] }), index().on(table.otherId)],
);
