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
