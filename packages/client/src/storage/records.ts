import type { DeviceStorage, KeyValueStore } from "../platform";

/** Raise this when a stored shape changes, and convert older records in `parseRecord`. */
const FORMAT_VERSION = 1;

export const formatRecord = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** Null if the record is missing, damaged or from a later release. */
function parseRecord<T>(stored: string | null): T | null {
  try {
    const record: { version: number; data: T } | null = JSON.parse(stored ?? "null");
    return record?.version === FORMAT_VERSION ? record.data : null;
  } catch {
    return null;
  }
}

export const readRecord = async <T>(store: KeyValueStore, key: string) => parseRecord<T>(await store.get(key));

export const writeRecord = (store: KeyValueStore, key: string, data: unknown) => store.set(key, formatRecord(data));

/** Every readable record whose key starts with `prefix`, with its size in characters. */
export async function readRecords<T>(storage: DeviceStorage, prefix: string): Promise<{ data: T; size: number }[]> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
  const stored = await Promise.all(keys.map((key) => storage.get(key)));
  return stored.flatMap((text) => {
    const data = parseRecord<T>(text);
    return text && data ? [{ data, size: text.length }] : [];
  });
}
