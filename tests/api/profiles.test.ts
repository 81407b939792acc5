import {
  chatAvatarPath,
  checkUsername,
  createGroup,
  EXPORT_PATH,
  findUsers,
  getMe,
  listMembers,
  MAX_AVATAR_BYTES,
  MY_AVATAR_PATH,
  updateMe,
  updateSettings,
  type Refusal,
} from "@messenger/contract";
import { expect, spyOn, test } from "bun:test";
import { buildProfiles } from "../../apps/server/src/people/profiles";
import { users } from "../../apps/server/src/people/tables";
import { storedKeys } from "../support/attachments";
import { audience, chatBetween, DAY_MS, relate, say, setPhoto, setPrivacy } from "../support/people";
import { examine, phonePhoto } from "../support/pictures";
import { refusalOf, useTestServer, type TestUser } from "../support/server";

const server = await useTestServer();

const rename = (user: TestUser, username: string) => user.api(updateMe, { body: { username } });
const find = async (user: TestUser, q: string) => (await user.api(findUsers, { query: { q } })).map(({ id }) => id);
const answerOf = async (response: Response) => [response.status, await response.text()];

test("a profile is taken as people type it, and a change reaches my other devices", async () => {
  const ann = await server.createUser("Ann");
  const tablet = await (await server.signInAgain(ann)).connect();
  const me = await ann.api(updateMe, {
    body: { username: " @Ann_Lee ", displayName: "  Ann\u202e  Lee ", bio: "a\r\nb" },
  });
  expect(me).toMatchObject({ username: "ann_lee", displayName: "Ann Lee", bio: "a\nb" });
  await tablet.next("account:update");
  expect(await find(await server.createUser(), "@ANN_L")).toEqual([ann.id]);

  for (const body of [
    { displayName: "\u200b" },
    { bio: "x".repeat(141) },
    { username: "abcd" },
    { username: "ann_bot" },
  ]) {
    expect((await refusalOf(ann.api(updateMe, { body }))).code).toBe("invalid_input");
  }
  expect(await ann.api(getMe)).toEqual(me);
});

test("an old username is held for 30 days, for its last holder alone, and does not redirect", async () => {
  const [bea, sam] = [await server.createUser("Bea"), await server.createUser("Sam")];
  const check = (user: TestUser) => user.api(checkUsername, { query: { q: "first_name" } });
  await rename(bea, "first_name");
  const inUse = await check(sam);
  await rename(bea, "second_name");
  expect(await find(sam, "first_name")).toEqual([]);
  expect(await check(sam)).toEqual(inUse);
  expect(await check(bea)).toEqual({ available: true, reason: null });

  server.advanceClock(29 * DAY_MS);
  expect((await refusalOf(rename(sam, "first_name"))).code).toBe("username_taken");
  server.advanceClock(DAY_MS);
  expect((await rename(sam, "first_name")).username).toBe("first_name");
});

test("of several people who ask for one username at once, one gets it and the rest are told why", async () => {
  const rivals = await Promise.all([1, 2, 3, 4].map((n) => server.createUser(`Rival${n}`)));
  const outcomes = await Promise.all(
    rivals.map((user) =>
      rename(user, "coveted").then(
        () => "won",
        (error: Refusal) => error.code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(["username_taken", "username_taken", "username_taken", "won"]);
});

test("search takes wildcards as text and will not list everyone", async () => {
  const [seeker, target] = [await server.createUser("Seeker"), await server.createUser("Target")];
  expect(await find(seeker, "tar")).toEqual([target.id]);
  for (const q of ["", "t", "%%%", "t_r"]) expect(await find(seeker, q)).toEqual([]);
});

test("settings changed on two devices at once both count, and never beats always", async () => {
  const [ann, sam] = [await server.createUser("Ann"), await server.createUser("Sam")];
  const tablet = await server.signInAgain(ann);
  await Promise.all([
    ann.api(updateSettings, { body: { theme: "dark" } }),
    setPrivacy(tablet, { bio: audience("nobody", { always: [sam.id], never: [sam.id, sam.id] }) }),
  ]);
  expect((await ann.api(getMe)).settings).toMatchObject({
    theme: "dark",
    privacy: { bio: { base: "nobody", always: [], never: [sam.id] }, lastSeen: { base: "contacts" } },
  });
});

test("a saved photo URL answers like a missing one once the photo is hidden, signed in or not", async () => {
  const [bea, sam] = [await server.createUser("Bea"), await server.createUser("Sam")];
  const url = await setPhoto(bea);
  const headers = { "If-None-Match": (await sam.fetch(url)).headers.get("ETag")! };
  expect((await sam.fetch(url, { headers })).status).toBe(304);

  await setPrivacy(bea, { avatar: audience("contacts") });
  const missing = `/users/${sam.id}/avatar/${crypto.randomUUID()}`;
  for (const get of [(path: string) => sam.fetch(path, { headers }), (path: string) => fetch(server.url + path)]) {
    const expected = await answerOf(await get(missing));
    expect(await answerOf(await get(url))).toEqual(expected);
    expect(await answerOf(await get(`${url}?size=small`))).toEqual(expected);
  }
  await relate(bea, sam, { isContact: true });
  expect((await sam.fetch(url)).status).toBe(200);
});

test("a rotated photo with GPS is served upright and without metadata, as avatar and as group picture", async () => {
  const [ann, member, outsider] = await Promise.all(
    ["Ann", "Member", "Outsider"].map((name) => server.createUser(name)),
  );
  const { chatId } = await ann.api(createGroup, { body: { type: "group", title: "Trip", userIds: [member.id] } });
  const socket = await member.connect();
  const upload = { method: "PUT", body: await phonePhoto() };
  expect((await member.fetch(chatAvatarPath(chatId), upload)).status).toBe(403);
  await ann.fetch(chatAvatarPath(chatId), upload);
  const groupUrl = (await socket.next("chat:update", (info) => info.avatarUrl !== null)).avatarUrl!;

  for (const url of [await setPhoto(ann), groupUrl]) {
    for (const [suffix, side] of [
      ["", 640],
      ["?size=small", 160],
    ] as const) {
      const served = await examine(await (await member.fetch(url + suffix)).bytes());
      expect(served).toEqual({ width: side, height: side, redAboveBlue: true, hasMetadata: false });
    }
  }
  expect((await outsider.fetch(groupUrl)).status).toBe(404);
});

test("a file that is no image or too large is refused and the old photo stays; a replaced one leaves the store", async () => {
  const ann = await server.createUser("Ann");
  const before = await storedKeys(server);
  const url = await setPhoto(ann);
  const put = async (body: BodyInit) => (await ann.fetch(MY_AVATAR_PATH, { method: "PUT", body })).status;
  expect([await put("<svg/>"), await put(""), await put(new Uint8Array(MAX_AVATAR_BYTES + 1))]).toEqual([
    415, 415, 413,
  ]);
  expect((await ann.fetch(url)).status).toBe(200);

  await setPhoto(ann);
  expect((await ann.fetch(url)).status).toBe(404);
  await ann.fetch(MY_AVATAR_PATH, { method: "DELETE" });
  expect((await ann.api(getMe)).avatarUrl).toBeNull();
  expect(await storedKeys(server)).toEqual(before);
});

test("100 members' profiles take as many queries as one", async () => {
  const ann = await server.createUser("Ann");
  const { db, pool } = server.context;
  const rows = Array.from({ length: 99 }, (_, n) => ({ username: `crowd_${n}`, displayName: `Crowd ${n}` }));
  const userIds = (await db.insert(users).values(rows).returning()).map(({ id }) => id);
  const { chatId } = await ann.api(createGroup, { body: { type: "group", title: "Crowd", userIds } });
  const { members } = await ann.api(listMembers, { params: { chatId }, query: {} });
  expect(members).toHaveLength(100);

  async function queriesFor(ids: typeof userIds) {
    using query = spyOn(pool, "query");
    await buildProfiles(server.context, ann.id, ids);
    // Background jobs share the pool, but never name these people.
    return query.mock.calls.filter((call) => JSON.stringify(call).includes(userIds[0])).length;
  }
  expect([await queriesFor(userIds.slice(0, 1)), await queriesFor([...userIds, ann.id])]).toEqual([2, 2]);
});

test("the export holds my profile, settings, contacts and messages in order, and nobody else's words", async () => {
  const [ann, bob] = [await server.createUser("Ann"), await server.createUser("Bob")];
  const [mine, theirs] = [await ann.connect(), await bob.connect()];
  const chatId = await chatBetween(ann, bob);
  await relate(ann, bob, { isContact: true });
  const texts = Array.from({ length: 520 }, (_, n) => `"Line" ${n}\n😀`);
  await Promise.all(texts.map((text) => say(mine, chatId, text)));
  await mine.request("message:delete", { ...(await say(mine, chatId, "Taken back")), scope: "everyone" });
  await say(theirs, chatId, "Bob's words");

  const response = await ann.fetch(EXPORT_PATH);
  const data = (await response.json()) as { messages: { text: string }[] };
  expect(response.headers.get("Content-Disposition")).toContain("attachment");
  expect(data).toMatchObject({
    profile: { id: ann.id, displayName: "Ann" },
    settings: { theme: "system" },
    contacts: [{ userId: bob.id, displayName: "Bob", isContact: true }],
  });
  expect(data.messages.map(({ text }) => text)).toEqual(texts);
});
