import { notFound, Refusal, type ChatId, type ChatInfo, type DeviceId, type Message } from "@messenger/contract";
import type { Clock, DeviceStorage } from "../platform";
import { bySeq, type ChatReplica } from "../replica/chat";
import type { Replica } from "../replica/replica";
import { readRecords, writeRecord } from "../storage/records";
import { Alarm, ignore } from "../timing";
import type { Random } from "./box";
import type { SecretContent } from "./envelope";
import { Ledger, type LedgerRecord } from "./ledger";
import { SecretSession } from "./session";
import type { Vault } from "./vault";

const PREFIX = "secret.";
const SAVE_DELAY_MS = 250;

interface SecretDependencies {
  deviceId: DeviceId;
  vault: Vault;
  replica: Replica;
  storage: DeviceStorage;
  random: Random;
  clock: Clock;
}

type Revealed = Pick<ChatReplica, "info" | "messages" | "lastMessage">;

/** The replica and the cache hold a secret chat's ciphertext. Its plaintext exists only in what this hands out. */
export class SecretChats {
  private readonly sessions = new Map<ChatId, SecretSession>();
  private readonly unsaved = new Map<ChatId, LedgerRecord>();
  private readonly revealed = new WeakMap<ChatReplica["messages"], ChatReplica["messages"]>();
  private readonly saveSoon: Alarm;

  private constructor(private readonly deps: SecretDependencies) {
    this.saveSoon = new Alarm(deps.clock, () => void this.save());
  }

  static async open(deps: SecretDependencies): Promise<SecretChats> {
    const chats = new SecretChats(deps);
    for (const { data } of await readRecords<LedgerRecord>(deps.storage, PREFIX)) chats.begin(data);
    return chats;
  }

  /** A chat that was once secret stays so, whatever the server later calls it. */
  isSecret({ id, type }: ChatInfo): boolean {
    return type === "secret" || this.sessions.has(id);
  }

  reveal({ info, messages, lastMessage }: ChatReplica): Revealed {
    const session = this.sessionFor(info);
    const plain = this.revealed.get(messages) ?? bySeq(Object.values(messages).map((held) => session.reveal(held)));
    this.revealed.set(messages, plain);
    const isIntact = info.type === "secret" && session.isIntact(info);
    return {
      info: isIntact ? info : { ...info, type: "secret", secretEnds: session.ends, closedReason: "keyChanged" },
      messages: plain,
      lastMessage: (lastMessage && plain[lastMessage.seq]) ?? null,
    };
  }

  sealMessage(chatId: ChatId, clientId: string, content: SecretContent): string {
    return this.openSession(chatId).sealMessage(clientId, content);
  }

  sealEdit(message: Message, text: string): string {
    return this.openSession(message.chatId).sealEdit(message, text);
  }

  sealReactions(message: Message, emojis: string[]): string {
    return this.openSession(message.chatId).sealReactions(message, emojis);
  }

  forget(chatId: ChatId): void {
    if (!this.sessions.delete(chatId)) return;
    this.unsaved.delete(chatId);
    this.deps.storage.remove(PREFIX + chatId).catch(ignore);
  }

  async save(): Promise<void> {
    const records = [...this.unsaved.values()];
    this.unsaved.clear();
    const write = (record: LedgerRecord) =>
      writeRecord(this.deps.storage, PREFIX + record.chatId, record).catch(() =>
        this.unsaved.set(record.chatId, record),
      );
    await Promise.all(records.map(write));
  }

  private openSession(chatId: ChatId): SecretSession {
    const info = this.deps.replica.chats.get(chatId)?.info;
    if (!info) throw notFound("Chat");
    const session = this.sessionFor(info);
    if (!session.isIntact(info)) throw new Refusal("chat_closed", "This secret chat is closed.");
    return session;
  }

  private sessionFor({ id: chatId, secretEnds }: ChatInfo): SecretSession {
    const known = this.sessions.get(chatId);
    if (known) return known;
    const record = { chatId, ends: secretEnds ?? [], places: {}, edits: {} };
    this.markUnsaved(record);
    return this.begin(record);
  }

  private begin(record: LedgerRecord): SecretSession {
    const { deviceId, vault, random } = this.deps;
    const session = new SecretSession(new Ledger(record, () => this.markUnsaved(record)), deviceId, vault, random);
    this.sessions.set(record.chatId, session);
    return session;
  }

  private markUnsaved(record: LedgerRecord): void {
    this.unsaved.set(record.chatId, record);
    this.saveSoon.set(SAVE_DELAY_MS);
  }
}
