import type { Logger } from "pino";
import type { Cluster } from "./cluster";
import type { Authenticator } from "./context";
import type { SocketHub } from "./hub";

const SESSION_CHECK_MS = 30 * 60_000;
const BATCH_SIZE = 500;

/**
 * Checks open connections against the database: now and then, which keeps a connected device's session from going idle,
 * and in full whenever an eviction, a join, a leave or a broadcast from another server may have been lost.
 */
export function watchConnections(
  hub: SocketHub,
  authenticator: Authenticator,
  cluster: Cluster | undefined,
  log: Logger,
): Disposable {
  async function check(afterLoss: boolean): Promise<void> {
    const connections = hub.connections();
    for (let start = 0; start < connections.length; start += BATCH_SIZE) {
      const batch = connections.slice(start, start + BATCH_SIZE);
      try {
        const live = new Set(await authenticator.touch(batch.map(({ viewer }) => viewer.deviceId)));
        for (const connection of batch) {
          if (!live.has(connection.viewer.deviceId)) connection.endSession();
          else if (afterLoss) await hub.resynchronise(connection);
        }
      } catch (error) {
        log.warn({ err: error }, "Connections could not be checked");
        // Reconnecting checks all the same things.
        if (afterLoss) for (const connection of batch) connection.drop();
      }
    }
  }

  // One outage is reported once by each peer. Reports that arrive during a check share the next one.
  let running = Promise.resolve();
  let queued = false;
  cluster?.onPossibleLoss(() => {
    if (queued) return;
    queued = true;
    running = running.then(() => {
      queued = false;
      return check(true);
    });
  });

  const timer = setInterval(() => void check(false), SESSION_CHECK_MS);
  return { [Symbol.dispose]: () => clearInterval(timer) };
}
