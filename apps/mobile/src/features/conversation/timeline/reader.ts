import type { Account, AccountState } from "@messenger/client";
import { Refusal, type ChatId } from "@messenger/contract";
import { createStore } from "zustand/vanilla";
import type { Sight } from "../../../platform/scroll-keeper.types";
import { rangeHolding } from "./timeline";

const TINT_MS = 2000;
/** The window on the history moves once the reader is this many messages from its centre. */
const RECENTRE_DISTANCE = 10;
/** This many new messages at once are a catch-up, to be read from their start. */
const BURST = 5;

export type Destination = { to: "latest" } | { to: "unread" } | { to: "message"; seq: number };

/** Where in a chat's history the reader is. */
export interface ReadingState {
  /** Null while they are at the latest message. */
  centre: number | null;
  /** Each new object is scrolled to once. */
  destination: Destination;
  /** The page that holds the next destination is loading. */
  seeking: boolean;
  tintedSeq: number | null;
  unreadAfter: number | null;
}

export type Reader = ReturnType<typeof createReader>;

/** Moves the reader through one chat, and marks as read what they have had in front of them. */
export function createReader(account: Account, chatId: ChatId, onProblem: (problem: unknown) => void) {
  const store = createStore<ReadingState>(() => ({
    centre: null,
    destination: { to: "latest" },
    seeking: false,
    tintedSeq: null,
    unreadAfter: null,
  }));
  const currentChat = () => account.store.getState().chats[chatId];
  const isWatching = ({ attention }: AccountState) =>
    attention.inFront && !attention.locked && attention.openChatId === chatId;

  let seenSeq = 0;
  let journey = 0;
  let cancelTint = () => {};

  function markSeen() {
    const chat = currentChat();
    if (!chat || seenSeq <= chat.readSeq || store.getState().seeking || !isWatching(account.store.getState())) return;
    account.messages.markRead({ chatId, seq: seenSeq });
  }

  function arrive(state: Partial<ReadingState>) {
    journey += 1;
    seenSeq = 0;
    store.setState({ ...state, seeking: false });
  }

  /** Arrives at once if `seq` is cached, and otherwise after loading the one page around it. */
  async function seek(seq: number, onArrival: () => void) {
    const mine = ++journey;
    try {
      if (!rangeHolding(currentChat()?.ranges ?? [], seq)) {
        store.setState({ seeking: true });
        await account.chats.loadPage(chatId, { around: seq });
      }
      if (mine === journey) onArrival();
    } finally {
      if (mine === journey) store.setState({ seeking: false });
    }
  }

  function goToMessage(seq: number) {
    seek(seq, () => {
      if (!currentChat()?.messages[seq]) throw new Refusal("not_found", "That message is no longer here.");
      arrive({ centre: seq, destination: { to: "message", seq }, tintedSeq: seq });
      cancelTint();
      cancelTint = account.platform.clock.after(TINT_MS, () => store.setState({ tintedSeq: null }));
    }).catch(onProblem);
  }

  function goToUnread() {
    const chat = currentChat();
    if (!chat?.unread.length) return;
    const unreadAfter = Math.max(chat.readSeq, chat.membership.clearedSeq);
    const centre = unreadAfter + 1;
    // If that page cannot be had, the reader stays with the cached messages, under the offline banner.
    seek(centre, () => arrive({ centre, destination: { to: "unread" }, unreadAfter })).catch(() => {});
  }

  return {
    store,
    goToMessage,
    goToUnread,

    goToLatest: () => arrive({ centre: null, destination: { to: "latest" } }),

    see({ seqs, atEnd }: Sight, reachesLatest: boolean) {
      seenSeq = seqs.at(-1) ?? 0;
      const { centre } = store.getState();
      const middle = seqs[seqs.length >> 1];
      if (atEnd && reachesLatest) {
        if (centre !== null) store.setState({ centre: null });
      } else if (middle !== undefined && (centre === null || Math.abs(middle - centre) >= RECENTRE_DISTANCE)) {
        store.setState({ centre: middle });
      }
      markSeen();
    },

    /** Follows the account until the returned function is called. */
    attach: () =>
      account.store.subscribe((state, previous) => {
        const pendingIn = ({ chats }: AccountState) => chats[chatId]?.pending.length ?? 0;
        // Writing leads to the latest message. It shows that the reader has caught up, so the divider goes too.
        if (pendingIn(state) > pendingIn(previous))
          arrive({ centre: null, destination: { to: "latest" }, unreadAfter: null });
        if (!isWatching(state)) return;
        const unreadIn = ({ chats }: AccountState) => chats[chatId]?.unread.length ?? 0;
        const cameBack = !isWatching(previous);
        const { centre, seeking } = store.getState();
        if (centre === null && !seeking && (cameBack || unreadIn(state) - unreadIn(previous) >= BURST)) goToUnread();
        if (cameBack) markSeen();
      }),
  };
}
