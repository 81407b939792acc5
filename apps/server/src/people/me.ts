import { notFound, userAvatarUrl, type Me, type UserId } from "@messenger/contract";
import { eq } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { isPremium } from "../premium/entitlement";
import { loadSettings } from "../privacy/settings";
import { users } from "./tables";

export async function loadMe(db: Queryable, userId: UserId, now: Date): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw notFound("User");
  return {
    id: user.id,
    username: user.username,
    displayName: user.displayName,
    avatarUrl: user.avatarKey && userAvatarUrl(user.id, user.avatarKey),
    bio: user.bio,
    isPremium: isPremium(user.premiumUntil, now),
    premiumUntil: user.premiumUntil?.getTime() ?? null,
    settings: await loadSettings(db, userId),
  };
}
