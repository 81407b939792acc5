import type { z } from "zod";
import type { KeyValueStore } from "../platform";

/** JSON records on the device. Writes to one key never overlap, and of those that wait only the newest is made. */
export class Records {
  private readonly waiting = new Map<string, object | null>();
  private readonly writing = new Map<string, Promise<void>>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Null if there is none, or if it is damaged or in another format. */
  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    try {
      return schema.safeParse(JSON.parse((await this.storage.get(key)) ?? "null")).data ?? null;
    } catch (error) {
      this.onError(error);
      return null;
    }
  }

  /** Null removes the record. */
  write(key: string, record: object | null): void {
    this.waiting.set(key, record);
    if (!this.writing.has(key)) this.writing.set(key, this.drain(key));
  }

  async flush(): Promise<void> {
    await Promise.all(this.writing.values());
  }

  private async drain(key: string): Promise<void> {
    while (this.waiting.has(key)) {
      const record = this.waiting.get(key);
      this.waiting.delete(key);
      await (record ? this.storage.set(key, JSON.stringify(record)) : this.storage.remove(key)).catch(this.onError);
    }
    this.writing.delete(key);
  }
}
