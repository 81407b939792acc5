import { z } from "zod";

// Lower case only: ids are compared as strings and name socket rooms.
const uuid = () => z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Must be a lower-case UUID");

export const userIdSchema = uuid().brand<"UserId">();
export const chatIdSchema = uuid().brand<"ChatId">();
export const deviceIdSchema = uuid().brand<"DeviceId">();
export const sessionIdSchema = uuid().brand<"SessionId">();
export const attachmentIdSchema = uuid().brand<"AttachmentId">();

export type UserId = z.infer<typeof userIdSchema>;
export type ChatId = z.infer<typeof chatIdSchema>;
export type DeviceId = z.infer<typeof deviceIdSchema>;
export type SessionId = z.infer<typeof sessionIdSchema>;
export type AttachmentId = z.infer<typeof attachmentIdSchema>;

/** Chosen by the sender, unique among their messages. It makes a resend harmless. */
export const clientIdSchema = z.string().regex(/^[\w-]{1,64}$/, "Use 1 to 64 letters, digits, - or _");

const MAX_COUNTER = 2 ** 31 - 1;
/** A sequence number or revision. Zero means "before the first". */
export const counterSchema = z.int().min(0).max(MAX_COUNTER);
/** The same, written in a path or query. */
export const counterParamSchema = z.coerce.number<number>().int().min(0).max(MAX_COUNTER);

/** Milliseconds since 1970, by the server's clock. */
export const instantSchema = z.int().min(0).max(253_402_300_799_000);
