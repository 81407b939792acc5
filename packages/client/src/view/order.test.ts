import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { ChatOrder } from "./order";

const chatArbitrary = fc.record({
  info: fc.record({ type: fc.constantFrom("private", "group") }),
  membership: fc.record({
    isRequest: fc.constant(false),
    pinnedAt: fc.option(fc.nat(3), { freq: 2 }),
    joinedAt: fc.nat(3),
  }),
  lastMessage: fc.option(fc.record({ createdAt: fc.nat(6) })),
  pending: fc.constant([]),
});

test("moving one chat at a time equals sorting them all: pinned first, then by activity", async () => {
  const changes = fc.array(
    fc.tuple(fc.constantFrom("a", "b", "c", "d", "e"), fc.option(chatArbitrary, { nil: undefined })),
  );
  const property = fc.property(changes, (steps) => {
    const order = new ChatOrder();
    for (const [chatId, chat] of steps) order.update(chatId, chat);

    const activity = (chat) => Math.max(chat.lastMessage?.createdAt ?? 0, chat.membership.joinedAt);
    const pin = (chat) => chat.membership.pinnedAt ?? -1;
    const sorted = [...new Map(steps)]
      .filter(([, chat]) => chat && (chat.info.type === "group" || chat.lastMessage || pin(chat) >= 0))
      .sort(([aId, a], [bId, b]) => pin(b) - pin(a) || activity(b) - activity(a) || aId.localeCompare(bId));
    expect(order.lists.chatOrder).toEqual(sorted.map(([chatId]) => chatId));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
