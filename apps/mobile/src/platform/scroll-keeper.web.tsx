import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { type FlatList, View } from "react-native";
import {
  type KeptRow,
  ROW_ID_PREFIX,
  rowElementId,
  type ScrollKeeperOptions,
  type ScrollTarget,
  type UseScrollKeeper,
} from "./scroll-keeper.types";

const END_SLACK = 4;
/** A row counts as seen once this much of it shows. */
const SEEN_HEIGHT = 12;

interface Place {
  scrollTop: number;
  following: boolean;
  /** The rows on screen. Their lower edges hold the place, since a name may appear or go above their text. */
  anchors: { element: Element; bottom: number }[];
}

const rowElements = (scroller: HTMLElement) => Array.from(scroller.querySelectorAll(`[id^="${ROW_ID_PREFIX}"]`));

/** Notes where the reader is, and tells what they see. */
function look(scroller: HTMLElement, { rows, reachesLatest, onSight }: ScrollKeeperOptions): Place {
  const frame = scroller.getBoundingClientRect();
  const seqById = new Map(rows.map(({ key, seq }) => [rowElementId(key), seq]));
  const anchors: Place["anchors"] = [];
  const seqs: number[] = [];
  for (const element of rowElements(scroller)) {
    const { top, bottom } = element.getBoundingClientRect();
    if (top > frame.bottom - SEEN_HEIGHT) break;
    const seq = seqById.get(element.id);
    if (seq === undefined || bottom < frame.top + SEEN_HEIGHT) continue;
    anchors.push({ element, bottom });
    seqs.push(seq);
  }
  const atEnd = scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop <= END_SLACK;
  onSight({ seqs, atEnd });
  return { scrollTop: scroller.scrollTop, following: atEnd && reachesLatest, anchors };
}

function scrollToTarget(scroller: HTMLElement, target: ScrollTarget) {
  const element = target.to !== "end" && rowElements(scroller).find(({ id }) => id === rowElementId(target.key));
  if (!element) {
    scroller.scrollTop = scroller.scrollHeight;
    return;
  }
  const { top, height } = element.getBoundingClientRect();
  const spaceAbove = target.to === "top" ? 0 : Math.max(0, (scroller.clientHeight - height) / 2);
  scroller.scrollTop += top - scroller.getBoundingClientRect().top - spaceAbove;
}

function returnTo(scroller: HTMLElement, { following, anchors }: Place) {
  const anchor = anchors.find(({ element }) => element.isConnected);
  if (following) {
    scroller.scrollTop = scroller.scrollHeight;
  } else if (anchor) {
    const drift = anchor.element.getBoundingClientRect().bottom - anchor.bottom;
    // Setting the position stops a smooth scroll, so leave it where the browser has already made up for the change.
    if (Math.abs(drift) >= 1) scroller.scrollTop += drift;
  }
}

/**
 * react-native-web ignores `maintainVisibleContentPosition`, so the place is kept from the DOM.
 * The list is not inverted: reading order, text selection and the scroll keys then run the right way.
 */
export const useScrollKeeper: UseScrollKeeper = <Item extends KeptRow>(options: ScrollKeeperOptions) => {
  const listRef = useRef<FlatList<Item>>(null);
  const latest = useRef(options);
  const place = useRef<Place>(null);
  const reached = useRef<ScrollTarget>(null);
  // The chat library mounts its list late. The footer's ref tells of it before the first paint.
  const [footer, setFooter] = useState<unknown>(null);

  const settle = useCallback(() => {
    const scroller: HTMLElement | undefined = listRef.current?.getScrollableNode();
    // A screen under another one has no size.
    if (!scroller?.clientHeight) return;
    const { target } = latest.current;
    if (reached.current !== target || !place.current) scrollToTarget(scroller, target);
    else returnTo(scroller, place.current);
    reached.current = target;
    place.current = look(scroller, latest.current);
  }, []);

  useLayoutEffect(() => {
    latest.current = options;
  });
  useLayoutEffect(settle, [settle, footer, options.rows, options.target]);

  useEffect(() => {
    const scroller: HTMLElement | undefined = listRef.current?.getScrollableNode();
    if (!scroller) return;
    const onScroll = () => {
      if (scroller.clientHeight && scroller.scrollTop !== place.current?.scrollTop) {
        place.current = look(scroller, latest.current);
      }
    };
    const resizes = new ResizeObserver(settle);
    for (const element of [scroller, ...Array.from(scroller.children)]) resizes.observe(element);
    scroller.addEventListener("scroll", onScroll, { passive: true });
    return () => {
      resizes.disconnect();
      scroller.removeEventListener("scroll", onScroll);
    };
  }, [footer, settle]);

  const listProps = useMemo(
    () => ({
      ListFooterComponent: <View ref={setFooter} />,
      contentContainerStyle: {
        flexGrow: 1,
        justifyContent: "flex-end",
        // Under a finger, a long press opens the row's menu and must not start a selection too.
        userSelect: matchMedia("(pointer: coarse)").matches ? "none" : "auto",
      } as const,
      // The browser's keyboard has no drag to dismiss it, and "interactive" would close it on every scroll.
      keyboardDismissMode: "none" as const,
      // Turns off the gesture handler around the list, which stops text selection and restyles every row on each render.
      enabled: false,
    }),
    [],
  );
  return { inverted: false, listRef, listProps };
};
