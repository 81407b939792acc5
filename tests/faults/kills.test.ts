import { expect, test } from "bun:test";
import { Crowd } from "./support/crowd";
import { startPostgres } from "./support/postgres";
import { dice, KILLS, limitTime } from "./support/run";
import { ServerProcess } from "./support/server-process";

limitTime();

async function killRepeatedly(env: Record<string, string>) {
  await using server = await ServerProcess.launch(env);
  await using crowd = await Crowd.gather(server.url);
  const { below } = dice("kills");
  crowd.startTalking();

  for (let kill = 1; kill <= KILLS; kill++) {
    // Spares the run the devices' backoff. After the last kill they must return unprompted.
    for (const device of crowd.devices) device.account.setNetwork(true);
    await crowd.progress();
    await Bun.sleep(below(200));
    await server.kill();
    await server.start();
  }

  await crowd.expectNothingLost();
  expect(server.errors).toEqual([]);
}

test(`a server on the embedded database is killed ${KILLS} times`, () => killRepeatedly({}));

test(`a server on PostgreSQL is killed ${KILLS} times`, async () => {
  await using postgres = await startPostgres();
  await killRepeatedly({ DATABASE_URL: postgres.url });
});
