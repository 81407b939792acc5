import type { Context } from "../core/context";

export function registerAttachments(_context: Context): void {}
