import { offeredActions } from "./offered";

const HOUR = 3_600_000;

const offered = ({ type = "private", role = "member", closedReason = null, message, ...context }) =>
  offeredActions({
    standing: { userId: "me", type, role, closedReason },
    message: { seq: 1, senderId: "me", kind: "text", text: "hi", createdAt: 0, ...message },
    pinnedSeq: null,
    reachable: true,
    now: HOUR,
    ...context,
  }).join(" ");

const theirs = { senderId: "bob", reactions: [{ emoji: "👍", count: 1 }] };

test.each([
  ["my new message", {}, "reply forward copy edit deleteForMe deleteForEveryone"],
  ["my message after 49 hours", { now: 49 * HOUR }, "reply forward copy deleteForMe deleteForEveryone"],
  ["my voice message", { message: { kind: "voice", text: null } }, "reply forward deleteForMe deleteForEveryone"],
  ["a deleted message", { message: { text: null, deletedAt: 1 } }, "deleteForMe"],
  ["a secret message", { type: "secret", message: theirs }, "reply copy deleteForMe"],
  ["a post, to a subscriber", { type: "channel", role: "subscriber", message: theirs }, "forward copy deleteForMe"],
  ["a blocked person's message", { reachable: false, message: theirs }, "forward copy reactors deleteForMe"],
  [
    "a pinned message, to an admin",
    { type: "group", role: "admin", pinnedSeq: 1, message: theirs },
    "reply forward copy reactors unpin deleteForMe deleteForEveryone",
  ],
])("the sheet for %s", (_name, context, expected) => {
  expect(offered(context)).toBe(expected);
});
