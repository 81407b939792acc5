import { z } from "zod";
import { instantSchema } from "./ids";
import { nameText } from "./text";

const alertLevelSchema = z.enum(["all", "mentions", "muted"]);
export type AlertLevel = z.infer<typeof alertLevelSchema>;

const previewSchema = z.enum(["nameAndText", "name", "none"]);
export type Preview = z.infer<typeof previewSchema>;

/** One chat's departures from the account's settings. Null follows the account. */
export const chatAlertsSchema = z.object({
  level: alertLevelSchema.nullable(),
  /** A timed mute, laid over `level` until then. */
  mutedUntil: instantSchema.nullable(),
  preview: previewSchema.nullable(),
  breaksQuietHours: z.boolean(),
});
export type ChatAlerts = z.infer<typeof chatAlertsSchema>;

export const DEFAULT_CHAT_ALERTS: ChatAlerts = {
  level: null,
  mutedUntil: null,
  preview: null,
  breaksQuietHours: false,
};

export const keywordSchema = nameText(50);
export const MAX_KEYWORDS = 50;

const minuteOfDay = z.int().min(0).max(1439);

export const notificationSettingsSchema = z.object({
  privateChats: alertLevelSchema,
  groups: alertLevelSchema,
  channels: alertLevelSchema,
  keywords: z.array(keywordSchema).max(MAX_KEYWORDS),
  reactions: z.boolean(),
  pins: z.boolean(),
  preview: previewSchema,
  quietHours: z.object({
    enabled: z.boolean(),
    from: minuteOfDay,
    to: minuteOfDay,
    /** The days on which quiet begins. Sunday is 0. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    timeZone: z.string().regex(/^[\w/+:-]{1,64}$/),
  }),
  pausedUntil: instantSchema.nullable(),
  /** Quiet hours are lifted until then. */
  quietLiftedUntil: instantSchema.nullable(),
  badgeCountsMuted: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  privateChats: "all",
  groups: "all",
  channels: "all",
  keywords: [],
  reactions: true,
  pins: true,
  preview: "nameAndText",
  quietHours: { enabled: false, from: 22 * 60, to: 7 * 60, weekdays: [0, 1, 2, 3, 4, 5, 6], timeZone: "UTC" },
  pausedUntil: null,
  quietLiftedUntil: null,
  badgeCountsMuted: false,
};
