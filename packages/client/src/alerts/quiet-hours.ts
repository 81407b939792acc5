import type { NotificationSettings } from "@messenger/contract";

export type QuietHours = NotificationSettings["quietHours"];
type Span = { start: number; end: number };

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function wallClockOf(timeZone: string | undefined): Intl.DateTimeFormat {
  const digits = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" } as const;
  try {
    return new Intl.DateTimeFormat("en-US", { ...digits, hourCycle: "h23", timeZone });
  } catch {
    // An old phone may not know a zone that was chosen on another device. Its own zone is the nearest guess.
    return wallClockOf(undefined);
  }
}

/** How far the wall clock is ahead of UTC at an instant that falls on a whole minute. */
function offsetAt(wallClock: Intl.DateTimeFormat, instant: number): number {
  const parts = wallClock.formatToParts(instant);
  const part = (name: Intl.DateTimeFormatPartTypes) => Number(parts.find(({ type }) => type === name)?.value);
  return Date.UTC(part("year"), part("month") - 1, part("day"), part("hour") % 24, part("minute")) - instant;
}

/** When the wall clock reads `wall`. Of a time that comes twice, the first. A skipped time moves on with the clocks. */
function instantOf(wallClock: Intl.DateTimeFormat, wall: number): number {
  const byOldOffset = wall - offsetAt(wallClock, wall - DAY_MS);
  const byNewOffset = wall - offsetAt(wallClock, wall + DAY_MS);
  return [byOldOffset, byNewOffset].find((instant) => instant + offsetAt(wallClock, instant) === wall) ?? byOldOffset;
}

/** Every quiet span that can touch a UTC day, whatever the zone. Equal times mean a whole day. */
function spansAround({ from, to, weekdays, timeZone }: QuietHours, day: number): Span[] {
  const wallClock = wallClockOf(timeZone);
  return [day - 2, day - 1, day, day + 1]
    .map((localDay) => localDay * DAY_MS)
    .filter((midnight) => weekdays.includes(new Date(midnight).getUTCDay()))
    .map((midnight) => ({
      start: instantOf(wallClock, midnight + from * MINUTE_MS),
      end: instantOf(wallClock, midnight + to * MINUTE_MS + (to <= from ? DAY_MS : 0)),
    }));
}

// Time zone arithmetic is slow on a phone, so it is done once a day and not once a message.
const knownSpans = new WeakMap<QuietHours, { day: number; spans: Span[] }>();

/** When the schedule's current quiet span ends, or null outside one. */
function scheduledQuietUntil(quietHours: QuietHours, now: number): number | null {
  if (!quietHours.enabled) return null;
  const day = Math.floor(now / DAY_MS);
  let known = knownSpans.get(quietHours);
  if (known?.day !== day) {
    known = { day, spans: spansAround(quietHours, day) };
    knownSpans.set(quietHours, known);
  }
  return known.spans.find(({ start, end }) => start <= now && now < end)?.end ?? null;
}

/** Likewise, unless the user ended this span early. */
export function quietUntil({ quietHours, quietLiftedUntil }: NotificationSettings, now: number): number | null {
  return now < (quietLiftedUntil ?? 0) ? null : scheduledQuietUntil(quietHours, now);
}

export const pausedUntil = ({ pausedUntil: until }: NotificationSettings, now: number): number | null =>
  until !== null && now < until ? until : null;
