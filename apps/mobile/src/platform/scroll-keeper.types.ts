import type { RefObject } from "react";
import type { FlatList, FlatListProps } from "react-native";

export interface KeptRow {
  key: string;
  /** Set on the rows that count as seen and that hold the reader's place. */
  seq?: number;
}

/** Each new object is scrolled to once. */
export type ScrollTarget = { to: "end" } | { to: "top" | "middle"; key: string };

export interface Sight {
  /** Of the rows on screen, ascending. */
  seqs: number[];
  atEnd: boolean;
}

export interface ScrollKeeperOptions {
  /** Oldest first. All of them are drawn, each with `rowElementId(key)` as its id. */
  rows: readonly KeptRow[];
  /** A reader at the end of such rows stays at the end when more arrive. */
  reachesLatest: boolean;
  target: ScrollTarget;
  onSight: (sight: Sight) => void;
}

export interface ScrollKeeper<Item> {
  inverted: boolean;
  listRef: RefObject<FlatList<Item> | null>;
  listProps: Partial<Omit<FlatListProps<Item>, "onScroll">> & {
    onScroll?: (event: { contentOffset: { y: number } }) => void;
  };
}

/** Keeps what the reader is looking at in place while rows come and go, and tells what is on screen. */
export type UseScrollKeeper = <Item extends KeptRow>(options: ScrollKeeperOptions) => ScrollKeeper<Item>;

export const ROW_ID_PREFIX = "row:";
export const rowElementId = (key: string) => ROW_ID_PREFIX + key;
