import type { Chat, PendingMessage, SeqRange } from "@messenger/client";
import type { Message, UserId } from "@messenger/contract";

const GROUP_GAP_MS = 5 * 60_000;

export type History = Pick<Chat, "messages" | "ranges" | "pending" | "lastSeq"> & { clearedSeq: number };
/** Null is the newest page. */
export type PageCursor = { before: number } | { after: number } | null;

/** `seq` is the newest message that a row stands for. */
export type Row = { key: string; seq?: number } & (
  | { kind: "message"; message: Message; startsGroup: boolean }
  | { kind: "pending"; pending: PendingMessage; startsGroup: boolean }
  | { kind: "folded"; seqs: number[] }
  | { kind: "day"; at: number }
  | { kind: "gap"; cursor: PageCursor }
  | { kind: "unread" | "start" }
);

export interface TimelineOptions {
  userId: UserId;
  /** The message that the rows are centred on, or null to end with the latest. */
  centre: number | null;
  /** How many messages to draw on each side of the centre. */
  reach: number;
  /** The unread divider goes before the first later message from someone else. */
  unreadAfter: number | null;
  isFolded: (message: Message) => boolean;
}

export interface Timeline {
  /** Oldest first. */
  rows: Row[];
  reachesLatest: boolean;
}

export const rangeHolding = (ranges: readonly SeqRange[], seq: number): SeqRange | undefined =>
  ranges.find(([from, to]) => from <= seq && seq <= to);

/** Walks from `start` to `end`, until `reach` rows are full. A run of folded messages fills one. */
function collect(history: History, start: number, end: number, step: 1 | -1, { reach, isFolded }: TimelineOptions) {
  const messages: Message[] = [];
  let rowCount = 0;
  for (let seq = start; (end - seq) * step >= 0; seq += step) {
    const message = history.messages[seq];
    if (!message) continue;
    const previous = messages.at(-1);
    if (!(previous && isFolded(previous) && isFolded(message))) rowCount += 1;
    if (rowCount > reach) return { messages, exhausted: false };
    messages.push(message);
  }
  return { messages, exhausted: true };
}

const dayOf = (at: number) => new Date(at).toDateString();

/** Lays messages out in order, with their dividers and groups. */
function layOut(messages: Message[], pending: readonly PendingMessage[], options: TimelineOptions): Row[] {
  const { userId, isFolded } = options;
  const rows: Row[] = [];
  let { unreadAfter } = options;
  let day = "";
  let group: { senderId: UserId | null; at: number } | null = null;

  function addDay(at: number, key: string) {
    if (dayOf(at) === day) return;
    day = dayOf(at);
    rows.push({ kind: "day", key: `day-${key}`, at });
  }

  function startsGroup(senderId: UserId | null, at: number) {
    const above = rows.at(-1)?.kind;
    const follows =
      (above === "message" || above === "pending") && group?.senderId === senderId && at - group.at < GROUP_GAP_MS;
    group = { senderId, at };
    return !follows;
  }

  for (const message of messages) {
    const { seq, senderId, createdAt } = message;
    // My own message keeps the key that it had while pending, so its row is not rebuilt.
    const key = senderId === userId && message.kind !== "system" ? `own-${message.clientId}` : `seq-${seq}`;
    addDay(createdAt, key);
    if (unreadAfter !== null && seq > unreadAfter && senderId !== userId && message.kind !== "system") {
      rows.push({ kind: "unread", key: "unread" });
      unreadAfter = null;
    }
    const above = rows.at(-1);
    if (!isFolded(message)) {
      rows.push({ kind: "message", key, seq, message, startsGroup: startsGroup(senderId, createdAt) });
      if (message.kind === "system") group = null;
    } else if (above?.kind === "folded") {
      above.seqs.push(seq);
      above.seq = seq;
    } else {
      rows.push({ kind: "folded", key, seq, seqs: [seq] });
    }
  }

  // A message that failed yesterday still sits below today's, under no divider of its own.
  let latest = messages.at(-1)?.createdAt ?? 0;
  for (const waiting of pending) {
    const key = `own-${waiting.clientId}`;
    latest = Math.max(latest, waiting.createdAt);
    addDay(latest, key);
    rows.push({ kind: "pending", key, pending: waiting, startsGroup: startsGroup(userId, waiting.createdAt) });
  }
  return rows;
}

/**
 * The rows to draw: a bounded window on one stretch of cached history, so the work is the same in a chat of any length.
 * Where the window runs out of cached messages, a "gap" row names the page to load.
 */
export function buildTimeline(history: History, options: TimelineOptions): Timeline {
  const { ranges, lastSeq, clearedSeq } = history;
  const firstSeq = clearedSeq + 1;
  const centred = options.centre === null ? undefined : rangeHolding(ranges, options.centre);
  const [from, to] = centred ?? ranges.at(-1) ?? [lastSeq + 1, lastSeq];
  const centre = Math.max(clearedSeq, centred ? (options.centre ?? to) : to);

  const older = collect(history, centre, Math.max(from, firstSeq), -1, options);
  const newer = collect(history, centre + 1, to, 1, options);
  const messages = [...older.messages.reverse(), ...newer.messages];
  const reachesLatest = !centred || (newer.exhausted && to >= lastSeq);
  const oldestSeq = older.exhausted ? from : (messages[0]?.seq ?? from);
  const dividerInView = options.unreadAfter !== null && options.unreadAfter >= oldestSeq - 1;

  const rows = layOut(messages, reachesLatest ? history.pending : [], {
    ...options,
    unreadAfter: dividerInView ? options.unreadAfter : null,
  });
  if (older.exhausted) {
    rows.unshift(
      from > firstSeq ? { kind: "gap", key: "older", cursor: { before: from } } : { kind: "start", key: "start" },
    );
  }
  if (newer.exhausted && to < lastSeq) rows.push({ kind: "gap", key: "newer", cursor: centred ? { after: to } : null });
  return { rows, reachesLatest };
}
