import { eq, lte } from "drizzle-orm";
import type { Logger } from "pino";
import type { Jobs, Queryable } from "./context";
import { jobSchedule } from "./tables";

/** A running job keeps pushing its due time this far ahead, so another server takes over only if this one dies. */
const LEASE_MS = 30_000;
const LONGEST_POLL_MS = 60_000;

interface Job {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
  timer?: Timer;
  running?: Promise<void>;
}

export class JobRunner implements Jobs {
  private readonly jobs: Job[] = [];

  constructor(
    private readonly db: Queryable,
    private readonly log: Logger,
    private readonly now: () => Date,
  ) {}

  every(name: string, intervalMs: number, run: () => Promise<unknown>): void {
    this.jobs.push({ name, intervalMs, run });
  }

  start(): void {
    for (const job of this.jobs) {
      job.timer = setInterval(() => void this.attempt(job), Math.min(job.intervalMs / 2, LONGEST_POLL_MS));
      void this.attempt(job);
    }
  }

  /** Resolves once every job that is due now has run. */
  async runDue(): Promise<void> {
    for (const job of this.jobs) {
      await job.running;
      await this.attempt(job);
    }
  }

  async stop(): Promise<void> {
    for (const job of this.jobs) clearInterval(job.timer);
    for (const job of this.jobs) await job.running;
  }

  private attempt(job: Job): Promise<void> {
    job.running ??= this.runIfDue(job)
      .catch((error: unknown) => this.log.error({ err: error, job: job.name }, "A job failed"))
      .finally(() => (job.running = undefined));
    return job.running;
  }

  private async runIfDue({ name, intervalMs, run }: Job): Promise<void> {
    const dueIn = (ms: number) => ({ dueAt: new Date(this.now().getTime() + ms) });
    const postpone = (ms: number) => this.db.update(jobSchedule).set(dueIn(ms)).where(eq(jobSchedule.name, name));

    const claimed = await this.db
      .insert(jobSchedule)
      .values({ name, ...dueIn(LEASE_MS) })
      .onConflictDoUpdate({
        target: jobSchedule.name,
        set: dueIn(LEASE_MS),
        setWhere: lte(jobSchedule.dueAt, this.now()),
      })
      .returning();
    if (claimed.length === 0) return;

    // Counted from the start, so that a clock which jumps during the run leaves the job due.
    const next = dueIn(intervalMs);
    const renewal = setInterval(() => void postpone(LEASE_MS).catch(() => {}), LEASE_MS / 3);
    // A failed run keeps its lease, and is tried again when that ends.
    await run().finally(() => clearInterval(renewal));
    await this.db.update(jobSchedule).set(next).where(eq(jobSchedule.name, name));
  }
}
