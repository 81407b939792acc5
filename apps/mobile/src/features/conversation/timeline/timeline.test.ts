import { buildTimeline } from "./timeline";

const NOON = new Date(2027, 0, 6, 12).getTime();
const MINUTE = 60_000;

const message = (seq, fields) => ({
  seq,
  senderId: "bob",
  clientId: `c${seq}`,
  kind: "text",
  createdAt: NOON,
  ...fields,
});
const run = (from, to, fields) => Array.from({ length: to - from + 1 }, (_, index) => message(from + index, fields));

function build(messages, history = {}, options = {}) {
  const lastSeq = messages.at(-1)?.seq ?? 0;
  const bySeq = Object.fromEntries(messages.map((one) => [one.seq, one]));
  return buildTimeline(
    { messages: bySeq, ranges: lastSeq ? [[1, lastSeq]] : [], pending: [], lastSeq, clearedSeq: 0, ...history },
    {
      userId: "me",
      centre: null,
      reach: 10,
      unreadAfter: null,
      isFolded: (one) => one.senderId === "pest",
      ...options,
    },
  );
}
const outline = ({ rows }) => rows.map((row) => (row.kind === "message" ? row.seq : row.kind));

describe("the timeline", () => {
  test("of an empty chat is its start alone", () => {
    expect(outline(build([]))).toEqual(["start"]);
  });

  test("groups one sender's messages until five minutes, a note, a day or another sender comes between", () => {
    const { rows } = build([
      message(1),
      message(2, { createdAt: NOON + 4 * MINUTE }),
      message(3, { createdAt: NOON + 9 * MINUTE }),
      message(4, { createdAt: NOON + 9 * MINUTE, kind: "system" }),
      message(5, { createdAt: NOON + 9 * MINUTE }),
      message(6, { createdAt: NOON + 719 * MINUTE, senderId: "me" }),
      message(7, { createdAt: NOON + 720 * MINUTE, senderId: "me" }),
    ]);
    expect(outline({ rows })).toEqual(["start", "day", 1, 2, 3, 4, 5, 6, "day", 7]);
    const leaders = rows.filter((row) => row.startsGroup && row.message.kind === "text");
    expect(leaders.map((row) => row.seq)).toEqual([1, 3, 5, 6, 7]);
  });

  test("is a window of bounded size around its centre", () => {
    const timeline = build(run(1, 5000), { pending: [{ clientId: "x", createdAt: NOON }] }, { centre: 120, reach: 2 });
    expect(outline(timeline)).toEqual(["day", 119, 120, 121, 122]);
    expect(timeline.reachesLatest).toBe(false);
  });

  test("never joins two cached stretches, and names the pages on either side", () => {
    const history = {
      ranges: [
        [119, 121],
        [4999, 5000],
      ],
    };
    const { rows } = build([message(7), ...run(119, 121), ...run(4999, 5000)], history, { centre: 120 });
    expect(outline({ rows })).toEqual(["gap", "day", 119, 120, 121, "gap"]);
    expect([rows[0].cursor, rows.at(-1).cursor]).toEqual([{ before: 119 }, { after: 121 }]);
  });

  test("asks for nothing that was cleared", () => {
    expect(outline(build(run(8, 9), { ranges: [[8, 9]], clearedSeq: 7 }))).toEqual(["start", "day", 8, 9]);
  });

  test("puts the unread divider before the first unread message from someone else", () => {
    const messages = [message(1), message(2, { senderId: "me" }), message(4)];
    expect(outline(build(messages, {}, { unreadAfter: 1 }))).toEqual(["start", "day", 1, 2, "unread", 4]);
  });

  test("leaves the unread divider out of a window that lies past it", () => {
    expect(outline(build(run(1, 50), {}, { unreadAfter: 3, reach: 2 }))).toEqual(["day", 49, 50]);
  });

  test("folds a run of a blocked person's posts into one row, however long", () => {
    const timeline = build([message(1), ...run(2, 300, { senderId: "pest" }), message(301)], {}, { reach: 3 });
    expect(outline(timeline)).toEqual(["start", "day", 1, "folded", 301]);
    expect(timeline.rows[3].seqs).toHaveLength(299);
  });

  test("keeps a message's key from pending to acknowledged", () => {
    const waiting = build([], { pending: [{ clientId: "c1", createdAt: NOON }] });
    expect(waiting.rows.at(-1).key).toBe(build([message(1, { senderId: "me" })]).rows.at(-1).key);
  });
});
