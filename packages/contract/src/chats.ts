import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { chatIdSchema, counterSchema, deviceIdSchema, instantSchema, userIdSchema } from "./ids";
import { chatAlertsSchema } from "./notifications";

const chatTypeSchema = z.enum(["private", "secret", "group", "channel", "bot"]);
export type ChatType = z.infer<typeof chatTypeSchema>;

export const roleSchema = z.enum(["owner", "admin", "member", "subscriber"]);
export type Role = z.infer<typeof roleSchema>;

const secretEndSchema = z.object({ userId: userIdSchema, deviceId: deviceIdSchema, publicKey: z.string() });
export type SecretEnd = z.infer<typeof secretEndSchema>;

const closedReasonSchema = z.enum(["noAdmin", "left", "keyChanged", "sessionEnded"]);
export type ClosedReason = z.infer<typeof closedReasonSchema>;

/** What every member sees alike. The higher `infoRev` wins. */
export const chatInfoSchema = z.object({
  id: chatIdSchema,
  infoRev: counterSchema,
  type: chatTypeSchema,
  title: z.string().nullable(),
  description: z.string(),
  avatarUrl: z.string().nullable(),
  memberCount: z.int(),
  /** The two sides of a private, secret or bot chat, its creator first. Otherwise empty. */
  pair: z.array(userIdSchema),
  secretEnds: z.array(secretEndSchema).nullable(),
  pinnedSeq: counterSchema.nullable(),
  closedReason: closedReasonSchema.nullable(),
  createdAt: instantSchema,
});
export type ChatInfo = z.infer<typeof chatInfoSchema>;

/** What is mine alone in a chat. The higher `rev` wins. */
export const membershipSchema = z.object({
  /** My account's revision at the last change to this, or to what I may see of the chat. */
  rev: counterSchema,
  role: roleSchema,
  /** The chat waits in Requests. Writing in it accepts it. */
  isRequest: z.boolean(),
  joinedAt: instantSchema,
  /** Who added me to this group, if someone did. */
  addedBy: userIdSchema.nullable(),
  /** Messages up to here are cleared for me. */
  clearedSeq: counterSchema,
  pinnedAt: instantSchema.nullable(),
  alerts: chatAlertsSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** How far my own messages are known to have come. Both positions only move forward. */
export const ticksSchema = z.object({
  deliveredSeq: counterSchema,
  readSeq: counterSchema,
  /** Inclusive ranges below `deliveredSeq` that never arrived, and stay "sent". */
  skipped: z.array(z.tuple([counterSchema, counterSchema])),
});
export type Ticks = z.infer<typeof ticksSchema>;

export const chatParamsSchema = z.object({ chatId: chatIdSchema });

export const openChat = endpoint({
  method: "post",
  path: "/chats/private",
  summary: "Get or create my one chat with a person or bot",
  body: z.object({ userId: userIdSchema }),
  response: chatParamsSchema,
});

export const membershipChangeSchema = z
  .strictObject({
    pinned: z.boolean(),
    alerts: chatAlertsSchema.partial().strict(),
    /** Accepts a request. */
    accepted: z.literal(true),
    /** Clears messages up to here, for me alone. */
    clearedSeq: counterSchema,
  })
  .partial();
export type MembershipChange = z.infer<typeof membershipChangeSchema>;

export const updateMembership = endpoint({
  method: "patch",
  path: "/chats/{chatId}/membership",
  summary: "Pin, mute, accept or clear a chat, for me alone",
  params: chatParamsSchema,
  body: membershipChangeSchema,
  response: doneSchema,
});

export const leaveChat = endpoint({
  method: "delete",
  path: "/chats/{chatId}/membership",
  summary: "Leave a group, channel or secret chat",
  params: chatParamsSchema,
  response: doneSchema,
});

export const resetChatAlerts = endpoint({
  method: "delete",
  path: "/me/chat-alerts",
  summary: "Remove every chat's notification override",
  response: doneSchema,
});
