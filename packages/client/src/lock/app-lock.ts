import { Refusal } from "@messenger/contract";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore, Platform } from "../platform";
import type { Attention } from "../state";
import { hashPasscode, isPasscode, matchesPasscode, PASSCODE_LENGTH, waitAfter } from "./passcode";
import { BLANK_RECORD, readRecord, writeRecord, type LockRecord } from "./record";

export const AUTO_LOCK_DELAYS_MS = [0, 60_000, 300_000, 3_600_000] as const;

/** The system's biometric prompt reports success shortly before the app is back in front. */
const RETURN_GRACE_MS = 3000;

type Preferences = Pick<LockRecord, "autoLockMs" | "biometrics">;

interface LockState extends Preferences {
  enabled: boolean;
  /** Set while wrong tries have earned a wait. It is for showing a countdown: a timer ends the wait. */
  retryAt: number | null;
}

/** This device's passcode. Whether the app is locked right now is `attention.locked`. */
export interface AppLock {
  readonly state: Pick<StoreApi<LockState>, "getState" | "getInitialState" | "subscribe">;
  /** Sets or replaces the passcode. */
  setPasscode(passcode: string): Promise<void>;
  configure(change: Partial<Preferences>): Promise<void>;
  turnOff(): Promise<void>;
  lockNow(): void;
  /** Checks a passcode and unlocks if it is right. While a wait is running, none is. */
  tryPasscode(passcode: string): Promise<boolean>;
  /** Unlocks if biometrics are on and the system's `prompt` recognises the owner. */
  tryBiometrics(prompt: () => Promise<boolean>): Promise<void>;
  close(): void;
}

interface LockHost {
  secrets: KeyValueStore;
  platform: Platform;
  store: { getState(): { attention: Attention }; subscribe(listener: () => void): () => void };
  setAttention(change: Partial<Attention>): void;
}

/** Locks at once if a passcode is set, and again whenever the app has been away for the auto-lock time. */
export async function openAppLock(host: LockHost): Promise<AppLock> {
  const { secrets, platform, store } = host;
  const { clock } = platform;
  let record = await readRecord(secrets);
  let closed = false;
  let checking = false;
  let cancelWait = () => {};
  let away: { since: number; allowedMs: number; cancel(): void } | null = null;
  let { inFront } = store.getState().attention;

  const shown = () => {
    const { autoLockMs, biometrics } = record ?? BLANK_RECORD;
    return { enabled: record !== null, autoLockMs, biometrics };
  };
  const state = createStore<LockState>(() => ({ ...shown(), retryAt: null }));

  async function save(next: LockRecord | null): Promise<void> {
    // A check that ends after sign-out must not leave a lock behind.
    if (closed) return;
    await writeRecord(secrets, next);
    record = next;
    state.setState(shown());
  }

  async function amend(change: Partial<LockRecord>): Promise<void> {
    if (record) await save({ ...record, ...change });
  }

  function lockNow(): void {
    if (record) host.setAttention({ locked: true });
  }

  /** A timer and not a date, so that moving the device's clock shortens nothing. A restart begins the wait again. */
  function serveWait(): void {
    if (!record?.waitOwed) return;
    const waitMs = waitAfter(record.failures);
    state.setState({ retryAt: clock.now() + waitMs });
    cancelWait = clock.after(waitMs, () => {
      const allowTries = () => state.setState({ retryAt: null });
      amend({ waitOwed: false }).then(allowTries, allowTries);
    });
  }

  function leave(graceMs = 0): void {
    away?.cancel();
    if (!record) return;
    const allowedMs = Math.max(record.autoLockMs, graceMs);
    away = { since: clock.now(), allowedMs, cancel: clock.after(allowedMs, lockNow) };
    if (allowedMs === 0) lockNow();
  }

  /** Timers stand still in a suspended app, so the time away is measured too. A clock that went back counts as long. */
  function comeBack(): void {
    if (!away) return;
    const { since, allowedMs } = away;
    away.cancel();
    away = null;
    const awayMs = clock.now() - since;
    if (awayMs < 0 || awayMs >= allowedMs) lockNow();
  }

  async function unlock(): Promise<void> {
    cancelWait();
    await amend({ failures: 0, waitOwed: false });
    state.setState({ retryAt: null });
    host.setAttention({ locked: false });
    if (!inFront) leave(RETURN_GRACE_MS);
  }

  function requireUnlocked(): void {
    if (store.getState().attention.locked) throw new Refusal("forbidden", "Unlock the app first.");
  }

  const stopWatching = store.subscribe(() => {
    if (store.getState().attention.inFront === inFront) return;
    inFront = !inFront;
    if (inFront) comeBack();
    else leave();
  });
  host.setAttention({ locked: record !== null });
  serveWait();

  return {
    state,
    lockNow,
    async setPasscode(passcode) {
      requireUnlocked();
      if (!isPasscode(passcode)) {
        throw new Refusal("invalid_input", `Use ${PASSCODE_LENGTH.min} to ${PASSCODE_LENGTH.max} digits.`);
      }
      await save({ ...(record ?? BLANK_RECORD), hash: await hashPasscode(passcode, platform) });
      if (!inFront) leave();
    },
    async configure(change) {
      requireUnlocked();
      await amend(change);
    },
    async turnOff() {
      requireUnlocked();
      await save(null);
    },
    async tryPasscode(passcode) {
      if (!record?.hash || checking || state.getState().retryAt !== null) return false;
      const { hash } = record;
      const failures = record.failures + 1;
      checking = true;
      try {
        // Counted before it is checked, so that killing the app mid-check gives no free try.
        await amend({ failures, waitOwed: waitAfter(failures) > 0 });
        const right = await matchesPasscode(passcode, hash);
        if (right) await unlock();
        else serveWait();
        return right;
      } finally {
        checking = false;
      }
    },
    async tryBiometrics(prompt) {
      if (record?.biometrics && (await prompt())) await unlock();
    },
    close() {
      closed = true;
      stopWatching();
      cancelWait();
      away?.cancel();
    },
  };
}
