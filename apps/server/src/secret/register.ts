import type { Context } from "../core/context";

export function registerSecretChats(_context: Context): void {}
