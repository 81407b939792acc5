import type { BotCommand, ChatId, UserId } from "@messenger/contract";
import { bigint, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../people/tables";

export const bots = pgTable(
  "bots",
  {
    userId: userColumn("user_id").primaryKey(),
    ownerId: userColumn("owner_id"),
    tokenHash: text("token_hash").notNull().unique(),
    commands: jsonb("commands").$type<BotCommand[]>().notNull().default([]),
    lastUpdateId: integer("last_update_id").notNull().default(0),
    webhookUrl: text("webhook_url"),
    webhookSecret: text("webhook_secret"),
    /** One server at a time calls a bot's webhook, which keeps its updates in order. */
    leasedUntil: instant("leased_until"),
    failures: integer("failures").notNull().default(0),
    retryAt: instant("retry_at"),
    lastError: text("last_error"),
    lastErrorAt: instant("last_error_at"),
  },
  (table) => [index().on(table.ownerId)],
);
export type BotRow = typeof bots.$inferSelect;

/** Messages that a bot has yet to take. A row is written by the statement that commits its message. */
export const botUpdates = pgTable(
  "bot_updates",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    botId: uuid("bot_id").$type<UserId>().notNull(),
    chatId: uuid("chat_id").$type<ChatId>().notNull(),
    seq: integer("seq").notNull(),
    /** Given when the row is first handed out. `id` cannot serve: a lower one may commit after a higher one. */
    updateId: integer("update_id"),
    queuedAt: instant("queued_at").notNull().defaultNow(),
  },
  (table) => [index().on(table.botId, table.updateId, table.id)],
);

/** The Bot API names people and chats by integers. */
export const botNumbers = pgTable("bot_numbers", {
  number: bigint("number", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity({ startWith: 100_000 }),
  subjectId: uuid("subject_id").notNull().unique(),
});
