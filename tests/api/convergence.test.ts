import { createGroup, Refusal } from "@messenger/contract";
import { afterEach, expect, test } from "bun:test";
import * as fc from "fast-check";
import { messages } from "../../apps/server/src/messages/tables";
import { closeDevices, startDevice, type TestDevice } from "../support/device";
import { FAULTS, USER_ACTIONS, type Stage } from "../support/device-actions";
import { expectToMatchServer } from "../support/device-truth";
import { eventually, useTestServer } from "../support/server";

/** To explore: CONVERGENCE_SEED=123 CONVERGENCE_RUNS=50. A seed fixes the actions, though not their timing. */
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUNS = Number(process.env.CONVERGENCE_RUNS ?? 3);
const STEPS = 250;
/** Longer than a device goes without comparing itself with the server. */
const QUIET_MS = 150_000;

const server = await useTestServer();
afterEach(closeDevices);

const ACTIONS = { ...USER_ACTIONS, ...FAULTS };
const stepArbitrary = fc.record({
  action: fc.oneof(...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
  dice: fc.array(fc.nat(9999), { minLength: 6, maxLength: 6 }),
});

async function setUp() {
  const people = [await server.createUser("Alice"), await server.createUser("Bob"), await server.createUser("Carol")];
  const [alice, bob, carol] = people;
  const sessions = [...people, await server.signInAgain(alice)];
  const devices = await Promise.all(sessions.map(startDevice));
  await alice.api(createGroup, { body: { type: "group", title: "Group", userIds: [bob.id, carol.id] } });
  await bob.api(createGroup, { body: { type: "channel", title: "Channel", userIds: [alice.id, carol.id] } });
  await devices[0].account.chats.openWith(bob.id);
  await eventually(() => devices[1].account.chats.openSecretWith(carol.id));
  return { people, sessions, devices };
}

const pendingOn = (device: TestDevice) => Object.values(device.state.chats).flatMap(({ pending }) => pending);
const isIdle = (device: TestDevice) =>
  device.state.caughtUp &&
  [...device.storage.entries].every(([key, entry]) => !key.includes("outbox") || /"failure"|"sealed"/.test(entry)) &&
  pendingOn(device).every(({ status }) => status === "failed");

/** Two devices that both hold a secret message read the same in it. */
function expectSecretChatsToAgree(devices: TestDevice[]) {
  const readings = new Map<string, unknown>();
  for (const chat of devices.flatMap((device) => Object.values(device.state.chats))) {
    if (chat.info.type !== "secret") continue;
    for (const { id, kind, text, reactions, replyToSeq } of Object.values(chat.messages)) {
      const reading = { text, reactions, replyToSeq };
      expect(kind).toBe("text");
      expect(readings.getOrInsert(id, reading)).toEqual(reading);
    }
  }
}

const seeds = Array.from({ length: RUNS }, (_, run) => SEED + run);

test.each(seeds)("whatever happens and whatever is lost, each device settles by itself (seed %d)", async (seed) => {
  const { people, sessions, devices } = await setUp();
  const said: Stage["said"] = new Map();
  const steps = await fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEPS });

  for (const [index, { action, dice }] of steps.entries()) {
    let throws = 0;
    const pick: Stage["pick"] = (options) => options[dice[throws++ % dice.length] % options.length];
    try {
      await ACTIONS[action][1]({ device: pick(devices)!, people, pick, said });
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === "internal") throw error;
    }
    if (index === STEPS / 2 && seed % 3 === 0) await server.restart();
    // Lets some of it travel before the next step.
    await Bun.sleep(pick([0, 1, 10])!);
  }

  // From here nobody acts and nothing reconnects them: only time passes.
  for (const device of devices) device.link.heal();
  for (const device of devices) device.clock.advance(QUIET_MS);
  await eventually(() => devices.every(isIdle));
  for (const device of devices) device.clock.advance(QUIET_MS);
  await eventually(async () => {
    for (const [index, device] of devices.entries()) await expectToMatchServer(device, sessions[index]);
    expectSecretChatsToAgree(devices);
  });

  // No text was stored twice.
  const chatIds = new Set(said.values());
  const rows = (await server.context.db.select().from(messages)).filter(({ chatId }) => chatIds.has(chatId));
  const originals = rows.filter(({ text, forwardedFromId }) => text && said.has(text) && !forwardedFromId);
  expect(originals.length).toBeGreaterThan(0);
  expect(new Set(originals.map(({ text }) => text)).size).toBe(originals.length);

  // Every acknowledged message is there, where its acknowledgement put it.
  const places = new Set(rows.map(({ chatId, seq, clientId }) => `${chatId} ${seq} ${clientId}`));
  for (const { kind, name, payload } of devices.flatMap(({ link }) => link.packets)) {
    if (kind !== "ack" || name !== "message:send" || !payload.ok) continue;
    expect(places).toContain(`${payload.data.chatId} ${payload.data.seq} ${payload.data.clientId}`);
  }
  expect(server.logs.filter((line) => line.includes('"level":"error"'))).toEqual([]);
});
