import { Refusal } from "@messenger/contract";
import { errorCode } from "../core/failures";

const BATCH_SIZE = 256;
/** While the database is away, memory stays bounded and the rest are told to wait. */
const QUEUE_SIZE = 20_000;
/** Bad data, a broken constraint or a deadlock: the fault of one item, or of chance. */
const ONE_ITEMS_FAULT = /^(22|23|40|54)/;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: items that arrive while a batch is in flight share the next one. `run` answers in order, and must
 * change nothing when it fails.
 */
export function createBatcher<Item, Result>(run: (items: Item[]) => Promise<Result[]>) {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  async function settle(batch: Waiting<Item, Result>[], isRetry: boolean): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      const retryAlone = !isRetry && ONE_ITEMS_FAULT.test(errorCode(error) ?? "");
      for (const waiting of batch) {
        if (retryAlone) await settle([waiting], true);
        else waiting.reject(error);
      }
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await settle(queue.splice(0, BATCH_SIZE), false);
    draining = false;
  }

  return (item: Item): Promise<Result> =>
    new Promise((resolve, reject) => {
      if (queue.length >= QUEUE_SIZE) throw new Refusal("unavailable", "The server is busy. Try again shortly.", 1000);
      queue.push({ item, resolve, reject });
      if (draining) return;
      draining = true;
      // Lets the rest of this turn's socket frames join the batch.
      setImmediate(() => void drain());
    });
}
