const TYPED_TIME = /^(\d{1,2})(?:[:.h ]?(\d{2}))?\s*(?:([ap])\.?\s?m?\.?)?$/;

const clock = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit", timeZone: "UTC" });

/** "22:00" or "10:00 PM", from minutes since midnight. */
export const formatTimeOfDay = (minutes: number): string => clock.format(minutes * 60_000);

/** "07:30", which reads back the same in every locale. */
export const typeableTime = (minutes: number): string => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Minutes since midnight from "22:00", "7", "0730", "7.30" or "10 pm". Null if it is no time. */
export function parseTimeOfDay(typed: string): number | null {
  const [, hours, minutes = "0", half] = TYPED_TIME.exec(typed.normalize("NFKC").trim().toLowerCase()) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (hours === undefined || minute > 59) return null;
  if (!half) return hour * 60 + minute <= 24 * 60 ? (hour % 24) * 60 + minute : null;
  return hour >= 1 && hour <= 12 ? ((hour % 12) + (half === "p" ? 12 : 0)) * 60 + minute : null;
}

export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
