const COLLECT_EVERY_BYTES = 32 * 1024 * 1024;

let spentBytes = 0;

/** Left to itself, the collector lets about 150 MB of a long transfer's spent buffers pile up. */
export function noteSpent(bytes: number): void {
  spentBytes += bytes;
  if (spentBytes < COLLECT_EVERY_BYTES) return;
  spentBytes = 0;
  Bun.gc(true);
}
