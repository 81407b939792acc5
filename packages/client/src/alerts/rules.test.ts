import { DEFAULT_CHAT_ALERTS, DEFAULT_NOTIFICATION_SETTINGS } from "@messenger/contract";
import { describe, expect, test } from "bun:test";
import { chatAlert } from "./compose";
import { decide } from "./decide";
import { withDecision } from "./decision-log";
import { hasKeyword } from "./keywords";
import { quietUntil } from "./quiet-hours";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const NOW = Date.parse("2027-01-06T23:00Z");
const NIGHTS = { enabled: true, from: 22 * 60, to: 7 * 60, weekdays: EVERY_DAY, timeZone: "UTC" };

describe("quiet hours", () => {
  const berlin = { timeZone: "Europe/Berlin" };
  test.each([
    ["clocks go forward", berlin, "2027-03-28T04:59Z", "2027-03-28T05:00Z"],
    ["clocks went forward", berlin, "2027-03-28T05:00Z", null],
    ["clocks go back", berlin, "2027-10-31T05:59Z", "2027-10-31T06:00Z"],
    ["clocks went back", berlin, "2027-10-31T06:00Z", null],
    ["the evening before a change", berlin, "2027-03-27T21:00Z", "2027-03-28T05:00Z"],
    ["a minute before it begins", berlin, "2027-03-27T20:59Z", null],
    ["an end that the clocks skip", { ...berlin, to: 150 }, "2027-03-28T00:59Z", "2027-03-28T01:30Z"],
    ["an end that comes twice does not restart", { ...berlin, to: 150 }, "2027-10-31T01:10Z", null],
    ["Friday's night runs into Saturday", { weekdays: [5] }, "2027-01-09T06:00Z", "2027-01-09T07:00Z"],
    ["Friday's morning belongs to Thursday", { weekdays: [5] }, "2027-01-08T06:00Z", null],
    ["far east", { timeZone: "Pacific/Kiritimati", weekdays: [5] }, "2027-01-08T08:00Z", "2027-01-08T17:00Z"],
    ["a 45-minute zone", { timeZone: "Asia/Kathmandu" }, "2027-01-08T16:15Z", "2027-01-09T01:15Z"],
    ["equal times are a whole day", { from: 0, to: 0, weekdays: [0] }, "2027-01-10T12:00Z", "2027-01-11T00:00Z"],
    ["off", { enabled: false }, "2027-01-08T23:00Z", null],
  ])("%s", (_name, change, now, end) => {
    const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, quietHours: { ...NIGHTS, ...change } };
    expect(quietUntil(settings, Date.parse(now))).toBe(end === null ? null : Date.parse(end));
  });

  test("ending today's quiet leaves tomorrow's", () => {
    const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, quietHours: NIGHTS, quietLiftedUntil: NOW + 8 * 3_600_000 };
    expect(quietUntil(settings, NOW)).toBeNull();
    expect(quietUntil(settings, NOW + 86_400_000)).toBe(Date.parse("2027-01-08T07:00Z"));
  });
});

test.each([
  ["art", "Art!", true],
  ["art", "start", false],
  ["art", "start the art", true],
  ["Café", "CAFE", true],
  ["on call", "who is on\n call?", true],
  ["c++", "I like C++.", true],
  [".*", "anything", false],
  ["北京", "明天在北京开会", true],
  ["bug", "这个bug很大", true],
  ["счёт", "СЧЕТ готов", true],
  ["🔥", "so🔥hot", true],
])("the keyword %p in %p: %p", (keyword, text, found) => {
  expect(hasKeyword({ text }, [keyword])).toBe(found);
});

function scene({ event, message, alerts, membership, settings, type = "group", ...rest } = {}) {
  const chat = {
    info: { id: "chat", type, title: type === "group" ? "Family" : null, closedReason: null },
    membership: { role: "member", isRequest: false, alerts: { ...DEFAULT_CHAT_ALERTS, ...alerts }, ...membership },
    peerId: type === "group" ? null : "ann",
  };
  return [
    {
      kind: "message",
      seq: 1,
      status: "unread",
      actorId: "ann",
      message: { kind: "text", text: "the invoice", ...message },
      ...event,
    },
    {
      chat,
      now: NOW,
      settings: { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings },
      relations: {},
      attention: { inFront: false, locked: false, openChatId: null },
      enabled: true,
      sound: true,
      permitted: true,
      soundedAt: 0,
      waitingSince: NOW,
      ...rest,
    },
  ];
}

const open = { inFront: true, locked: false, openChatId: "chat" };
test.each([
  ["sound message", {}],
  ["drop onScreen", { attention: open }],
  ["sound message", { attention: { ...open, locked: true } }],
  ["sound message", { attention: { ...open, inFront: false } }],
  ["banner message", { attention: { ...open, openChatId: null }, permitted: false }],
  ["drop noPermission", { permitted: false }],
  ["drop deviceOff", { enabled: false }],
  ["drop blocked", { relations: { ann: { isBlocked: true } } }],
  ["drop request", { membership: { isRequest: true } }],
  ["drop kindMuted", { settings: { groups: "muted" }, event: { mentionsMe: true } }],
  ["sound message", { settings: { groups: "muted" }, alerts: { level: "all" } }],
  ["drop chatMuted", { alerts: { level: "all", mutedUntil: NOW + 1 } }],
  ["sound message", { alerts: { mutedUntil: NOW } }],
  ["drop kindMentionsOnly", { settings: { groups: "mentions" } }],
  ["drop chatMentionsOnly", { alerts: { level: "mentions" }, event: { kind: "pin" } }],
  ["sound mention", { alerts: { level: "mentions" }, event: { mentionsMe: true } }],
  ["sound keyword", { settings: { groups: "mentions", keywords: ["Invoice"] } }],
  ["drop reactionsOff", { settings: { reactions: false }, event: { kind: "reaction" } }],
  ["drop pinsOff", { settings: { pins: false }, event: { kind: "pin" } }],
  ["hold quietHours", { settings: { quietHours: NIGHTS } }],
  ["sound breaksQuiet", { settings: { quietHours: NIGHTS }, alerts: { breaksQuietHours: true } }],
  ["hold paused", { settings: { pausedUntil: NOW + 1 }, alerts: { breaksQuietHours: true } }],
  ["wait otherDevice", { otherDeviceInUse: true }],
  ["sound message", { otherDeviceInUse: true, waitingSince: NOW - 30_000 }],
  ["silent soundOff", { sound: false }],
  ["silent sentSilently", { message: { silent: true } }],
  ["silent burst", { soundedAt: NOW - 29_999 }],
])("decides %p given %j", (expected, given) => {
  const { outcome, reason } = decide(...scene(given));
  expect(`${outcome} ${reason}`).toBe(expected);
});

test.each([
  [{}, "Family | Ann: the invoice | reply"],
  [{ settings: { preview: "name" } }, "Family | New message | reply"],
  [{ settings: { preview: "none" }, event: { kind: "reaction" } }, "Secure Messenger | New notification | reply"],
  [{ settings: { preview: "none" }, alerts: { preview: "name" } }, "Family | New message | reply"],
  [{ type: "secret", alerts: { preview: "nameAndText" } }, "Secure Messenger | New message | manage"],
  [{ sealed: true, event: { kind: "added" } }, "Secure Messenger | New notification | none"],
  [{ membership: { role: "subscriber" }, event: { actorId: null } }, "Family | the invoice | manage"],
  [
    { type: "private", message: { kind: "file", text: null, attachment: { name: "счёт 50% 报告.pdf" } } },
    "Ann | счёт 50% 报告.pdf | reply",
  ],
])("words an alert given %j", (given, expected) => {
  const [event, { chat, settings }] = scene(given);
  const state = {
    me: { settings: { notifications: settings } },
    relations: {},
    profiles: { ann: { displayName: "Ann" } },
  };
  const { title, body, actions } = chatAlert(chat, [event], state, given.sealed ?? false);
  expect([title, body, actions].join(" | ")).toBe(expected);
});

test("a busy chat takes one line of the log, and a wait gives way to its outcome", () => {
  const line = (chatId, outcome, reason) => ({ at: NOW, chatId, kind: "message", count: 1, outcome, reason });
  const noise = Array(500).fill(line("busy", "drop", "chatMuted"));
  const log = [line("a", "wait", "otherDevice"), ...noise, line("a", "drop", "readElsewhere")].reduce(withDecision, []);
  expect(log.map(({ reason, count }) => `${reason} ${count}`)).toEqual(["readElsewhere 1", "chatMuted 500"]);
});
