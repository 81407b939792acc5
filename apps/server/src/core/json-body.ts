import { Refusal } from "@messenger/contract";
import type { Context as HonoContext } from "hono";
import { bodyLimit } from "hono/body-limit";

const MAX_BODY_BYTES = 512 * 1024;
const MAX_DEPTH = 16;

/** Middleware for any route that reads its whole body into memory. */
export const limitBody = (maxSize = MAX_BODY_BYTES) =>
  bodyLimit({
    maxSize,
    onError() {
      throw new Refusal("too_large", "The request is too large.");
    },
  });

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1));
}

export async function readJson(request: HonoContext): Promise<unknown> {
  const body: unknown = await request.req.json().catch(() => {
    throw new Refusal("invalid_input", "The body must be valid JSON.");
  });
  if (nestsDeeperThan(body, MAX_DEPTH)) throw new Refusal("invalid_input", "The body is nested too deeply.");
  return body;
}
