import type { OpenAPIHono } from "@hono/zod-openapi";
import type {
  ChatId,
  DeviceId,
  Endpoint,
  EndpointRequest,
  EndpointResponse,
  RequestName,
  RequestPayload,
  RequestResult,
  ServerEventName,
  ServerEvents,
  SessionId,
  UserId,
} from "@messenger/contract";
import type { NodePgDatabase, NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type { Context as HonoContext } from "hono";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Config } from "./config";
import type { RateTier } from "./rate-tiers";

/** The database or a transaction on it. The embedded one has one connection: inside a transaction, use only that. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export interface Viewer {
  userId: UserId;
  deviceId: DeviceId;
  sessionId: SessionId;
}

export interface Http {
  /** Adds a JSON route for signed-in callers. `origin` is the server's public address. */
  serve<E extends Endpoint>(
    endpoint: E,
    tier: RateTier,
    handle: (request: EndpointRequest<E> & { viewer: Viewer; origin: string }) => Promise<EndpointResponse<E>>,
  ): void;
  /** For routes that are not JSON or not signed in. Each limits its own body and adds itself to the OpenAPI document. */
  app: OpenAPIHono;
  /** Who is calling, by the bearer token or, for a download, also by the download cookie. Charges `tier`. */
  authenticate(request: HonoContext, tier: RateTier, purpose?: "download"): Promise<Viewer>;
}

export type Room = `user:${UserId}` | `device:${DeviceId}` | `chat:${ChatId}`;

/** A signed-in socket on this server. Its id is also a room of its own. */
export interface Connection {
  id: string;
  viewer: Viewer;
  emit<N extends ServerEventName>(name: N, payload: ServerEvents[N]): void;
  join(rooms: Room[]): void;
  leave(room: Room): void;
}

/** The sockets of every server. */
export interface Hub {
  /** Handles a validated request. A null tier leaves the limit to the handler. */
  on<N extends RequestName>(
    name: N,
    tier: RateTier | null,
    handle: (payload: RequestPayload<N>, connection: Connection) => Promise<RequestResult<N>>,
  ): void;
  /** Runs for each new connection, which is already in its user's and device's rooms. `ready` follows. */
  onConnect(prepare: (connection: Connection) => void | Promise<void>): void;
  onDisconnect(listener: (connection: Connection) => void): void;
  /** Does nothing if `to` is empty. `except` takes rooms and connection ids. */
  emit<N extends ServerEventName>(to: Room[], name: N, payload: ServerEvents[N], except?: string[]): void;
  /** Moves the connections that are in any of `members`, on every server, ahead of later emits. */
  join(members: Room[], room: Room): void;
  leave(members: Room[], room: Room): void;
}

/** Notices to every server, this one included. They can be lost. */
export interface Broker {
  channel<Notice>(name: string): {
    publish(notice: Notice): void;
    subscribe(listener: (notice: Notice) => void): void;
  };
}

export interface RateLimits {
  /** Throws a "rate_limited" refusal that says how long to wait. */
  charge(tier: RateTier, key: string): Promise<void>;
  refund(tier: RateTier, key: string): Promise<void>;
}

export interface Jobs {
  /** Runs at start if due, then at this interval, on one server at a time. A job finds its own work in the tables. */
  every(name: string, intervalMs: number, run: () => Promise<void>): void;
}

/** The data folder, or an S3-compatible store. */
export interface FileStore {
  write(key: string, content: Blob | Uint8Array | ReadableStream<Uint8Array>): Promise<void>;
  /** Lazy, so slicing and streaming it hold little in memory. */
  open(key: string): Blob;
  remove(key: string): Promise<void>;
}

/** What every feature stands on. */
export interface Context {
  config: Config;
  db: NodePgDatabase;
  /** For prepared statements on hot paths. */
  pool: Pool;
  /** Set when the database is created and changed when it is restored. */
  epoch: string;
  http: Http;
  hub: Hub;
  broker: Broker;
  limits: RateLimits;
  jobs: Jobs;
  files: FileStore;
  log: Logger;
  now(): Date;
  /** Runs at shutdown, while the database is still open. */
  onStop(finish: () => void | Promise<void>): void;
}
