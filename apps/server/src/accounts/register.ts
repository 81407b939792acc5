import type { Context } from "../core/context";
import { servePasswordPages } from "./page/password-routes";
import { servePlatformPages } from "./page/platform-routes";
import { serveProtection } from "./protection-routes";
import { serveSessions } from "./session-routes";
import { sweepSessions } from "./sessions";

export function registerAccounts(context: Context): void {
  servePasswordPages(context);
  servePlatformPages(context);
  serveSessions(context);
  serveProtection(context);
  context.jobs.every("sweep-sessions", 10 * 60_000, () => sweepSessions(context));
}
