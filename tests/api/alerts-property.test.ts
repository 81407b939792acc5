import { catchUpChats, updateMembership, type Message } from "@messenger/contract";
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { alertScene } from "../support/alert-scene";
import { closeAlertedDevices, passTime } from "../support/alerts";
import { eventually, useTestServer } from "../support/server";

const server = await useTestServer();
const RUNS = Number(process.env.ALERT_RUNS ?? 8);
const SEED = Number(process.env.ALERT_SEED ?? 1);

const ACTIONS = ["send", "send", "send", "send", "edit", "delete", "read", "mute", "link", "restart", "wait", "use"];
const steps = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), chat: fc.nat(1), device: fc.nat(1), pick: fc.nat(20) }),
  {
    minLength: 30,
    maxLength: 45,
  },
);

async function play(run) {
  const { ann, bob, chatId, groupId, phone, openLaptop } = await alertScene(server);
  const devices = [phone, await openLaptop()];
  const chatIds = [chatId, groupId];
  const offline = new Set();
  const muted = new Set();
  /** What Ann wrote and has not deleted. `allowed` stays true while no mute has touched it. */
  let written: (Message & { allowed: boolean })[] = [];
  let count = 0;
  const online = () => devices.filter((device) => !offline.has(device));

  for (const { action, pick, ...step } of run) {
    const [id, device] = [chatIds[step.chat]!, devices[step.device]!];
    const inChat = written.filter((message) => message.chatId === id);
    const target = inChat[pick % inChat.length];
    if (action === "send") written.push({ ...(await ann.say(id, `m${++count}`)), allowed: !muted.has(id) });
    if (action === "edit" && target) {
      target.text = `m${++count}`;
      await ann.socket.request("message:edit", { chatId: id, seq: target.seq, text: target.text });
    }
    if (action === "delete" && target) {
      await ann.socket.request("message:delete", { chatId: id, seq: target.seq, scope: "everyone" });
      written = written.filter((message) => message !== target);
    }
    if (action === "read" && target && !offline.has(device)) {
      await device.account.request("message:read", { chatId: id, seq: target.seq });
      await device.account.sync();
    }
    if (action === "mute") {
      const level = muted.delete(id) ? null : "muted";
      if (level) muted.add(id);
      for (const message of inChat) message.allowed = false;
      await bob.api(updateMembership, { params: { chatId: id }, body: { alerts: { level } } });
      await eventually(() => online().every((each) => each.device.chat(id)!.membership.alerts.level === level));
    }
    if (action === "link") {
      await (offline.delete(device) ? device.goOnline() : (offline.add(device), device.device.goOffline()));
    }
    if (action === "restart" && !offline.has(device)) await device.restart();
    if (action === "wait") await passTime(server, 31_000);
    if (action === "use" && !offline.has(device))
      await device.account.request("device:active", { active: pick % 2 === 0 });
  }

  for (const device of offline) await device.goOnline();
  const truth = await bob.api(catchUpChats, {
    body: { chats: chatIds.map((id) => ({ chatId: id, rev: null, membershipRev: 0 })) },
  });
  for (const device of devices) for (const { info, rev } of truth.chats) await device.sees({ chatId: info.id, rev });
  await passTime(server, 31_000);

  for (const { tray } of devices) {
    await eventually(() => {
      const counted = truth.chats.filter(({ info }) => !muted.has(info.id));
      expect(tray.badge).toBe(counted.reduce((sum, { unread }) => sum + unread.length, 0));
      for (const { info, unread } of truth.chats) {
        const standing = written.filter((message) => message.chatId === info.id && unread.includes(message.seq));
        const owed = standing.filter(({ allowed }) => allowed);
        const alert = tray.alerts.get(info.id);
        const shown = alert ? Number(/\((\d+)\)$/.exec(alert.title)?.[1] ?? 1) : 0;
        const lines = alert?.body.match(/m\d+/g) ?? [];
        expect(lines).toHaveLength(Math.min(shown, 4));
        expect(standing.map(({ text }) => text)).toEqual(expect.arrayContaining(lines));
        expect(lines).toEqual(expect.arrayContaining(owed.slice(-4).map(({ text }) => text)));
        expect(shown).toBeGreaterThanOrEqual(owed.length);
        expect(shown).toBeLessThanOrEqual(muted.has(info.id) ? 0 : standing.length);
      }
    }, 5000);
    const announced = new Map<string, number>();
    for (const { id, manner, target } of tray.posts) {
      if (target.screen !== "chat") continue;
      if (manner !== "update") expect(target.upToSeq, "announced twice").toBeGreaterThan(announced.get(id) ?? 0);
      announced.set(id, Math.max(target.upToSeq, announced.get(id) ?? 0));
    }
  }
}

test("after any run on two devices the badge is what is unread, and the tray holds just what is owed, announced once", async () => {
  const property = fc.asyncProperty(steps, (run) => play(run).finally(closeAlertedDevices));
  await fc.assert(property, { numRuns: RUNS, seed: SEED, endOnFailure: true });
}, 600_000);
