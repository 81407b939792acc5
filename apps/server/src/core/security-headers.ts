import type { MiddlewareHandler } from "hono";
import type { Config } from "./config";

/** Allows nothing but what `sources` lists, and no framing. */
export function contentPolicy(sources: Record<string, string> = {}): string {
  const directives = { "default-src": "'none'", "base-uri": "'none'", "frame-ancestors": "'none'", ...sources };
  return Object.entries(directives)
    .map((directive) => directive.join(" "))
    .join("; ");
}

/** Defaults for every response. A page sets its own content policy. */
export function securityHeaders(config: Config): MiddlewareHandler {
  const defaults = Object.entries({
    "Content-Security-Policy": contentPolicy(),
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    ...(config.encrypted && { "Strict-Transport-Security": "max-age=31536000" }),
  });
  return async (c, next) => {
    await next();
    const { headers } = c.res;
    for (const [name, value] of defaults) if (!headers.has(name)) headers.set(name, value);
  };
}
