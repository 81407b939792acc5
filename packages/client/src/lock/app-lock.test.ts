import { describe, expect, test } from "bun:test";
import { createStore } from "zustand/vanilla";
import type { Platform } from "../platform";
import type { Attention } from "../state";
import { openAppLock } from "./app-lock";

const MINUTE = 60_000;

/** A phone whose secrets outlive a restart, with a wall clock and timers that move separately. */
function phone() {
  const saved = new Map<string, string>();
  const timers = new Set<{ leftMs: number; task: () => void }>();
  const device = { saved, wallClock: 1_800_000_000_000, diskFull: false, start, pass };
  const secrets = {
    get: async (key: string) => saved.get(key) ?? null,
    remove: async (key: string) => void saved.delete(key),
    async set(key: string, value: string) {
      if (device.diskFull) throw new Error("No space left");
      saved.set(key, value);
    },
  };
  const platform = {
    device: { name: "Phone", platform: "ios" },
    randomBytes: (length: number) => crypto.getRandomValues(new Uint8Array(length)),
    clock: {
      now: () => device.wallClock,
      after(leftMs: number, task: () => void) {
        const timer = { leftMs, task };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    },
  } as unknown as Platform;

  async function pass(ms: number) {
    device.wallClock += ms;
    for (const timer of timers) if ((timer.leftMs -= ms) <= 0 && timers.delete(timer)) timer.task();
    await new Promise(setImmediate);
  }

  async function start() {
    timers.clear();
    const store = createStore(() => ({ attention: { inFront: true, locked: false, openChatId: null } as Attention }));
    const setAttention = (change: Partial<Attention>) =>
      store.setState(({ attention }) => ({ attention: { ...attention, ...change } }));
    const lock = await openAppLock({ secrets, platform, store, setAttention });
    return {
      lock,
      locked: () => store.getState().attention.locked,
      show: (inFront: boolean) => setAttention({ inFront }),
      waitMs: () => (lock.state.getState().retryAt ?? device.wallClock) - device.wallClock,
      async guess(times: number) {
        for (let count = 0; count < times; count++) expect(await lock.tryPasscode("0000")).toBe(false);
      },
    };
  }
  return device;
}

async function phoneWithPasscode() {
  const device = phone();
  const app = await device.start();
  await app.lock.setPasscode("482913");
  return { device, app };
}

describe("the passcode", () => {
  test("locks the next start, and only the right one opens it", async () => {
    const { device, app: first } = await phoneWithPasscode();
    expect(first.locked()).toBe(false);
    const app = await device.start();
    await app.guess(1);
    expect(app.locked()).toBe(true);
    expect(await app.lock.tryPasscode("482913")).toBe(true);
    expect(app.locked()).toBe(false);
  });

  test("is stored as a salted hash", async () => {
    const [one, two] = [await phoneWithPasscode(), await phoneWithPasscode()];
    const stored = [one, two].map(({ device }) => device.saved.get("app-lock")!);
    expect(stored[0]).not.toContain("482913");
    expect(JSON.parse(stored[0]!).hash.digest).not.toBe(JSON.parse(stored[1]!).hash.digest);
  });

  test.each(["123", "1234567890123", "abcd", ""])("cannot be %p", async (passcode) => {
    const { lock } = await phone().start();
    await expect(lock.setPasscode(passcode)).rejects.toThrow("Use 4 to 12 digits.");
  });

  test("cannot be changed or removed while locked", async () => {
    const { app } = await phoneWithPasscode();
    app.lock.lockNow();
    await expect(app.lock.turnOff()).rejects.toThrow("Unlock");
    await expect(app.lock.setPasscode("1111")).rejects.toThrow("Unlock");
    await expect(app.lock.configure({ biometrics: true })).rejects.toThrow("Unlock");
  });

  test("stays locked if its record is damaged", async () => {
    const { device } = await phoneWithPasscode();
    device.saved.set("app-lock", "{");
    const app = await device.start();
    expect(await app.lock.tryPasscode("482913")).toBe(false);
    expect(app.locked()).toBe(true);
  });

  test("is not written back by a check that ends after sign-out", async () => {
    const { device, app } = await phoneWithPasscode();
    const check = app.lock.tryPasscode("482913");
    app.lock.close();
    device.saved.clear();
    await check;
    expect(device.saved.size).toBe(0);
  });
});

describe("wrong tries", () => {
  test("earn growing waits from the fifth on, until a right one", async () => {
    const { device, app } = await phoneWithPasscode();
    await app.guess(4);
    expect(app.waitMs()).toBe(0);
    for (const minutes of [0.5, 1, 5, 15, 60, 60]) {
      await app.guess(1);
      expect(app.waitMs()).toBe(minutes * MINUTE);
      await device.pass(minutes * MINUTE);
    }
    expect(await app.lock.tryPasscode("482913")).toBe(true);
    await app.guess(4);
    expect(app.waitMs()).toBe(0);
  });

  test("leave a wait that neither a restart nor a later date ends", async () => {
    const { device, app: first } = await phoneWithPasscode();
    await first.guess(5);
    device.wallClock += 600 * MINUTE;
    const app = await device.start();
    expect(await app.lock.tryPasscode("482913")).toBe(false);
    await device.pass(MINUTE / 2);
    expect(await (await device.start()).lock.tryPasscode("482913")).toBe(true);
  });

  test("are not checked if they cannot be counted", async () => {
    const { device, app } = await phoneWithPasscode();
    app.lock.lockNow();
    device.diskFull = true;
    await expect(app.lock.tryPasscode("482913")).rejects.toThrow("No space");
    expect(app.locked()).toBe(true);
  });
});

describe("auto-lock", () => {
  test("spares a short absence, and locks in the background after a long one", async () => {
    const { device, app } = await phoneWithPasscode();
    app.show(false);
    await device.pass(MINUTE - 1);
    app.show(true);
    await device.pass(MINUTE);
    expect(app.locked()).toBe(false);
    app.show(false);
    await device.pass(MINUTE);
    expect(app.locked()).toBe(true);
  });

  test.each([MINUTE, -1])("locks a suspended app whose clock moved by %d ms", async (ms) => {
    const { device, app } = await phoneWithPasscode();
    app.show(false);
    device.wallClock += ms;
    app.show(true);
    expect(app.locked()).toBe(true);
  });

  test("can be immediate, yet the biometric prompt does not lock the app again", async () => {
    const { device, app } = await phoneWithPasscode();
    await app.lock.configure({ autoLockMs: 0 });
    app.show(false);
    await app.lock.tryBiometrics(async () => true);
    expect(app.locked()).toBe(true);

    await app.lock.tryPasscode("482913");
    await app.lock.configure({ biometrics: true });
    app.lock.lockNow();
    await app.lock.tryBiometrics(async () => false);
    expect(app.locked()).toBe(true);
    await app.lock.tryBiometrics(async () => true);
    await device.pass(500);
    app.show(true);
    expect(app.locked()).toBe(false);
  });
});
