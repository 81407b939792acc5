import type { Context } from "../core/context";

export function registerAccounts(_context: Context): void {}
