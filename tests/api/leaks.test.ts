import {
  AUDIENCE_TOPICS,
  createBot,
  createGroup,
  getInvite,
  listMembers,
  requestSchemas,
  updateMe,
  updateSettings,
  viewAs,
  type Audience,
  type AudienceTopic,
  type ChatId,
  type Addition,
  type ChatHead,
  type Profile,
  type Ticks,
} from "@messenger/contract";
import { expect, test } from "bun:test";
import { postFile } from "../support/attachments";
import { EVENTS, REQUESTS, ROUTES, sweep, type Heard, type Scene } from "../support/leak-sweep";
import { audience, chatBetween, profileOf, relate, say, setPhoto, setPrivacy } from "../support/people";
import { useTestServer } from "../support/server";

const server = await useTestServer();

const RELATIONS = ["stranger", "member", "contact", "always", "never", "blocked"] as const;
type Relation = (typeof RELATIONS)[number];
type Base = Audience["base"];
type Topic = AudienceTopic | "delivered";

/** Written out apart from the gate, so that it is a second opinion. */
const WHO_MAY: Record<Base, Relation[]> = {
  everyone: ["stranger", "member", "contact", "always"],
  contacts: ["contact", "always"],
  nobody: ["always"],
};

/** Over three rounds each topic has each audience, in orders that show one topic decided by another's setting. */
const ROUNDS: Record<AudienceTopic, Base[]> = {
  lastSeen: ["nobody", "contacts", "everyone"],
  receipts: ["everyone", "contacts", "nobody"],
  avatar: ["everyone", "nobody", "contacts"],
  bio: ["contacts", "everyone", "nobody"],
  typing: ["contacts", "nobody", "everyone"],
  search: ["nobody", "everyone", "contacts"],
  groupInvites: ["contacts", "everyone", "nobody"],
  forwardLink: ["everyone", "nobody", "contacts"],
};

function expectedFor(relation: Relation, round: number) {
  const may = (topic: AudienceTopic) => WHO_MAY[ROUNDS[topic][round]].includes(relation);
  const delivered = may("receipts") && (ROUNDS.lastSeen[round] !== "nobody" || relation === "always");
  return { ...Object.fromEntries(AUDIENCE_TOPICS.map((topic) => [topic, may(topic)])), delivered };
}

/** The fields, of whichever answer or event, that can tell of a guarded topic. */
type Telling = Partial<Profile & Addition & Pick<ChatHead, "readTick" | "deliveredTick"> & { ticks: Ticks }>;

/** Every object, at any depth, in an answer. */
function objectsIn({ text }: Heard): Telling[] {
  const found: Telling[] = [];
  if (/^[[{]/.test(text))
    JSON.parse(text, (_, value) => (value && typeof value === "object" && found.push(value), value));
  return found;
}

test("every route of the OpenAPI document and every socket request is in the sweep", async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as { paths: Record<string, object> };
  const routes = Object.entries(paths).flatMap(([path, item]) => Object.keys(item).map((verb) => `${verb} ${path}`));
  expect(Object.keys(ROUTES).sort(), "Add a line to ROUTES in tests/support/leak-sweep.ts").toEqual(routes.sort());
  expect(Object.keys(REQUESTS).sort()).toEqual(Object.keys(requestSchemas).sort());
});

test.each([0, 1, 2])("a viewer learns all that their audience allows and nothing else, round %i", async (round) => {
  const bea = await server.signInAgain(await server.createUser("Bea"), { name: "Hidden handset", platform: "ios" });
  const carrier = await server.createUser("Carrier");
  const [own, carrying] = [await bea.connect(), await carrier.connect()];
  const confided = await chatBetween(bea, carrier);
  await say(own, confided, "Hidden confidence");
  const quotable = await say(own, confided, "Pass it on");
  const upload = await postFile(bea, new File(["Hidden file"], "Hidden name.txt"));

  const viewers = [];
  for (const relation of RELATIONS) {
    const user = await server.createUser(relation);
    const socket = await user.connect();
    const direct = await chatBetween(user, bea);
    await say(socket, direct, "Read this");
    await say(socket, direct, "Only receive this");
    const isFellow = relation === "member" || relation === "never" || relation === "blocked";
    const newGroup = async (userIds: (typeof bea.id)[]) =>
      (await user.api(createGroup, { body: { type: "group", title: "Group", userIds } })).chatId;
    const [group, spare] = [await newGroup(isFellow ? [bea.id] : []), await newGroup([])];
    const body = { displayName: "Bot", username: `${relation}${round}_bot` };
    const { bot, token } = await user.api(createBot, { body });
    viewers.push({ relation, user, socket, direct, group, spare, isFellow, bot: { botId: bot.id, token } });
  }
  const who = Object.fromEntries(viewers.map(({ relation, user }) => [relation, user]));

  // Each later rule must beat the earlier ones: block, never, always, base.
  for (const relation of ["contact", "never", "blocked"]) await relate(bea, who[relation], { isContact: true });
  const lists = { always: [who.always.id, who.never.id, who.blocked.id], never: [who.never.id] };
  await setPrivacy(bea, Object.fromEntries(AUDIENCE_TOPICS.map((t) => [t, audience(ROUNDS[t][round], lists)])));
  await relate(bea, who.blocked, { isBlocked: true });
  await bea.api(updateSettings, { body: { notifications: { keywords: ["Hidden keyword"] } } });
  for (const { socket } of viewers) await socket.request("presence:watch", { userIds: [bea.id] });

  const username = `renamed${round}_bea`;
  await bea.api(updateMe, { body: { username, bio: "Guarded bio" } });
  const key = (await setPhoto(bea)).split("/").at(-1)!;
  await own.request("presence", { active: true });
  const forwards = new Map<string, ChatId>();
  for (const { relation, user, direct, group, isFellow } of viewers) {
    await own.request("message:read", { chatId: direct, seq: 1 });
    await own.request("message:delivered", { chatId: direct, seq: 2 });
    await own.request("typing", { chatId: direct });
    if (isFellow) {
      await own.request("typing", { chatId: group });
      const post = await say(own, group, "Post");
      await own.request("message:edit", { ...post, text: "Edited post" });
      await own.request("reaction:set", { ...post, emojis: ["👍"] });
      await own.request("message:delete", { ...post, scope: "everyone" });
    }
    const chatId = await chatBetween(carrier, user);
    await carrying.request("message:forward", { source: quotable, targets: [{ chatId, clientId: relation }] });
    forwards.set(relation, chatId);
  }
  // On a stretch of the clock of its own, so that no other time can equal it.
  server.advanceClock(60_000);
  await own.request("presence", { active: false });
  server.advanceClock(60_000);
  const lastSeenAt = (await profileOf(bea, bea)).lastSeenAt!;

  const allEvents = new Set<string>();
  for (const { relation, user, socket, direct, group, spare, bot } of viewers) {
    const expected = expectedFor(relation, round) as Record<Topic, boolean>;
    const byPrefix = await user.api(listMembers, { params: { chatId: group }, query: { q: username.slice(0, 4) } });
    if (!expected.search) expect(byPrefix.members, `${relation} spelling out the username`).toEqual([]);
    // A bot is a stranger to her, so only the stranger's hears from her.
    if (relation === "stranger") await say(own, await chatBetween(bea, { id: bot.botId }), "/start");

    const scene: Scene = {
      userId: bea.id,
      username,
      key,
      chatIds: [direct, group, forwards.get(relation)!],
      spare: { chatId: spare, ...(await user.api(getInvite, { params: { chatId: spare } })) },
      bot,
      attachmentId: upload.id,
    };
    const heard = await sweep(user, socket, scene);
    for (const { name } of socket.events) allEvents.add(name);

    const hasObject = (matches: (object: Telling) => unknown) => (item: Heard) => objectsIn(item).some(matches);
    const showsPresence = hasObject((object) => object.id === bea.id && (object.online || object.lastSeenAt));
    const signs: Record<Topic, (item: Heard) => boolean> = {
      bio: ({ text }) => text.includes("Guarded bio"),
      search: ({ text }) => text.includes(username),
      avatar: ({ from, status, text }) => text.includes(key) || (from.endsWith("/{key}") && status === 200),
      lastSeen: (item) =>
        showsPresence(item) ||
        [`${lastSeenAt}`, new Date(lastSeenAt).toISOString()].some((at) => item.text.includes(at)),
      receipts: hasObject((object) => object.ticks?.readSeq || object.readTick),
      delivered: hasObject(
        ({ ticks, deliveredTick = ticks?.deliveredSeq, readTick = ticks?.readSeq }) => deliveredTick !== readTick,
      ),
      typing: ({ from, text }) => from === "event typing" && text.includes(bea.id),
      groupInvites: hasObject((object) => object.added?.includes(bea.id)),
      forwardLink: ({ from, text }) =>
        text.includes(bea.id) &&
        (from.endsWith("/origin") || (text.includes("Pass it on") && from.startsWith("event"))),
    };
    for (const [topic, isSign] of Object.entries(signs) as [Topic, (item: Heard) => boolean][]) {
      const where = heard.filter(isSign).map(({ from }) => from);
      if (expected[topic]) expect(where, `${relation} must learn ${topic}`).not.toEqual([]);
      else expect(where, `${relation} must not learn ${topic}`).toEqual([]);
    }

    const others = viewers.filter((other) => other.user !== user).map((other) => other.user.id);
    for (const secret of ["Hidden", bea.token, bea.sessionId, confided, quotable.id, ...others]) {
      const where = heard.filter(({ text }) => text.includes(secret)).map(({ from }) => from);
      expect(where, `${relation} must never learn ${secret}`).toEqual([]);
    }

    const { topics } = await bea.api(viewAs, { query: { userId: user.id } });
    expect(Object.fromEntries(Object.entries(topics).map(([topic, { allowed }]) => [topic, allowed]))).toEqual(
      expected,
    );
  }

  const wanted = Object.entries(EVENTS).filter(([, use]) => use === "provoked");
  expect(wanted.filter(([name]) => !allEvents.has(name))).toEqual([]);
});
