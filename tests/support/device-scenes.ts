import { openChat, type ChatId } from "@messenger/contract";
import { expect } from "bun:test";
import { startDevice, type TestDevice } from "./device";
import { eventually, type TestServer } from "./server";

/** Alice writes from a bare socket, and Bob has the device under test. */
export async function conversationWithDevice(server: TestServer) {
  const [alice, bob] = [await server.createUser("Alice"), await server.createUser("Bob")];
  const { chatId } = await alice.api(openChat, { body: { userId: bob.id } });
  const [socket, b] = await Promise.all([alice.connect(), startDevice(bob)]);
  const say = (text: string, to = chatId) =>
    socket.request("message:send", { chatId: to, text, clientId: crypto.randomUUID() });
  const sayMany = (count: number) => Promise.all(Array.from({ length: count }, (_, index) => say(`number ${index}`)));
  const erase = (seq: number) => socket.request("message:delete", { chatId, seq, scope: "everyone" });
  return { alice, bob, b, chatId, socket, say, sayMany, erase };
}

export const shows = (device: TestDevice, chatId: ChatId, texts: unknown[]) =>
  eventually(() => expect<unknown[]>(device.texts(chatId)).toEqual(texts));

export const OTHER_KEY = Buffer.alloc(32, 9).toString("base64");

/** Alice and Bob each have a real device, and she has started a secret chat. */
export async function secretChat(server: TestServer) {
  const [alice, bob] = [await server.createUser("Alice"), await server.createUser("Bob")];
  const [a, b] = await Promise.all([startDevice(alice), startDevice(bob)]);
  const chatId = await eventually(() => a.account.chats.openSecretWith(bob.id));
  const say = (text: string) => a.account.messages.send(chatId, { text });
  return { alice, bob, a, b, chatId, say };
}
