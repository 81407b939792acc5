import { getMe } from "@messenger/contract";
import { expect, test } from "bun:test";
import { Client } from "pg";
import { chatBetween } from "../support/pair";
import { eventually, refusalOf, useTestServer } from "../support/server";

const server = await useTestServer();

test("while the database is away everything answers unavailable, and afterwards all goes on", async () => {
  const [alice, bob] = [await server.createUser(), await server.createUser()];
  const { say, stored } = await chatBetween(alice, bob);
  const name = new URL(server.env.DATABASE_URL!).pathname.slice(1);
  const admin = new Client(process.env.TEST_DATABASE_URL);
  await admin.connect();

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await admin.query("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", [name]);
  for (const attempt of [() => alice.api(getMe), () => say("refused"), () => bob.connect()]) {
    expect((await refusalOf(attempt())).code).toBe("unavailable");
  }
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await admin.end();
  await eventually(async () => (await fetch(`${server.url}/health`)).ok);
  await say("back");
  expect(await stored()).toEqual(["back"]);
});
