import type { Context } from "../core/context";

export function registerAlerts(_context: Context): void {}
