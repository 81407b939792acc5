import type { UserId } from "@messenger/contract";
import type { Context, Queryable } from "../core/context";
import { announceRevision, raiseRevision } from "./revision";

export const profileNotices = ({ broker }: Pick<Context, "broker">) => broker.channel<UserId[]>("profiles");

/** Call after a commit that may have changed how these people look to anyone. Each server tells its own watchers. */
export function announceProfiles(context: Pick<Context, "broker">, userIds: UserId[]): void {
  if (userIds.length > 0) profileNotices(context).publish(userIds);
}

/** Commits a change to someone's own account, with their row locked, then tells their devices and their watchers. */
export async function changeAccount<Result>(
  context: Context,
  userId: UserId,
  change: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const { rev, result } = await context.db.transaction(async (tx) => ({
    rev: await raiseRevision(tx, userId),
    result: await change(tx),
  }));
  announceRevision(context.hub, userId, rev);
  announceProfiles(context, [userId]);
  return result;
}
