import type { UserId } from "@messenger/contract";
import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../core/context";
import { prepared } from "../db/prepared";
import { relations, users } from "../people/tables";
import { Access, type AccessFacts } from "./access";
import { audienceExceptions, privacySettings } from "./tables";

export type { Access };

export interface Pair {
  subjectId: UserId;
  viewerId: UserId;
}

/** True of a user who is missing, suspended, waiting for deletion or erased. */
export const userIsGone = sql<boolean>`(${users.id} is null
  or coalesce(${users.suspendedAt}, ${users.deletionRequestedAt}, ${users.erasedAt}) is not null)`;

const subjectId = sql`pair.subject_id`;
const viewerId = sql`pair.viewer_id`;
const viewersOwn = alias(relations, "viewers_own");

const factsOf = prepared((db) =>
  db
    .select({
      isSelf: sql<boolean>`${subjectId} = ${viewerId}`,
      isBot: sql<boolean>`${users.isBot} is true`,
      gone: userIsGone,
      isContact: sql<boolean>`${relations.isContact} is true`,
      blocked: sql<boolean>`${relations.isBlocked} is true`,
      blockedByViewer: sql<boolean>`${viewersOwn.isBlocked} is true`,
      audiences: privacySettings.audiences,
      firstMessages: privacySettings.firstMessages,
      exceptions: sql<AccessFacts["exceptions"]>`(
        select jsonb_object_agg(${audienceExceptions.topic}, ${audienceExceptions.list}) from ${audienceExceptions}
        where ${audienceExceptions.ownerId} = ${subjectId} and ${audienceExceptions.otherId} = ${viewerId})`,
    })
    .from(
      // The subqueries hide the lists' length from the planner, which would otherwise plan each short list anew.
      sql`unnest((select ${sql.placeholder("subjectIds")}::uuid[]), (select ${sql.placeholder("viewerIds")}::uuid[]))
        with ordinality as pair(subject_id, viewer_id, position)`,
    )
    .leftJoin(users, eq(users.id, subjectId))
    .leftJoin(privacySettings, eq(privacySettings.userId, subjectId))
    .leftJoin(relations, and(eq(relations.ownerId, subjectId), eq(relations.otherId, viewerId)))
    .leftJoin(viewersOwn, and(eq(viewersOwn.ownerId, viewerId), eq(viewersOwn.otherId, subjectId)))
    .orderBy(sql`pair.position`)
    .prepare("ask_gate"),
);

/** The one gate. Answers each pair, in order, with one query. Nothing is cached, so a change holds at once. */
export async function askGate(db: Queryable, pairs: Pair[]): Promise<Access[]> {
  if (pairs.length === 0) return [];
  const rows = await factsOf(db).execute({
    subjectIds: pairs.map((pair) => pair.subjectId),
    viewerIds: pairs.map((pair) => pair.viewerId),
  });
  return rows.map((facts) => new Access(facts));
}

export async function askGateAbout(db: Queryable, pair: Pair): Promise<Access> {
  const [access] = await askGate(db, [pair]);
  if (!access) throw new Error("The gate left a pair unanswered");
  return access;
}
