import { getMe } from "@messenger/contract";
import { expect, shot, test } from "../support/fixtures";
import { answer, press, shown } from "./steps";

test("Premium is bought, restored and cancelled, and a launch finds that it has run out", async ({
  newPerson,
  server,
}) => {
  const ada = await newPerson("Ada");
  const { page } = ada;
  await press(page, "Settings", "Premium");
  await expect(shown(page, "This server takes no payment.")).toBeVisible();
  await press(page, "Restore purchase");
  await expect(shown(page, "There is no subscription to restore.")).toBeVisible();

  await press(page, "Buy Premium");
  await expect(shown(page, "Renews on")).toBeVisible();
  expect((await ada.api(getMe)).isPremium).toBe(true);
  await shot(page, "premium");
  await press(page, "Cancel subscription");
  await answer(page, "Cancel Premium");
  await expect(shown(page, "Benefits end on")).toBeVisible();

  await server.sql("update subscriptions set expires_at = '2020-01-01' where user_id = $1", [ada.id]);
  await page.goto("/");
  await expect.poll(async () => (await ada.api(getMe)).isPremium).toBe(false);
  await press(page, "Settings", "Premium");
  await expect(shown(page, "Expired")).toBeVisible();
});
