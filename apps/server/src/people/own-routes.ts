import { checkUsername, getMe, updateMe, updateSettings, usernameSchema } from "@messenger/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../core/context";
import { loadSettings, saveSettings } from "../privacy/settings";
import { changeAccount } from "./changes";
import { loadMe } from "./me";
import { users } from "./tables";
import { claimUsername, usernameRefusal } from "./usernames";

/** My own profile and settings. */
export function serveOwnAccount(context: Context): void {
  const { db, http, limits } = context;

  http.serve(getMe, "read", ({ viewer }) => loadMe(db, viewer.userId, context.now()));

  http.serve(updateMe, "write", async ({ viewer: { userId }, body: { username, ...fields } }) => {
    const now = context.now();
    const before = await loadMe(db, userId, now);
    // Each change holds a name for a month, so changing freely would let one account hoard them.
    if (username && before.username && username !== before.username) await limits.charge("costly", `rename:${userId}`);
    return changeAccount(context, userId, async (tx) => {
      if (username) await claimUsername(tx, { userId, username, isBot: false, now });
      const displayName = fields.displayName ?? (before.displayName === "" ? username : undefined);
      if (displayName !== undefined || fields.bio !== undefined) {
        await tx.update(users).set({ displayName, bio: fields.bio }).where(eq(users.id, userId));
      }
      return loadMe(tx, userId, now);
    });
  });

  http.serve(checkUsername, "search", async ({ viewer: { userId }, query }) => {
    const typed = usernameSchema.safeParse(query.q);
    const problem = typed.success
      ? await usernameRefusal(db, { userId, username: typed.data, isBot: false, now: context.now() })
      : typed.error.issues[0];
    return { available: !problem, reason: problem?.message ?? null };
  });

  http.serve(updateSettings, "write", ({ viewer: { userId }, body }) =>
    changeAccount(context, userId, async (tx) => {
      await saveSettings(tx, userId, body);
      return loadSettings(tx, userId);
    }),
  );
}
