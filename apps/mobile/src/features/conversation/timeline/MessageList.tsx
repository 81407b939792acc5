import { useCallback, useMemo, type ComponentProps, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GiftedChat, type IMessage } from "react-native-gifted-chat";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useScrollKeeper } from "../../../platform/scroll-keeper";
import type { KeptRow, ScrollTarget } from "../../../platform/scroll-keeper.types";
import { space } from "../../../theme";
import { useConversation } from "../context";
import { TimelineRow } from "../rows/TimelineRow";
import { JumpToLatest } from "./JumpToLatest";
import type { Destination } from "./reader";
import type { Row } from "./timeline";
import { useTimeline } from "./useTimeline";

type Item = IMessage & KeptRow & { row: Row };
type ChatProps = ComponentProps<typeof GiftedChat<Item>>;

/** The library asks for these of every item. Our rows draw from their own fields. */
const UNUSED = { text: "", createdAt: 0, user: { _id: 0 } };

const renderJumpButton = () => <JumpToLatest />;
const renderNothing = () => null;

function targetOf(destination: Destination, rows: Row[]): ScrollTarget {
  if (destination.to === "latest") return { to: "end" };
  if (destination.to === "unread") return { to: "top", key: "unread" };
  const row = rows.find(({ seq }) => seq !== undefined && seq >= destination.seq);
  return row ? { to: "middle", key: row.key } : { to: "end" };
}

export function MessageList({ renderFooter }: { renderFooter: () => ReactNode }) {
  const { reader } = useConversation();
  const { rows, reachesLatest, unfold } = useTimeline();
  const destination = useStore(reader.store, (state) => state.destination);
  // oxlint-disable-next-line react/exhaustive-deps -- Only a new destination moves the reader. New rows must not.
  const target = useMemo(() => targetOf(destination, rows), [destination]);
  const { bottom } = useSafeAreaInsets();

  const { inverted, listRef, listProps } = useScrollKeeper<Item>({
    rows,
    reachesLatest,
    target,
    onSight: (sight) => reader.see(sight, reachesLatest),
  });

  const items = useMemo(() => {
    const oldestFirst = rows.map((row) => ({ ...UNUSED, _id: row.key, key: row.key, seq: row.seq, row }));
    return inverted ? oldestFirst.reverse() : oldestFirst;
  }, [rows, inverted]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => <TimelineRow row={item.row} onUnfold={unfold} />,
    [unfold],
  );

  return (
    <GiftedChat<Item>
      messages={items}
      messagesContainerRef={listRef as ChatProps["messagesContainerRef"]}
      isInverted={inverted}
      isDayAnimationEnabled={false}
      renderTypingIndicator={renderNothing}
      renderChatFooter={renderJumpButton}
      renderInputToolbar={renderFooter}
      keyboardAvoidingViewProps={{ automaticOffset: true, keyboardVerticalOffset: -bottom }}
      listProps={{
        ...listProps,
        // The library's own item redraws every row for any change, where ours redraws the one that changed.
        renderItem,
        // The timeline is a short window already. With all of it laid out, any row can be scrolled to at once.
        initialNumToRender: items.length,
        removeClippedSubviews: false,
        contentContainerStyle: [styles.content, listProps.contentContainerStyle],
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.sm } });
