import { chatIdSchema, counterSchema, deviceIdSchema, emojiSchema, messageTextSchema } from "@messenger/contract";
import { z } from "zod";
import { sealedFileSchema } from "../files";

export const ENVELOPE_VERSION = 1;

/** Binds a plaintext to its place, so that a server cannot move, reflect, replay or roll back its ciphertext. */
const addressSchema = z.object({
  version: z.literal(ENVELOPE_VERSION),
  chatId: chatIdSchema,
  senderDeviceId: deviceIdSchema,
  /** The `clientId` of the message that this is, or reacts to. */
  messageId: z.string(),
  /** Rises each time that its sender replaces it. */
  edit: counterSchema,
});

// The other device is the only judge of what it sends, so the server's rules are applied here.
const contentSchema = z.object({
  text: messageTextSchema,
  replyToSeq: counterSchema.optional(),
  file: sealedFileSchema.optional(),
});
export type SecretContent = z.infer<typeof contentSchema>;

export const messageEnvelopeSchema = addressSchema.extend({ content: contentSchema });
export const reactionEnvelopeSchema = addressSchema.extend({ emojis: z.array(emojiSchema).max(10) });
export type Address = z.infer<typeof addressSchema>;
