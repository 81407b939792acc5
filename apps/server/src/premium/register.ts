import type { Context } from "../core/context";

export function registerPremium(_context: Context): void {}
