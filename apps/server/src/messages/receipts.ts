import { notFound, type ChatId, type DeviceId, type MessageRef, type Ticks, type UserId } from "@messenger/contract";
import type { Actor } from "../chats/access";
import type { MembershipRow } from "../chats/tables";
import type { Context, Room } from "../core/context";
import { askGate } from "../privacy/gate";
import { createBatcher } from "./batcher";
import { ADVANCE_POSITIONS, FIND_AUTHORS, type Advance, type Advanced, type Reached } from "./receipt-queries";

interface Receipt extends MessageRef {
  userId: UserId;
  deviceId?: DeviceId;
  isRead: boolean;
  /** Counts from the start of the chat, for positions that were reached before they could be shared. */
  fromStart?: boolean;
  connectionId?: string;
}

export const presentTicks = (row: Pick<MembershipRow, "deliveredTick" | "readTick" | "skipped">): Ticks => ({
  deliveredSeq: row.deliveredTick,
  readSeq: row.readTick,
  // A range ahead of the ticks would reveal a block before anything on screen does.
  skipped: row.skipped?.filter(([, to]) => to <= row.deliveredTick) ?? [],
});

/**
 * Moves a reader's own positions, and the ticks of the authors whom the gate lets know. An author is told only when their
 * tick moves, so a thousand people reading one message cause one event.
 */
export function createReceipts({ db, pool, hub }: Context) {
  async function recordBatch(receipts: Receipt[]): Promise<boolean[]> {
    const { rows } = await pool.query<Reached>({
      ...FIND_AUTHORS,
      values: [JSON.stringify(receipts.map((receipt, n) => ({ ...receipt, n })))],
    });
    const reached = rows.flatMap((row) => {
      const receipt = receipts[row.n];
      return receipt ? [{ ...row, receipt }] : [];
    });

    const advances = new Map<string, Advance>();
    const advanceOf = (chatId: ChatId, userId: UserId) =>
      advances.getOrInsertComputed(chatId + userId, () => ({
        chatId,
        userId,
        read: 0,
        delivered: 0,
        readTick: 0,
        deliveredTick: 0,
      }));
    const raise = (advance: Advance, field: "read" | "delivered" | "readTick" | "deliveredTick", to: number | null) => {
      advance[field] = Math.max(advance[field], to ?? 0);
    };

    for (const { receipt, read, delivered } of reached) {
      if (read === null && delivered === null) continue;
      const own = advanceOf(receipt.chatId, receipt.userId);
      raise(own, "read", read);
      raise(own, "delivered", delivered);
      if (read !== null) own.connectionId = receipt.connectionId;
    }

    const toTell = reached.flatMap(({ author_id, ...row }) => (author_id ? [{ ...row, authorId: author_id }] : []));
    const pairs = toTell.map(({ receipt, authorId }) => ({ subjectId: receipt.userId, viewerId: authorId }));
    const access = pairs.length > 0 ? await askGate(db, pairs) : [];
    toTell.forEach(({ receipt, authorId, read_tick, delivered_tick }, index) => {
      const reader = access[index];
      if (!reader || reader.blockedByViewer) return;
      const readTick = reader.may("receipts") ? read_tick : null;
      const deliveredTick = (reader.may("delivered") ? delivered_tick : null) ?? readTick;
      if (deliveredTick === null) return;
      const theirs = advanceOf(receipt.chatId, authorId);
      raise(theirs, "readTick", readTick);
      raise(theirs, "deliveredTick", deliveredTick);
    });

    if (advances.size > 0) await storeAndTell(advances);
    const known = new Set(rows.map(({ n }) => n));
    return receipts.map((_, n) => known.has(n));
  }

  async function storeAndTell(advances: Map<string, Advance>): Promise<void> {
    const { rows } = await pool.query<Advanced>({
      ...ADVANCE_POSITIONS,
      values: [JSON.stringify([...advances.values()])],
    });
    for (const row of rows) {
      const { chatId, userId, deviceId } = row;
      const advance = advances.get(chatId + userId);
      if (!advance) continue;
      const room: Room = deviceId ? `device:${deviceId}` : `user:${userId}`;
      const except = advance.connectionId ? [advance.connectionId] : [];
      if (advance.read > 0) hub.emit([room], "chat:read", { chatId, seq: row.readSeq }, except);
      if (advance.deliveredTick > 0) {
        hub.emit([room], advance.readTick > 0 ? "message:read" : "message:delivered", {
          chatId,
          ticks: presentTicks(row),
        });
      }
    }
  }

  const enqueue = createBatcher(recordBatch);

  return {
    async record(actor: Actor, { chatId, seq }: MessageRef, isRead: boolean, connectionId?: string): Promise<void> {
      const isMember = await enqueue({
        chatId,
        seq,
        userId: actor.userId,
        deviceId: actor.deviceId,
        isRead,
        connectionId,
      });
      if (!isMember) throw notFound("Chat");
    },

    /** Shares what was read in a request, now that it is accepted. */
    async release({ userId, deviceId }: Actor, { chatId, readSeq }: MembershipRow): Promise<void> {
      await enqueue({ chatId, seq: readSeq, userId, deviceId, isRead: true, fromStart: true });
    },
  };
}

export type Receipts = ReturnType<typeof createReceipts>;
