import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";

export function registerPeople(_context: Context, _messaging: Messaging): void {}
