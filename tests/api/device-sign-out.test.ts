import { endSession, listSessions } from "@messenger/contract";
import { afterEach, describe, expect, test } from "bun:test";
import { readdir } from "node:fs/promises";
import { closeDevices } from "../support/device";
import { conversationWithDevice, shows } from "../support/device-scenes";
import { eventually, useTestServer } from "../support/server";

const server = await useTestServer();
afterEach(closeDevices);

const conversation = () => conversationWithDevice(server);

describe("leaving a device", () => {
  test.each(["online", "offline"])(
    "a session ended while the device is %s wipes it and shows Sign-in",
    async (when) => {
      const { bob, b, chatId, say } = await conversation();
      await say("before");
      await shows(b, chatId, ["before"]);
      await b.restart("quit");
      await b.caughtUp();
      if (when === "offline") await b.goOffline();

      const other = await server.signInAgain(bob);
      const { id } = (await other.api(listSessions)).find(({ current }) => !current)!;
      await other.api(endSession, { params: { id } });
      await say("straight after");
      b.link.restore();

      await eventually(() =>
        expect(b.messenger.session.getState()).toMatchObject({ status: "signedOut", reason: "sessionEnded" }),
      );
      expect(JSON.stringify(b.link.packets)).not.toContain("straight after");
      expect([...b.storage.entries.keys(), ...b.secrets.entries.keys()]).toEqual(["last-server"]);
    },
  );

  test("signing out offline wipes at once, and revokes the session when the network returns", async () => {
    const { bob, b, chatId, say } = await conversation();
    await say("received");
    await shows(b, chatId, ["received"]);
    await b.goOffline();
    const file = { uri: import.meta.path, kind: "file", name: "a.ts", mime: "text/plain", sizeBytes: 10 } as const;
    await b.account.messages.send(chatId, { text: "unsent", file });
    await b.account.secrets.set("passcode", "1234");
    let cleanedUp = false;
    b.account.onSignOut(() => void (cleanedUp = true));

    await b.messenger.signOut();
    expect(cleanedUp).toBe(true);
    expect([...b.storage.entries.keys(), ...b.secrets.entries.keys()]).toEqual(["last-server", "revocations"]);
    expect(await readdir(b.filesFolder).catch(() => [])).toEqual([]);

    await b.restart();
    b.link.restore();
    await eventually(() => b.secrets.entries.size === 0);
    await expect(bob.api(listSessions)).rejects.toMatchObject({ code: "unauthorized" });
    await say("too late");
    expect(JSON.stringify(b.link.packets)).not.toContain("too late");
  });

  test("a reinstalled app does not resume the session that its keychain kept", async () => {
    const { bob, b } = await conversation();
    await b.kill();
    b.storage.entries.clear();
    await b.start();
    expect(b.messenger.session.getState().status).toBe("signedOut");
    await eventually(() => b.secrets.entries.size === 0);
    await expect(bob.api(listSessions)).rejects.toMatchObject({ code: "unauthorized" });
  });
});
