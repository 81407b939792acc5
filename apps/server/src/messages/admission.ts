import { canPost, Refusal, type UserId } from "@messenger/contract";
import { eq } from "drizzle-orm";
import { assertOpen, membershipOf, type Member } from "../chats/access";
import { alreadyTalking, otherSide } from "../chats/direct";
import { changeMembership } from "../chats/own-state";
import { chats, memberships, type ChatRow } from "../chats/tables";
import type { Work } from "../chats/transaction";
import type { Queryable } from "../core/context";
import { askGateAbout } from "../privacy/gate";
import type { StoredMessage } from "./visibility";

const blockedByYou = () => new Refusal("forbidden", "You have blocked this person. Unblock them first.");

/** A secret chat takes nothing but ciphertext, and no other chat takes any. */
export function assertSealing(chat: ChatRow, isSealed: boolean, hasPlainContent: boolean): void {
  if (chat.type === "secret" && hasPlainContent) {
    throw new Refusal("invalid_input", "A secret chat takes only encrypted content.");
  }
  if (chat.type !== "secret" && isSealed) throw new Refusal("invalid_input", "Only a secret chat takes ciphertext.");
}

const takeUp = (tx: Queryable, chat: ChatRow, userId: UserId) =>
  tx.update(memberships).set({ takenUp: true }).where(membershipOf(chat.id, userId));

/** Decides, under the chat's lock, whether a member's message goes in and whether the other side gets it. */
export async function admit(work: Work, member: Member): Promise<"deliver" | "withhold"> {
  const { chat, membership, standing } = member;
  assertOpen(chat);
  if (!canPost(standing)) throw new Refusal("forbidden", "Only admins can post in this channel.");
  if (!chat.guarded) return "deliver";

  const peerId = otherSide(chat, standing.userId);
  const peer = await askGateAbout(work.tx, { subjectId: peerId, viewerId: standing.userId });
  if (peer.blockedByViewer) throw blockedByYou();
  const outcome = peer.message(await alreadyTalking(work.tx, peerId, standing.userId, chat.id));
  if (outcome === "refuse")
    throw new Refusal("not_accepting_messages", "This person isn't accepting messages from you.");

  if (membership.state === "request") await changeMembership(work, chat.id, standing.userId, { state: "active" });
  await takeUp(work.tx, chat, standing.userId);
  if (outcome === "withhold") return outcome;

  const state = outcome === "request" ? "request" : "active";
  const [theirs] = await work.tx
    .select({ state: memberships.state })
    .from(memberships)
    .where(membershipOf(chat.id, peerId));
  if (theirs?.state !== state) await changeMembership(work, chat.id, peerId, { state });
  if (state === "active") {
    await takeUp(work.tx, chat, peerId);
    await work.tx.update(chats).set({ guarded: false }).where(eq(chats.id, chat.id));
  }
  return "deliver";
}

/** Across a block, neither side can change what the other holds, except that the blocker may still delete. */
export async function assertNoBlockBetween(
  db: Queryable,
  chat: ChatRow,
  userId: UserId,
  message: StoredMessage,
  change: "alter" | "delete",
): Promise<void> {
  if (!chat.guarded || message.withheld) return;
  const peer = await askGateAbout(db, { subjectId: otherSide(chat, userId), viewerId: userId });
  if (peer.blockedByViewer && change === "alter") throw blockedByYou();
  if (peer.blocked) throw new Refusal("forbidden", "This message can no longer be changed.");
}
