import { setDefaultTimeout } from "bun:test";

const isShort = process.env.FAULTS === "short";
const seed = process.env.FAULTS_SEED ?? "1";

export const KILLS = isShort ? 3 : 50;
/** How often each of the other faults is repeated. */
export const ROUNDS = isShort ? 1 : 5;

/** Every scenario ends by itself within this time. */
export const limitTime = () => setDefaultTimeout(isShort ? 240_000 : 1_200_000);

/** A stream of choices that FAULTS_SEED and `name` fix. The timing of what follows from them is not fixed. */
export function dice(name: string) {
  let throws = 0;
  const below = (limit: number) => Number(Bun.hash.xxHash64(`${seed} ${name} ${throws++}`) % BigInt(limit));
  return { below, pick: <T>(options: readonly T[]) => options[below(options.length)] };
}
