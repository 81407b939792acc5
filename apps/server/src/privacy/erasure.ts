import { DELETION_DELAY_DAYS, DONE, requestDeletion, type UserId } from "@messenger/contract";
import { and, eq, inArray, isNotNull, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { endSessions, eraseCredentials, redeemConfirmation } from "../accounts/sessions";
import { eraseAttachments } from "../attachments/release";
import { botNumbers, bots, botUpdates } from "../bots/tables";
import { eraseFromChats } from "../chats/erasure";
import { transact } from "../chats/transaction";
import type { Context } from "../core/context";
import { removeAvatar } from "../people/avatar-files";
import { announceProfiles, changeAccount } from "../people/changes";
import { announceRevision, raiseRevisions } from "../people/revision";
import { presence, relations, usernameHolds, users } from "../people/tables";
import { subscriptions } from "../premium/tables";
import { audienceExceptions, privacySettings } from "./tables";

const DELAY_MS = DELETION_DELAY_DAYS * 86_400_000;
const CHECK_EVERY_MS = 60_000;
const OWNERS_AT_ONCE = 500;

/**
 * The point of no return: these accounts can no longer sign in, and the job will finish them. One that has `erasedAt`
 * keeps its `deletionRequestedAt` until the last step is done, so an erasure that is cut short resumes.
 */
export async function beginErasure(context: Context, which: SQL | undefined): Promise<void> {
  const now = context.now();
  await transact(context, async ({ tx, afterCommit }) => {
    const begun = await tx
      .update(users)
      .set({ erasedAt: now, deletionRequestedAt: now })
      .where(and(which, isNull(users.erasedAt)))
      .returning({ id: users.id });
    const userIds = begun.map(({ id }) => id);
    for (const userId of userIds) await eraseCredentials(tx, userId);
    await tx.delete(bots).where(inArray(bots.userId, userIds));
    afterCommit(() => announceProfiles(context, userIds));
  });
}

/** Takes someone off other people's contacts, blocked lists and audience lists, and tells those people's devices. */
async function forgetEverywhere(context: Context, otherId: UserId): Promise<void> {
  const isRelated = and(eq(relations.otherId, otherId), or(relations.isContact, relations.isBlocked));
  const isListed = eq(audienceExceptions.otherId, otherId);
  for (;;) {
    const owners = await context.db
      .select({ id: relations.ownerId })
      .from(relations)
      .where(isRelated)
      .union(context.db.select({ id: audienceExceptions.ownerId }).from(audienceExceptions).where(isListed))
      .limit(OWNERS_AT_ONCE);
    if (owners.length === 0) return;
    const ownerIds = owners.map(({ id }) => id);
    await transact(context, async ({ tx, afterCommit }) => {
      const revisions = await raiseRevisions(tx, ownerIds);
      await tx
        .update(relations)
        .set({ isContact: false, isBlocked: false, rev: sql`${users.rev}` })
        .from(users)
        .where(and(eq(users.id, relations.ownerId), isRelated, inArray(relations.ownerId, ownerIds)));
      await tx.delete(audienceExceptions).where(and(isListed, inArray(audienceExceptions.ownerId, ownerIds)));
      afterCommit(() => revisions.forEach((rev, ownerId) => announceRevision(context.hub, ownerId, rev)));
    });
  }
}

/** Every step is safe to repeat. */
async function finishErasure(context: Context, { id, avatarKey }: typeof users.$inferSelect): Promise<void> {
  const { db } = context;
  await beginErasure(context, inArray(users.id, db.select({ id: bots.userId }).from(bots).where(eq(bots.ownerId, id))));
  await eraseFromChats(context, id);
  await eraseAttachments(context, id);
  await removeAvatar(context.files, avatarKey);
  await forgetEverywhere(context, id);
  await db.transaction(async (tx) => {
    await tx
      .update(users)
      .set({
        username: null,
        displayName: "",
        bio: "",
        avatarKey: null,
        lastSeenAt: null,
        premiumUntil: null,
        deletionRequestedAt: null,
      })
      .where(eq(users.id, id));
    const owned = [
      relations.ownerId,
      audienceExceptions.ownerId,
      privacySettings.userId,
      presence.userId,
      subscriptions.userId,
      botUpdates.botId,
      botNumbers.subjectId,
    ];
    for (const column of owned) await tx.delete(column.table).where(eq(column, id));
    // A deleted bot's name stays held like any that is given up. A person's has been out of reach for a month already.
    await tx.delete(usernameHolds).where(and(eq(usernameHolds.userId, id), lte(usernameHolds.until, context.now())));
  });
}

async function eraseWhatIsDue(context: Context): Promise<void> {
  await beginErasure(context, lte(users.deletionRequestedAt, new Date(context.now().getTime() - DELAY_MS)));
  const tried = new Set<UserId>();
  // Erasing an owner begins the erasure of their bots, so there may be more after each round.
  for (;;) {
    const begun = await context.db
      .select()
      .from(users)
      .where(and(isNotNull(users.deletionRequestedAt), isNotNull(users.erasedAt)));
    const waiting = begun.filter(({ id }) => !tried.has(id));
    if (waiting.length === 0) return;
    for (const user of waiting) {
      tried.add(user.id);
      await finishErasure(context, user).catch((error: unknown) =>
        context.log.error({ err: error, userId: user.id }, "An erasure failed, and will be tried again"),
      );
    }
  }
}

export function serveDeletion(context: Context): void {
  context.http.serve(requestDeletion, "costly", async ({ viewer, body }) => {
    const { userId } = viewer;
    await redeemConfirmation(context, viewer, body);
    // Sessions end first: a failure in between must not leave someone signed in to an account that is about to go.
    await endSessions(context, userId);
    await changeAccount(context, userId, (tx) =>
      tx.update(users).set({ deletionRequestedAt: context.now() }).where(eq(users.id, userId)),
    );
    return DONE;
  });
  context.jobs.every("erase-accounts", CHECK_EVERY_MS, () => eraseWhatIsDue(context));
}
