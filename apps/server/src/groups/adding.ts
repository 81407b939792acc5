import {
  invitePath,
  notFound,
  Refusal,
  type Addition,
  type ChatId,
  type createGroup,
  type EndpointRequest,
  type UserId,
} from "@messenger/contract";
import { and, eq, inArray } from "drizzle-orm";
import { asAdmin, lockAsMember, type Actor } from "../chats/access";
import { openPrivateChat } from "../chats/direct";
import { chats, memberships, type ChatRow } from "../chats/tables";
import { transact, type Work } from "../chats/transaction";
import type { Context } from "../core/context";
import type { Messaging } from "../messages/messaging";
import { askGate } from "../privacy/gate";
import { newInviteCode } from "./invites";
import { enrol } from "./roster";

interface Admin {
  viewer: Actor;
  /** The server's address, for invite links. */
  origin: string;
}

interface Sorted {
  chat: ChatRow;
  added: UserId[];
  toInvite: UserId[];
  /** Accounts that are suspended, being deleted or unknown. */
  gone: UserId[];
}

/** Adds those whose settings allow it, and leaves the others to be invited. */
async function addWhoAllows(work: Work, actor: Actor, chatId: ChatId, requested: UserId[]): Promise<Sorted> {
  const { tx } = work;
  const { chat } = asAdmin(await lockAsMember(tx, actor, chatId));
  const among = (userIds: UserId[], state: "active" | "removed") =>
    and(eq(memberships.chatId, chatId), inArray(memberships.userId, userIds), eq(memberships.state, state));

  const members = await tx.select({ userId: memberships.userId }).from(memberships).where(among(requested, "active"));
  const outsiders = [...new Set(requested).difference(new Set(members.map(({ userId }) => userId)))];
  const access = await askGate(
    tx,
    outsiders.map((subjectId) => ({ subjectId, viewerId: actor.userId })),
  );
  if (chat.type === "channel" && access.some(({ isBot }) => isBot)) {
    throw new Refusal("invalid_input", "A bot cannot be added to a channel.");
  }
  const {
    allows = [],
    declines = [],
    gone = [],
  } = Object.groupBy(
    outsiders.map((userId, index) => ({ userId, isBot: access[index]?.isBot })),
    (_, index) => (access[index]?.may("groupInvites") ? "allows" : access[index]?.gone ? "gone" : "declines"),
  );
  const ids = (people: { userId: UserId }[]) => people.map(({ userId }) => userId);

  await enrol(work, chat, allows, actor.userId);
  // The link would be no use to someone who is barred from it.
  await tx
    .update(memberships)
    .set({ state: "left" })
    .where(among(ids(declines), "removed"));
  return { chat, added: ids(allows), toInvite: ids(declines), gone: ids(gone) };
}

export function createAdding(context: Context, messaging: Messaging) {
  /** The link goes as an ordinary private message, under the same rules as any other. */
  async function inviteTheRest({ viewer, origin }: Admin, { chat, added, toInvite, gone }: Sorted): Promise<Addition> {
    const addition: Addition = { added, invited: [], unreached: gone };
    const text = `Join “${chat.title}”: ${origin}${invitePath(chat.inviteCode ?? "")}`;
    for (const userId of toInvite) {
      try {
        const chatId = await openPrivateChat(context, viewer.userId, userId);
        await messaging.send(viewer, { chatId, clientId: crypto.randomUUID(), text });
        addition.invited.push(userId);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        addition.unreached.push(userId);
      }
    }
    return addition;
  }

  return {
    async create(admin: Admin, { userIds, ...details }: EndpointRequest<typeof createGroup>["body"]) {
      const ownerId = admin.viewer.userId;
      const sorted = await transact(context, async (work) => {
        const [chat] = await work.tx
          .insert(chats)
          .values({ ...details, ownerId, memberCount: 0, inviteCode: newInviteCode(), createdAt: context.now() })
          .returning();
        if (!chat) throw notFound("Chat");
        await enrol(work, chat, [{ userId: ownerId, role: "owner" }], null);
        return addWhoAllows(work, admin.viewer, chat.id, userIds);
      });
      return { chatId: sorted.chat.id, ...(await inviteTheRest(admin, sorted)) };
    },

    async add(admin: Admin, chatId: ChatId, userIds: UserId[]): Promise<Addition> {
      return inviteTheRest(admin, await transact(context, (work) => addWhoAllows(work, admin.viewer, chatId, userIds)));
    },
  };
}
