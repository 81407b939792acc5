import { createMessenger, type Account, type DeviceStorage, type Messenger, type Platform } from "@messenger/client";
import { createSession, type ChatId } from "@messenger/contract";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MovableClock } from "./device-clock";
import { FaultyLink } from "./device-link";
import { eventually } from "./eventually";
import { folderFileAccess } from "./files";
import type { TestUser } from "./user";

type Session = Pick<TestUser, "id" | "deviceId" | "token" | "url">;

/** A device's disk. It outlasts the app. */
class MemoryDisk {
  readonly entries = new Map<string, string>();
  /** In characters. A write that would pass it is refused, as on a full device. */
  capacity = Infinity;

  get size(): number {
    return this.entries.values().reduce((sum, value) => sum + value.length, 0);
  }

  /** What one run of the app sees. Once that is killed, its writes go nowhere. */
  mount(isAlive: () => boolean): DeviceStorage {
    return {
      get: async (key) => this.entries.get(key) ?? null,
      keys: async () => [...this.entries.keys()],
      remove: async (key) => {
        if (isAlive()) this.entries.delete(key);
      },
      set: async (key, value) => {
        const growth = value.length - (this.entries.get(key)?.length ?? 0);
        if (this.capacity < Infinity && this.size + growth > this.capacity) throw new Error("The disk is full");
        if (isAlive()) this.entries.set(key, value);
      },
    };
  }
}

const running = new Set<TestDevice>();

/** The real client, on a disk, a clock and a network that a test controls. */
export class TestDevice {
  readonly storage = new MemoryDisk();
  readonly secrets = new MemoryDisk();
  readonly filesFolder = mkdtempSync(join(tmpdir(), "device-files-"));
  readonly clock = new MovableClock();
  readonly link: FaultyLink;
  messenger!: Messenger;
  private run = { alive: false };

  constructor(serverUrl: string) {
    this.link = new FaultyLink(serverUrl);
    running.add(this);
  }

  /** A restart replaces it. */
  get account(): Account {
    const session = this.messenger.session.getState();
    if (session.status !== "signedIn") throw new Error(`The device is ${session.status}`);
    return session.account;
  }

  get state() {
    return this.account.store.getState();
  }

  chat(chatId: ChatId) {
    return this.state.chats[chatId];
  }

  /** The cached messages, oldest first. */
  messages(chatId: ChatId) {
    return Object.values(this.chat(chatId)?.messages ?? {});
  }

  /** What was written, without system notes. A deleted message is null. */
  texts(chatId: ChatId) {
    return this.messages(chatId).flatMap(({ note, text }) => (note ? [] : [text]));
  }

  /** Launches the app. It does not wait for the network: `caughtUp` does. */
  async start(): Promise<void> {
    const run = (this.run = { alive: true });
    const isAlive = () => run.alive;
    const files = folderFileAccess(this.filesFolder);
    const platform: Platform = {
      device: { name: "Test phone", platform: "android" },
      storage: this.storage.mount(isAlive),
      secrets: this.secrets.mount(isAlive),
      files: { ...files, discard: async (file) => (isAlive() ? files.discard(file) : undefined) },
      clock: { now: this.clock.now, after: (ms, task) => (isAlive() ? this.clock.after(ms, task) : () => {}) },
      randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
      sha256: async (bytes) => Bun.SHA256.hash(bytes) as Uint8Array,
    };
    this.messenger = createMessenger(platform);
    await this.messenger.start();
  }

  /** Takes up a session that the test has issued, in place of a visit to the sign-in page. */
  async signIn({ id: userId, deviceId, token }: Session): Promise<void> {
    const { intercept } = this.link;
    this.link.intercept = async (request, forward) =>
      request.url.endsWith(createSession.path)
        ? Response.json({ token, userId, deviceId, deletionCancelled: false })
        : forward();
    await this.messenger.completeSignIn(this.link.url, { code: "", codeVerifier: "" });
    this.link.intercept = intercept;
  }

  async caughtUp(): Promise<void> {
    await eventually(() => this.state.caughtUp);
  }

  /** Ends the app with no chance to save. */
  async kill(): Promise<void> {
    this.run.alive = false;
    this.clock.cancelAll();
    await this.messenger.stop();
  }

  /** "quit" lets the app save first. */
  async restart(how: "kill" | "quit" = "kill"): Promise<void> {
    if (how === "quit") await this.messenger.stop();
    await this.kill();
    await this.start();
  }

  async goOffline(): Promise<void> {
    this.link.cut();
    await eventually(() => this.state.connection !== "online");
    this.account.setNetwork(false);
  }

  /** Resolves once the device has caught up. */
  async goOnline(): Promise<void> {
    this.link.restore();
    this.account.setNetwork(true);
    await this.caughtUp();
  }

  async close(): Promise<void> {
    if (!running.delete(this)) return;
    await this.kill();
    await this.link.close();
    rmSync(this.filesFolder, { recursive: true, force: true });
  }

  [Symbol.asyncDispose] = () => this.close();
}

/** A device that is signed in as `user` and has caught up. End it with `await using`, or `afterEach(closeDevices)`. */
export async function startDevice(user: Session): Promise<TestDevice> {
  const device = new TestDevice(user.url);
  await device.start();
  await device.signIn(user);
  await device.caughtUp();
  return device;
}

export async function closeDevices(): Promise<void> {
  await Promise.all([...running].map((device) => device.close()));
}
