import type { Context, Queryable } from "../core/context";
import { errorCode } from "../core/failures";

/** A transaction in progress, and what to tell devices once it is on disk. */
export interface Work {
  tx: Queryable;
  context: Context;
  afterCommit: (effect: () => void | Promise<void>) => void;
}

const DEADLOCK = "40P01";

/** Runs `change` in a transaction, again if it is chosen to break a deadlock. Lock chats, then users, then the rest. */
export async function transact<T>(context: Context, change: (work: Work) => Promise<T>, attempts = 3): Promise<T> {
  const effects: Parameters<Work["afterCommit"]>[0][] = [];
  let result: T;
  try {
    result = await context.db.transaction((tx) =>
      change({ tx, context, afterCommit: (effect) => effects.push(effect) }),
    );
  } catch (error) {
    if (errorCode(error) === DEADLOCK && attempts > 1) return transact(context, change, attempts - 1);
    throw error;
  }
  // Effects start in order and none waits for another. The change stands whatever becomes of them.
  const report = (error: unknown) => context.log.warn({ err: error }, "A step after a commit failed");
  await Promise.all(effects.map((effect) => Promise.try(effect).catch(report)));
  return result;
}

/** Runs several reads on one state of the database, so that rows agree with the revision reported beside them. */
export const inSnapshot = <T>(context: Context, read: (tx: Queryable) => Promise<T>): Promise<T> =>
  context.db.transaction(read, { isolationLevel: "repeatable read", accessMode: "read only" });
