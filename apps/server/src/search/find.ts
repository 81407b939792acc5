import {
  SEARCH_PAGE,
  searchTerms,
  type EndpointRequest,
  type EndpointResponse,
  type searchMessages,
} from "@messenger/contract";
import { and, desc, eq, gt, isNotNull, ne, or, sql, type SQL } from "drizzle-orm";
import { inMyChats, ofItsChat, type Actor } from "../chats/access";
import { chats, memberships } from "../chats/tables";
import type { Queryable } from "../core/context";
import { presenterFor } from "../messages/present";
import { messages } from "../messages/tables";
import { messageColumns, notFoldedAway, visibleToMember, type StoredMessage } from "../messages/visibility";
import { prefixQuery } from "./terms";

type Search = typeof searchMessages;
type MyChat = Awaited<ReturnType<typeof searchableChats>>[number];

const RECENT_IN_ALL = 3000;
/** How far back into each chat to look: first for a few busy chats, then for many. */
const DEPTHS = [200, 30];

const NEWEST_FIRST = [desc(messages.createdAt), desc(messages.chatId), desc(messages.seq)];

const cursorOf = ({ createdAt, chatId, seq }: StoredMessage) => `${createdAt.getTime()}_${chatId}_${seq}`;

function olderThan(cursor: string): SQL {
  const [at, chatId, seq] = cursor.split("_");
  return sql`(${messages.createdAt}, ${messages.chatId}, ${messages.seq}) < (${new Date(Number(at))}, ${chatId}, ${seq})`;
}

const searchableChats = (db: Queryable, actor: Actor) =>
  db
    .select({ id: chats.id, type: chats.type, lastSeq: chats.lastSeq, lastMessageAt: chats.lastMessageAt })
    .from(memberships)
    .innerJoin(chats, ofItsChat)
    .where(and(inMyChats(actor), ne(chats.type, "secret"), isNotNull(chats.lastMessageAt)))
    .orderBy(desc(chats.lastMessageAt));

const inOneOf = (some: MyChat[]) => sql`${messages.chatId} = any(${sql.param(some.map(({ id }) => id))}::uuid[])`;

/** The latest messages of the latest chats, as far back as they are all that I have. */
function recentMessages(mine: MyChat[], depth: number): SQL | undefined {
  let budget = RECENT_IN_ALL;
  const latest = mine.filter(({ lastSeq }) => (budget -= Math.min(lastSeq, depth)) >= 0);
  const short = latest.filter(({ lastSeq }) => lastSeq <= depth);
  const edges = latest
    .map(({ id, lastSeq }) => ({ inChat: eq(messages.chatId, id), seq: lastSeq - depth }))
    .filter(({ seq }) => seq > 0);
  const atAnEdge = or(sql`false`, ...edges.map(({ inChat, seq }) => and(inChat, eq(messages.seq, seq))));
  const horizon = sql`greatest(
    (select max(${messages.createdAt}) from ${messages} where ${atAnEdge}),
    ${mine[latest.length]?.lastMessageAt ?? new Date(0)})`;
  return and(
    or(inOneOf(short), ...edges.map(({ inChat, seq }) => and(inChat, gt(messages.seq, seq)))),
    gt(messages.createdAt, horizon),
  );
}

/** One more than a page, which tells whether there is another. */
function newestVisible(db: Queryable, actor: Actor, candidates: SQL | undefined): Promise<StoredMessage[]> {
  // Under the table's own name, so that the visibility rule reads it. Being sorted, it is searched once, not once a chat.
  const found = db.$with("messages").as(
    db
      .select(messageColumns)
      .from(messages)
      .where(candidates)
      .orderBy(...NEWEST_FIRST),
  );
  return db
    .with(found)
    .select(messageColumns)
    .from(messages)
    .innerJoin(memberships, visibleToMember)
    .innerJoin(chats, ofItsChat)
    .where(and(inMyChats(actor), notFoldedAway))
    .orderBy(...NEWEST_FIRST)
    .limit(SEARCH_PAGE + 1);
}

/** A common word fills its page from recent messages. Only a rarer one goes to the index, which reads every match. */
export async function findMessages(
  db: Queryable,
  actor: Actor,
  { q, after }: EndpointRequest<Search>["query"],
): Promise<EndpointResponse<Search>> {
  const terms = searchTerms(q);
  const mine = terms.length > 0 ? await searchableChats(db, actor) : [];
  if (mine.length === 0) return { messages: [], next: null };

  const query = sql`${prefixQuery(terms)}::tsquery`;
  const page = after === undefined ? undefined : olderThan(after);
  const attempts = [
    // The function behind @@, which the planner does not take to the index.
    ...DEPTHS.map((depth) => and(recentMessages(mine, depth), sql`ts_match_vq(${messages.search}, ${query})`)),
    and(inOneOf(mine), sql`${messages.search} @@ ${query}`),
  ];
  let rows: StoredMessage[] = [];
  for (const candidates of attempts) {
    rows = await newestVisible(db, actor, and(candidates, page));
    if (rows.length > SEARCH_PAGE) break;
  }

  const shown = rows.slice(0, SEARCH_PAGE);
  const last = shown.at(-1);
  const present = await presenterFor(db, actor.userId, shown);
  const types = new Map(mine.map(({ id, type }) => [id, type]));
  return {
    messages: shown.map((row) => present(row, types.get(row.chatId) ?? "channel")),
    next: last && rows.length > SEARCH_PAGE ? cursorOf(last) : null,
  };
}
