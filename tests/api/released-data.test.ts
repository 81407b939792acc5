import { catchUpChats, getMe, listBots, lookUpProfiles, searchMessages, syncAccount } from "@messenger/contract";
import { $ } from "bun";
import { expect, test } from "bun:test";
import { mkdtempDisposable } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { loadConfig } from "../../apps/server/src/core/config";
import { startServer } from "../../apps/server/src/server";
import { connected, textsOf } from "../support/chats";
import { enterPassword } from "../support/sign-in";

test.each(["1.0.0"])(
  "a data folder written by release %s opens whole",
  async (release) => {
    await using resources = new AsyncDisposableStack();
    const folder = resources.use(await mkdtempDisposable(join(tmpdir(), "messenger-test-")));
    await $`tar -xzf ${join(import.meta.dir, `../fixtures/data-${release}.tar.gz`)} -C ${folder.path}`;
    const config = loadConfig({ PORT: "0", DATA_DIR: folder.path, LOG_LEVEL: "warn" });
    const { url } = resources.adopt(await startServer(config), (server) => server.stop());
    const signIn = async (account: string) => (await enterPassword(url, account, "fixture password")).session();
    const [ana, ben] = [await signIn("sample_ana"), await signIn("sample_ben")];

    expect(await ana.api(getMe)).toMatchObject({ displayName: "Ana (sample)", settings: { theme: "dark" } });
    expect((await ben.api(lookUpProfiles, { body: { userIds: [ana.id] } }))[0].bio).toBe("");
    expect(JSON.stringify(await ana.api(listBots))).toContain("sample_echo_bot");
    expect(JSON.stringify(await ana.api(searchMessages, { query: { q: "invoi" } }))).toContain("Did the invoice");

    const { heads, relations } = await ana.api(syncAccount, { query: {} });
    const { chats } = await ana.api(catchUpChats, { body: { chats: heads.map((head) => ({ ...head, rev: null })) } });
    const byType = Object.fromEntries(chats.map((chat) => [chat.info.type, chat]));
    expect(relations).toHaveLength(2);
    expect(Object.keys(byType).sort()).toEqual(["bot", "channel", "group", "private"]);
    expect(byType.channel.lastMessage).toMatchObject({ reactions: [{ emoji: "🎉", count: 2 }], myReactions: ["🎉"] });
    expect(byType.group.unreadMentions).toEqual([byType.group.lastSeq]);
    expect(await (await ben.fetch(byType.private.lastMessage.attachment.url)).text()).toBe("kept across releases");

    const { say, socket } = await connected(ana);
    await say(byType.private.info.id, "still working");
    socket.close();
    expect(await textsOf(ben, byType.private.info.id)).toHaveLength(5);
  },
  60_000,
);
