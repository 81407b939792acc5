import {
  cancelPremium,
  getEntitlement,
  listProducts,
  purchasePremium,
  restorePremium,
  type UserId,
} from "@messenger/contract";
import type { Context } from "../core/context";
import { localStore, type Step } from "./local-store";
import { advanceSubscription, settleDueSubscriptions } from "./subscriptions";

const SETTLE_EVERY_MS = 10 * 60_000;

export function registerPremium(context: Context): void {
  const { http, jobs, config } = context;
  const store = localStore(config.billingStatus);
  const advance = (userId: UserId, ...steps: Step[]) => advanceSubscription(context, userId, store.settle, ...steps);

  http.serve(listProducts, "read", async () => store.products);
  http.serve(getEntitlement, "read", ({ viewer }) => advance(viewer.userId));
  http.serve(purchasePremium, "write", ({ viewer, body }) => advance(viewer.userId, store.purchase(body.productId)));
  http.serve(restorePremium, "write", ({ viewer }) => advance(viewer.userId, store.restore));
  http.serve(cancelPremium, "write", ({ viewer }) => advance(viewer.userId, store.cancel));
  jobs.every("settle-subscriptions", SETTLE_EVERY_MS, () => settleDueSubscriptions(context, store.settle));
}
