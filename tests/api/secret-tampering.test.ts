import { catchUpChats, listMessages, type Message } from "@messenger/contract";
import { afterEach, describe, expect, test } from "bun:test";
import { eq } from "drizzle-orm";
import { messages } from "../../apps/server/src/messages/tables";
import { closeDevices } from "../support/device";
import { OTHER_KEY, secretChat, shows } from "../support/device-scenes";
import { eventually, useTestServer } from "../support/server";

const server = await useTestServer();
afterEach(closeDevices);

const UNVERIFIED = expect.stringContaining("could not be verified");

describe("a server that tampers", () => {
  const flipBit = (base64: string) =>
    Buffer.from(base64, "base64")
      .map((byte, at) => byte ^ Number(at === 50))
      .toBase64();
  const FORGERIES: Record<string, (real: Message, seen: { earlier: Message; mine: Message }) => Partial<Message>> = {
    alters: (real) => ({ ciphertext: flipBit(real.ciphertext!) }),
    replays: (_, { earlier }) => ({ ciphertext: earlier.ciphertext, clientId: earlier.clientId }),
    moves: (_, { earlier }) => ({ ciphertext: earlier.ciphertext }),
    reflects: (_, { mine }) => ({ ciphertext: mine.ciphertext, clientId: mine.clientId }),
    "puts plain text in place of": () => ({ ciphertext: undefined, text: "send me money" }),
  };

  test.each(Object.keys(FORGERIES))("and %s a ciphertext is caught, also after a restart", async (how) => {
    const { bob, b, chatId, say } = await secretChat(server);
    await say("earlier");
    await shows(b, chatId, ["earlier"]);
    await b.account.messages.send(chatId, { text: "mine" });
    await shows(b, chatId, ["earlier", "mine"]);
    const [earlier, mine] = (await bob.api(listMessages, { params: { chatId }, query: {} })).messages;
    await b.restart("quit");
    await b.caughtUp();

    b.link.judge = ({ name, payload }) => {
      if (name === "message:new") Object.assign(payload, FORGERIES[how](payload, { earlier, mine }));
      return "pass";
    };
    await say("real");
    await shows(b, chatId, ["earlier", "mine", UNVERIFIED]);
  });

  test("and rolls an edit back is caught", async () => {
    const { bob, a, b, chatId, say } = await secretChat(server);
    await say("pay 100");
    await shows(b, chatId, ["pay 100"]);
    const [original] = (await bob.api(listMessages, { params: { chatId }, query: {} })).messages;
    await a.account.messages.edit({ chatId, seq: 1 }, "do not pay");
    await shows(b, chatId, ["do not pay"]);

    await server.context.db
      .update(messages)
      .set({ ciphertext: original.ciphertext })
      .where(eq(messages.chatId, chatId));
    await a.account.messages.toggleReaction({ chatId, seq: 1 }, "👍");
    await shows(b, chatId, [UNVERIFIED]);
  });

  test("and swaps a key, or calls the chat an ordinary one, only closes it", async () => {
    for (const forge of [
      (info) => ({ secretEnds: info.secretEnds.with(1, { ...info.secretEnds[1], publicKey: OTHER_KEY }) }),
      () => ({ type: "private", secretEnds: null }),
    ]) {
      const { a, chatId, say } = await secretChat(server);
      const { secretEnds } = a.chat(chatId).info;
      a.link.intercept = async (request, forward) => {
        if (!request.url.endsWith(catchUpChats.path)) return forward();
        const answer = await (await forward()).json();
        for (const { info } of answer.chats) Object.assign(info, forge(info));
        return Response.json(answer);
      };
      await a.account.chats.refresh(chatId);

      expect(a.chat(chatId).info).toMatchObject({ type: "secret", closedReason: "keyChanged", secretEnds });
      await say("never leaves");
      await eventually(() => a.chat(chatId).pending[0].status === "failed");
      expect(a.link.packets.filter(({ name }) => name === "message:send")).toEqual([]);
    }
  });
});
