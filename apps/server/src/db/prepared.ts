import type { Queryable } from "../core/context";

/** A statement that is built once for each database or transaction, and that PostgreSQL plans once a connection. */
export function prepared<Statement>(build: (db: Queryable) => Statement): (db: Queryable) => Statement {
  const built = new WeakMap<Queryable, Statement>();
  return (db) => built.getOrInsertComputed(db, build);
}
