import type { FileAccess } from "./files/access";

/** Strings by key. A rejected write means that nothing was stored. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStore {
  keys(): Promise<readonly string[]>;
}

export interface Clock {
  now(): number;
  /** Runs `task` once after `delayMs`, and returns a way to cancel it. */
  after(delayMs: number, task: () => void): () => void;
}

/** All that the client needs from the device that it runs on. */
export interface Platform {
  device: { name: string; platform: "ios" | "android" | "web" };
  /** The cache and the outbox. Small: about 5 MB in a browser. */
  storage: DeviceStorage;
  /** The session token and private keys. Keys hold only letters, digits, ".", "-" and "_". */
  secrets: KeyValueStore;
  files: FileAccess;
  clock: Clock;
  randomBytes(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
}
