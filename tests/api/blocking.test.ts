import {
  addMembers,
  catchUpChats,
  createGroup,
  getMessageOrigin,
  listMembers,
  listMessages,
  publishDeviceKey,
  startSecretChat,
  syncAccount,
  updateMe,
  updateMembership,
  viewAs,
  type ChatId,
} from "@messenger/contract";
import { expect, test } from "bun:test";
import { audience, chatBetween, profileOf, relate, say, setPhoto, setPrivacy } from "../support/people";
import { refusalOf, useTestServer, type TestUser } from "../support/server";

const server = await useTestServer();

const people = async () => [await server.createUser("Bea"), await server.createUser("Sam")] as const;
const texts = async (user: TestUser, chatId: ChatId) =>
  (await user.api(listMessages, { params: { chatId }, query: {} })).messages.map(({ text }) => text);
const chatOf = async (user: TestUser, chatId: ChatId) =>
  (await user.api(catchUpChats, { body: { chats: [{ chatId, rev: null, membershipRev: 0 }] } })).chats[0];
const newGroup = (owner: TestUser, ...members: TestUser[]) =>
  owner.api(createGroup, { body: { type: "group", title: "Club", userIds: members.map(({ id }) => id) } });

test("a blocked person sees my name but no new photo, bio or username, even in a shared group", async () => {
  const [bea, sam] = await people();
  const { chatId } = await newGroup(sam, bea);
  await relate(bea, sam, { isBlocked: true });
  const photo = await setPhoto(bea);
  await bea.api(updateMe, { body: { bio: "Moved away", username: "fresh_start" } });

  const { members } = await sam.api(listMembers, { params: { chatId }, query: {} });
  const unset = { username: null, avatarUrl: null, bio: "", online: false, lastSeenAt: null };
  expect(members[1].profile).toMatchObject({ displayName: "Bea", ...unset });
  expect((await sam.fetch(photo)).status).toBe(404);

  await sam.api(updateMe, { body: { bio: "Read this, Bea" } });
  expect(await profileOf(bea, sam)).toMatchObject({ username: sam.username, bio: "" });
});

test("nothing that a blocked person does reaches me, then or after an unblock", async () => {
  const [bea, sam] = await people();
  const chatId = await chatBetween(sam, bea);
  const his = await sam.connect();
  const old = await say(his, chatId, "Before");
  for (const [user, fill] of [
    [bea, 1],
    [sam, 2],
  ] as const) {
    await user.api(publishDeviceKey, { body: { publicKey: Buffer.alloc(32, fill).toString("base64") } });
  }
  await relate(bea, sam, { isBlocked: true });
  const hers = await bea.connect();
  const before = await bea.api(syncAccount, { query: {} });

  await his.request("typing", { chatId });
  await refusalOf(his.request("reaction:set", { ...old, emojis: ["👍"] }));
  await refusalOf(his.request("message:edit", { ...old, text: "Edited" }));
  await say(his, chatId, "During");
  await newGroup(sam, bea);
  const secret = await sam.api(startSecretChat, { body: { userId: bea.id } });
  await his.request("message:send", { ...secret, clientId: "sealed", ciphertext: "c2VhbGVk" });

  const after = await bea.api(syncAccount, { query: {} });
  expect([after.accountRev, after.heads.length]).toEqual([before.accountRev, 1]);
  expect(hers.events.map(({ name }) => name)).toEqual(["ready"]);
  expect((await refusalOf(say(hers, chatId, "Go away"))).message).toContain("Unblock");

  await relate(bea, sam, { isBlocked: false });
  await hers.request("message:read", await say(his, chatId, "After"));
  expect(await texts(bea, chatId)).toEqual(["Before", "After"]);
  expect((await chatOf(sam, chatId)).ticks.skipped).toEqual([[2, 3]]);
});

test("a refused group add sends the link instead, and the admin's answer is the same for a block", async () => {
  const [bea, sam] = await people();
  const blocker = await server.createUser("Blocker");
  await setPrivacy(bea, { groupInvites: audience("contacts") });
  await relate(blocker, sam, { isBlocked: true });
  const { chatId } = await newGroup(sam);
  const userIds = [bea.id, blocker.id];
  expect(await sam.api(addMembers, { params: { chatId }, body: { userIds } })).toMatchObject({
    added: [],
    invited: userIds,
  });
  expect(await texts(bea, await chatBetween(bea, sam))).toEqual([expect.stringContaining("/join/")]);
  expect((await blocker.api(syncAccount, { query: {} })).heads).toEqual([]);
});

test("a request gives no receipt until it is accepted", async () => {
  const [bea, sam] = await people();
  await setPrivacy(bea, { firstMessages: "requests" });
  const chatId = await chatBetween(sam, bea);
  const [hers, his] = [await bea.connect(), await sam.connect()];
  await hers.request("message:read", await say(his, chatId, "Hello?"));
  expect((await chatOf(bea, chatId)).membership.isRequest).toBe(true);
  expect((await chatOf(sam, chatId)).ticks).toMatchObject({ deliveredSeq: 0, readSeq: 0 });

  await bea.api(updateMembership, { params: { chatId }, body: { accepted: true } });
  expect((await his.next("message:read")).ticks.readSeq).toBe(1);
});

test("with contacts only, a stranger is refused in the same words whether or not they are blocked", async () => {
  const [bea, sam] = await people();
  await setPrivacy(bea, { firstMessages: "contacts" });
  const [his, chatId] = [await sam.connect(), await chatBetween(sam, bea)];
  const asStranger = (await refusalOf(say(his, chatId, "Hi"))).toJSON();
  await relate(bea, sam, { isBlocked: true });
  expect((await refusalOf(say(his, chatId, "Hi"))).toJSON()).toEqual(asStranger);

  await relate(bea, sam, { isBlocked: false, isContact: true });
  await say(his, chatId, "Hi");
  expect(await texts(bea, chatId)).toEqual(["Hi"]);
});

test("with forward links off, a forward holds no user, chat or message id from its source", async () => {
  const [bea, sam] = await people();
  const ann = await server.createUser("Ann");
  await setPrivacy(bea, { forwardLink: audience("nobody") });
  const source = await say(await bea.connect(), await chatBetween(bea, ann), "Between us");
  const [his, chatId] = [await sam.connect(), await chatBetween(ann, sam)];
  await (await ann.connect()).request("message:forward", { source, targets: [{ chatId, clientId: "copy" }] });

  const copy = await his.next("message:new");
  const told = JSON.stringify([copy, await sam.api(getMessageOrigin, { params: copy })]);
  expect(told).toContain("Between us");
  for (const id of [bea.id, source.chatId, source.id, source.clientId]) expect(told).not.toContain(id);
});

test("View as shows what the person really gets, with the rule, and never that they have blocked me", async () => {
  const [bea, sam] = await people();
  await bea.api(updateMe, { body: { bio: "Hello" } });
  await setPrivacy(bea, { bio: audience("nobody", { always: [sam.id] }), firstMessages: "requests" });
  expect(await bea.api(viewAs, { query: {} })).toMatchObject({
    profile: { bio: "" },
    topics: { bio: { allowed: false, rule: "nobody" }, lastSeen: { rule: "notContact" } },
    messages: { outcome: "request", rule: "notContact" },
  });

  await say(await bea.connect(), await chatBetween(bea, sam), "Hi");
  const asSam = await bea.api(viewAs, { query: { userId: sam.id } });
  expect(asSam).toMatchObject({ topics: { bio: { rule: "always" } }, messages: { rule: "existingChat" } });
  expect(asSam.profile).toEqual(await profileOf(sam, bea));
  await relate(sam, bea, { isBlocked: true });
  expect(await bea.api(viewAs, { query: { userId: sam.id } })).toEqual(asSam);
});
