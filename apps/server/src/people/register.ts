import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";
import { serveDirectory } from "./directory";
import { serveOwnAccount } from "./own-routes";

export function registerPeople(context: Context, _messaging: Messaging): void {
  serveOwnAccount(context);
  serveDirectory(context);
}
