import { z } from "zod";
import { sessionSchema } from "./auth";
import { chatInfoSchema, membershipSchema, ticksSchema } from "./chats";
import { endpoint } from "./endpoint";
import { chatIdSchema, counterParamSchema, counterSchema, instantSchema } from "./ids";
import { LIMITS } from "./limits";
import { messageSchema } from "./messages";
import { meSchema, relationSchema } from "./people";

/** Every counter of a chat. A device that is behind on any of them catches the chat up. */
const chatHeadSchema = z.object({
  chatId: chatIdSchema,
  rev: counterSchema,
  infoRev: counterSchema,
  membershipRev: counterSchema,
  readSeq: counterSchema,
  deliveredTick: counterSchema,
  readTick: counterSchema,
});
export type ChatHead = z.infer<typeof chatHeadSchema>;

export const syncAccount = endpoint({
  method: "get",
  path: "/sync",
  summary: "What has changed in my account since a revision",
  query: z.object({
    since: counterParamSchema.default(0),
    /** "all" lists the heads of all my chats. "changed" lists those where my membership changed, or ended. */
    heads: z.enum(["all", "changed"]).default("all"),
  }),
  response: z.object({
    /** Changes when the database is restored. A device that sees a new one starts again from revision 0. */
    epoch: z.string(),
    now: instantSchema,
    accountRev: counterSchema,
    me: meSchema,
    relations: z.array(relationSchema),
    heads: z.array(chatHeadSchema),
    /** My live sessions that began after this one, so that a sign-in is noticed by devices that were offline. */
    newerSessions: z.array(sessionSchema.pick({ id: true, deviceName: true, platform: true, createdAt: true })),
  }),
});

/** One chat as this viewer has it, read in one snapshot. */
const chatCatchUpSchema = z.object({
  info: chatInfoSchema,
  membership: membershipSchema,
  rev: counterSchema,
  lastSeq: counterSchema,
  readSeq: counterSchema,
  ticks: ticksSchema,
  /**
   * The newest unread sequence numbers, ascending and capped, and likewise those that mention me. Left out: my own,
   * system notes, what is deleted or hidden, and group posts by people whom I block.
   */
  unread: z.array(counterSchema),
  unreadMentions: z.array(counterSchema),
  /** The newest message that I may see. It can be a deleted one. */
  lastMessage: messageSchema.nullable(),
  /** Messages changed after the given `rev`, by ascending `rev`. Null if the device gave none or is too far behind. */
  changes: z.array(messageSchema).nullable(),
  /** Messages that I deleted for myself after the given `membershipRev`. */
  hidden: z.array(counterSchema),
});
export type ChatCatchUp = z.infer<typeof chatCatchUpSchema>;

export const catchUpChats = endpoint({
  method: "post",
  path: "/sync/chats",
  summary: "Bring chats up to date from the revisions that a device holds",
  body: z.object({
    chats: z
      .array(z.object({ chatId: chatIdSchema, rev: counterSchema.nullable(), membershipRev: counterSchema }))
      .max(LIMITS.chatsPerCatchUp),
  }),
  response: z.object({
    epoch: z.string(),
    chats: z.array(chatCatchUpSchema),
    /** Those that I am not in, or that do not exist. */
    gone: z.array(chatIdSchema),
  }),
});
