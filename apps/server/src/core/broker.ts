import { EventEmitter } from "node:events";
import type { Logger } from "pino";
import type { Broker } from "./context";
import type { Cluster } from "./cluster";

/** Delivers to this server at once, and to the others through the cluster if there is one. */
export function createBroker(log: Logger, cluster: Cluster | undefined): Broker {
  const local = new EventEmitter().setMaxListeners(0);
  cluster?.onNotice((name, notice) => local.emit(name, notice));

  return {
    channel: (name) => ({
      publish(notice) {
        cluster?.sendNotice(name, notice);
        local.emit(name, notice);
      },
      subscribe(listener) {
        local.on(name, (notice) => {
          try {
            listener(notice);
          } catch (error) {
            log.error({ err: error, channel: name }, "A notice could not be handled");
          }
        });
      },
    }),
  };
}
