import { Refusal } from "@messenger/contract";
import type { z } from "zod";

/** Applies the server's own rule to some input, and refuses it as the server would. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal("invalid_input", result.error.issues[0]?.message ?? "This is not valid.");
  return result.data;
}
