import { DEFAULT_CHAT_ALERTS, type ChatCatchUp, type Message } from "@messenger/contract";
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { addRange } from "./ranges";
import { applyUpdate, blankChat, type ChatUpdate } from "./update";

const viewer = { userId: "me", blocks: () => false };

/** A chat's history, with what a server would say after each of its revisions. */
function playHistory(steps: { kind: string; pick: number }[]) {
  const rows: Message[] = [];
  const updates: ChatUpdate[] = [];
  let rev = 0;

  function snapshot(): ChatCatchUp {
    const unread = rows.filter(({ senderId, deletedAt }) => senderId !== "me" && !deletedAt).map(({ seq }) => seq);
    return {
      info: { id: "chat", infoRev: 1, type: "group" },
      membership: { rev: 1, clearedSeq: 0, alerts: DEFAULT_CHAT_ALERTS },
      ticks: { deliveredSeq: 0, readSeq: 0, skipped: [] },
      rev,
      lastSeq: rows.length,
      readSeq: 0,
      unread,
      unreadMentions: [],
      lastMessage: rows.at(-1) ?? null,
      changes: [...rows],
      hidden: [],
    };
  }
  const first = snapshot();

  for (const { kind, pick } of steps) {
    const old = rows[pick % rows.length];
    const { myReactions, reactions: _, ...plain } = old ?? {};
    rev++;
    const mine = myReactions ? [] : ["👍"];
    const row =
      !old || old.deletedAt || kind === "send"
        ? { seq: rows.length + 1, senderId: pick % 3 ? "them" : "me", clientId: `${rev}`, text: "new", rev }
        : {
            edit: { ...old, text: `edit ${rev}`, rev },
            delete: { ...plain, text: null, deletedAt: 1, rev },
            theyReact: { ...old, reactions: [{ emoji: "👍", count: rev }], rev },
            iReact: { ...plain, reactions: [{ emoji: "👍", count: rev }], ...(mine[0] && { myReactions: mine }), rev },
          }[kind];
    rows[row.seq - 1] = row;
    updates.push({
      type: "event",
      message: { ...row, myReactions: kind === "iReact" ? (row.myReactions ?? []) : undefined },
    });
    if (pick % 4 === 0) updates.push({ type: "catchUp", snapshot: snapshot() });
    if (pick % 5 === 0) {
      updates.push({ type: "page", page: { rev, messages: [...rows], fromSeq: 1, toSeq: rows.length, quoted: [] } });
    }
  }
  return { first, updates, last: snapshot() };
}

test("events, pages and catch-ups give the same chat in any order, and when repeated", async () => {
  const kind = fc.constantFrom("send", "send", "edit", "delete", "theyReact", "iReact");
  const steps = fc.array(fc.record({ kind, pick: fc.nat(59) }), { minLength: 1, maxLength: 25 });
  const ranks = fc.array(fc.nat(), { minLength: 150, maxLength: 150 });
  const property = fc.property(steps, ranks, (played, rank) => {
    const { first, updates, last } = playHistory(played);
    const shuffled = [...updates, ...updates.filter((_, index) => rank[index] % 3 === 0)]
      .map((update, index) => ({ update, rank: rank[index] }))
      .sort((a, b) => a.rank - b.rank);
    const chat = shuffled.reduce((held, { update }) => applyUpdate(held, update, viewer), blankChat(first));

    expect(Object.values(chat.messages)).toEqual(last.changes);
    expect(chat).toMatchObject({ rev: last.rev, ahead: [], unread: last.unread, ranges: [[1, last.lastSeq]] });
    expect(chat.lastMessage).toEqual(last.lastMessage);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("ranges join when they touch, and stay apart when they do not", () => {
  const apart = addRange(addRange([], 10, 12), 1, 3);
  expect(apart.join(" ")).toBe("1,3 10,12");
  expect(addRange(apart, 5, 9).join(" ")).toBe("1,3 5,12");
  expect(addRange(apart, 4, 9).join(" ")).toBe("1,12");
  expect(addRange(apart, 2, 3)).toBe(apart);
});
