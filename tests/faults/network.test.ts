import { expect, test } from "bun:test";
import type { TestDevice } from "../support/device";
import { eventually } from "../support/eventually";
import { Crowd, pendingOn, SETTLE_MS } from "./support/crowd";
import { Relay } from "./support/relay";
import { dice, limitTime, ROUNDS } from "./support/run";
import { ServerProcess } from "./support/server-process";

limitTime();

const connectionsOf = ({ link }: TestDevice) => link.packets.filter(({ name }) => name === "ready").length;

test("connections are cut with a send, its acknowledgement or a delivery on the wire", async () => {
  await using server = await ServerProcess.launch();
  await using crowd = await Crowd.gather(server.url);
  const victims = [
    ["request", "message:send"],
    ["ack", "message:send"],
    ["event", "message:new"],
  ] as const;
  crowd.startTalking();

  await Promise.all(
    crowd.devices.map(async ({ link }, index) => {
      const { below, pick } = dice(`cuts ${index}`);
      for (let cut = 0; cut < ROUNDS * 5; cut++) {
        const [kind, name] = pick(victims);
        await link.next(kind, name, "cut");
        await Bun.sleep(below(400));
        link.restore();
      }
    }),
  );

  await crowd.expectNothingLost();
  expect(server.errors).toEqual([]);
});

test("a reader that stalls holds nobody up, is disconnected, and catches up", async () => {
  await using server = await ServerProcess.launch();
  await using crowd = await Crowd.gather(server.url);
  using relay = await Relay.to(server.port);
  const [reader, ...writers] = crowd.members;
  await reader.device.goOffline();
  reader.device.link.serverUrl = relay.route(server.url);
  await reader.device.goOnline();
  const connections = connectionsOf(reader.device);

  relay.stall();
  // 12 MB: more than the kernel's buffers and the server's limit together.
  const filler = "字".repeat(4000);
  await Promise.all(
    writers.map(async (writer) => {
      for (let index = 0; index < 340; index++) {
        await crowd.say(writer, crowd.groupId, `${index} ${filler}`);
        await eventually(() => pendingOn(writer.device).length < 5, SETTLE_MS);
      }
    }),
  );
  relay.resume();

  await crowd.expectNothingLost();
  expect(connectionsOf(reader.device)).toBeGreaterThan(connections);
  expect(server.errors).toEqual([]);
});
