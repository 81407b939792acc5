import { messageStatus } from "@messenger/client";
import { LIMITS, listMessages, type ChatId } from "@messenger/contract";
import { afterEach, describe, expect, test } from "bun:test";
import { join } from "node:path";
import { closeDevices, startDevice, type TestDevice } from "../support/device";
import { eventually, refusalOf, useTestServer, type TestUser } from "../support/server";

const server = await useTestServer({
  rateTiers: { message: { points: 30, seconds: 1 } },
  env: { RATE_LIMIT_SCALE: "1" },
});
afterEach(closeDevices);

async function twoPeople() {
  const [alice, bob] = [await server.createUser("Alice"), await server.createUser("Bob")];
  const [a, b] = await Promise.all([startDevice(alice), startDevice(bob)]);
  const chatId = await a.account.chats.openWith(bob.id);
  const say = (text: string) => a.account.messages.send(chatId, { text });
  return { alice, bob, a, b, chatId, say };
}

const stored = async (user: TestUser, chatId: ChatId) =>
  (await user.api(listMessages, { params: { chatId }, query: {} })).messages.map(({ text }) => text);
const pending = (device: TestDevice, chatId: ChatId) => device.chat(chatId).pending.map(({ status }) => status);
const shows = (device: TestDevice, chatId: ChatId, texts: (string | null)[]) =>
  eventually(() => {
    expect(device.texts(chatId)).toEqual(texts);
    expect(pending(device, chatId)).toEqual([]);
  });

describe("sending", () => {
  test("a message goes from sending to sent, delivered and read", async () => {
    const { a, b, chatId, say } = await twoPeople();
    await b.goOffline();
    const sending = say("hi");
    expect(pending(a, chatId)).toEqual(["sending"]);
    await sending;
    await shows(a, chatId, ["hi"]);
    const status = () => messageStatus(a.chat(chatId), a.messages(chatId)[0]);
    expect(status()).toBe("sent");

    await b.goOnline();
    await eventually(() => status() === "delivered");
    b.account.messages.markRead({ chatId, seq: 1 });
    expect(b.chat(chatId).unread).toEqual([]);
    await eventually(() => status() === "read");
  });

  test("100 messages queued offline and one typed on reconnect arrive in order, despite the rate limit", async () => {
    const { a, b, chatId, say } = await twoPeople();
    const texts = Array.from({ length: 101 }, (_, index) => String(index + 1));
    let everFailed = false;
    a.account.store.subscribe(() => (everFailed ||= pending(a, chatId).includes("failed")));

    await a.goOffline();
    for (const text of texts.slice(0, 100)) await say(text);
    await a.goOnline();
    await say("101");

    await shows(a, chatId, texts);
    await shows(b, chatId, texts);
    expect(everFailed).toBe(false);
    expect(JSON.stringify(a.link.packets)).toContain("rate_limited");
  });

  test("a retry after a dropped acknowledgement, also across a server restart, makes one message", async () => {
    const { alice, a, b, chatId, say } = await twoPeople();
    // The device must not find its message by catching up instead.
    const withoutChatNews = (device: TestDevice) =>
      (device.link.intercept = async (request, forward) => {
        const response = await forward();
        if (!new URL(request.url).pathname.endsWith("/sync") || !response.ok) return response;
        const answer = await response.json();
        return Response.json({ ...answer, heads: answer.heads.map((head) => ({ ...head, rev: 0, deliveredTick: 0 })) });
      });
    await a.account.sync();
    withoutChatNews(a);
    a.link.judge = ({ kind, name }) => (kind === "ack" && name === "message:send" ? "drop" : "pass");
    const sends = () => a.link.packets.filter(({ kind, name }) => kind === "ack" && name === "message:send").length;

    await say("once");
    await eventually(() => sends() === 1);
    a.clock.advance(LIMITS.ackTimeoutMs);
    expect(pending(a, chatId)).toEqual(["failed"]);
    a.account.messages.retry(a.chat(chatId).pending[0].clientId);
    await eventually(() => sends() === 2);

    a.link.judge = () => "pass";
    await server.restart();
    await shows(a, chatId, ["once"]);
    expect(sends()).toBe(3);
    await b.caughtUp();
    await shows(b, chatId, ["once"]);
    expect(b.chat(chatId).unread).toEqual([1]);
    expect(await stored(alice, chatId)).toEqual(["once"]);
  });

  test("each message arrives once when the link is cut before or after storing, or the app is killed", async () => {
    const { alice, a, b, chatId, say } = await twoPeople();
    for (const [kind, text] of [
      ["request", "cut before storing"],
      ["ack", "cut after storing"],
    ] as const) {
      await Promise.all([a.link.next(kind, "message:send", "cut"), say(text)]);
      await a.goOffline();
      expect(pending(a, chatId)).toEqual(["sending"]);
      await a.goOnline();
      await eventually(() => pending(a, chatId).length === 0);
    }
    await Promise.all([a.link.next("ack", "message:send", "hold"), say("killed during the ack"), say("killed before")]);
    await a.restart();

    const texts = ["cut before storing", "cut after storing", "killed during the ack", "killed before"];
    await a.caughtUp();
    await shows(a, chatId, texts);
    await shows(b, chatId, texts);
    expect(await stored(alice, chatId)).toEqual(texts);
  });

  test("a late acknowledgement turns failed into sent, and time spent offline fails nothing", async () => {
    const { a, chatId, say } = await twoPeople();
    await Promise.all([a.link.next("ack", "message:send", "hold"), say("slow")]);
    a.clock.advance(LIMITS.ackTimeoutMs);
    expect(pending(a, chatId)).toEqual(["failed"]);
    a.link.release();
    await shows(a, chatId, ["slow"]);

    await a.goOffline();
    await say("patient");
    a.clock.advance(10 * LIMITS.ackTimeoutMs);
    expect(pending(a, chatId)).toEqual(["sending"]);
    await a.goOnline();
    await shows(a, chatId, ["slow", "patient"]);
  });

  test("a refused message fails with the reason, keeps its text across a restart, and can be retried", async () => {
    const { a, b, chatId, say } = await twoPeople();
    await b.account.people.updateSettings({ privacy: { firstMessages: "contacts" } });
    await say("hello?");
    await eventually(() => pending(a, chatId)[0] === "failed");
    await a.restart("quit");
    const [failed] = a.chat(chatId).pending;
    expect(failed).toMatchObject({ text: "hello?", status: "failed", error: { code: "not_accepting_messages" } });

    await b.account.people.updateRelation(a.account.userId, { isContact: true });
    a.account.messages.retry(failed.clientId);
    await shows(b, chatId, ["hello?"]);
  });

  test("text that the server would refuse is refused at once", async () => {
    const { a, chatId, say } = await twoPeople();
    for (const text of ["  \n ", "x".repeat(LIMITS.messageLength + 1), "a\0b", "\ud800"]) {
      expect((await refusalOf(say(text))).code).toBe("invalid_input");
    }
    expect(pending(a, chatId)).toEqual([]);
  });

  test("a full device gives up cache for a message, and says so when that is not enough", async () => {
    const { a, b, chatId, say } = await twoPeople();
    const history = Array.from({ length: 5 }, (_, index) => `${index}`.repeat(2000));
    for (const text of history) await say(text);
    await shows(a, chatId, history);
    await a.restart("quit");

    a.storage.capacity = a.storage.size;
    await say("fits");
    await shows(b, chatId, [...history, "fits"]);

    a.storage.capacity = 0;
    expect((await refusalOf(say("does not fit"))).message).toContain("Free some space");
    await shows(a, chatId, [...history, "fits"]);
  });

  test("an upload holds back no later text, and continues after the app is killed", async () => {
    const { a, b, chatId, say } = await twoPeople();
    const uri = join(a.filesFolder, "original");
    const bytes = new Uint8Array(3_000_000).fill(7);
    await Bun.write(uri, bytes);
    let chunks = 0;
    a.link.intercept = (request, forward) =>
      request.method === "PATCH" && ++chunks === 2 ? new Promise(() => {}) : forward();

    const file = { uri, kind: "file", name: "big.bin", mime: "application/x-big", sizeBytes: bytes.length } as const;
    await a.account.messages.send(chatId, { text: "the file", file });
    await say("typed after");
    await shows(b, chatId, ["typed after"]);
    await eventually(() => chunks === 2);

    await a.restart();
    await shows(b, chatId, ["typed after", "the file"]);
    expect(chunks).toBe(3);
    const { data } = await b.account.http.get(b.messages(chatId)[1].attachment!.url, { responseType: "arraybuffer" });
    expect(Buffer.from(data).equals(bytes)).toBe(true);
  });
});

describe("changes made offline", () => {
  test("show at once, outlast the app and reach the server in order", async () => {
    const { a, b, chatId, say } = await twoPeople();
    for (const text of ["edit me", "delete me", "hide me", "like me"]) await say(text);
    await shows(a, chatId, ["edit me", "delete me", "hide me", "like me"]);
    await a.restart("quit");
    await a.goOffline();

    const { messages, chats } = a.account;
    await messages.edit({ chatId, seq: 1 }, "first try");
    await messages.edit({ chatId, seq: 1 }, "edited");
    await messages.remove({ chatId, seq: 2 }, "everyone");
    await messages.remove({ chatId, seq: 3 }, "me");
    await messages.toggleReaction({ chatId, seq: 4 }, "👍");
    await messages.toggleReaction({ chatId, seq: 4 }, "🎉");
    await chats.updateMembership(chatId, { pinned: true, alerts: { level: "muted" } });
    chats.setDraft(chatId, "unfinished");

    const expectChanges = () => {
      expect(a.texts(chatId)).toEqual(["edited", null, "like me"]);
      expect(a.chat(chatId).lastMessage).toMatchObject({
        reactions: [{ emoji: "🎉", count: 1 }],
        myReactions: ["🎉"],
      });
      expect(a.chat(chatId).membership).toMatchObject({ pinnedAt: expect.any(Number), alerts: { level: "muted" } });
      expect(a.state.drafts[chatId]).toBe("unfinished");
    };
    expectChanges();
    a.clock.advance(1000);
    await a.restart();
    expectChanges();

    // Nothing flickers back while the server takes them one by one.
    a.account.store.subscribe(expectChanges);
    await a.goOnline();
    await shows(b, chatId, ["edited", null, "hide me", "like me"]);
    await eventually(() => ![...a.storage.entries.keys()].some((key) => key.includes("outbox")));
    await a.account.sync();
    expectChanges();
  });

  test("one that the server refuses is undone and reported", async () => {
    const { a, chatId, say } = await twoPeople();
    await say("too old");
    await shows(a, chatId, ["too old"]);
    await a.goOffline();
    await a.account.messages.edit({ chatId, seq: 1 }, "changed");
    const refusals: string[] = [];
    a.account.onRefusal(({ code }) => refusals.push(code));

    server.advanceClock(LIMITS.editWindowMs + 1000);
    await a.goOnline();
    await shows(a, chatId, ["too old"]);
    expect(refusals).toEqual(["edit_window_passed"]);
  });

  test("a setting that cannot be saved rolls back", async () => {
    const { a } = await twoPeople();
    await a.goOffline();
    const saving = a.account.people.updateSettings({ theme: "dark" });
    expect(a.state.me.settings.theme).toBe("dark");
    expect((await refusalOf(saving)).code).toBe("unavailable");
    expect(a.state.me.settings.theme).toBe("system");
  });
});
