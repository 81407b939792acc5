import type { Context } from "../core/context";
import { serveDeletion } from "../privacy/erasure";
import { serveExport } from "../privacy/export";
import { serveViewAs } from "../privacy/view-as";
import { sweepAvatars } from "./avatar-files";
import { serveAvatars } from "./avatars";
import { serveDirectory } from "./directory";
import { serveOwnAccount } from "./own-routes";
import { trackPresence } from "./presence";
import { serveRelations } from "./relations";
import { dropExpiredHolds } from "./usernames";
import { serveWatchers } from "./watchers";

const TIDY_EVERY_MS = 3_600_000;

export function registerPeople(context: Context): void {
  serveOwnAccount(context);
  serveAvatars(context);
  serveDirectory(context);
  serveRelations(context);
  trackPresence(context);
  serveWatchers(context);
  serveViewAs(context);
  serveExport(context);
  serveDeletion(context);
  context.jobs.every("tidy-profiles", TIDY_EVERY_MS, async () => {
    await dropExpiredHolds(context.db, context.now());
    await sweepAvatars(context);
  });
}
