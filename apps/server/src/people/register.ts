import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";
import { serveViewAs } from "../privacy/view-as";
import { serveDirectory } from "./directory";
import { serveOwnAccount } from "./own-routes";
import { trackPresence } from "./presence";
import { serveWatchers } from "./watchers";

export function registerPeople(context: Context, _messaging: Messaging): void {
  serveOwnAccount(context);
  serveDirectory(context);
  serveViewAs(context);
  trackPresence(context);
  serveWatchers(context);
}
