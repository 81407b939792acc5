import type { Clock } from "@messenger/client";

interface Timer {
  dueAt: number;
  task: () => void;
  handle?: ReturnType<typeof setTimeout>;
}

/** Runs with real time, and can also be moved. */
export class MovableClock implements Clock {
  private elapsedMs = 0;
  private errorMs = 0;
  private readonly timers = new Set<Timer>();

  now = () => this.monotonic() + this.errorMs;

  after = (delayMs: number, task: () => void) => {
    const timer: Timer = { dueAt: this.monotonic() + delayMs, task };
    this.timers.add(timer);
    this.arm(timer);
    return () => this.cancel(timer);
  };

  /** Lets this much time pass at once. The timers that fall due run in order. */
  advance(ms: number): void {
    const end = this.monotonic() + ms;
    for (;;) {
      const [next] = [...this.timers].filter(({ dueAt }) => dueAt <= end).sort((a, b) => a.dueAt - b.dueAt);
      if (!next) break;
      this.elapsedMs += Math.max(0, next.dueAt - this.monotonic());
      this.fire(next);
    }
    this.elapsedMs += Math.max(0, end - this.monotonic());
    for (const timer of this.timers) this.arm(timer);
  }

  /** Sets the date wrong by this much, as a user can. Timers are not affected. */
  setWrongBy(ms: number): void {
    this.errorMs = ms;
  }

  cancelAll(): void {
    for (const timer of this.timers) this.cancel(timer);
  }

  private monotonic(): number {
    return Date.now() + this.elapsedMs;
  }

  private arm(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => this.fire(timer),
      Math.min(2 ** 31 - 1, Math.max(0, timer.dueAt - this.monotonic())),
    );
  }

  private fire(timer: Timer): void {
    this.cancel(timer);
    timer.task();
  }

  private cancel(timer: Timer): void {
    clearTimeout(timer.handle);
    this.timers.delete(timer);
  }
}
