import type { NotificationSettings } from "@messenger/contract";
import type { AccountState, Attention, Chat } from "../state";
import type { ChatEvent } from "./events";
import { hasKeyword } from "./keywords";
import { levelOf, mutedUntil } from "./levels";
import { pausedUntil, quietUntil } from "./quiet-hours";

const SOUND_INTERVAL_MS = 30_000;
/** A second short of 30, so that the alert shows within 30 s of the send. */
const OTHER_DEVICE_WAIT_MS = 29_000;

/** Shown in the system's tray with or without a sound, shown in the app, put off, or not shown at all. */
export const OUTCOMES = ["sound", "silent", "banner", "wait", "hold", "drop"] as const;
export type Outcome = (typeof OUTCOMES)[number];

const SHOWN_FOR = ["message", "mention", "keyword", "reaction", "pin", "added", "breaksQuiet"] as const;
const NOTICES = ["quietEnded", "signIn", "test"] as const;
const SILENCED_BY = ["soundOff", "sentSilently", "burst", "catchUp"] as const;
const PUT_OFF_BY = ["paused", "quietHours", "otherDevice"] as const;
const NOT_WANTED = ["deleted", "onScreen", "readElsewhere", "blocked", "request", "deviceOff", "noPermission"] as const;
const TURNED_OFF = [
  "chatMuted",
  "kindMuted",
  "chatMentionsOnly",
  "kindMentionsOnly",
  "reactionsOff",
  "pinsOff",
] as const;
export const REASONS = [...SHOWN_FOR, ...NOTICES, ...SILENCED_BY, ...PUT_OFF_BY, ...NOT_WANTED, ...TURNED_OFF] as const;
export type Reason = (typeof REASONS)[number];

export interface Decision {
  outcome: Outcome;
  reason: Reason;
  /** When the reason stops applying, if that is known. */
  until?: number;
}

/** The settings, this device's state and the time. */
export interface Situation {
  now: number;
  settings: NotificationSettings;
  relations: AccountState["relations"];
  attention: Attention;
  enabled: boolean;
  sound: boolean;
  permitted: boolean;
  otherDeviceInUse: boolean;
}

export interface ChatSituation extends Situation {
  chat: Chat;
  openElsewhere: boolean;
  /** When this chat last made a sound here. */
  soundedAt: number;
  /** When the oldest of its undecided events happened. They all stop waiting together. */
  waitingSince: number;
  /** Another chat has already made the one sound of this catch-up. */
  catchUpSounded: boolean;
}

/** The user can see the app, and so is told in it and not by the system. */
export const isPresent = ({ inFront, locked }: Attention): boolean => inFront && !locked;

const drop = (reason: Reason, until?: number | null): Decision =>
  until ? { outcome: "drop", reason, until } : { outcome: "drop", reason };

function whyItMatters({ kind, mentionsMe, message }: ChatEvent, { keywords }: NotificationSettings): Reason {
  if (kind !== "message") return kind;
  if (mentionsMe) return "mention";
  return message && hasKeyword(message, keywords) ? "keyword" : "message";
}

/** The rules that keep an event from alerting. They also withdraw one that is showing. */
export function ruleOut(event: ChatEvent, situation: ChatSituation): Decision | null {
  const { chat, settings, attention, now } = situation;
  if (event.status === "gone") return drop("deleted");
  if (isPresent(attention) && attention.openChatId === chat.info.id) return drop("onScreen");
  if (event.status === "read" || (situation.openElsewhere && event.kind !== "message")) return drop("readElsewhere");
  if (event.actorId && situation.relations[event.actorId]?.isBlocked) return drop("blocked");
  if (chat.membership.isRequest) return drop("request");
  if (!situation.enabled) return drop("deviceOff");

  const level = levelOf(chat, settings, now);
  const isOwnLevel = chat.membership.alerts.level !== null;
  if (level === "muted") {
    const until = mutedUntil(chat, now);
    return drop(isOwnLevel || until ? "chatMuted" : "kindMuted", until);
  }
  if (event.kind === "reaction" && !settings.reactions) return drop("reactionsOff");
  if (event.kind === "pin" && !settings.pins) return drop("pinsOff");
  if (level === "mentions" && (event.kind === "pin" || whyItMatters(event, settings) === "message")) {
    return drop(isOwnLevel ? "chatMentionsOnly" : "kindMentionsOnly");
  }
  return null;
}

/** The pause or quiet hours that hold alerts back now. A pause holds back every chat. */
function holdNow({ settings, now }: Situation, breaksQuietHours: boolean): Decision | null {
  const paused = pausedUntil(settings, now);
  if (paused) return { outcome: "hold", reason: "paused", until: paused };
  const quiet = breaksQuietHours ? null : quietUntil(settings, now);
  return quiet ? { outcome: "hold", reason: "quietHours", until: quiet } : null;
}

function whySilent(event: ChatEvent, { sound, soundedAt, catchUpSounded, now }: ChatSituation): Reason | null {
  if (!sound) return "soundOff";
  if (event.kind === "message" && event.message?.silent) return "sentSilently";
  if (Math.abs(now - soundedAt) < SOUND_INTERVAL_MS) return "burst";
  return catchUpSounded ? "catchUp" : null;
}

/** What to do about one event, and why. docs/notifications.md draws this as a chart. */
export function decide(event: ChatEvent, situation: ChatSituation): Decision {
  const { chat, settings, now } = situation;
  const stopped = ruleOut(event, situation) ?? holdNow(situation, chat.membership.alerts.breaksQuietHours);
  if (stopped) return stopped;

  const reason = quietUntil(settings, now) ? "breaksQuiet" : whyItMatters(event, settings);
  if (isPresent(situation.attention)) return { outcome: "banner", reason };
  if (!situation.permitted) return drop("noPermission");
  const until = situation.waitingSince + OTHER_DEVICE_WAIT_MS;
  if (situation.otherDeviceInUse && now < until) return { outcome: "wait", reason: "otherDevice", until };
  const silence = whySilent(event, situation);
  return silence ? { outcome: "silent", reason: silence } : { outcome: "sound", reason };
}

/** The same for an alert that belongs to no chat. Nothing puts it off: quiet only takes its sound away. */
export function decideNotice(reason: "signIn" | "quietEnded", situation: Situation): Decision {
  if (!situation.enabled) return drop("deviceOff");
  if (isPresent(situation.attention)) return { outcome: "banner", reason };
  if (!situation.permitted) return drop("noPermission");
  return { outcome: situation.sound && !holdNow(situation, false) ? "sound" : "silent", reason };
}
