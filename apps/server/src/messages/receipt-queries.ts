import type { ChatId, UserId } from "@messenger/contract";
import type { MembershipRow } from "../chats/tables";

/** One receipt beside one author whose tick it would move, or beside none. A null position did not advance. */
export interface Reached {
  n: number;
  read: number | null;
  delivered: number | null;
  author_id: UserId | null;
  read_tick: number | null;
  delivered_tick: number | null;
}

/** How far back from a receipt its authors are looked for. */
const LOOK_BACK = 1000;

export const FIND_AUTHORS = {
  name: "find_receipt_authors",
  text: `
    select receipt.n,
      case when receipt."isRead" and reader.seq > reader.read_seq then reader.seq end as read,
      case when reader.shares and reader.seq > reader.delivered_seq then reader.seq end as delivered,
      author.*
    from json_to_recordset($1::json)
      as receipt (n int, "chatId" uuid, seq int, "userId" uuid, "deviceId" uuid, "isRead" boolean, "fromStart" boolean)
    cross join lateral (
      select least(receipt.seq, chats.last_seq) as seq, m.read_seq, m.delivered_seq,
        m.state = 'active' and chats.type <> 'channel' as shares,
        case when receipt."fromStart" then 0 when receipt."isRead" then m.read_seq else m.delivered_seq end as since
      from memberships m join chats on chats.id = m.chat_id
      where m.chat_id = receipt."chatId" and m.user_id = receipt."userId" and m.state in ('active', 'request')
        and (m.device_id is null or m.device_id = receipt."deviceId") and chats.deleted_at is null
      limit 1
    ) reader
    left join lateral (
      select newest.sender_id as author_id,
        case when receipt."isRead" and newest.seq > ticks.read_tick then newest.seq end as read_tick,
        case when newest.seq > ticks.delivered_tick then newest.seq end as delivered_tick
      from (
        select sender_id, max(seq) as seq from messages
        where reader.shares and chat_id = receipt."chatId"
          and seq > greatest(reader.since, reader.seq - ${LOOK_BACK}) and seq <= reader.seq
          and sender_id <> receipt."userId" and withheld is null and kind <> 'system'
        group by sender_id
      ) newest
      cross join lateral (
        select read_tick, delivered_tick from memberships
        where chat_id = receipt."chatId" and user_id = newest.sender_id and state = 'active' limit 1
      ) ticks
      where newest.seq > case when receipt."isRead" then ticks.read_tick else ticks.delivered_tick end
    ) author on true`,
};

/** New lower bounds for one membership's positions and ticks. Zero leaves one as it is. */
export interface Advance {
  chatId: ChatId;
  userId: UserId;
  read: number;
  delivered: number;
  readTick: number;
  deliveredTick: number;
  /** The connection that reported the read, which need not be told of it. */
  connectionId?: string;
}

export type Advanced = Pick<
  MembershipRow,
  "chatId" | "userId" | "deviceId" | "readSeq" | "deliveredTick" | "readTick" | "skipped"
>;

export const ADVANCE_POSITIONS = {
  name: "advance_positions",
  text: `
    update memberships m set
      read_seq = greatest(m.read_seq, advance.read),
      delivered_seq = greatest(m.delivered_seq, advance.delivered),
      read_tick = greatest(m.read_tick, advance."readTick"),
      delivered_tick = greatest(m.delivered_tick, advance."deliveredTick")
    from (
      select * from json_to_recordset($1::json)
        as advance ("chatId" uuid, "userId" uuid, read int, delivered int, "readTick" int, "deliveredTick" int)
      order by "chatId", "userId"
    ) advance
    where m.chat_id = advance."chatId" and m.user_id = advance."userId"
    returning m.chat_id as "chatId", m.user_id as "userId", m.device_id as "deviceId", m.read_seq as "readSeq",
      m.delivered_tick as "deliveredTick", m.read_tick as "readTick", m.skipped`,
};
