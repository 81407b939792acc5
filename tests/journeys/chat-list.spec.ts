import { updateMembership, updateSettings } from "@messenger/contract";
import type { Locator, Page } from "@playwright/test";
import { expect, shot, test } from "./support/fixtures";
import { button, makeGroup, row, say, writeTo } from "./support/scenes";

async function swipe(page: Page, target: Locator) {
  await target.hover();
  const { y, height } = (await target.boundingBox())!;
  await page.mouse.move(340, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(90, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test("acceptance 9: a sixth pin explains the limit and offers Premium", async ({ newPerson }) => {
  const ada = await newPerson("Ada");
  const { page } = ada;
  for (const title of ["Family", "Work", "Climbing", "Book club", "Neighbours"]) {
    await ada.api(updateMembership, { params: { chatId: await makeGroup(ada, title) }, body: { pinned: true } });
  }
  await makeGroup(ada, "One too many");
  await expect(page.getByRole("img", { name: "Pinned" })).toHaveCount(5);
  await expect(row(page, "One too many")).toBeVisible();

  await swipe(page, row(page, "One too many"));
  await expect(button(page, "Pin")).toBeVisible();
  await shot(page, "chat-list-swiped");
  await button(page, "Pin").click();
  await expect(page.getByText("You can pin up to 5 chats")).toBeVisible();
  await shot(page, "pin-limit");
  await expect(page.getByRole("img", { name: "Pinned" })).toHaveCount(5);
  await button(page, "Get Premium").click();
  await expect(page.getByRole("heading", { name: "Premium" }).first()).toBeVisible();
});

test("rows follow messages, typing and drafts, and can be pinned, muted and deleted", async ({ newPerson, server }) => {
  const ada = await newPerson("Ada Lovelace");
  const { page } = ada;
  const [ben, noor, long] = [
    await server.createUser("Ben Okafor"),
    await server.createUser("نور حداد"),
    await server.createUser("Maximiliana Featherstonehaugh-Cholmondeley of Upper Slaughter"),
  ];
  await say(ben, await makeGroup(ben, "Release notes", [ada], "channel"), "Version 2 is out, with faster search.");
  await writeTo(long, ada, "I have a very long name\nand a lot to say about it, on several lines");
  await writeTo(noor, ada, "مرحبا، كيف حالك؟");
  await say(ben, await makeGroup(ben, "Weekend hike", [ada, noor]), `@${ada.username} are you driving?`);
  const withBen = await writeTo(ben, ada, "Lunch?", "Noon works for me");

  await expect(row(page, "Noon works for me").getByRole("img", { name: "2 unread" })).toBeVisible();
  await expect(row(page, "Weekend hike").getByRole("img", { name: "Mentions you" })).toBeVisible();
  const typist = await ben.connect();
  await typist.request("typing", { chatId: withBen });
  await expect(row(page, "typing…")).toBeVisible();
  await typist.request("message:edit", { chatId: withBen, seq: 2, text: "One o'clock, sorry" });
  typist.close();

  await row(page, "Maximiliana").click();
  await page.getByRole("textbox", { name: "Message" }).fill("Let me think");
  await button(page, "Back").click();
  await expect(row(page, "Maximiliana")).toContainText("Draft: Let me think");

  await row(page, "Release notes").click({ button: "right" });
  await expect(button(page, "Pin")).toBeInViewport({ ratio: 1 });
  await shot(page, "chat-list-menu");
  await button(page, "Pin").click();
  await expect(page.getByRole("button", { name: /Release notes|Weekend hike/ }).first()).toContainText("Release notes");

  await row(page, "Weekend hike").click({ delay: 600 });
  await button(page, "Mute").click();
  await page
    .getByRole("dialog")
    .getByText(/8 hours/)
    .click();
  await expect(row(page, "Weekend hike").getByRole("img", { name: "Muted" })).toBeVisible();
  await expect(row(page, "One o'clock, sorry")).toBeVisible();
  await shot(page, "chat-list", { main: true });

  await row(page, "One o'clock").focus();
  await page.keyboard.press("ContextMenu");
  await button(page, "Delete").click();
  await expect(page.getByText("Delete this chat?")).toBeVisible();
  await button(page, "Delete").click();
  await expect(row(page, "One o'clock")).toBeHidden();

  await row(page, "Weekend hike").click({ button: "right" });
  await button(page, "Delete").click();
  await row(page, "Leave group").click();
  await button(page, "Leave").click();
  await expect(row(page, "Weekend hike")).toBeHidden();

  await ada.context.setOffline(true);
  await expect(page.getByRole("alert").filter({ hasText: "offline" })).toBeVisible();
  await shot(page, "chat-list-offline");
});

test("a stranger found by username lands in Requests until accepted", async ({ newPerson }) => {
  const [ada, sam] = [await newPerson("Adelaide"), await newPerson("Samuel")];
  await ada.api(updateSettings, { body: { privacy: { firstMessages: "requests" } } });

  await button(sam.page, "New chat").click();
  await expect(button(sam.page, "New group")).toBeVisible();
  await shot(sam.page, "new-chat");
  await sam.page.getByRole("textbox", { name: "Find by username" }).fill(` @${ada.username.toUpperCase()} `);
  await row(sam.page, "Adelaide").click();
  await expect(row(sam.page, "Secret chat")).toBeInViewport({ ratio: 1 });
  await shot(sam.page, "new-chat-choice");
  await row(sam.page, "Private chat").click();
  await sam.page.getByRole("textbox", { name: "Message" }).fill("We met at the fair");
  await button(sam.page, "Send").click();

  await row(ada.page, "Requests").click();
  await expect(row(ada.page, "We met at the fair")).toBeVisible();
  await shot(ada.page, "requests");
  await row(ada.page, "We met at the fair").click({ button: "right" });
  await button(ada.page, "Accept").click();
  await expect(ada.page.getByText("No requests")).toBeVisible();
  await button(ada.page, "Back").click();
  await expect(row(ada.page, "We met at the fair")).toBeVisible();
});
