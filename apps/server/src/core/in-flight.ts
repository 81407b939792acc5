/** How long a shutdown waits for work under way. Container runtimes kill after ten seconds. */
const DRAIN_TIMEOUT_MS = 5000;

/** Counts work under way, so that a shutdown can wait for it. */
export class InFlight {
  draining = false;
  private count = 0;
  private onIdle?: () => void;

  begin(): void {
    this.count++;
  }

  end(): void {
    if (--this.count === 0) this.onIdle?.();
  }

  async drain(): Promise<void> {
    this.draining = true;
    if (this.count === 0) return;
    const { promise, resolve } = Promise.withResolvers<void>();
    this.onIdle = resolve;
    const timeout = setTimeout(resolve, DRAIN_TIMEOUT_MS);
    await promise;
    clearTimeout(timeout);
  }
}
