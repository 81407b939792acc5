import { expect, test } from "bun:test";
import store from "../fixtures/device-store-v1.json";
import { TestDevice } from "../support/device";

// The fixture is never regenerated: a release that changes the format adds another, and must still open this one.
test("a device store written in format 1 opens offline, with its chats, outbox, drafts and keys", async () => {
  await using device = new TestDevice("");
  device.link.cut();
  for (const disk of ["storage", "secrets"] as const) {
    for (const [key, value] of Object.entries(store[disk])) {
      device[disk].entries.set(key, value.replace("SERVER_URL", device.link.url));
    }
  }
  await device.start();

  const { me, chats, drafts, profiles } = device.state;
  expect(me).toMatchObject({ displayName: "Bob", settings: { theme: "dark" } });
  expect(new Set(Object.values(chats).map(({ info }) => info.type))).toEqual(new Set(["private", "secret"]));
  for (const chat of Object.values(chats)) {
    expect(chat).toMatchObject({
      unread: [1],
      lastMessage: { text: "received", myReactions: ["👍"] },
      pending: [{ text: "waiting", status: "sending" }],
    });
    expect([drafts[chat.info.id], profiles[chat.peerId].displayName]).toEqual(["draft", "Alice"]);
  }
});
