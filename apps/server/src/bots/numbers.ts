import { eq, inArray } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { botNumbers } from "./tables";

/** Looks up the integer of each user or chat id, giving one to any that has none. */
export async function numbersFor(db: Queryable, ids: string[]): Promise<(id: string) => number> {
  const read = async () => {
    const rows = await db.select().from(botNumbers).where(inArray(botNumbers.subjectId, ids));
    return new Map(rows.map(({ subjectId, number }) => [subjectId, number]));
  };
  let numbers = await read();
  const missing = [...new Set(ids.filter((id) => !numbers.has(id)))].sort();
  if (missing.length > 0) {
    await db
      .insert(botNumbers)
      .values(missing.map((subjectId) => ({ subjectId })))
      .onConflictDoNothing();
    numbers = await read();
  }
  return (id) => {
    const number = numbers.get(id);
    if (number === undefined) throw new Error("Asked for a number that was not looked up");
    return number;
  };
}

export async function subjectOf(db: Queryable, number: number): Promise<string | undefined> {
  const [row] = await db.select().from(botNumbers).where(eq(botNumbers.number, number));
  return row?.subjectId;
}
