import { getMessage, getMessageOrigin, LIMITS, listReactors, syncAccount, updateMembership } from "@messenger/contract";
import { describe, expect, spyOn, test } from "bun:test";
import { eq } from "drizzle-orm";
import { users } from "../../apps/server/src/people/tables";
import { postFile } from "../support/attachments";
import { chatters, connected, groupOf, pageOf, privateChat, textsOf, viewOf } from "../support/chats";
import { relate, setPrivacy } from "../support/people";
import { refusalOf, useTestServer } from "../support/server";
import { TestSocket } from "../support/user";

const server = await useTestServer();

async function pair() {
  const [ann, ben] = await chatters(server, "Ann", "Ben");
  return { ann, ben, chatId: await privateChat(ann, ben) };
}

describe("sending", () => {
  test("two people opening a chat with each other at once get one chat", async () => {
    const [ann, ben] = await chatters(server, "Ann", "Ben");
    const ids = await Promise.all([privateChat(ann, ben), privateChat(ben, ann), privateChat(ann, ben)]);
    expect(new Set(ids).size).toBe(1);
  });

  test("an opened chat is unknown to the other side until the first message", async () => {
    const { ann, ben, chatId } = await pair();
    expect((await ben.api(syncAccount, { query: {} })).heads).toEqual([]);
    const sent = await ann.say(chatId, "  hi\r\nthere ");
    expect(await ben.socket.next("message:new")).toEqual(sent);
    expect(await viewOf(ben, chatId)).toMatchObject({ unread: [1], lastMessage: { text: "hi\nthere" } });
  });

  test("sends that do not wait for each other keep their order, whatever checks each needs", async () => {
    const { ann, ben, chatId } = await pair();
    const texts = Array.from({ length: 30 }, (_, index) => (index % 3 ? `${index}` : `@${ben.username} ${index}`));
    await Promise.all(texts.map((text) => ann.say(chatId, text)));
    expect(await textsOf(ben, chatId)).toEqual(texts);
  });

  test("the same message sent from two devices at once is stored once", async () => {
    const { ann, chatId } = await pair();
    const tablet = await connected(await server.signInAgain(ann));
    await ann.say(chatId, "first");
    const copies = await Promise.all(
      [ann, tablet, ann, tablet].map((each) => each.say(chatId, "once", { clientId: "same" })),
    );
    expect(copies.map(({ seq }) => seq)).toEqual([2, 2, 2, 2]);
    expect((await ann.say(chatId, "next")).seq).toBe(3);
  });

  test("a refused message does not fail those committed with it", async () => {
    const { ann, ben, chatId } = await pair();
    const [eve] = await chatters(server, "Eve");
    await ann.say(chatId, "first");
    const outcomes = await Promise.allSettled([ann, eve, ben].map((each) => each.say(chatId, "hello")));
    expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  });

  test.each([
    ["4,097 characters", { text: "x".repeat(4097) }],
    ["a NUL", { text: "a\0b" }],
    ["a lone surrogate", { text: "a\ud800b" }],
    ["blank text", { text: " \u200b\n" }],
    ["a reply to nothing", { replyToSeq: 99 }],
    ["ciphertext in an ordinary chat", { text: undefined, ciphertext: "AAAA" }],
  ])("%s is refused and nothing is stored", async (_, extra) => {
    const { ann, chatId } = await pair();
    expect((await refusalOf(ann.say(chatId, "text", extra))).code).toBe("invalid_input");
    expect(await textsOf(ann, chatId)).toEqual([]);
  });

  test("the limit counts what a person sees, so 4,096 family emoji fit", async () => {
    const { ann, chatId } = await pair();
    const text = "👨‍👩‍👧‍👦".repeat(4096);
    expect((await ann.say(chatId, text)).text).toBe(text);
  });
});

describe("requests", () => {
  async function deletedRequest() {
    const { ann, ben, chatId } = await pair();
    await setPrivacy(ben, { firstMessages: "requests" });
    const request = await ann.say(chatId, "hello?");
    await ben.api(updateMembership, { params: { chatId }, body: { clearedSeq: request.seq } });
    return { ann, ben, chatId, request };
  }

  test("opening the chat of a deleted request does not accept its sender", async () => {
    const { ann, ben, chatId } = await deletedRequest();
    await privateChat(ben, ann);
    await ann.say(chatId, "me again");
    expect((await viewOf(ben, chatId))!.membership.isRequest).toBe(true);
  });

  test("what was sent during a block does not count as a conversation after it", async () => {
    const { ann, ben, chatId } = await pair();
    await privateChat(ben, ann);
    await relate(ben, ann, { isBlocked: true });
    await ann.say(chatId, "withheld");
    await setPrivacy(ben, { firstMessages: "contacts" });
    await relate(ben, ann, { isBlocked: false });
    expect((await refusalOf(ann.say(chatId, "let me in"))).code).toBe("not_accepting_messages");
  });

  test("an accepted request goes on under a stricter setting, also after a block", async () => {
    const { ann, ben, chatId } = await deletedRequest();
    await ann.say(chatId, "me again");
    await ben.api(updateMembership, { params: { chatId }, body: { accepted: true } });
    await setPrivacy(ben, { firstMessages: "contacts" });
    for (const isBlocked of [true, false]) await relate(ben, ann, { isBlocked });
    await ann.say(chatId, "thanks");
    expect(await textsOf(ben, chatId)).toEqual(["me again", "thanks"]);
  });

  test("editing a deleted request does not get its text through", async () => {
    const { ann, ben, request } = await deletedRequest();
    await ann.socket.request("message:edit", { ...request, text: "edited in" });
    await ann.socket.request("reaction:set", { ...request, emojis: ["👋"] });
    await ann.socket.next("message:edit");
    await ann.say(await groupOf(ann, [ben]), "marker");
    await ben.socket.next("message:new", ({ text }) => text === "marker");
    expect(JSON.stringify(ben.socket.events)).not.toContain("edited in");
  });
});

describe("history", () => {
  test("pages go before, after and around, and say what they cover", async () => {
    const { ann, ben, chatId } = await pair();
    for (let n = 1; n <= 130; n++) await ann.say(chatId, `${n}`, n === 130 ? { replyToSeq: 3 } : {});
    const span = async (query) => {
      const { fromSeq, toSeq, messages } = await pageOf(ben, chatId, query);
      return [fromSeq, toSeq, messages.length];
    };
    expect(await span({})).toEqual([81, 130, 50]);
    expect(await span({ before: 81 })).toEqual([31, 80, 50]);
    expect(await span({ before: 31 })).toEqual([1, 30, 30]);
    expect(await span({ after: 100 })).toEqual([101, 130, 30]);
    expect(await span({ around: 60 })).toEqual([36, 85, 50]);
    expect(await span({ around: 2 })).toEqual([1, 50, 50]);
    expect((await pageOf(ben, chatId)).quoted.map(({ text }) => text)).toEqual(["3"]);
    expect((await viewOf(ben, chatId))!.unread).toHaveLength(LIMITS.unreadCap);
  });

  test("catch-up returns what is new, edited and deleted, and gives up on a device far behind", async () => {
    const { ann, ben, chatId } = await pair();
    for (const text of ["one", "two", "three"]) await ann.say(chatId, text);
    await ann.say(chatId, "four");
    await ann.socket.request("message:edit", { chatId, seq: 1, text: "uno" });
    await ann.socket.request("message:delete", { chatId, seq: 2, scope: "everyone" });
    const view = (await viewOf(ben, chatId, 3))!;
    expect(view.changes!.map(({ seq, text }) => [seq, text])).toEqual([
      [4, "four"],
      [1, "uno"],
      [2, null],
    ]);
    expect(view.unread).toEqual([1, 3, 4]);

    await Promise.all(Array.from({ length: LIMITS.changesPerCatchUp }, () => ann.say(chatId, "more")));
    expect((await viewOf(ben, chatId, 3))!.changes).toBeNull();
  });

  test("deleting for me and clearing hide messages from me alone", async () => {
    const { ann, ben, chatId } = await pair();
    for (const text of ["one", "two", "three"]) await ann.say(chatId, text);
    await ben.socket.request("message:delete", { chatId, seq: 3, scope: "me" });
    await ben.api(updateMembership, { params: { chatId }, body: { clearedSeq: 1 } });
    expect(await viewOf(ben, chatId)).toMatchObject({ unread: [2], hidden: [3], lastMessage: { text: "two" } });
    expect((await refusalOf(ben.api(getMessage, { params: { chatId, seq: 3 } }))).code).toBe("not_found");
    expect(await textsOf(ben, chatId)).toEqual(["two"]);
    expect(await textsOf(ann, chatId)).toEqual(["one", "two", "three"]);
  });
});

describe("changing a message", () => {
  test("it can be edited for 48 hours by the server's clock", async () => {
    const { ann, ben, chatId } = await pair();
    await ann.say(chatId, "draft");
    server.advanceClock(47 * 3_600_000);
    await ann.socket.request("message:edit", { chatId, seq: 1, text: "final" });
    expect(await ben.socket.next("message:edit")).toMatchObject({
      text: "final",
      rev: 2,
      editedAt: expect.any(Number),
    });
    server.advanceClock(2 * 3_600_000);
    const refusal = await refusalOf(ann.socket.request("message:edit", { chatId, seq: 1, text: "late" }));
    expect(refusal.code).toBe("edit_window_passed");
  });

  test("a deletion succeeds while the file store is away", async () => {
    const { ann, ben, chatId } = await pair();
    const { id: attachmentId } = await postFile(ann, new File(["minutes"], "minutes.txt"), { kind: "file" });
    const sent = await ann.say(chatId, "", { attachmentId });
    using removal = spyOn(server.context.files, "remove").mockRejectedValue(new Error("The file store is away"));
    // The first server's own socket, since only its file store fails.
    const socket = await new TestSocket(server.url, ann.token).opened();
    await socket.request("message:delete", { ...sent, scope: "everyone" });
    expect(removal).toHaveBeenCalled();
    expect((await ben.socket.next("message:delete")).seq).toBe(sent.seq);
  });

  test("a forward is a separate copy that cannot be edited and names no source", async () => {
    const { ann, ben, chatId } = await pair();
    const [cai] = await chatters(server, "Cai");
    const target = await privateChat(ben, cai);
    await ann.say(chatId, "worth passing on");
    const forward = { source: { chatId, seq: 1 }, targets: [{ chatId: target, clientId: "copy" }] };
    const answers = await ben.socket.request("message:forward", forward);
    await ann.socket.request("message:delete", { chatId, seq: 1, scope: "everyone" });

    expect(await ben.socket.request("message:forward", forward)).toEqual(answers);
    const copy = await cai.socket.next("message:new");
    expect(copy).toMatchObject({ text: "worth passing on", forwarded: true });
    expect(JSON.stringify(copy)).not.toContain(ann.id);
    expect(await cai.api(getMessageOrigin, { params: copy })).toEqual({ name: "Ann", userId: null });
    expect((await refusalOf(ben.socket.request("message:edit", { ...copy, text: "mine" }))).code).toBe("forbidden");
  });

  test("a forward cannot name one chat twice to get round the rate limit", async () => {
    const { ann, chatId } = await pair();
    const source = await ann.say(chatId, "once");
    const targets = ["a", "b"].map((clientId) => ({ chatId, clientId }));
    expect((await refusalOf(ann.socket.request("message:forward", { source, targets }))).code).toBe("invalid_input");
    expect(await textsOf(ann, chatId)).toEqual(["once"]);
  });

  test("mentions resolve to members only, and a reply counts as one", async () => {
    const [ann, ben, cai, eve] = await chatters(server, "Ann", "Ben", "Cai", "Eve");
    const chatId = await groupOf(ann, [ben, cai]);
    const question = await cai.say(chatId, "who?");
    const text = `@${ben.username.toUpperCase()}, @${eve.username} and mail@${ann.username}`;
    const answer = await ann.say(chatId, text, { replyToSeq: question.seq });
    expect(answer.mentions).toEqual([cai.id, ben.id]);
    expect((await viewOf(ben, chatId))!.unreadMentions).toEqual([answer.seq]);
  });

  test("one reaction each, three with Premium, and those stay when it ends", async () => {
    const { ann, ben, chatId } = await pair();
    await ann.say(chatId, "news");
    const react = (...emojis: string[]) => ben.socket.request("reaction:set", { chatId, seq: 1, emojis });
    const setPremium = (premiumUntil: Date | null) =>
      server.context.db.update(users).set({ premiumUntil }).where(eq(users.id, ben.id));

    await ann.socket.request("reaction:set", { chatId, seq: 1, emojis: ["👍"] });
    expect((await react("👍")).reactions).toEqual([{ emoji: "👍", count: 2 }]);
    expect((await refusalOf(react("👍", "🎉"))).code).toBe("reaction_limit");
    expect((await refusalOf(react("no"))).code).toBe("invalid_input");
    await setPremium(new Date("2100-01-01"));
    await react("👍", "🎉", "❤️");
    await setPremium(null);
    expect((await react("🎉", "❤️")).myReactions).toEqual(["🎉", "❤️"]);
    expect((await refusalOf(react("🎉", "😮"))).code).toBe("reaction_limit");

    expect((await pageOf(ann, chatId)).messages[0]).toMatchObject({
      myReactions: ["👍"],
      lastReaction: { userId: ben.id },
    });
    expect((await ann.api(listReactors, { params: { chatId, seq: 1 }, query: {} })).reactors).toHaveLength(2);
  });
});
