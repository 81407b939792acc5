import { routePath } from "hono/route";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "./context";
import type { SocketHub } from "./hub";
import { bindPort } from "./listener";

/** Prometheus metrics on a port of their own, so the public one never shows them. Call it before adding routes. */
export function serveMetrics(
  { host, port }: { host: string; port: number },
  { http, pool }: Context,
  hub: SocketHub,
): Disposable {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge("messenger_connections", "Open sockets", () => hub.connections().length);
  gauge("messenger_database_waiting", "Queries waiting for a connection", () => pool.waitingCount);

  registry.registerMetric(
    new Counter({
      name: "messenger_socket_requests_total",
      help: "Socket requests by event",
      labelNames: ["event"],
      registers: [],
      collect() {
        this.reset();
        for (const [event, count] of hub.requestCounts()) this.inc({ event }, count);
      },
    }),
  );

  const requests = new Histogram({
    name: "messenger_http_request_seconds",
    help: "Time to answer HTTP requests",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });
  http.app.use(async (c, next) => {
    const finish = requests.startTimer();
    await next();
    // The route's pattern, since a path can hold a bot's token.
    finish({ method: c.req.method, route: routePath(c, -1), status: c.res.status });
  });

  const metrics = async () =>
    new Response(await registry.metrics(), { headers: { "Content-Type": registry.contentType } });
  return bindPort("METRICS_PORT", host, port, () =>
    Bun.serve({ hostname: host, port, routes: { "/metrics": metrics } }),
  );
}
