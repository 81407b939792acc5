import type { AttachmentId } from "@messenger/contract";
import { and, asc, desc, eq, inArray, isNotNull, lt, type SQL, sql } from "drizzle-orm";
import type { Context, Queryable } from "../core/context";
import { errorCode } from "../core/failures";
import { fileSegments, type Rendition } from "./tables";

export interface StoredFile {
  id: AttachmentId;
  rendition: Rendition;
}

/** The most that a transfer holds in memory, and the most that a killed server loses of an upload. */
export const SEGMENT_BYTES = 4 * 1024 * 1024;
const REMOVED_AT_ONCE = 100;
const UNIQUE_VIOLATION = "23505";

const keyOf = (segmentId: string) => `attachments/${segmentId}`;

export const segmentsOf = ({ id, rendition }: StoredFile) =>
  sql`${eq(fileSegments.attachmentId, id)} and ${eq(fileSegments.rendition, rendition)}`;

/** Stores bytes at `start`, unless another request took that place first or the file was removed meanwhile. */
export async function addSegment({ db, files }: Context, file: StoredFile, start: number, bytes: Uint8Array) {
  const id = crypto.randomUUID();
  // The row comes first, so that a crash leaves no object that nothing knows of.
  await db.insert(fileSegments).values({ id, attachmentId: file.id, rendition: file.rendition, length: bytes.length });
  await files.write(keyOf(id), bytes);

  try {
    const { rowCount } = await db.update(fileSegments).set({ start }).where(eq(fileSegments.id, id));
    if (rowCount) return true;
  } catch (error) {
    if (errorCode(error) !== UNIQUE_VIOLATION) throw error;
  }
  await files.remove(keyOf(id));
  await db.delete(fileSegments).where(eq(fileSegments.id, id));
  return false;
}

const placedSegment = {
  id: fileSegments.id,
  start: sql`${fileSegments.start}`.mapWith(Number),
  length: fileSegments.length,
};

export async function storedLength(db: Queryable, file: StoredFile): Promise<number> {
  const [last] = await db
    .select(placedSegment)
    .from(fileSegments)
    .where(and(segmentsOf(file), isNotNull(fileSegments.start)))
    .orderBy(desc(fileSegments.start))
    .limit(1);
  return last ? last.start + last.length : 0;
}

/** The bytes from `from` up to but not including `to`, as lazy pieces. */
export async function openRange({ db, files }: Context, file: StoredFile, from: number, to: number): Promise<Blob[]> {
  const reachesRange = sql`${fileSegments.start} + ${fileSegments.length} > ${from}`;
  const segments = await db
    .select(placedSegment)
    .from(fileSegments)
    .where(and(segmentsOf(file), lt(fileSegments.start, to), reachesRange))
    .orderBy(asc(fileSegments.start));
  return segments.map(({ id, start, length }) =>
    files.open(keyOf(id)).slice(Math.max(0, from - start), Math.min(length, to - start)),
  );
}

export async function readWhole(pieces: Blob[]): Promise<Buffer<ArrayBuffer>> {
  const read = [];
  for (const piece of pieces) read.push(await piece.bytes());
  return Buffer.concat(read);
}

/** Objects go before their rows, so that an interrupted removal is found again. */
export async function removeSegments({ db, files }: Context, which: SQL): Promise<void> {
  for (;;) {
    const found = await db.select({ id: fileSegments.id }).from(fileSegments).where(which).limit(REMOVED_AT_ONCE);
    if (found.length === 0) return;
    const ids = found.map(({ id }) => id);
    await Promise.all(ids.map((id) => files.remove(keyOf(id))));
    await db.delete(fileSegments).where(inArray(fileSegments.id, ids));
  }
}
