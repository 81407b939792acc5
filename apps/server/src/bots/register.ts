import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";

export function registerBots(_context: Context, _messaging: Messaging): void {}
