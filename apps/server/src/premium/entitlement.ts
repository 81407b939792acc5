import { PLAN_LIMITS, type UserId } from "@messenger/contract";
import { eq } from "drizzle-orm";
import type { Queryable } from "../core/context";
import { users } from "../people/tables";

export const isPremium = (premiumUntil: Date | null, now: Date): boolean => premiumUntil !== null && premiumUntil > now;

/** The limits that apply to someone now. Everything that depends on Premium asks here. */
export async function entitlement(db: Queryable, userId: UserId, now: Date) {
  const [user] = await db.select({ premiumUntil: users.premiumUntil }).from(users).where(eq(users.id, userId));
  return isPremium(user?.premiumUntil ?? null, now) ? PLAN_LIMITS.premium : PLAN_LIMITS.free;
}
