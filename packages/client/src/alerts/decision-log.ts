import { chatIdSchema } from "@messenger/contract";
import { z } from "zod";
import { OUTCOMES, REASONS } from "./decide";
import { eventKindSchema } from "./ledger";

const KEPT = 100;
/** Like decisions about one chat share a line for this long, so that a busy chat does not push out the rest. */
const MERGE_WINDOW_MS = 10 * 60_000;

export const loggedDecisionSchema = z.object({
  at: z.number(),
  /** Null for an alert about the account. */
  chatId: chatIdSchema.nullable(),
  kind: z.enum([...eventKindSchema.options, "signIn", "summary", "test"]),
  count: z.number(),
  outcome: z.enum(OUTCOMES),
  reason: z.enum(REASONS),
  until: z.number().optional(),
});
/** One line of "Why did this alert me, or not?". It holds no names and no words from any message. */
export type LoggedDecision = z.infer<typeof loggedDecisionSchema>;

/** Newest first. */
export function withDecision(log: readonly LoggedDecision[], decision: LoggedDecision): LoggedDecision[] {
  const { chatId, kind, outcome, reason, at } = decision;
  const previous = log.find((line) => line.chatId === chatId && line.kind === kind);
  const repeats = previous?.outcome === outcome && previous.reason === reason && at - previous.at < MERGE_WINDOW_MS;
  // A wait is replaced by how it ended.
  const rest = repeats || previous?.outcome === "wait" ? log.filter((line) => line !== previous) : log;
  return [repeats ? { ...decision, count: previous.count + decision.count } : decision, ...rest].slice(0, KEPT);
}
