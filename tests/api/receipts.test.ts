import { updateMembership, updateRelation, updateSettings } from "@messenger/contract";
import { expect, test } from "bun:test";
import { chatters, connected, groupOf, privateChat, textsOf, viewOf } from "../support/chats";
import { refusalOf, useTestServer } from "../support/server";

const server = await useTestServer();
const nobody = { base: "nobody", always: [], never: [] } as const;

async function pair() {
  const [ann, ben] = await chatters(server, "Ann", "Ben");
  const chatId = await privateChat(ann, ben);
  return { ann, ben, chatId, ticks: async () => (await viewOf(ann, chatId))!.ticks };
}

test("ticks go to delivered and then read, and never back", async () => {
  const { ann, ben, chatId, ticks } = await pair();
  const tablet = await connected(await server.signInAgain(ben));
  for (const text of ["one", "two"]) await ann.say(chatId, text);
  await ben.socket.request("message:delivered", { chatId, seq: 2 });
  expect((await ann.socket.next("message:delivered")).ticks).toMatchObject({ deliveredSeq: 2, readSeq: 0 });
  await ben.socket.request("message:read", { chatId, seq: 9999 });
  expect((await ann.socket.next("message:read")).ticks.readSeq).toBe(2);
  expect(await tablet.socket.next("chat:read")).toEqual({ chatId, seq: 2 });

  await ben.socket.request("message:read", { chatId, seq: 1 });
  await ann.say(chatId, "three");
  expect(await ticks()).toEqual({ deliveredSeq: 2, readSeq: 2, skipped: [] });
  expect((await viewOf(ben, chatId))!.unread).toEqual([3]);
});

test("in a group, one member who shares receipts makes a message read", async () => {
  const [ann, ben, cai] = await chatters(server, "Ann", "Ben", "Cai");
  await ben.api(updateSettings, { body: { privacy: { receipts: nobody } } });
  const chatId = await groupOf(ann, [ben, cai]);
  const sent = await ann.say(chatId, "agenda");
  await ben.socket.request("message:read", sent);
  expect((await viewOf(ann, chatId))!.ticks).toMatchObject({ deliveredSeq: 0, readSeq: 0 });
  await cai.socket.request("message:read", sent);
  expect((await viewOf(ann, chatId))!.ticks.readSeq).toBe(sent.seq);
});

test("a request gives no receipt until it is accepted, and a deleted one has to ask again", async () => {
  const { ann, ben, chatId, ticks } = await pair();
  await ben.api(updateSettings, { body: { privacy: { firstMessages: "requests" } } });
  await ann.say(chatId, "hello?");
  await ben.api(updateMembership, { params: { chatId }, body: { clearedSeq: 1 } });
  expect(await viewOf(ben, chatId)).toBeUndefined();

  await ben.socket.request("message:read", await ann.say(chatId, "hello again"));
  expect((await viewOf(ben, chatId))!.membership.isRequest).toBe(true);
  expect(await ticks()).toMatchObject({ deliveredSeq: 0, readSeq: 0 });
  await ben.api(updateMembership, { params: { chatId }, body: { accepted: true } });
  expect(await ticks()).toMatchObject({ deliveredSeq: 2, readSeq: 2 });
  expect(await textsOf(ben, chatId)).toEqual(["hello again"]);
});

test("what is sent during a block stays sent for good and never arrives", async () => {
  const { ann, ben, chatId, ticks } = await pair();
  const block = (isBlocked: boolean) => ben.api(updateRelation, { params: { userId: ann.id }, body: { isBlocked } });
  await ben.socket.request("message:read", await ann.say(chatId, "before"));
  await block(true);
  await ann.say(chatId, "during");
  expect((await refusalOf(ben.say(chatId, "go away"))).code).toBe("forbidden");
  await block(false);
  expect(await ticks()).toEqual({ deliveredSeq: 1, readSeq: 1, skipped: [] });

  await ben.socket.request("message:read", await ann.say(chatId, "after"));
  expect(await ticks()).toEqual({ deliveredSeq: 3, readSeq: 3, skipped: [[2, 2]] });
  expect(await textsOf(ben, chatId)).toEqual(["before", "after"]);
  await ben.socket.next("message:new", ({ text }) => text === "after");
  expect(JSON.stringify(ben.socket.events)).not.toContain("during");
});

test("typing reaches the other side, unless its audience says no", async () => {
  const { ann, ben, chatId } = await pair();
  await ann.say(chatId, "hi");
  await ann.socket.request("typing", { chatId });
  expect(await ben.socket.next("typing")).toEqual({ chatId, userId: ann.id });
  await ann.api(updateSettings, { body: { privacy: { typing: nobody } } });
  await ann.socket.request("typing", { chatId });
  await ann.say(chatId, "done");
  await ben.socket.next("message:new", ({ text }) => text === "done");
  expect(ben.socket.received("typing")).toHaveLength(1);
});
