import type { ChatId, Me, Message } from "@messenger/contract";
import { Listeners } from "../collections";
import type { AccountState } from "../state";
import type { ChatReplica, Viewer } from "./chat";
import { trimHistory } from "./trim";
import { applyUpdate, blankChat, type ChatUpdate } from "./update";

/** What is the account's own, as the server last told it. */
export interface AccountReplica extends Pick<AccountState, "epoch" | "me" | "relations" | "newerSessions"> {
  rev: number;
  lastSyncAt: number | null;
  /** The server's time less this device's. */
  clockOffsetMs: number;
  /** The public key that the server has for this device. */
  publishedKey: string | null;
}

export function blankAccount(me: Me): AccountReplica {
  const unknown = { epoch: null, lastSyncAt: null, publishedKey: null };
  return { ...unknown, rev: 0, me, relations: {}, newerSessions: [], clockOffsetMs: 0 };
}

function messagesIn(update: ChatUpdate): readonly Message[] {
  if (update.type === "event") return [update.message];
  if (update.type === "page") return [...update.page.messages, ...update.page.quoted];
  if (update.type !== "catchUp") return [];
  const { changes, lastMessage } = update.snapshot;
  return changes ?? (lastMessage ? [lastMessage] : []);
}

/** The device's copy of what the server holds for this account. It has nothing that the server has not confirmed. */
export class Replica {
  readonly accountChanges = new Listeners<[]>();
  /** Tells of each chat that changed or went, with the messages that came. */
  readonly chatChanges = new Listeners<[ChatId, readonly Message[]]>();
  private readonly held: Map<ChatId, ChatReplica>;
  private readonly viewer: Viewer;

  constructor(
    private own: AccountReplica,
    chats: readonly ChatReplica[],
  ) {
    this.held = new Map(chats.map((chat) => [chat.info.id, chat]));
    this.viewer = { userId: own.me.id, blocks: (userId) => Boolean(this.own.relations[userId]?.isBlocked) };
  }

  get account(): AccountReplica {
    return this.own;
  }

  get chats(): ReadonlyMap<ChatId, ChatReplica> {
    return this.held;
  }

  updateAccount(change: Partial<AccountReplica>): void {
    this.own = { ...this.own, ...change };
    this.accountChanges.notify();
  }

  /** Only a catch-up can add a chat. */
  apply(chatId: ChatId, update: ChatUpdate): void {
    const chat = this.held.get(chatId) ?? (update.type === "catchUp" ? blankChat(update.snapshot) : null);
    if (!chat) return;
    const next = applyUpdate(chat, update, this.viewer);
    const messages = messagesIn(update);
    if (next === chat && messages.length === 0) return;
    this.held.set(chatId, next);
    this.chatChanges.notify(chatId, messages);
  }

  trim(chatId: ChatId, count: number): void {
    const chat = this.held.get(chatId);
    if (!chat) return;
    this.held.set(chatId, trimHistory(chat, count));
    this.chatChanges.notify(chatId, []);
  }

  remove(chatId: ChatId): void {
    if (this.held.delete(chatId)) this.chatChanges.notify(chatId, []);
  }
}
