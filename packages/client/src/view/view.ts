import type { ChatId } from "@messenger/contract";
import { createStore, type StoreApi } from "zustand/vanilla";
import { Listeners } from "../collections";
import { isPost } from "../outbox/entry";
import type { Outbox } from "../outbox/outbox";
import { peerOf } from "../replica/chat";
import type { Replica } from "../replica/replica";
import type { SecretChats } from "../secret/secret-chats";
import type { AccountState, Chat } from "../state";
import { ChatOrder } from "./order";
import { layOver } from "./overlay";

function isSame<T extends object>(a: T, b: T): boolean {
  for (const key in a) if (a[key] !== b[key]) return false;
  return true;
}

/** Derives what screens draw from the replica and the outbox, one changed chat at a time. */
export class View {
  readonly store: StoreApi<AccountState>;
  readonly chatChanges = new Listeners<[readonly ChatId[]]>();
  private readonly order = new ChatOrder();
  private readonly stale = new Set<ChatId>();
  private unpublished: Partial<AccountState> = {};
  private depth = 0;

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly secretChats: SecretChats,
  ) {
    const { epoch, lastSyncAt, me, relations, newerSessions } = replica.account;
    this.store = createStore<AccountState>(() => ({
      epoch,
      lastSyncAt,
      me,
      relations,
      newerSessions,
      ...this.order.lists,
      connection: "connecting",
      caughtUp: false,
      profiles: {},
      chats: {},
      drafts: {},
      typing: {},
      uploadProgress: {},
      attention: { inFront: false, locked: false, openChatId: null },
    }));

    replica.chatChanges.add((chatId, messages) =>
      // A message takes its pending twin's place in one step.
      this.batch(() => {
        this.stale.add(chatId);
        outbox.confirmSeen(messages, me.id);
      }),
    );
    outbox.changes.add((chatId) => this.batch(() => this.stale.add(chatId)));
    this.batch(() => replica.chats.forEach((_, chatId) => this.stale.add(chatId)));
  }

  /** Includes what a batch has set and not yet published. */
  get state(): AccountState {
    return { ...this.store.getState(), ...this.unpublished };
  }

  set(change: Partial<AccountState>): void {
    this.batch(() => Object.assign(this.unpublished, change));
  }

  /** Publishes all that `work` changes as one update. */
  readonly batch = (work: () => void): void => {
    this.depth++;
    try {
      work();
    } finally {
      if (--this.depth === 0) this.publish();
    }
  };

  private publish(): void {
    const before = this.store.getState();
    const changed = new Map<ChatId, Chat | undefined>();
    for (const chatId of this.stale) {
      const chat = this.derive(chatId, before.chats[chatId]);
      if (chat !== before.chats[chatId]) changed.set(chatId, chat);
    }
    const next = { ...before, ...this.unpublished };
    this.stale.clear();
    this.unpublished = {};

    if (changed.size > 0) {
      const chats = { ...before.chats };
      for (const [chatId, chat] of changed) {
        if (chat) chats[chatId] = chat;
        else delete chats[chatId];
        this.order.update(chatId, chat);
      }
      Object.assign(next, { chats }, this.order.lists);
    }
    if (!isSame(before, next)) this.store.setState(next, true);
    if (changed.size > 0) this.chatChanges.notify([...changed.keys()]);
  }

  private derive(chatId: ChatId, before: Chat | undefined): Chat | undefined {
    const held = this.replica.chats.get(chatId);
    if (!held) return undefined;
    const { epoch, me } = this.replica.account;
    const { info, messages, lastMessage } = this.secretChats.isSecret(held.info) ? this.secretChats.reveal(held) : held;
    const { membership, rev, lastSeq, readSeq, ticks, unread, unreadMentions, ranges } = held;
    const confirmed: Chat = {
      info,
      membership,
      rev,
      lastSeq,
      readSeq,
      ticks,
      unread,
      unreadMentions,
      lastMessage,
      messages,
      ranges,
      peerId: peerOf(info, me.id),
      pending: [],
    };
    // After a restore, a waiting change's sequence number may mean another message.
    const entries = this.outbox.of(chatId).filter((entry) => entry.epoch === epoch || isPost(entry));
    const chat = layOver(confirmed, entries, before);
    return before && isSame(before, chat) ? before : chat;
  }
}
