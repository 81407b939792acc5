import { listMessages, openChat, updateMe } from "@messenger/contract";
import { createAccount } from "./sign-in";
import type { TestUser } from "./user";

/** A person with a profile, made from outside through the sign-in page. */
export async function signUp(serverUrl: string, username: string): Promise<TestUser> {
  const { user } = await createAccount(serverUrl, username);
  await user.api(updateMe, { body: { username, displayName: username } });
  return user;
}

/** A private chat, with the sender connected. */
export async function chatBetween(sender: TestUser, receiver: TestUser) {
  const { chatId } = await sender.api(openChat, { body: { userId: receiver.id } });
  const socket = await sender.connect();
  return {
    chatId,
    socket,
    say: (text: string) => socket.request("message:send", { chatId, text, clientId: crypto.randomUUID() }),
    stored: async () =>
      (await receiver.api(listMessages, { params: { chatId }, query: {} })).messages.map(({ text }) => text),
  };
}
