import {
  type Attachment,
  attachmentKindSchema,
  attachmentPath,
  cleanFileName,
  cleanMime,
  type Message,
  type MessageRef,
  PLAN_LIMITS,
} from "@messenger/contract";
import { z } from "zod";

const measure = z.int().min(0).nullable();

/** All that is known of a secret chat's file. It travels inside the encrypted message, where no server checks it. */
export const sealedFileSchema = z.object({
  key: z.base64().length(44),
  kind: attachmentKindSchema,
  name: z.string().transform(cleanFileName),
  mime: z.string().transform(cleanMime),
  sizeBytes: z.int().min(0).max(PLAN_LIMITS.premium.fileBytes),
  width: measure,
  height: measure,
  durationSec: measure,
  hasThumbnail: z.boolean(),
});
export type SealedFile = z.infer<typeof sealedFileSchema>;

/** An attachment as a device knows it: a secret chat's has its key. */
export type DeviceAttachment = Attachment & { key?: string };

/** What to lay over a decrypted message. */
export function revealFile(
  message: MessageRef,
  { kind, hasThumbnail, ...facts }: SealedFile,
): { kind: Message["kind"]; attachment: DeviceAttachment } {
  const thumbUrl = hasThumbnail ? attachmentPath(message, "thumbnail") : null;
  return { kind, attachment: { ...facts, url: attachmentPath(message, "file"), thumbUrl, encrypted: true } };
}
