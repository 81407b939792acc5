import {
  cancelPremium,
  getEntitlement,
  getMe,
  listProducts,
  PLAN_LIMITS,
  purchasePremium,
  restorePremium,
} from "@messenger/contract";
import { beforeEach, expect, test } from "bun:test";
import { entitlement } from "../../apps/server/src/premium/entitlement";
import { refusalOf, useTestServer } from "../support/server";
import type { TestUser } from "../support/user";

const DAY = 86_400_000;
const env = { BILLING_STATUS: "active" };
const server = await useTestServer({ env });

async function buy(user: TestUser) {
  const [product] = await user.api(listProducts);
  return user.api(purchasePremium, { body: { productId: product!.id } });
}

const limitsOf = (user: TestUser) => entitlement(server.context.db, user.id, server.context.now());

async function setBillingStatus(status: string) {
  if (status === env.BILLING_STATUS) return;
  env.BILLING_STATUS = status;
  await server.restart();
}
beforeEach(() => setBillingStatus("active"));

test("a purchase raises the limits, and tells my other devices", async () => {
  const [ada, ben] = [await server.createUser("Ada"), await server.createUser("Ben")];
  const otherDevice = await (await server.signInAgain(ada)).connect();
  expect(await ada.api(getEntitlement)).toEqual({ isPremium: false, subscription: null });

  const { subscription } = await buy(ada);
  await otherDevice.next("account:update");
  expect(subscription).toMatchObject({ status: "active", store: "local" });
  expect(Math.round((subscription!.expiresAt - server.context.now().getTime()) / DAY)).toBe(30);
  expect((await ada.api(getMe)).isPremium).toBe(true);
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.premium);
  expect(await limitsOf(ben)).toEqual(PLAN_LIMITS.free);
});

test("buying twice, even at once, makes one subscription", async () => {
  const ada = await server.createUser("Ada");
  const [first, second] = await Promise.all([buy(ada), buy(ada)]);
  server.advanceClock(DAY);
  expect([second, await buy(ada), await ada.api(restorePremium)]).toEqual([first, first, first]);
});

test("an unknown product, or restoring or cancelling nothing, grants nothing", async () => {
  const ada = await server.createUser("Ada");
  expect((await refusalOf(ada.api(purchasePremium, { body: { productId: "lifetime" } }))).code).toBe("not_found");
  expect(await ada.api(restorePremium)).toEqual({ isPremium: false, subscription: null });
  expect(await ada.api(cancelPremium)).toEqual({ isPremium: false, subscription: null });
});

test("an active subscription renews without a gap", async () => {
  const ada = await server.createUser("Ada");
  await buy(ada);
  server.advanceClock(31 * DAY);
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.premium);
  await server.runJobs();
  server.advanceClock(20 * DAY);
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.premium);
});

test("a cancelled subscription can be resumed, or runs out its period", async () => {
  const ada = await server.createUser("Ada");
  const bought = await buy(ada);
  expect(await ada.api(cancelPremium)).toMatchObject({ isPremium: true, subscription: { status: "cancelled" } });
  expect(await buy(ada)).toEqual(bought);

  await ada.api(cancelPremium);
  server.advanceClock(30 * DAY);
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.free);
  expect(await ada.api(restorePremium)).toMatchObject({ isPremium: false, subscription: { status: "expired" } });
});

test("a failed renewal keeps the benefits for three days, and a restore can save it", async () => {
  const [ada, ben] = [await server.createUser("Ada"), await server.createUser("Ben")];
  await Promise.all([buy(ada), buy(ben)]);
  await setBillingStatus("grace");
  server.advanceClock(31 * DAY);
  await server.runJobs();
  expect(await ada.api(getEntitlement)).toMatchObject({ isPremium: true, subscription: { status: "grace" } });
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.premium);

  await setBillingStatus("active");
  expect((await ben.api(restorePremium)).subscription?.status).toBe("active");
  const device = await ada.connect();
  server.advanceClock(2 * DAY);
  await server.runJobs();
  await device.next("account:update");
  expect(await ada.api(getMe)).toMatchObject({ isPremium: false, premiumUntil: null });
  expect([await limitsOf(ada), await limitsOf(ben)]).toEqual([PLAN_LIMITS.free, PLAN_LIMITS.premium]);
});

test("where the operator grants nothing, a purchase is expired at once", async () => {
  await setBillingStatus("expired");
  const ada = await server.createUser("Ada");
  expect(await buy(ada)).toMatchObject({ isPremium: false, subscription: { status: "expired" } });
  expect(await limitsOf(ada)).toEqual(PLAN_LIMITS.free);
});
