import { getMe, openChat } from "@messenger/contract";
import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { TOTP } from "otpauth";
import { expect, shot, test } from "../support/fixtures";
import { answer, button, field, press, shown } from "./steps";

const SIGN_IN = "Continue with platform account";

/** Presses a button that opens the sign-in page, and fills that in. */
async function throughSignInPage(page: Page, opener: string, account: string, password: string, submit = "Sign in") {
  const opening = page.context().waitForEvent("page");
  await press(page, opener);
  const sheet = await opening;
  await field(sheet, "Email or account name").fill(account);
  await field(sheet, "Password").fill(password);
  await press(sheet, submit);
  return sheet;
}

async function signUp(page: Page, name: string, password: string): Promise<void> {
  await press(await throughSignInPage(page, SIGN_IN, name, password, "Create account"), "Continue");
  await field(page, "Display name").fill("Ada");
  await field(page, "Username").fill(name);
  await press(page, "Save");
  await press(page, "Settings", "Account");
}

test("an ended session returns to Sign-in, and signing out warns of what would be lost", async ({
  newPerson,
  server,
}) => {
  const [ada, ben] = [await newPerson("Ada"), await server.createUser("Ben")];
  const { page } = ada;
  await press(page, "Settings", "Active sessions");
  const ends = page.getByRole("button", { name: /^End session on/ });
  await expect(ends).toHaveCount(1);
  const other = await newPerson(ada);
  await expect(ends).toHaveCount(2);
  await shot(page, "sessions");

  await page.getByRole("button", { name: /^End session on Chrom/ }).click();
  await answer(page, "End session");
  await expect(button(other.page, SIGN_IN)).toBeVisible();
  const { chatId } = await ada.api(openChat, { body: { userId: ben.id } });
  await press(page, "End all other sessions");
  await answer(page, "End sessions");
  await expect(shown(page, "You aren't signed in anywhere else")).toBeVisible();
  await expect(ada.api(getMe)).rejects.toMatchObject({ code: "unauthorized" });

  await page.goto(`/chat/${chatId}`);
  await field(page, "Message").fill("Never sent");
  await ada.context.setOffline(true);
  await expect(shown(page, /offline/i)).toBeVisible();
  await press(page, "Send", "Back", "Settings", "Sign out");
  await expect(page.getByRole("dialog")).toContainText("1 unsent message on this device will be lost");
  await answer(page, "Sign out");
  await expect(button(page, SIGN_IN)).toBeVisible();
});

test("a new password and a second step are needed at the next sign-in", async ({ newPage }) => {
  const page = await newPage();
  await signUp(page, "ada_guarded", "first password");
  await shot(page, "account");
  await press(page, "Change password");
  await field(page, "Current password").fill("not my password");
  await field(page, "New password").fill("second password");
  await press(page, "Change password");
  await expect(shown(page, "The two passwords don't match")).toBeVisible();
  await field(page, "Repeat new password").fill("second password");
  await press(page, "Change password");
  await expect(field(page, "Current password")).toHaveAttribute("aria-invalid", "true");
  await shot(page, "change-password");
  await field(page, "Current password").fill("first password");
  await press(page, "Change password");

  await press(page, "Two-step sign-in");
  await field(page, "Current password").fill("second password");
  await press(page, "Continue");
  const secret = (await shown(page, /^([A-Z2-7]{4} ){7}/).innerText()).replaceAll(" ", "");
  await field(page, "6-digit code").fill("12");
  await press(page, "Turn on");
  await expect(field(page, "6-digit code")).toHaveAttribute("aria-invalid", "true");
  await shot(page, "two-step");
  await field(page, "6-digit code").fill(new TOTP({ secret }).generate());
  await press(page, "Turn on");
  const [recoveryCode] = (await shown(page, /^(\w+-[\w-]+\s+){5}/).innerText()).split("\n");
  await shot(page, "recovery-codes");
  await press(page, "I have saved them");
  await expect(shown(page, "Two-step sign-in is on")).toBeVisible();

  const other = await newPage();
  const sheet = await throughSignInPage(other, SIGN_IN, "ada_guarded", "second password");
  await field(sheet, "Code").fill(recoveryCode!);
  await press(sheet, "Continue");
  await expect(button(other, "Settings")).toBeVisible();

  await field(page, "Current password").fill("second password");
  await press(page, "Turn off");
  await expect(shown(page, "Add a second step")).toBeVisible();
  await expect(button(other, SIGN_IN)).toBeVisible();
});

test("my data downloads, a deletion request hides me, and signing in cancels it", async ({ newPage, newPerson }) => {
  const [page, ben] = [await newPage(), await newPerson("Ben")];
  await signUp(page, "ada_leaving", "only password");
  await ben.page.goto("/u/ada_leaving");
  await expect(shown(ben.page, "@ada_leaving")).toBeVisible();

  const downloading = page.waitForEvent("download");
  await press(page, "Download my data");
  const data = JSON.parse(await readFile(await (await downloading).path(), "utf8"));
  expect(data.profile).toMatchObject({ username: "ada_leaving", displayName: "Ada" });

  await press(page, "Request account deletion");
  await shot(page, "delete-account");
  await throughSignInPage(page, "Sign in again and delete", "ada_leaving", "only password");
  await expect(button(page, SIGN_IN)).toBeVisible();
  await expect(shown(ben.page, "Deleted account")).toBeVisible();

  await throughSignInPage(page, SIGN_IN, "ada_leaving", "only password");
  await expect(shown(page, "Account deletion cancelled")).toBeVisible();
  await expect(shown(ben.page, "@ada_leaving")).toBeVisible();
});
