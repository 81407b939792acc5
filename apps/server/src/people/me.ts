import { notFound, userAvatarUrl, type Me, type UserId } from "@messenger/contract";
import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { prepared } from "../db/prepared";
import { isPremium } from "../premium/entitlement";
import { loadSettings } from "../privacy/settings";
import { users } from "./tables";

const userById = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("user_by_id"),
);

export async function loadMe(db: Queryable, userId: UserId, now: Date): Promise<Me> {
  const [user] = await userById(db).execute({ userId });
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
