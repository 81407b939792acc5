import { publishDeviceKey, startSecretChat } from "@messenger/contract";
import { expect, test } from "bun:test";
import { chatters, privateChat, viewOf, type Chatter } from "../support/chats";
import { relate } from "../support/people";
import { eventually, useTestServer } from "../support/server";

const server = await useTestServer();

const untilWaiting = (count: number) =>
  eventually(async () => {
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    return (await server.context.pool.query(waiting)).rowCount === count;
  });

async function secretChat(opener: Chatter, peer: Chatter) {
  return (await opener.api(startSecretChat, { body: { userId: peer.id } })).chatId;
}

test.each([
  ["private", privateChat, { text: "Hello" }],
  ["secret", secretChat, { ciphertext: "SGVsbG8=" }],
])("a %s chat that begins while a block is being saved is under that block", async (_, open, content) => {
  const [bea, sam] = await chatters(server, "Bea", "Sam");
  for (const user of [bea, sam]) {
    await user.api(publishDeviceKey, { body: { publicKey: Buffer.alloc(32, user.id).toString("base64") } });
  }

  // Holding Bea's row stops her block halfway, after it has looked for their chats.
  const holder = await server.context.pool.connect();
  await holder.query("begin");
  await holder.query("select from users where id = $1 for no key update", [bea.id]);
  const blocking = relate(bea, sam, { isBlocked: true });
  await untilWaiting(1);
  const racing = open(sam, bea).then((chatId) => sam.say(chatId, "", content));
  await untilWaiting(2);
  await holder.query("commit").finally(() => holder.release());

  const [{ chatId }] = await Promise.all([racing, blocking]);
  await sam.say(chatId, "", content);
  expect(await viewOf(bea, chatId)).toBeUndefined();
});
