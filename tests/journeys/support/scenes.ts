import { createGroup, openChat, type ChatId } from "@messenger/contract";
import type { Page } from "@playwright/test";
import type { TestUser } from "../../support/user";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** Sends from a device that connects for the purpose. */
export async function say(sender: TestUser, chatId: ChatId, ...texts: string[]): Promise<void> {
  const socket = await sender.connect();
  for (const text of texts) await socket.request("message:send", { chatId, text, clientId: crypto.randomUUID() });
  socket.close();
}

export async function writeTo(sender: TestUser, receiver: TestUser, ...texts: string[]): Promise<ChatId> {
  const { chatId } = await sender.api(openChat, { body: { userId: receiver.id } });
  await say(sender, chatId, ...texts);
  return chatId;
}

export async function makeGroup(
  owner: TestUser,
  title: string,
  members: TestUser[] = [],
  type: "group" | "channel" = "group",
) {
  return (await owner.api(createGroup, { body: { type, title, userIds: members.map(({ id }) => id) } })).chatId;
}

/** A button that holds this text, in the screen or a sheet. An alert's banner may hold the same text. */
export const row = (page: Page, text: string) =>
  page.locator("main, [role=dialog]").getByRole("button", { name: text });
