import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";
import { serveViewAs } from "../privacy/view-as";
import { serveExport } from "../privacy/export";
import { serveDirectory } from "./directory";
import { serveOwnAccount } from "./own-routes";
import { trackPresence } from "./presence";
import { serveWatchers } from "./watchers";

export function registerPeople(context: Context, _messaging: Messaging): void {
  serveOwnAccount(context);
  serveDirectory(context);
  serveViewAs(context);
  serveExport(context);
  trackPresence(context);
  serveWatchers(context);
}
