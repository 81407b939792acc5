import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";

/** One row, for what all servers share. */
export const installation = pgTable("installation", {
  singleton: boolean("singleton").primaryKey().default(true),
  epoch: uuid("epoch").notNull().defaultRandom(),
  signUpOpen: boolean("sign_up_open").notNull().default(true),
});

export const jobSchedule = pgTable("job_schedule", {
  name: text("name").primaryKey(),
  dueAt: instant("due_at").notNull(),
});
