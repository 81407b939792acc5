export class Listeners<Args extends unknown[]> {
  private readonly listeners = new Set<(...args: Args) => void>();

  readonly add = (listener: (...args: Args) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  notify(...args: Args): void {
    for (const listener of this.listeners) listener(...args);
  }
}

/** Keeps the identity of a small JSON value that has not changed. */
export function reuse<T>(held: T | undefined, next: T): T {
  return held !== undefined && (held === next || JSON.stringify(held) === JSON.stringify(next)) ? held : next;
}

/** Keeps the identity of a list that holds the very same items. */
export function reuseList<T>(held: readonly T[] | undefined, next: readonly T[]): readonly T[] {
  return held?.length === next.length && held.every((item, index) => item === next[index]) ? held : next;
}

/** A copy with one key set, or without it if the value is undefined. */
export function withKey<K extends string, V>(
  record: Readonly<Record<K, V>>,
  key: K,
  value: V | undefined,
): Record<K, V> {
  const copy: Record<K, V> = { ...record };
  if (value === undefined) delete copy[key];
  else copy[key] = value;
  return copy;
}

export function inBatches<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));
}
