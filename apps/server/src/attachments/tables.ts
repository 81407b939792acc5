import type { AttachmentId, AttachmentKind } from "@messenger/contract";
import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import type { AttachmentFacts } from "../messages/tables";
import { userColumn } from "../people/tables";

/** A finished upload. Its owner may attach it to messages, which copy `kind` and `facts`. */
export const attachments = pgTable("attachments", {
  id: uuid("id").$type<AttachmentId>().primaryKey(),
  ownerId: userColumn("owner_id"),
  kind: text("kind").$type<AttachmentKind>().notNull(),
  facts: jsonb("facts").$type<AttachmentFacts>().notNull(),
  createdAt: instant("created_at").notNull(),
});
