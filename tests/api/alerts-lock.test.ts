import { listMessages, listSessions } from "@messenger/contract";
import { afterEach, describe, expect, test } from "bun:test";
import { alertScene } from "../support/alert-scene";
import { closeAlertedDevices, startAlertedDevice, type AlertedDevice } from "../support/alerts";
import { eventually, useTestServer } from "../support/server";

const server = await useTestServer();
afterEach(closeAlertedDevices);

describe("locked and signed out", () => {
  async function lock({ account, alerts }: AlertedDevice) {
    account.setAttention({ inFront: true });
    await account.lock.setPasscode("246810");
    account.lock.lockNow();
    account.setAttention({ inFront: false });
    await alerts.settled();
  }

  test("a locked app gives the system no name or text, and blanks what it posted before", async () => {
    const { phone, tray, chatId, groupId, say } = await alertScene(server);
    await say(groupId, "before");
    await lock(phone);
    tray.posts.length = 0;
    await say(chatId, "test result");
    expect(tray.texts).toEqual(["Secure Messenger | New message", "Secure Messenger | New message"]);
    expect(JSON.stringify([tray.posts, [...tray.alerts.values()]])).not.toMatch(/Ann|Family|before|test result/);
    const stored = [...phone.device.storage.entries].filter(([key]) => key.includes("alerts."));
    expect(stored.length).toBeGreaterThan(2);
    expect(JSON.stringify(stored)).not.toMatch(/Ann|Family|before|test result/);
  });

  test("an app that may be frozen before its auto-lock names nothing from the start", async () => {
    const { phone, tray, chatId, say } = await alertScene(server);
    phone.suspends = true;
    phone.account.setAttention({ inFront: true });
    await phone.account.lock.setPasscode("246810");
    await phone.account.lock.configure({ autoLockMs: 3_600_000 });
    phone.account.setAttention({ inFront: false });
    await say(chatId, "private");
    expect([phone.device.state.attention.locked, tray.texts]).toEqual([false, ["Secure Messenger | New message"]]);
  });

  test("actions do nothing while locked, and afterwards go through the outbox", async () => {
    const { ann, phone, tray, chatId, say } = await alertScene(server);
    await say(chatId, "coming?");
    const { target } = tray.alerts.get(chatId)!;
    const written = async () =>
      (await ann.api(listMessages, { params: { chatId }, query: {} })).messages.map((m) => m.text);
    const actions = [{ action: "reply", text: "yes" }, { action: "markRead" }, { action: "mute" }] as const;
    await lock(phone);
    for (const action of actions) await tray.respond({ ...action, target });
    await phone.account.sync();
    expect(await written()).toEqual(["coming?"]);
    expect(phone.device.chat(chatId)).toMatchObject({
      readSeq: 0,
      pending: [],
      membership: { alerts: { mutedUntil: null } },
    });

    await phone.account.lock.tryPasscode("246810");
    await phone.device.goOffline();
    for (const action of actions) await tray.respond({ ...action, target });
    await phone.goOnline();
    await eventually(async () => expect(await written()).toEqual(["coming?", "yes"]));
    expect([tray.texts, tray.badge]).toEqual([[], 0]);
    expect(phone.device.chat(chatId)!.membership.alerts.mutedUntil).toBeGreaterThan(phone.account.now());
  });

  test("a tap that launches a locked app leads to that chat and message, and the next launch nowhere", async () => {
    const { phone, tray, groupId, say } = await alertScene(server);
    await lock(phone);
    const { seq } = await say(groupId, "dinner");
    tray.launchedBy = { action: "open", target: tray.alerts.get(groupId)!.target };
    await phone.restart();
    expect(phone.alerts.store.getState().opening).toMatchObject({ screen: "chat", chatId: groupId, seq });
    await phone.restart();
    expect(phone.alerts.store.getState().opening).toBeNull();
  });

  test("signing out offline empties the tray and the badge, and nothing alerts afterwards", async () => {
    const { ann, bob, phone, tray, chatId, say } = await alertScene(server);
    await say(chatId, "one");
    const { deviceId } = phone.account;
    await phone.device.goOffline();
    await phone.device.messenger.signOut();
    expect([tray.texts, tray.badge]).toEqual([[], 0]);
    phone.device.link.restore();
    await ann.say(chatId, "two");
    await eventually(async () => {
      phone.device.clock.advance(60_000);
      expect((await bob.api(listSessions)).map((session) => session.deviceId)).not.toContain(deviceId);
    });
    expect([tray.texts, tray.badge, tray.posts.length]).toEqual([[], 0, 1]);
    expect([...phone.device.storage.entries.keys()].filter((key) => key.includes("alerts."))).toEqual([]);
  });
});

test("a secret chat's alert names nothing and offers no reply", async () => {
  const [ann, bob] = [await server.createUser("Ann"), await server.createUser("Bob")];
  const [sender, { tray }] = [await startAlertedDevice(ann), await startAlertedDevice(bob)];
  // A device publishes its key just after its first catch-up.
  const chatId = await eventually(() => sender.account.chats.openSecretWith(bob.id));
  await sender.account.messages.send(chatId, { text: "the code is 1234" });
  await eventually(() => expect(tray.texts).toEqual(["Secure Messenger | New message"]));
  expect([tray.alerts.get(chatId)!.actions, tray.sounds]).toEqual(["manage", 1]);
  expect(JSON.stringify(tray.posts)).not.toMatch(/Ann|the code/);
});

test("a blocked person's group posts alert neither then nor after an unblock", async () => {
  const { ann, phone, tray, groupId, say } = await alertScene(server);
  await phone.account.people.updateRelation(ann.id, { isBlocked: true });
  await say(groupId, "unwanted");
  expect([phone.decided, tray.badge]).toEqual(["drop blocked", 0]);
  await phone.account.people.updateRelation(ann.id, { isBlocked: false });
  await phone.account.sync();
  await say(groupId, "sorry", { silent: true });
  expect([tray.texts, tray.sounds, phone.decided]).toEqual([["Family | Ann: sorry"], 0, "silent sentSilently"]);
});
