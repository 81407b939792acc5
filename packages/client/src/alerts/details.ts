import type { ChatId, UserId } from "@messenger/contract";
import type { Account } from "../interface";
import { LINES_SHOWN } from "./compose";
import { ruleOut, type ChatSituation } from "./decide";
import { resolveEvent } from "./events";
import type { EventRef } from "./ledger";

/** An alert waits this long at most for its text and names. Then it goes out without them. */
const PATIENCE_MS = 3000;
/** Enough for every unread message that a chat lists. */
const MAX_PAGES = 2;

/** What the replica lacks to decide and word some news: the newest uncached message that matters, and names. */
function findLacks(account: Account, news: readonly EventRef[], situation: ChatSituation) {
  const { chats, profiles } = account.store.getState();
  const chat = chats[situation.chat.info.id] ?? situation.chat;
  const judged = news
    .map((ref) => resolveEvent(chat, ref, account.userId))
    .map((event) => ({ event, reason: ruleOut(event, situation)?.reason }));
  const shown = judged.filter(({ reason }) => !reason).slice(-LINES_SHOWN);
  const mayHoldKeyword =
    situation.settings.keywords.length === 0
      ? []
      : judged.filter(({ reason }) => reason === "chatMentionsOnly" || reason === "kindMentionsOnly");
  const uncached = [...shown, ...mayHoldKeyword].filter(({ event }) => event.kind === "message" && !event.message);
  return {
    seq: Math.max(0, ...uncached.map(({ event }) => event.seq)),
    userIds: shown.map(({ event }) => event.actorId).filter((id): id is UserId => id !== null && !profiles[id]),
  };
}

/** Fetches the messages and names that an alert needs, which a long catch-up or a stranger leaves missing. */
export class Details {
  private readonly running = new Map<ChatId, Promise<void>>();
  private readonly fetched = new Set<ChatId>();

  constructor(
    private readonly account: Account,
    private readonly onFetched: (chatId: ChatId) => void,
  ) {}

  /** Whether the news can be decided now. If not, `onFetched` follows, after which it can. */
  areReady(news: readonly EventRef[], situation: ChatSituation): boolean {
    const chatId = situation.chat.info.id;
    if (this.running.has(chatId)) return false;
    if (this.fetched.delete(chatId)) return true;
    const lacks = () => findLacks(this.account, news, situation);
    const { seq, userIds } = lacks();
    if (seq === 0 && userIds.length === 0) return true;
    this.running.set(chatId, this.fetchInTime(chatId, lacks));
    return false;
  }

  pending = (): Promise<void>[] => [...this.running.values()];

  private async fetchInTime(chatId: ChatId, lacks: () => ReturnType<typeof findLacks>): Promise<void> {
    const { chats, people, platform } = this.account;
    const fetch = async () => {
      for (let page = 0; page < MAX_PAGES; page += 1) {
        const { seq } = lacks();
        if (seq > 0) await chats.loadPage(chatId, { before: seq + 1 });
      }
      const { userIds } = lacks();
      if (userIds.length > 0) await people.load(userIds);
    };
    await new Promise<void>((resolve) => {
      const cancel = platform.clock.after(PATIENCE_MS, resolve);
      // A failure costs the alert its detail, and nothing more.
      void fetch()
        .catch(() => {})
        .then(cancel)
        .then(resolve);
    });
    this.running.delete(chatId);
    this.fetched.add(chatId);
    this.onFetched(chatId);
  }
}
