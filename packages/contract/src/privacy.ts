import { z } from "zod";
import { userIdSchema } from "./ids";

export const AUDIENCE_TOPICS = [
  "lastSeen",
  "avatar",
  "bio",
  "receipts",
  "typing",
  "groupInvites",
  "forwardLink",
  "search",
] as const;
export type AudienceTopic = (typeof AUDIENCE_TOPICS)[number];

export const MAX_AUDIENCE_EXCEPTIONS = 500;

/** Decided in this order: a block, `never`, `always`, `base`. */
export const audienceSchema = z.object({
  base: z.enum(["everyone", "contacts", "nobody"]),
  always: z.array(userIdSchema).max(MAX_AUDIENCE_EXCEPTIONS),
  never: z.array(userIdSchema).max(MAX_AUDIENCE_EXCEPTIONS),
});
export type Audience = z.infer<typeof audienceSchema>;

export const privacySchema = z.object({
  lastSeen: audienceSchema,
  avatar: audienceSchema,
  bio: audienceSchema,
  receipts: audienceSchema,
  typing: audienceSchema,
  groupInvites: audienceSchema,
  forwardLink: audienceSchema,
  search: audienceSchema,
  /** Who may start a conversation. With "requests", strangers' chats wait in Requests. */
  firstMessages: z.enum(["everyone", "requests", "contacts"]),
});
export type Privacy = z.infer<typeof privacySchema>;

const audience = (base: Audience["base"]): Audience => ({ base, always: [], never: [] });

export const DEFAULT_PRIVACY: Privacy = {
  lastSeen: audience("contacts"),
  avatar: audience("everyone"),
  bio: audience("everyone"),
  receipts: audience("everyone"),
  typing: audience("everyone"),
  groupInvites: audience("everyone"),
  forwardLink: audience("contacts"),
  search: audience("everyone"),
  firstMessages: "everyone",
};
