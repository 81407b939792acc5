import type { SeqRange } from "../state";

/** Joins ranges that touch. Returns the same list if nothing is added. */
export function addRange(ranges: readonly SeqRange[], from: number, to: number): readonly SeqRange[] {
  if (from > to || ranges.some(([start, end]) => start <= from && to <= end)) return ranges;
  const touching = ranges.filter(([start, end]) => end >= from - 1 && start <= to + 1);
  const joined: SeqRange = [Math.min(from, touching[0]?.[0] ?? from), Math.max(to, touching.at(-1)?.[1] ?? to)];
  return [...ranges.filter(([, end]) => end < from - 1), joined, ...ranges.filter(([start]) => start > to + 1)];
}

/** What is left of the ranges from `seq` on. */
export function rangesFrom(ranges: readonly SeqRange[], seq: number): readonly SeqRange[] {
  return ranges.filter(([, end]) => end >= seq).map(([start, end]) => [Math.max(start, seq), end]);
}
