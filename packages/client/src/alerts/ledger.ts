import type { ChatId } from "@messenger/contract";
import { z } from "zod";

export const eventKindSchema = z.enum(["message", "reaction", "pin", "added"]);
export type EventKind = z.infer<typeof eventKindSchema>;

const eventRefSchema = z.object({
  kind: eventKindSchema,
  /** The message, the message reacted to, or the note about the pin. */
  seq: z.number(),
  /** A reaction's `rev`, or the chat's `infoRev` when a pin was first seen. */
  rev: z.number(),
  at: z.number(),
});
/** Names something that happened in a chat, without any of its words. */
export type EventRef = z.infer<typeof eventRefSchema>;

const entrySchema = eventRefSchema.extend({
  /** "waiting" is for another device to read it, and "held" is for quiet to end. The others are being shown. */
  place: z.enum(["waiting", "held", "tray", "banner", "summary"]),
});
export type Entry = z.infer<typeof entrySchema>;
export type Place = Entry["place"];

/**
 * What this device has decided about one chat. Everything up to the three marks was decided once and never will be
 * again. Of that, `entries` is what still waits or shows; what was read, ruled out or dismissed is simply gone.
 */
export const ledgerSchema = z.object({
  version: z.literal(1),
  /** Marks mean nothing after the database is restored. */
  epoch: z.string().nullable(),
  seq: z.number(),
  rev: z.number(),
  joinedAt: z.number(),
  soundedAt: z.number(),
  entries: z.array(entrySchema),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const blankLedger = (epoch: string | null): Ledger => ({
  version: 1,
  epoch,
  seq: 0,
  rev: 0,
  joinedAt: 0,
  soundedAt: 0,
  entries: [],
});

export const ledgerKey = (chatId: ChatId) => `alerts.chat.${chatId}`;
