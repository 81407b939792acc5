import { DELETED_ACCOUNT_NAME, userAvatarUrl, type Profile, type UserId } from "@messenger/contract";
import { sql } from "drizzle-orm";
import type { Context, Queryable } from "../core/context";
import { askGate, type Access, type Pair } from "../privacy/gate";
import { presence, users } from "./tables";

export async function loadSubjects(db: Queryable, userIds: UserId[]) {
  const rows = await db
    .select({
      id: users.id,
      username: users.username,
      displayName: users.displayName,
      avatarKey: users.avatarKey,
      bio: users.bio,
      lastSeenAt: users.lastSeenAt,
      online: sql<boolean>`(select true from ${presence} where ${presence.userId} = ${users}.id limit 1) is true`,
    })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)}::uuid[])`);
  return new Map(rows.map((row) => [row.id, row]));
}

type Subjects = Awaited<ReturnType<typeof loadSubjects>>;

/** The one place where a profile that leaves the server is made. */
export function presentProfile(id: UserId, subjects: Subjects, access: Access | undefined): Profile {
  const subject = subjects.get(id);
  if (!subject || !access || access.gone) {
    const unset = { username: null, avatarUrl: null, bio: "", online: false, lastSeenAt: null };
    return { id, displayName: DELETED_ACCOUNT_NAME, ...unset, isBot: false, isDeleted: true };
  }
  const seesPresence = access.may("lastSeen");
  return {
    id,
    // Otherwise someone who is blocked could follow a change of username, and come back under another account.
    username: access.may("search") ? subject.username : null,
    displayName: subject.displayName,
    avatarUrl: access.may("avatar") && subject.avatarKey ? userAvatarUrl(id, subject.avatarKey) : null,
    bio: access.may("bio") ? subject.bio : "",
    online: seesPresence && subject.online,
    lastSeenAt: seesPresence && !subject.online ? (subject.lastSeenAt?.getTime() ?? null) : null,
    isBot: access.isBot,
    isDeleted: false,
  };
}

/** One profile a pair, in order, in two queries. An unknown id looks like a deleted account. */
export async function buildProfilesFor(db: Queryable, pairs: Pair[]): Promise<Profile[]> {
  if (pairs.length === 0) return [];
  // The gate is asked last: what someone writes just after hiding it is then never judged by the older rule.
  const subjects = await loadSubjects(db, [...new Set(pairs.map((pair) => pair.subjectId))]);
  const accesses = await askGate(db, pairs);
  return pairs.map(({ subjectId }, index) => presentProfile(subjectId, subjects, accesses[index]));
}

export function buildProfiles({ db }: Pick<Context, "db">, viewerId: UserId, userIds: UserId[]): Promise<Profile[]> {
  return buildProfilesFor(
    db,
    userIds.map((subjectId) => ({ subjectId, viewerId })),
  );
}
