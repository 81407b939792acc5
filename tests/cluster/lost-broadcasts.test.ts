import { createGroup, endSession, removeMember } from "@messenger/contract";
import { afterAll, expect, test } from "bun:test";
import { chatBetween } from "../support/pair";
import { spawnServer } from "../support/process";
import { eventually, useTestServer } from "../support/server";
import { RedisService } from "../support/services";
import { TestUser } from "../support/user";

const redis = new RedisService();
await redis.start();
const server = await useTestServer({ env: { REDIS_URL: redis.url } });
afterAll(() => redis.stop());

const on = (url: string, user: TestUser) => new TestUser(url, user.username, user.viewer);
const [first, second] = server.urls as [string, string];

test("a removal, an addition and an ended session that Redis never carried take hold when it returns", async () => {
  const owner = on(first, await server.createUser());
  const [member, removed] = [on(second, await server.createUser()), on(second, await server.createUser())];
  const ended = on(second, await server.signInAgain(owner));
  const group = (userIds: TestUser["id"][]) =>
    owner.api(createGroup, { body: { type: "group", title: "Team", userIds } });
  const { chatId } = await group([member.id, removed.id]);
  const sockets = await Promise.all([owner.connect(), member.connect(), removed.connect(), ended.connect()]);
  const [ownerSocket, memberSocket, removedSocket, endedSocket] = sockets;
  const say = (to: typeof chatId, text: string) =>
    ownerSocket.request("message:send", { chatId: to, text, clientId: crypto.randomUUID() });

  await redis.service.kill();
  await owner.api(removeMember, { params: { chatId, userId: removed.id } });
  await owner.api(endSession, { params: { id: ended.sessionId } });
  const added = await group([member.id]);
  await say(chatId, "sent while Redis is away");
  await redis.start();

  await Promise.all([
    ownerSocket.next("sync:check"),
    memberSocket.next("sync:check"),
    removedSocket.next("sync:check"),
  ]);
  await endedSocket.next("session:ended");
  // Each server reconnects in its own time, and a check under way has the member out of the room for a moment.
  for (const to of [chatId, added.chatId]) {
    await eventually(async () => {
      await say(to, "later");
      return memberSocket.received("message:new").some((message) => message.chatId === to && message.text === "later");
    });
  }
  expect(removedSocket.received("message:new")).toEqual([]);
});

test("when a server dies, the others' devices are told to compare revisions", async () => {
  await using doomed = await spawnServer({ ...server.env, DATA_DIR: `${server.env.DATA_DIR}/doomed` });
  const receiver = on(first, await server.createUser());
  const socket = await receiver.connect();
  await (await chatBetween(on(doomed.url, await server.createUser()), receiver)).say("across servers");
  await socket.next("message:new");

  const before = socket.received("sync:check").length;
  await doomed.stop("SIGKILL");
  await eventually(() => expect(socket.received("sync:check").length).toBeGreaterThan(before));
});
