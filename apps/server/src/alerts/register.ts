import { DONE, type ServerEvents } from "@messenger/contract";
import type { Connection, Context } from "../core/context";

/** Alerts are decided on each device. The server only passes word between the devices of one person. */
export function registerAlerts({ hub }: Context): void {
  const inUse = new Set<string>();

  function tellOtherDevices({ viewer }: Connection, usage: Omit<ServerEvents["device:active"], "deviceId">): void {
    const { userId, deviceId } = viewer;
    hub.emit([`user:${userId}`], "device:active", { deviceId, ...usage }, [`device:${deviceId}`]);
  }

  hub.on("device:active", "signal", async ({ active, openChatId }, connection) => {
    if (active) inUse.add(connection.id);
    else inUse.delete(connection.id);
    tellOtherDevices(connection, active ? { active, openChatId } : { active });
    return DONE;
  });

  hub.onDisconnect((connection) => {
    if (inUse.delete(connection.id)) tellOtherDevices(connection, { active: false });
  });

  hub.on("alert:test", "create", async (_payload, connection) => {
    connection.emit("alert:test", {});
    return DONE;
  });
}
