import { z } from "zod";
import { endpoint } from "./endpoint";
import {
  attachmentIdSchema,
  chatIdSchema,
  clientIdSchema,
  counterParamSchema,
  counterSchema,
  instantSchema,
  userIdSchema,
} from "./ids";
import { LIMITS } from "./limits";
import { emojiSchema, looksBlank, paragraphText } from "./text";

export const attachmentKindSchema = z.enum(["photo", "video", "file", "voice"]);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const attachmentSchema = z.object({
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  durationSec: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Paths under the message, so that access to a file is access to its message. */
  url: z.string(),
  thumbUrl: z.string().nullable(),
  encrypted: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What a system message records. Its sender is who did it. */
const noteSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal(["created", "joined", "left", "pictureChanged"]) }),
  z.object({ type: z.literal(["added", "removed"]), userIds: z.array(userIdSchema) }),
  z.object({ type: z.literal("renamed"), title: z.string() }),
  z.object({ type: z.literal("pinned"), seq: counterSchema }),
]);
export type Note = z.infer<typeof noteSchema>;

/** Fields that do not apply are left out, which keeps a plain message small. */
export const messageSchema = z.object({
  id: z.string(),
  chatId: chatIdSchema,
  seq: counterSchema,
  /** The chat's revision at this message's last change. */
  rev: counterSchema,
  /** Null on a channel post, for all but its author. */
  senderId: userIdSchema.nullable(),
  clientId: z.string(),
  kind: z.enum(["text", ...attachmentKindSchema.options, "system"]),
  text: z.string().nullable(),
  createdAt: instantSchema,
  ciphertext: z.string().optional(),
  attachment: attachmentSchema.optional(),
  note: noteSchema.optional(),
  /** A quote holds no copy of the text: it is drawn from the message that it names. */
  replyToSeq: counterSchema.optional(),
  /** Where it came from depends on the viewer: see `getMessageOrigin`. */
  forwarded: z.boolean().optional(),
  /** Members named with @, and the author of the message replied to. */
  mentions: z.array(userIdSchema).optional(),
  silent: z.boolean().optional(),
  editedAt: instantSchema.optional(),
  deletedAt: instantSchema.optional(),
  reactions: z.array(z.object({ emoji: z.string(), count: z.int() })).optional(),
  /** The newest reaction by someone other than the author, while it stands. Anonymous in a channel. */
  lastReaction: z
    .object({ userId: userIdSchema.nullable(), emoji: z.string().nullable(), rev: counterSchema, at: instantSchema })
    .optional(),
  /** In a secret chat, each side's encrypted reactions. */
  sealedReactions: z.array(z.object({ userId: userIdSchema, ciphertext: z.string() })).optional(),
  /** In a REST answer, absent means none. In a live event, absent means unchanged. */
  myReactions: z.array(z.string()).optional(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = paragraphText(LIMITS.messageLength);
const ciphertextSchema = z.base64().min(1).max(200_000);

export const messageRefSchema = z.object({ chatId: chatIdSchema, seq: counterSchema });
export type MessageRef = z.infer<typeof messageRefSchema>;

export const sendSchema = z
  .object({
    chatId: chatIdSchema,
    clientId: clientIdSchema,
    text: messageTextSchema.optional(),
    ciphertext: ciphertextSchema.optional(),
    attachmentId: attachmentIdSchema.optional(),
    replyToSeq: counterSchema.optional(),
    silent: z.boolean().optional(),
  })
  .refine(({ text, ciphertext, attachmentId }) => Boolean(ciphertext ?? attachmentId) || !looksBlank(text ?? ""), {
    error: "A message cannot be empty",
    path: ["text"],
  });
export type Send = z.infer<typeof sendSchema>;

export const forwardSchema = z.object({
  source: messageRefSchema,
  targets: z
    .array(z.object({ chatId: chatIdSchema, clientId: clientIdSchema }))
    .min(1)
    .max(LIMITS.forwardTargets)
    // A forward counts once against the rate limit, so ten copies in one chat would multiply it.
    .refine((targets) => new Set(targets.map(({ chatId }) => chatId)).size === targets.length, "Choose each chat once"),
});

export const editSchema = messageRefSchema.extend({
  text: messageTextSchema.optional(),
  ciphertext: ciphertextSchema.optional(),
});

export const deleteSchema = messageRefSchema.extend({ scope: z.enum(["me", "everyone"]) });

/** States all my reactions to a message, so a repeat changes nothing. A secret chat takes `ciphertext` instead. */
export const reactSchema = messageRefSchema.extend({
  emojis: z.array(emojiSchema).max(10),
  ciphertext: z.base64().min(1).max(2000).optional(),
});

const messagePageSchema = z.object({
  /** The chat's revision when the page was read. */
  rev: counterSchema,
  /** Oldest first: all that the viewer may see from `fromSeq` to `toSeq`. `fromSeq` is 1 at the start of history. */
  messages: z.array(messageSchema),
  fromSeq: counterSchema,
  toSeq: counterSchema,
  /** Messages outside the page that its replies quote. */
  quoted: z.array(messageSchema),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const listMessages = endpoint({
  method: "get",
  path: "/chats/{chatId}/messages",
  summary: "50 messages before, after or around a sequence number, or the newest",
  params: z.object({ chatId: chatIdSchema }),
  query: z.object({ before: counterParamSchema, after: counterParamSchema, around: counterParamSchema }).partial(),
  response: messagePageSchema,
});

export const messageParamsSchema = z.object({ chatId: chatIdSchema, seq: counterParamSchema });

export const getMessage = endpoint({
  method: "get",
  path: "/chats/{chatId}/messages/{seq}",
  summary: "One message",
  params: messageParamsSchema,
  response: z.object({ rev: counterSchema, message: messageSchema }),
});

export const getMessageOrigin = endpoint({
  method: "get",
  path: "/chats/{chatId}/messages/{seq}/origin",
  summary: "Who wrote a forwarded message, as far as I may know",
  params: messageParamsSchema,
  response: z.object({ name: z.string().nullable(), userId: userIdSchema.nullable() }),
});

export const listReactors = endpoint({
  method: "get",
  path: "/chats/{chatId}/messages/{seq}/reactions",
  summary: "Who reacted, 100 at a time. In a channel, for admins only",
  params: messageParamsSchema,
  query: z.object({ after: userIdSchema.optional() }),
  response: z.object({
    reactors: z.array(z.object({ userId: userIdSchema, emojis: z.array(z.string()) })),
    next: userIdSchema.nullable(),
  }),
});
