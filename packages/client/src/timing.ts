import type { Clock } from "./platform";

const FIRST_BACKOFF_MS = 500;
const LONGEST_BACKOFF_MS = 5000;

/** Doubles with each failure. The jitter keeps devices that failed together from returning together. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures);
  return Math.max(FIRST_BACKOFF_MS, ceiling * (0.5 + Math.random() / 2));
}

/** A clock whose timers all end together. */
export function stoppableClock(clock: Clock): Clock & { stop(): void } {
  const running = new Set<() => void>();
  let stopped = false;
  return {
    now: () => clock.now(),
    after(delayMs, task) {
      if (stopped) return () => {};
      const cancel = clock.after(delayMs, () => {
        running.delete(cancel);
        task();
      });
      running.add(cancel);
      return () => {
        running.delete(cancel);
        cancel();
      };
    },
    stop() {
      stopped = true;
      for (const cancel of running) cancel();
      running.clear();
    },
  };
}

/** A task that is due at most once at a time. */
export class Alarm {
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void,
  ) {}

  /** Does nothing if the alarm is already set. */
  set(delayMs: number): void {
    this.cancelTimer ??= this.clock.after(delayMs, () => {
      this.cancelTimer = null;
      this.task();
    });
  }

  reset(delayMs: number): void {
    this.cancel();
    this.set(delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}

/** Runs tasks one after another, whether or not the last one failed. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** For work whose failure is made good by a later attempt. */
export function ignore(): void {}
