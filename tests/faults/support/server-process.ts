import { readFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { LOOPBACK, output } from "../../../bench/service";
import { eventually } from "../../support/eventually";
import { copyEmptyDatabase, temporaryFolder } from "../../support/storage";

const MAIN = join(import.meta.dir, "../../../apps/server/src/main.ts");

/** From below the range that the system hands out, so nothing takes the port while the server is down. */
function reservePort(): number {
  for (let port = 20_000 + Math.floor(Math.random() * 10_000); ; port++) {
    try {
      Bun.listen({ hostname: LOOPBACK, port, socket: { data() {} } }).stop(true);
      return port;
    } catch (error) {
      if (port > 32_000) throw error;
    }
  }
}

/** The shipped server in a process of its own, which keeps its address and its data from one start to the next. */
export class ServerProcess {
  readonly port = reservePort();
  readonly url = `http://${LOOPBACK}:${this.port}`;
  /** All that it has printed, in every run. */
  printed = "";
  private child!: Bun.Subprocess<"ignore", "pipe", "pipe">;

  private constructor(private readonly env: Record<string, string>) {}

  static async launch(env: Record<string, string> = {}): Promise<ServerProcess> {
    const DATA_DIR = await temporaryFolder();
    if (!env.DATABASE_URL) await copyEmptyDatabase(DATA_DIR);
    const server = new ServerProcess({ RATE_LIMIT_SCALE: "100000", DATA_DIR, ...env });
    await server.start();
    return server;
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** What it logged as a fault of its own. A request that meets an outage is only a warning, and a job may fail in one. */
  get errors(): string[] {
    return this.printed
      .split("\n")
      .filter((line) => line.includes('"level":"error"') && !line.includes('"msg":"A job failed"'));
  }

  get residentMegabytes(): number {
    return Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${this.child.pid}/status`, "utf8"))![1]) / 1024;
  }

  async start(): Promise<void> {
    const from = this.printed.length;
    const env = { PATH: process.env.PATH, PORT: String(this.port), ...this.env };
    this.child = Bun.spawn([process.execPath, MAIN], { cwd: "/", env, stderr: "pipe" });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      void stream.pipeTo(
        new WritableStream({ write: (chunk) => void (this.printed += Buffer.from(chunk).toString()) }),
      );
    }
    await eventually(() => this.printed.includes("is running at", from) || !this.isRunning, 120_000);
    if (!this.isRunning) throw new Error(`The server did not start: ${this.printed.slice(from)}`);
  }

  /** Resolves with the exit code. */
  kill(signal: NodeJS.Signals = "SIGKILL"): Promise<number> {
    this.child.kill(signal);
    return this.child.exited;
  }

  /** While the disk is full, the kernel refuses this process's every write to a file. */
  async setDiskFull(isFull: boolean): Promise<void> {
    await output(["prlimit", "--pid", String(this.child.pid), `--fsize=${isFull ? 0 : "unlimited"}:`]);
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.kill();
    await rm(this.env.DATA_DIR, { recursive: true, force: true });
  }
}
