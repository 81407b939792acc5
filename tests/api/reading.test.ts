import { openChat } from "@messenger/contract";
import { afterEach, expect, test } from "bun:test";
import { closeDevices, startDevice } from "../support/device";
import { eventually, useTestServer } from "../support/server";
import { createReader } from "../../apps/mobile/src/features/conversation/timeline/reader";

const server = await useTestServer();
afterEach(closeDevices);

/** Ada has written `count` messages to Bob, who has the chat open. */
async function openUnread(count) {
  const [ada, bob] = [await server.createUser("Ada"), await server.createUser("Bob")];
  const { chatId } = await ada.api(openChat, { body: { userId: bob.id } });
  const socket = await ada.connect();
  const write = (more) =>
    Promise.all(
      Array.from({ length: more }, () =>
        socket.request("message:send", { chatId, clientId: crypto.randomUUID(), text: "hi" }),
      ),
    );
  await write(count);
  const device = await startDevice(bob);
  await device.account.chats.loadPage(chatId);
  device.account.setAttention({ inFront: true, openChatId: chatId });
  const problems = [];
  const reader = createReader(device.account, chatId, (problem) => problems.push(problem.message));
  reader.attach();
  return { device, reader, write, problems, chat: () => device.chat(chatId), place: () => reader.store.getState() };
}

test("reads only as far as the screen shows, and only while in front and unlocked", async () => {
  const { device, reader, chat } = await openUnread(20);
  reader.see({ seqs: [1, 2, 3], atEnd: false }, true);
  await eventually(() => chat().readSeq === 3);

  for (const [away, back, seq] of [
    [{ inFront: false }, { inFront: true }, 5],
    [{ locked: true }, { locked: false }, 7],
    [{ openChatId: null }, { openChatId: chat().info.id }, 9],
  ]) {
    device.account.setAttention(away);
    reader.see({ seqs: [seq], atEnd: false }, true);
    await device.account.sync();
    expect(chat().readSeq).toBe(seq - 2);
    device.account.setAttention(back);
    await eventually(() => chat().readSeq === seq);
  }
});

test("opens at the first unread message, and reads nothing on the way there", async () => {
  const { reader, chat, place } = await openUnread(300);
  reader.goToUnread();
  reader.see({ seqs: [299, 300], atEnd: true }, true);
  await eventually(() => !place().seeking);
  expect(place()).toMatchObject({ centre: 1, unreadAfter: 0, destination: { to: "unread" } });
  expect(chat().readSeq).toBe(0);
});

test("a catch-up while the chat is open is read from its start", async () => {
  const { device, reader, chat, write, place } = await openUnread(2);
  reader.see({ seqs: [1, 2], atEnd: true }, true);
  await device.goOffline();
  await write(40);
  await device.goOnline();
  expect(place()).toMatchObject({ unreadAfter: 2, destination: { to: "unread" } });
  expect(chat().unread).toHaveLength(40);
});

test("a jump tints its message for two seconds, and says so if the message is gone", async () => {
  const { device, reader, chat, problems, place } = await openUnread(200);
  reader.goToMessage(20);
  await eventually(() => place().tintedSeq === 20);
  device.clock.advance(2000);
  expect(place()).toMatchObject({ centre: 20, tintedSeq: null });

  await device.account.messages.remove({ chatId: chat().info.id, seq: 21 }, "me");
  reader.goToMessage(21);
  await eventually(() => expect(problems).toEqual(["That message is no longer here."]));
  expect(place().centre).toBe(20);
});

test("a slow jump gives way to a later move", async () => {
  const { reader, chat, place } = await openUnread(200);
  reader.goToMessage(20);
  reader.goToLatest();
  await eventually(() => chat().messages[20] !== undefined);
  expect(place()).toMatchObject({ centre: null, seeking: false, tintedSeq: null });
});
