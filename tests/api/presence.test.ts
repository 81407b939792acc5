import { updateMe } from "@messenger/contract";
import { expect, test } from "bun:test";
import { eq, sql } from "drizzle-orm";
import { presence, presenceServers } from "../../apps/server/src/people/tables";
import { audience, chatBetween, profileOf, relate, say, setPrivacy } from "../support/people";
import { eventually, useTestServer, type TestSocket, type TestUser } from "../support/server";

const server = await useTestServer();

async function comeOnline(user: TestUser) {
  const socket = await user.connect();
  await socket.request("presence", { active: true });
  return socket;
}

async function watch(viewer: TestUser, subject: TestUser) {
  const socket = await viewer.connect();
  await socket.request("presence:watch", { userIds: [subject.id] });
  return socket;
}

/** A change that everyone sees. Once it has arrived, so has any event that came before it. */
async function flush(subject: TestUser, watcher: TestSocket) {
  await subject.api(updateMe, { body: { displayName: "Flushed" } });
  await watcher.next("presence", ({ displayName }) => displayName === "Flushed");
}

test("a contact sees me online until my last device leaves, and a privacy change holds at once", async () => {
  const [bea, cal] = [await server.createUser("Bea"), await server.createUser("Cal")];
  await relate(bea, cal, { isContact: true });
  const watcher = await watch(cal, bea);
  await bea.connect();
  expect((await profileOf(cal, bea)).online).toBe(false);

  const phone = await comeOnline(bea);
  expect(await watcher.next("presence")).toMatchObject({ online: true, lastSeenAt: null });
  const tablet = await comeOnline(await server.signInAgain(bea));
  await phone.request("presence", { active: false });
  expect((await profileOf(cal, bea)).online).toBe(true);
  tablet.close();
  expect(await watcher.next("presence")).toMatchObject({ online: false, lastSeenAt: expect.any(Number) });

  await setPrivacy(bea, { lastSeen: audience("nobody") });
  expect(await watcher.next("presence")).toMatchObject({ online: false, lastSeenAt: null });
});

test("someone on the never list gets the same events whether or not I connect", async () => {
  async function eventsForSam(connects: boolean) {
    const [bea, sam] = [await server.createUser("Bea"), await server.createUser("Sam")];
    await setPrivacy(bea, { lastSeen: audience("everyone", { never: [sam.id] }) });
    const chatId = await chatBetween(sam, bea);
    const socket = await watch(sam, bea);
    for (const text of ["one", "two"]) {
      const hers = connects ? await comeOnline(bea) : undefined;
      const message = await say(socket, chatId, text);
      await hers?.request("message:delivered", message);
      await socket.request("reaction:set", { ...message, emojis: ["👍"] });
      await socket.request("message:edit", { ...message, text: "edited" });
      hers?.close();
      await eventually(async () => !(await profileOf(bea, bea)).online);
    }
    await flush(bea, socket);
    const { online, lastSeenAt } = socket.received("presence")[0];
    return { names: socket.events.map(({ name }) => name).sort(), online, lastSeenAt };
  }
  expect(await eventsForSam(true)).toEqual(await eventsForSam(false));
});

test("a watch replaces the one before it", async () => {
  const [bea, cal, dan] = [
    await server.createUser("Bea"),
    await server.createUser("Cal"),
    await server.createUser("Dan"),
  ];
  const watcher = await watch(cal, bea);
  await watcher.request("presence:watch", { userIds: [dan.id] });
  await bea.api(updateMe, { body: { bio: "New" } });
  await flush(dan, watcher);
  expect(watcher.received("presence").map(({ id }) => id)).toEqual([dan.id]);
});

test("people go offline when their server stops, and when it dies", async () => {
  const [bea, dan] = [await server.createUser("Bea"), await server.createUser("Dan")];
  await comeOnline(bea);
  const [serverId, { db }] = [crypto.randomUUID(), server.context];
  await db.insert(presenceServers).values({ id: serverId, aliveAt: new Date() });
  await db.insert(presence).values({ userId: dan.id, serverId });
  expect((await profileOf(dan, dan)).online).toBe(true);
  await db
    .update(presenceServers)
    .set({ aliveAt: sql`now() - interval '1 minute'` })
    .where(eq(presenceServers.id, serverId));

  await server.restart();
  for (const user of [bea, dan]) {
    await eventually(async () =>
      expect(await profileOf(user, user)).toMatchObject({ online: false, lastSeenAt: expect.any(Number) }),
    );
  }
});
