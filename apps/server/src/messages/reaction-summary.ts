import type { UserId } from "@messenger/contract";
import type { StoredMessage } from "./visibility";

/** All of one person's reactions to one message. */
export interface Choice {
  userId: UserId;
  emojis: string[];
  ciphertext: string | null;
}

type Summary = NonNullable<StoredMessage["reactionSummary"]>;

/** Adjusts a message's summary by what changed, so that the cost does not grow with how many have reacted. */
export function summarise(
  message: StoredMessage,
  before: ReadonlyMap<UserId, Choice>,
  changed: Choice[],
  { rev, at, anonymous }: { rev: number; at: number; anonymous: boolean },
): Summary | null {
  const counts = new Map(message.reactionSummary?.reactions?.map(({ emoji, count }) => [emoji, count]));
  const sealed = new Map(message.reactionSummary?.sealedReactions?.map((each) => [each.userId, each]));
  let last = message.reactionSummary?.lastReaction;

  for (const { userId, emojis, ciphertext } of changed) {
    const earlier = before.get(userId)?.emojis ?? [];
    for (const emoji of earlier) counts.set(emoji, (counts.get(emoji) ?? 1) - 1);
    for (const emoji of emojis) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
    if (ciphertext) sealed.set(userId, { userId, ciphertext });
    else sealed.delete(userId);

    const added = emojis.findLast((emoji) => !earlier.includes(emoji));
    if (userId !== message.senderId && (added || ciphertext)) {
      last = { userId: anonymous ? null : userId, emoji: added ?? null, rev, at };
    } else if (last?.userId === userId && !emojis.includes(last.emoji ?? "")) {
      last = undefined;
    }
  }

  const reactions = [...counts].filter(([, count]) => count > 0).map(([emoji, count]) => ({ emoji, count }));
  if (reactions.length === 0 && sealed.size === 0) return null;
  const summary: Summary = reactions.length > 0 ? { reactions } : { sealedReactions: [...sealed.values()] };
  if (last && (last.emoji === null || counts.get(last.emoji))) summary.lastReaction = last;
  return summary;
}
