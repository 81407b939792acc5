import type { Page } from "@playwright/test";
import { button, field, row, send, state } from "./support/conversation";
import { expect, shot, test } from "./support/fixtures";

async function startSecretChat(page: Page, username: string) {
  await page.getByRole("textbox", { name: "Find by username" }).fill(username);
  await page.getByText(`@${username}`).click();
  await page.getByRole("dialog").getByText("Secret chat").click();
}

async function readSafetyCode(page: Page, peerName: string) {
  await page.getByRole("button", { name: peerName }).first().click();
  return page.getByRole("group", { name: /^Safety code/ }).getAttribute("aria-label");
}

/** All that the page keeps in localStorage, where the cache, the outbox and the drafts are. */
const storedBy = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test("acceptance 5: a secret chat stores only ciphertext and offers no Forward", async ({ newPerson, server }) => {
  const [alice, bob] = await Promise.all([newPerson("Alice"), newPerson("Bob")]);
  const keyless = await server.createUser("Keyless");
  const keysOf = () =>
    server.sql("select 1 from devices where user_id = $1 and identity_public_key is not null", [bob.id]);
  await expect.poll(keysOf).toHaveLength(1);

  await button(alice.page, "New chat").first().click();
  await startSecretChat(alice.page, keyless.username);
  await expect(alice.page.getByText("This contact can't receive secret chats yet.")).toBeVisible();
  await button(alice.page, "OK").click();
  await startSecretChat(alice.page, bob.username);
  await send(alice.page, "The key is under the mat");

  await bob.page.getByText("The key is under the mat").click();
  await expect(state(alice.page, "The key is under the mat", "Read")).toBeVisible();
  await send(bob.page, "Found it");
  await expect(row(alice.page, "Found it")).toBeVisible();
  await shot(alice.page, "secret-chat");

  const rows = await server.sql("select text, ciphertext from messages where sender_id = any($1)", [
    [alice.id, bob.id],
  ]);
  expect(rows).toEqual(Array(2).fill({ text: null, ciphertext: expect.any(String) }));

  await row(bob.page, "under the mat").click({ button: "right", position: { x: 8, y: 8 } });
  await expect(button(bob.page.getByRole("dialog"), "Reply")).toBeVisible();
  await expect(button(bob.page.getByRole("dialog"), "Forward")).toHaveCount(0);
  await bob.page.keyboard.press("Escape");

  await test.step("it outlasts a reload, though the browser stores none of its text", async () => {
    await field(alice.page).fill("A draft about the mat");
    await expect.poll(() => storedBy(alice.page)).toMatch(/draft\./);
    await expect.poll(() => storedBy(alice.page)).toContain("ciphertext");
    expect(await storedBy(alice.page)).not.toMatch(/the mat|Found it/);
    await alice.page.reload();
    await expect(row(alice.page, "The key is under the mat")).toBeVisible();
    await expect(field(alice.page)).toHaveValue("A draft about the mat");
  });

  await test.step("both sides see one safety code, and deleting the chat closes it for the other", async () => {
    const code = await readSafetyCode(alice.page, "Bob");
    expect(code).toMatch(/( \d{5}){12}$/);
    expect(await readSafetyCode(bob.page, "Alice")).toBe(code);
    await shot(alice.page, "safety-code");

    await button(bob.page, "Delete secret chat").click();
    await button(bob.page, "Delete").click();
    await expect(bob.page.getByText("No chats yet")).toBeVisible();
    await button(alice.page, "Back").click();
    await expect(alice.page.getByText("This secret chat is closed, because one of you left it.")).toBeVisible();
    await expect(field(alice.page)).toHaveCount(0);
    await shot(alice.page, "secret-chat-closed");
  });
});
