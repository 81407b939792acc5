import { Refusal } from "@messenger/contract";
import type { DeviceStorage } from "../platform";
import type { Vault } from "../secret/vault";
import type { Cache } from "../storage/cache";
import { readRecords, writeRecord } from "../storage/records";
import { ignore } from "../timing";
import type { Entry } from "./entry";

const PREFIX = "outbox.";

type StoredEntry = Entry | { sealed: string };

/** Each entry is stored by itself, so a write never risks the others. A secret chat's are encrypted. */
export class EntryStore {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly vault: Vault,
    private readonly cache: Cache,
  ) {}

  async load(): Promise<Entry[]> {
    const records = await readRecords<StoredEntry>(this.storage, PREFIX);
    return records
      .flatMap(({ data }) => ("sealed" in data ? (this.vault.open<Entry>(data.sealed) ?? []) : data))
      .sort((a, b) => a.order - b.order);
  }

  /** A full device gives up cached history before it refuses a new entry. */
  async add(entry: Entry): Promise<void> {
    try {
      await this.write(entry).catch(() => this.cache.makeRoom().then(() => this.write(entry)));
    } catch {
      throw new Refusal("internal", "Couldn't save this on your device. Free some space and try again.");
    }
  }

  /** If this fails the earlier version stays, and sending that again does no harm. */
  update(entry: Entry): Promise<void> {
    return this.write(entry).catch(ignore);
  }

  remove({ id }: Entry): void {
    this.storage.remove(PREFIX + id).catch(ignore);
  }

  /** A sent message leaves the outbox only once the cache has it, so a device killed in between still shows it. */
  removeOnceCached(entry: Entry): void {
    this.cache.afterSave(() => this.remove(entry));
  }

  private write(entry: Entry): Promise<void> {
    const stored: StoredEntry = entry.secret ? { sealed: this.vault.seal(entry) } : entry;
    return writeRecord(this.storage, PREFIX + entry.id, stored);
  }
}
