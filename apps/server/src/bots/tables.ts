import type { ChatId, UserId } from "@messenger/contract";
import { bigint, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";

/** Messages that a bot has yet to take. A row is written by the statement that commits its message. */
export const botUpdates = pgTable(
  "bot_updates",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    botId: uuid("bot_id").$type<UserId>().notNull(),
    chatId: uuid("chat_id").$type<ChatId>().notNull(),
    seq: integer("seq").notNull(),
  },
  (table) => [index().on(table.botId, table.id)],
);
