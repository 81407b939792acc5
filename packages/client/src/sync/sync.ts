import {
  catchUpChats,
  LIMITS,
  syncAccount,
  type ChatCatchUp,
  type ChatHead,
  type ChatId,
  type Refusal,
} from "@messenger/contract";
import { inBatches, Listeners, reuse } from "../collections";
import type { Api } from "../interface";
import type { Clock } from "../platform";
import { lacksSomething, type ChatReplica } from "../replica/chat";
import { blankAccount, type Replica } from "../replica/replica";
import { isOutdated } from "../replica/update";
import { Alarm, backoffMs, ignore } from "../timing";
import { asRefusal } from "../transport/errors";

/** "all" compares every chat's head. "changed" asks only for what my account's revision says has changed. */
type Scope = "all" | "changed";

interface SyncDependencies {
  api: Api;
  replica: Replica;
  clock: Clock;
  /** Publishes all that `work` changes as one update. */
  batch(work: () => void): void;
  /** Loads what these chats need before they are shown. Must not reject. */
  prepare(snapshots: readonly ChatCatchUp[]): Promise<void>;
  /** Fetches some history for chats that were left without any. Must not reject. */
  fillIn(chatIds: readonly ChatId[]): Promise<void>;
}

function isBehind(chat: ChatReplica, head: ChatHead): boolean {
  return (
    head.rev > chat.rev ||
    head.infoRev > chat.info.infoRev ||
    head.membershipRev > chat.membership.rev ||
    head.readSeq > chat.readSeq ||
    head.deliveredTick > chat.ticks.deliveredSeq ||
    head.readTick > chat.ticks.readSeq ||
    lacksSomething(chat)
  );
}

/** Having left and joined again, I may see other messages than before, and my positions have started again. */
const hasRejoined = (chat: ChatReplica, { membership }: ChatCatchUp) =>
  membership.joinedAt !== chat.membership.joinedAt || membership.clearedSeq < chat.membership.clearedSeq;

/**
 * Compares the replica with the server and fetches the difference. One pass runs at a time, and whatever is asked for
 * meanwhile shares the next. What a failed pass left undone stays wanted.
 */
export class Sync {
  /** Tells of each pass that succeeded, and whether it compared everything. */
  readonly passes = new Listeners<[complete: boolean]>();
  /** Tells of each chat that I am not in. */
  readonly departures = new Listeners<[ChatId]>();
  /** Whether a failed pass is tried again by itself. */
  retrying = false;
  private scope: Scope | null = null;
  private readonly stale = new Set<ChatId>();
  private waiters: { resolve(): void; reject(refusal: Refusal): void }[] = [];
  private running = false;
  private failures = 0;
  private readonly retry: Alarm;

  constructor(private readonly deps: SyncDependencies) {
    this.retry = new Alarm(deps.clock, () => void this.run());
  }

  /** Each of these resolves when a pass that began after the call has ended. */
  account(scope: Scope): Promise<void> {
    this.widen(scope);
    return this.nextPass();
  }

  chat(chatId: ChatId): Promise<void> {
    this.stale.add(chatId);
    return this.nextPass();
  }

  private widen(scope: Scope): void {
    if (this.scope !== "all") this.scope = scope;
  }

  private nextPass(): Promise<void> {
    const pass = new Promise<void>((resolve, reject) => this.waiters.push({ resolve, reject }));
    void this.run();
    return pass;
  }

  private async run(): Promise<void> {
    if (this.running) return;
    this.running = true;
    do {
      this.retry.cancel();
      const { waiters } = this;
      this.waiters = [];
      try {
        const complete = await this.pass();
        this.failures = 0;
        this.passes.notify(complete);
        for (const waiter of waiters) waiter.resolve();
      } catch (error) {
        const refusal = asRefusal(error);
        if (this.retrying) this.retry.set(refusal.retryAfterMs ?? backoffMs(this.failures++));
        for (const waiter of waiters) waiter.reject(refusal);
      }
    } while (this.waiters.length > 0);
    this.running = false;
  }

  private async pass(): Promise<boolean> {
    const { scope } = this;
    let chatIds: ChatId[] = [];
    this.scope = null;
    try {
      if (scope) await this.compare(scope);
      chatIds = [...this.stale];
      this.stale.clear();
      const emptied: ChatId[] = [];
      for (const batch of inBatches(chatIds, LIMITS.chatsPerCatchUp)) emptied.push(...(await this.catchUp(batch)));
      await this.deps.fillIn(emptied);
    } catch (error) {
      if (scope) this.widen(scope);
      for (const chatId of chatIds) this.stale.add(chatId);
      throw error;
    }
    // A new epoch found along the way leaves every other chat to fetch.
    if (this.stale.size > 0) this.nextPass().catch(ignore);
    // A reconnection during the pass may have missed something that the next one will find.
    return scope === "all" && this.scope !== "all";
  }

  private async compare(scope: Scope): Promise<void> {
    const { api, replica, clock } = this.deps;
    const held = replica.account;
    const askedAt = clock.now();
    const answer = await api(syncAccount, { query: { since: held.rev, heads: held.epoch ? scope : "all" } });
    if (held.epoch && answer.epoch !== held.epoch) {
      this.deps.batch(() => {
        for (const chatId of replica.chats.keys()) replica.remove(chatId);
        replica.updateAccount(blankAccount(answer.me));
      });
      return this.compare("all");
    }

    const changedRelations = Object.fromEntries(answer.relations.map((relation) => [relation.userId, relation]));
    const { me, relations, newerSessions } = replica.account;
    replica.updateAccount({
      epoch: answer.epoch,
      rev: answer.accountRev,
      me: reuse(me, { ...answer.me, settings: reuse(me.settings, answer.me.settings) }),
      relations: answer.relations.length > 0 ? { ...relations, ...changedRelations } : relations,
      newerSessions: reuse(newerSessions, answer.newerSessions),
      clockOffsetMs: Math.round(answer.now - (askedAt + clock.now()) / 2),
    });

    for (const head of answer.heads) {
      const chat = replica.chats.get(head.chatId);
      // A chat caught up ahead of the account has counted later messages without knowing whom I block.
      if (!chat || isBehind(chat, head) || head.membershipRev > held.rev) this.stale.add(head.chatId);
    }
    if (scope === "changed") return;
    const listed = new Set(answer.heads.map(({ chatId }) => chatId));
    for (const chatId of replica.chats.keys()) if (!listed.has(chatId)) this.stale.add(chatId);
  }

  /** Returns the chats that are left without history. */
  private async catchUp(chatIds: ChatId[]): Promise<ChatId[]> {
    const { api, replica } = this.deps;
    const positions = chatIds.map((chatId) => {
      const chat = replica.chats.get(chatId);
      return { chatId, rev: chat?.rev ?? null, membershipRev: chat?.membership.rev ?? 0 };
    });
    const { epoch, chats, gone } = await api(catchUpChats, { body: { chats: positions } });
    if (epoch !== replica.account.epoch) {
      await this.compare("all");
      return this.catchUp(chatIds);
    }

    await this.deps.prepare(chats);
    const again: ChatId[] = [];
    this.deps.batch(() => {
      for (const chatId of gone) {
        replica.remove(chatId);
        this.departures.notify(chatId);
      }
      for (const snapshot of chats) if (!this.apply(snapshot)) again.push(snapshot.info.id);
    });
    const emptied = chats.flatMap(({ info, changes }) => (changes || again.includes(info.id) ? [] : [info.id]));
    return again.length > 0 ? [...emptied, ...(await this.catchUp(again))] : emptied;
  }

  /** False if the chat must be asked for again. */
  private apply(snapshot: ChatCatchUp): boolean {
    const { replica } = this.deps;
    const chatId = snapshot.info.id;
    const chat = replica.chats.get(chatId);
    if (chat && (hasRejoined(chat, snapshot) || isOutdated(chat, snapshot))) {
      replica.remove(chatId);
      return false;
    }
    replica.apply(chatId, { type: "catchUp", snapshot });
    return true;
  }
}
