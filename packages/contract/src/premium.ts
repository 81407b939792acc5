import { z } from "zod";
import { endpoint } from "./endpoint";
import { instantSchema } from "./ids";
import { storableString } from "./text";

const productSchema = z.object({ id: z.string(), title: z.string(), periodDays: z.int() });
export type Product = z.infer<typeof productSchema>;

const subscriptionSchema = z.object({
  productId: z.string(),
  /** "grace": a renewal failed, and the benefits go on for now. "cancelled": it runs out its period, then expires. */
  status: z.enum(["active", "grace", "expired", "cancelled"]),
  /** When an active subscription renews, and when any other ends or ended. */
  expiresAt: instantSchema,
  store: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const entitlementSchema = z.object({ isPremium: z.boolean(), subscription: subscriptionSchema.nullable() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const listProducts = endpoint({
  method: "get",
  path: "/premium/products",
  summary: "The Premium subscriptions on offer",
  response: z.array(productSchema),
});

export const getEntitlement = endpoint({
  method: "get",
  path: "/me/subscription",
  summary: "Whether I have Premium, and my subscription",
  response: entitlementSchema,
});

export const purchasePremium = endpoint({
  method: "post",
  path: "/me/subscription",
  summary: "Subscribe to Premium, or resume a cancelled subscription",
  body: z.object({ productId: storableString().max(100) }),
  response: entitlementSchema,
});

export const restorePremium = endpoint({
  method: "post",
  path: "/me/subscription/restore",
  summary: "Restore my subscription, trying a failed renewal again",
  response: entitlementSchema,
});

export const cancelPremium = endpoint({
  method: "delete",
  path: "/me/subscription",
  summary: "Stop my subscription from renewing",
  response: entitlementSchema,
});
