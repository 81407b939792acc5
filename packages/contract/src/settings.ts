import { z } from "zod";
import { endpoint } from "./endpoint";
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettingsSchema } from "./notifications";
import { DEFAULT_PRIVACY, privacySchema } from "./privacy";

/** Everything that follows the account from device to device. */
export const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  /** Only prompts a new device to set its own lock. */
  appLock: z.boolean(),
  crashReports: z.boolean(),
  privacy: privacySchema,
  notifications: notificationSettingsSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  appLock: false,
  crashReports: true,
  privacy: DEFAULT_PRIVACY,
  notifications: DEFAULT_NOTIFICATION_SETTINGS,
};

export const settingsChangeSchema = settingsSchema
  .extend({ privacy: privacySchema.partial().strict(), notifications: notificationSettingsSchema.partial().strict() })
  .partial()
  .strict();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export const changeSettings = (settings: Settings, change: SettingsChange): Settings => ({
  ...settings,
  ...change,
  privacy: { ...settings.privacy, ...change.privacy },
  notifications: { ...settings.notifications, ...change.notifications },
});

export const updateSettings = endpoint({
  method: "patch",
  path: "/me/settings",
  summary: "Change some of my settings",
  body: settingsChangeSchema,
  response: settingsSchema,
});
