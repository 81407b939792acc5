import { Refusal } from "@messenger/contract";

/** Repeats `check` until it neither throws nor returns false, and returns its result. */
export async function eventually<T>(check: () => T | Promise<T>, timeoutMs = 15_000): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false) throw new Error(`Never became true: ${check.toString()}`);
      return result;
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await Bun.sleep(5);
  }
}

/** The refusal that an attempt ends in. Fails if it succeeds. */
export async function refusalOf(attempt: Promise<unknown>): Promise<Refusal> {
  const outcome = await attempt.catch((error: unknown) => error);
  if (outcome instanceof Refusal) return outcome;
  throw new Error(`Expected a refusal, but got ${Bun.inspect(outcome)}`);
}
