import type { Session } from "@messenger/contract";
import { afterAll, setDefaultTimeout } from "bun:test";
import { join } from "node:path";
import { issueSession } from "../../apps/server/src/accounts/sessions";
import { loadConfig } from "../../apps/server/src/core/config";
import { users } from "../../apps/server/src/people/tables";
import { startServer, type RunningServer, type Surroundings } from "../../apps/server/src/server";
import { createStorage } from "./storage";
import { TestUser } from "./user";

export { eventually, refusalOf } from "./eventually";
export type { TestSocket, TestUser } from "./user";

export interface TestServerOptions extends Omit<Surroundings, "now" | "logTo"> {
  /** Settings, as an operator would give them. Rate limits are raised unless this has `RATE_LIMIT_SCALE: "1"`. */
  env?: Record<string, string>;
}

type Device = { name: string; platform: Session["platform"] };

/** The real server, in this process. With TEST_REDIS_URL it is two, and devices are dealt to them in turn. */
export class TestServer {
  /** Every log line so far. */
  readonly logs: string[] = [];
  private nodes: RunningServer[] = [];
  private readonly ports: string[];
  private clockOffsetMs = 0;
  private dealt = 0;
  private readonly usernames = new Set<string>();
  private removed = false;

  constructor(
    private readonly storage: Awaited<ReturnType<typeof createStorage>>,
    private readonly options: TestServerOptions,
  ) {
    this.ports = storage.env.REDIS_URL ? ["0", "0"] : ["0"];
  }

  /** These stay the same across restarts. */
  urls: string[] = [];

  get url() {
    return this.urls[0]!;
  }

  /** For looking at the database and the file store. A restart replaces it. */
  get context() {
    return this.nodes[0]!.context;
  }

  get env(): Record<string, string> {
    return { RATE_LIMIT_SCALE: "100000", LOG_LEVEL: "debug", ...this.storage.env, ...this.options.env };
  }

  /** The address for the next device. */
  nextUrl(): string {
    return this.urls[this.dealt++ % this.urls.length]!;
  }

  now = () => new Date(Date.now() + this.clockOffsetMs);

  /** Moves the server's clock, which then keeps running. Rate limits stay on real time: shorten them with `rateTiers`. */
  advanceClock(ms: number): void {
    this.clockOffsetMs += ms;
  }

  /** Runs the jobs that are due by the server's clock. */
  async runJobs(): Promise<void> {
    for (const node of this.nodes) await node.runDueJobs();
  }

  /** A person with a profile and a session. The username is `name` if that is valid and free, and else derived from it. */
  async createUser(name = "Tester"): Promise<TestUser> {
    const base = name
      .toLowerCase()
      .replace(/[^a-z0-9_]/g, "")
      .slice(0, 20);
    const username = base.length >= 5 && !this.usernames.has(base) ? base : `${base}_${1000 + this.usernames.size}`;
    this.usernames.add(username);
    const [user] = await this.context.db.insert(users).values({ username, displayName: name }).returning();
    return this.signInAgain({ id: user!.id, username });
  }

  /** Another device of the same person. */
  async signInAgain(user: Pick<TestUser, "id" | "username">, device?: Device): Promise<TestUser> {
    const url = this.nextUrl();
    const session = await issueSession(
      this.context.db,
      user.id,
      device ?? { name: "Test phone", platform: "android" },
      this.now(),
    );
    return new TestUser(url, user.username, session);
  }

  async start(): Promise<void> {
    const { env: _, ...surroundings } = this.options;
    this.nodes = await Promise.all(
      this.ports.map((PORT, index) => {
        // Servers of a cluster share no disk.
        const DATA_DIR = index === 0 ? this.env.DATA_DIR : join(this.env.DATA_DIR!, `server-${index}`);
        const config = loadConfig({ ...this.env, PORT, DATA_DIR });
        return startServer(config, { ...surroundings, now: this.now, logTo: { write: (line) => this.record(line) } });
      }),
    );
    this.urls = this.nodes.map(({ url }) => url);
    this.urls.forEach((url, index) => (this.ports[index] = new URL(url).port));
  }

  /** Shuts down but keeps the data, for `start` to go on from. */
  async shutDown(): Promise<void> {
    await Promise.all(this.nodes.map((node) => node.stop()));
  }

  async restart(): Promise<void> {
    await this.shutDown();
    await this.start();
  }

  /** Shuts down and removes the data. */
  async stop(): Promise<void> {
    if (this.removed) return;
    this.removed = true;
    await this.shutDown();
    await this.storage.remove();
  }

  private record(line: string): void {
    this.logs.push(line);
    if (line.includes('"level":"error"')) console.error(line);
  }
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = new TestServer(await createStorage(), options);
  await server.start();
  return server;
}

/** One server for a whole test file: `const server = await useTestServer()` at its top. */
export async function useTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  setDefaultTimeout(60_000);
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
