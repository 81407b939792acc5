import { LIMITS, type ChatId } from "@messenger/contract";
import type { Clock, DeviceStorage } from "../platform";
import { lastActivity, type ChatReplica } from "../replica/chat";
import { Replica, type AccountReplica } from "../replica/replica";
import { trimHistory } from "../replica/trim";
import { Alarm, createQueue, ignore } from "../timing";
import { formatRecord, readRecords, writeRecord } from "./records";

export const ACCOUNT_KEY = "self";
const CHAT_PREFIX = "chat.";
const SAVE_DELAY_MS = 500;
/** In characters. A browser allows about 5,000,000, and the outbox must always fit beside the cache. */
const CACHE_BUDGET = 3_000_000;
const CHAT_BUDGET = 60_000;
/** How many messages a chat keeps in memory: those being read, and the rest. */
const MEMORY_LIMITS = { inUse: 20_000, idle: 4 * LIMITS.unreadCap };
const CHATS_IN_USE = 3;

interface StoredChat {
  epoch: string | null;
  chat: ChatReplica;
}

/** Keeps the replica on the device, one entry a chat, and bounds it there and in memory. */
export class Cache {
  private readonly unsaved = new Set<ChatId>();
  private accountUnsaved = false;
  private inUse: ChatId[] = [];
  private readonly queue = createQueue();
  private readonly saveSoon: Alarm;
  private awaitingSave: (() => void)[] = [];

  private constructor(
    readonly replica: Replica,
    private readonly storage: DeviceStorage,
    private readonly sizes: Map<ChatId, number>,
    clock: Clock,
  ) {
    this.saveSoon = new Alarm(clock, () => void this.save());
    replica.chatChanges.add((chatId) => {
      this.unsaved.add(chatId);
      this.saveSoon.set(SAVE_DELAY_MS);
    });
    replica.accountChanges.add(() => {
      this.accountUnsaved = true;
      this.saveSoon.set(SAVE_DELAY_MS);
    });
  }

  static async open(storage: DeviceStorage, account: AccountReplica, clock: Clock): Promise<Cache> {
    const stored = await readRecords<StoredChat>(storage, CHAT_PREFIX);
    const chats = stored.flatMap(({ data }) => (data.epoch === account.epoch ? [data.chat] : []));
    const sizes = new Map(stored.map(({ data, size }) => [data.chat.info.id, size]));
    const cache = new Cache(new Replica(account, chats), storage, sizes, clock);
    for (const chatId of sizes.keys()) if (!cache.replica.chats.has(chatId)) cache.unsaved.add(chatId);
    return cache;
  }

  /** Spares the chat's loaded history while someone may be reading it. */
  markInUse(chatId: ChatId): void {
    const recent = [chatId, ...this.inUse.filter((other) => other !== chatId)];
    this.inUse = recent.slice(0, CHATS_IN_USE);
    for (const idle of recent.slice(CHATS_IN_USE)) this.boundMemory(idle);
  }

  /** Runs `task` once the replica as it stands has been written. */
  afterSave(task: () => void): void {
    this.awaitingSave.push(task);
    this.saveSoon.set(SAVE_DELAY_MS);
  }

  /** Never rejects: what could not be cached is fetched again. */
  save(): Promise<void> {
    return this.queue(async () => {
      for (const chatId of this.unsaved) this.boundMemory(chatId);
      const chatIds = [...this.unsaved];
      const tasks = this.awaitingSave;
      this.unsaved.clear();
      this.awaitingSave = [];
      this.saveSoon.cancel();

      await Promise.all(chatIds.map((chatId) => this.write(chatId, LIMITS.messagePage)));
      if (this.accountUnsaved) await this.writeAccount();
      if (this.size() > CACHE_BUDGET) await this.shrink(CACHE_BUDGET * 0.9);
      for (const task of tasks) task();
    });
  }

  /** Gives up half of the cache, for a write that matters more. */
  makeRoom(): Promise<void> {
    return this.queue(() => this.shrink(this.size() / 2));
  }

  private size(): number {
    return [...this.sizes.values()].reduce((sum, size) => sum + size, 0);
  }

  private boundMemory(chatId: ChatId): void {
    const limit = this.inUse.includes(chatId) ? MEMORY_LIMITS.inUse : MEMORY_LIMITS.idle;
    const count = Object.keys(this.replica.chats.get(chatId)?.messages ?? {}).length;
    if (count > limit) this.replica.trim(chatId, limit / 2);
  }

  private async writeAccount(): Promise<void> {
    this.accountUnsaved = false;
    await writeRecord(this.storage, ACCOUNT_KEY, this.replica.account).catch(() => (this.accountUnsaved = true));
  }

  private async write(chatId: ChatId, messageCount: number): Promise<void> {
    const chat = this.replica.chats.get(chatId);
    if (!chat) return this.forget(chatId);
    const stored: StoredChat = { epoch: this.replica.account.epoch, chat: trimHistory(chat, messageCount) };
    const record = formatRecord(stored);
    if (record.length > CHAT_BUDGET && messageCount > 1) return this.write(chatId, Math.floor(messageCount / 2));
    try {
      await this.storage.set(CHAT_PREFIX + chatId, record);
      this.sizes.set(chatId, record.length);
    } catch {
      // The older entry may hold text that has since been deleted.
      await this.forget(chatId);
    }
  }

  private async forget(chatId: ChatId): Promise<void> {
    this.sizes.delete(chatId);
    await this.storage.remove(CHAT_PREFIX + chatId).catch(ignore);
  }

  /** The quietest chats lose their history first, and only then their place in the offline list. */
  private async shrink(target: number): Promise<void> {
    const quietestFirst = [...this.replica.chats.values()]
      .filter(({ info }) => this.sizes.has(info.id))
      .sort((a, b) => lastActivity(a) - lastActivity(b))
      .map(({ info }) => info.id);
    let excess = this.size() - target;
    for (const reduce of [(id: ChatId) => this.write(id, 1), (id: ChatId) => this.forget(id)]) {
      for (const chatId of quietestFirst) {
        if (excess <= 0) return;
        const before = this.sizes.get(chatId) ?? 0;
        await reduce(chatId);
        excess -= before - (this.sizes.get(chatId) ?? 0);
      }
    }
  }
}
