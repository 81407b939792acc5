import type { Context } from "../core/context";

export function registerSearch(_context: Context): void {}
