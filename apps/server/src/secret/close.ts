import type { ClosedReason, DeviceId } from "@messenger/contract";
import type { Context } from "../core/context";

export async function closeSecretChats(
  _context: Context,
  _deviceIds: DeviceId[],
  _reason: ClosedReason,
): Promise<void> {}
