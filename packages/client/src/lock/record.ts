import { z } from "zod";
import type { KeyValueStore } from "../platform";
import { passcodeHashSchema } from "./passcode";

const KEY = "app-lock";

const recordSchema = z.object({
  version: z.literal(1),
  /** Null if the record could not be read. No passcode fits it. */
  hash: passcodeHashSchema.nullable(),
  autoLockMs: z.int().min(0),
  biometrics: z.boolean(),
  failures: z.int().min(0),
  /** The wait that the last failure earned has not been served. */
  waitOwed: z.boolean(),
});
export type LockRecord = z.infer<typeof recordSchema>;

export const BLANK_RECORD: LockRecord = {
  version: 1,
  hash: null,
  autoLockMs: 60_000,
  biometrics: false,
  failures: 0,
  waitOwed: false,
};

/** Null means that no lock is set. A damaged record keeps the app locked, until its owner signs out. */
export async function readRecord(secrets: KeyValueStore): Promise<LockRecord | null> {
  const stored = await secrets.get(KEY);
  if (stored === null) return null;
  try {
    return recordSchema.parse(JSON.parse(stored));
  } catch {
    return BLANK_RECORD;
  }
}

export const writeRecord = (secrets: KeyValueStore, record: LockRecord | null): Promise<void> =>
  record ? secrets.set(KEY, JSON.stringify(record)) : secrets.remove(KEY);
