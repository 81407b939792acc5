import type { DeviceStorage, KeyValueStore, Platform } from "../platform";
import { createQueue, ignore } from "../timing";
import { readRecord, writeRecord } from "./records";

const PREFIX = "account.";
/** A phone's keychain cannot list its keys, so the account's are listed here. */
const SECRET_INDEX = "account-secrets";

export interface AccountStores {
  storage: DeviceStorage;
  secrets: KeyValueStore;
  /** Waits for the writes under way. Later ones are dropped, so none can follow a wipe. */
  close(): Promise<void>;
}

/** The signed-in account's part of the device. Writes to one key happen in the order that they were asked for. */
export function openAccountStores({ storage, secrets }: Platform): AccountStores {
  const lastWrites = new Map<string, Promise<void>>();
  const indexQueue = createQueue();
  let closed = false;

  function inOrder(key: string, write: () => Promise<void>): Promise<void> {
    if (closed) return Promise.resolve();
    const result = lastWrites.get(key)?.then(write) ?? write();
    const settled = result.catch(ignore).then(() => {
      if (lastWrites.get(key) === settled) lastWrites.delete(key);
    });
    lastWrites.set(key, settled);
    return result;
  }

  const scope = (store: KeyValueStore, beforeSet?: (key: string) => Promise<void>): KeyValueStore => ({
    get: async (key) => {
      await lastWrites.get(key);
      return store.get(PREFIX + key);
    },
    set: (key, value) =>
      inOrder(key, async () => {
        if (beforeSet) await beforeSet(PREFIX + key);
        await store.set(PREFIX + key, value);
      }),
    remove: (key) => inOrder(key, () => store.remove(PREFIX + key)),
  });

  const addToIndex = (key: string) =>
    indexQueue(async () => {
      const known = (await readRecord<string[]>(secrets, SECRET_INDEX)) ?? [];
      if (!known.includes(key)) await writeRecord(secrets, SECRET_INDEX, [...known, key]);
    });

  return {
    storage: { ...scope(storage), keys: async () => (await ownKeys(storage)).map((key) => key.slice(PREFIX.length)) },
    secrets: scope(secrets, addToIndex),
    async close() {
      closed = true;
      await Promise.all(lastWrites.values());
    },
  };
}

async function ownKeys(storage: DeviceStorage): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(PREFIX));
}

export async function wipeAccountStores({ storage, secrets, files }: Platform): Promise<void> {
  const secretKeys = (await readRecord<string[]>(secrets, SECRET_INDEX)) ?? [];
  const storageKeys = await ownKeys(storage);
  await Promise.all([
    ...secretKeys.map((key) => secrets.remove(key)),
    ...storageKeys.map((key) => storage.remove(key)),
    files.wipe(),
  ]);
  await secrets.remove(SECRET_INDEX);
}
