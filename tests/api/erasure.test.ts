import {
  createBot,
  createGroup,
  createSession,
  findUsers,
  getMe,
  getMessageOrigin,
  listMembers,
  listMessages,
  listProducts,
  purchasePremium,
  syncAccount,
  updateGroup,
  updateMe,
  updateSettings,
} from "@messenger/contract";
import { expect, spyOn, test } from "bun:test";
import { Api } from "grammy";
import { credentials } from "../../apps/server/src/accounts/tables";
import { postFile, storedKeys } from "../support/attachments";
import {
  askForDeletion,
  audience,
  chatBetween,
  DAY_MS,
  profileOf,
  proofFor,
  relate,
  say,
  setPhoto,
  setPrivacy,
} from "../support/people";
import { refusalOf, useTestServer } from "../support/server";

const server = await useTestServer();

async function pass(ms: number) {
  server.advanceClock(ms);
  await server.runJobs();
}

/** The tables and files that hold `needle`, in any case. */
async function placesHolding(needle: string): Promise<string[]> {
  const { pool, files } = server.context;
  const places: string[] = [];
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public' order by 1");
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select 1 from "${tablename}" t where t::text ilike $1 limit 1`, [`%${needle}%`]);
    if (rows.length > 0) places.push(tablename);
  }
  for (const key of await storedKeys(server)) {
    if ((await files.open(key).text()).toLowerCase().includes(needle)) places.push("file store");
  }
  return places;
}

test("asking for deletion needs my own sign-in, signs me out everywhere and hides me until I sign in again", async () => {
  const [bea, cal] = [await server.createUser("Leaving"), await server.createUser("Cal")];
  const photo = await setPhoto(bea);
  const tablet = await (await server.signInAgain(bea)).connect();
  const watcher = await cal.connect();
  await watcher.request("presence:watch", { userIds: [bea.id] });
  expect((await refusalOf(askForDeletion(server, bea, cal))).code).toBe("wrong_credentials");

  await askForDeletion(server, bea);
  await tablet.next("session:ended");
  expect((await refusalOf(bea.api(getMe))).code).toBe("unauthorized");
  const hidden = await watcher.next("presence");
  expect(hidden).toEqual({ ...(await profileOf(cal, { id: crypto.randomUUID() as never })), id: bea.id });
  expect(await cal.api(findUsers, { query: { q: bea.username } })).toEqual([]);
  expect((await cal.fetch(photo)).status).toBe(404);

  await pass(29 * DAY_MS);
  const body = { ...(await proofFor(server, bea, "session")), device: { name: "Phone", platform: "ios" } } as const;
  expect((await bea.api(createSession, { body })).deletionCancelled).toBe(true);
  expect(await watcher.next("presence")).toMatchObject({ displayName: "Leaving", avatarUrl: photo });
  await pass(2 * DAY_MS);
  expect((await profileOf(cal, bea)).isDeleted).toBe(false);
});

test("after 30 days no table or file holds what the person wrote, forwarded copies aside", async () => {
  const [bea, cal] = [await server.createUser("Bea"), await server.createUser("Cal")];
  const filesBefore = await storedKeys(server);
  const [hers, his] = [await bea.connect(), await cal.connect()];
  const { db, files } = server.context;
  await db
    .insert(credentials)
    .values({ userId: bea.id, accountName: "zebra", passwordHash: "", recoveryCodeHashes: [] });
  await server.signInAgain(bea, { name: "Zebra phone", platform: "ios" });
  await bea.api(updateMe, { body: { username: "zebra_old" } });
  await bea.api(updateMe, { body: { username: "zebra_new", displayName: "Zebra", bio: "Zebra bio" } });
  await bea.api(updateSettings, { body: { notifications: { keywords: ["zebra"] } } });
  await bea.api(purchasePremium, { body: { productId: (await bea.api(listProducts))[0].id } });
  await setPhoto(bea);
  for (const [one, other] of [
    [bea, cal],
    [cal, bea],
  ] as const) {
    await relate(one, other, { isContact: true });
    await setPrivacy(one, { bio: audience("nobody", { always: [other.id] }) });
  }

  const direct = await chatBetween(bea, cal);
  const edited = await say(hers, direct, "Zebra draft");
  await hers.request("message:edit", { ...edited, text: "Zebra final" });
  const file = await postFile(bea, new File(["Zebra bytes"], "zebra.txt"));
  await hers.request("message:send", { chatId: direct, clientId: "file", attachmentId: file.id });
  await postFile(bea, new File(["Zebra unsent"], "zebra-unsent.txt"));
  await hers.request("reaction:set", { ...(await say(his, direct, "Cal's words")), emojis: ["🦓"] });

  const shared = await bea.api(createGroup, { body: { type: "group", title: "Club", userIds: [cal.id] } });
  const params = { chatId: shared.chatId };
  for (const title of ["Zebra club", "Club"]) await bea.api(updateGroup, { params, body: { title } });
  await say(hers, shared.chatId, "Zebra post");
  const source = await say(hers, direct, "Worth keeping");
  await his.request("message:forward", { source, targets: [{ ...params, clientId: "kept" }] });
  const alone = await bea.api(createGroup, { body: { type: "channel", title: "Zebra diary" } });
  await say(hers, alone.chatId, "Zebra entry");

  const { bot, token } = await bea.api(createBot, { body: { displayName: "Zebra bot", username: "zebra_bot" } });
  const api = new Api(token, { apiRoot: server.url });
  await api.setMyCommands([{ command: "zebra", description: "Zebra" }]);
  await say(his, await chatBetween(cal, bot), "/start");
  await api.sendMessage((await api.getUpdates())[0].message!.chat.id, "Zebra reply");

  await askForDeletion(server, bea);
  await expect(api.getMe()).rejects.toMatchObject({ error_code: 401 });
  await pass(30 * DAY_MS - 600_000);
  expect(await placesHolding("zebra")).toEqual(expect.arrayContaining(["users", "messages", "bots", "file store"]));

  // The first attempt fails part of the way through, and the server restarts.
  const remove = spyOn(files, "remove").mockRejectedValue(Object.assign(new Error("Disk failed"), { code: "ENOSPC" }));
  using _expectedError = spyOn(console, "error").mockReturnValue();
  await pass(600_000);
  remove.mockRestore();
  await server.restart();
  await pass(2 * DAY_MS);

  expect(await placesHolding("zebra")).toEqual([]);
  expect(await placesHolding("🦓")).toEqual([]);
  expect(await storedKeys(server)).toEqual(filesBefore);
  expect(await placesHolding(bea.id)).toEqual(["chats", "memberships", "messages", "relations", "users"]);

  const { members } = await cal.api(listMembers, { params, query: {} });
  expect(members).toMatchObject([{ profile: { id: cal.id }, role: "owner" }]);
  const kept = (await cal.api(listMessages, { params, query: {} })).messages.filter(({ text }) => text);
  expect(kept).toMatchObject([{ text: "Worth keeping" }]);
  expect(await cal.api(getMessageOrigin, { params: kept[0] })).toEqual({ name: null, userId: null });
  const { me, relations } = await cal.api(syncAccount, { query: {} });
  expect([me.settings.privacy.bio.always, relations.filter(({ isContact }) => isContact)]).toEqual([[], []]);
});
