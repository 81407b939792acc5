import type { Subscription } from "@messenger/contract";
import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../people/tables";

export const subscriptions = pgTable(
  "subscriptions",
  {
    userId: userColumn("user_id").primaryKey(),
    productId: text("product_id").notNull(),
    status: text("status").$type<Subscription["status"]>().notNull(),
    expiresAt: instant("expires_at").notNull(),
    store: text("store").notNull(),
  },
  (table) => [index().on(table.status, table.expiresAt)],
);
