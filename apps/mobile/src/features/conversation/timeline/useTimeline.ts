import type { Message } from "@messenger/contract";
import { useCallback, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useChatState, useConversation } from "../context";
import { buildTimeline } from "./timeline";

const SHORTEST_ROW = 25;
/** Rows drawn beyond a screenful: few at the latest message, so that a chat opens fast, and more for scrolling. */
const SPARE_ROWS = { atLatest: 6, inHistory: 24 };

export function useTimeline() {
  const { account, reader } = useConversation();
  const centre = useStore(reader.store, (state) => state.centre);
  const unreadAfter = useStore(reader.store, (state) => state.unreadAfter);
  const history = useChatState(({ messages, ranges, pending, lastSeq, membership }) => ({
    messages,
    ranges,
    pending,
    lastSeq,
    clearedSeq: membership.clearedSeq,
  }));
  const relations = useChatState(({ info }, state) => (info.type === "group" ? state.relations : null));
  const [unfolded, setUnfolded] = useState<ReadonlySet<number>>(new Set());
  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);

  const timeline = useMemo(() => {
    const isFolded = ({ senderId, kind, seq }: Message) =>
      Boolean(senderId && relations?.[senderId]?.isBlocked) && kind !== "system" && !unfolded.has(seq);
    const reach = screenful + (centre === null ? SPARE_ROWS.atLatest : SPARE_ROWS.inHistory);
    return buildTimeline(history, { userId: account.userId, centre, reach, unreadAfter, isFolded });
  }, [account, history, centre, screenful, unreadAfter, relations, unfolded]);

  const unfold = useCallback((seqs: number[]) => setUnfolded((shown) => new Set([...shown, ...seqs])), []);
  return { ...timeline, unfold };
}
