import { expect, test } from "bun:test";
import { eventually } from "../support/eventually";
import { RedisService } from "../support/services";
import { Crowd, SETTLE_MS } from "./support/crowd";
import { startPostgres } from "./support/postgres";
import { Relay } from "./support/relay";
import { dice, limitTime, ROUNDS } from "./support/run";
import { ServerProcess } from "./support/server-process";

limitTime();

/** Alice and Carla are on `steady`. Bruno and Dmitri are on `doomed`, which reaches the database through `relay`. */
async function setUp() {
  const resources = new AsyncDisposableStack();
  const postgres = resources.use(await startPostgres());
  const redis = resources.adopt(new RedisService(), (service) => service.stop());
  await redis.start();
  const relay = resources.use(await Relay.to(postgres.port));
  const launch = async (DATABASE_URL: string) =>
    resources.use(await ServerProcess.launch({ DATABASE_URL, REDIS_URL: redis.url }));
  const [steady, doomed] = await Promise.all([launch(postgres.url), launch(relay.route(postgres.url))]);
  const crowd = resources.use(await Crowd.gather(steady.url, doomed.url));
  return { resources, postgres, redis, relay, steady, doomed, crowd };
}

test("one of two servers is killed, and Redis restarts", async () => {
  const { resources, redis, steady, doomed, crowd } = await setUp();
  await using _ = resources;
  const { below } = dice("cluster");
  const moveTo = ({ url }: ServerProcess) => [1, 3].forEach((index) => (crowd.devices[index].link.serverUrl = url));

  for (let round = 0; round < ROUNDS; round++) {
    crowd.startTalking();
    await crowd.progress();
    await Bun.sleep(below(200));
    moveTo(steady);
    await doomed.kill();
    await crowd.progress();
    await crowd.expectNothingLost();

    await doomed.start();
    moveTo(doomed);
    for (const { link } of crowd.devices) {
      link.cut();
      link.restore();
    }
    crowd.startTalking();
    await crowd.progress();
    await redis.service.kill();
    await crowd.progress();
    // No later message will show the gap that the last of these leave.
    await crowd.stopTalking();
    await redis.start();
    await crowd.expectNothingLost();
  }
  expect([...steady.errors, ...doomed.errors]).toEqual([]);
});

test("a message whose server died between its commit and its broadcast reaches the other server's devices", async () => {
  const { resources, postgres, relay, steady, doomed, crowd } = await setUp();
  await using _ = resources;
  const [alice, bruno] = crowd.members;
  const arrived = () => alice.device.texts(crowd.groupId).includes("last words");

  relay.stallAfter = (request) => request.includes("last words");
  await crowd.say(bruno, crowd.groupId, "last words");
  await eventually(async () => (await postgres.query("SELECT 1 FROM messages WHERE text = 'last words'")).length > 0);
  expect(arrived()).toBe(false);
  await doomed.kill();

  // Bruno has nowhere to connect to, so this is not his resend's doing.
  await eventually(arrived, SETTLE_MS);
  for (const { link } of crowd.devices) link.serverUrl = steady.url;
  await crowd.expectNothingLost();
  expect(steady.errors).toEqual([]);
});
