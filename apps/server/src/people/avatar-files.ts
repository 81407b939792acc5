import { and, eq, lt, notExists } from "drizzle-orm";
import { renderSquare } from "../attachments/images";
import { chats } from "../chats/tables";
import type { Context, FileStore } from "../core/context";
import { avatarFiles, users } from "./tables";

/** The side of each square copy, in pixels. */
const SIDES = { large: 640, small: 160 } as const;
/** Long enough for any upload that is under way to be put to use. */
const UNCLAIMED_MS = 10 * 60_000;

export const AVATAR_MIME = "image/webp";

export const avatarFile = (key: string, size: keyof typeof SIDES): string => `avatars/${key}-${size}`;

/** Stores both sizes, upright and without metadata, and returns their key. */
export async function storeAvatar(context: Context, original: Uint8Array): Promise<string> {
  const { db, files } = context;
  const large = await renderSquare(original, SIDES.large);
  const small = await renderSquare(large.bytes, SIDES.small);
  const key = crypto.randomUUID();
  await db.insert(avatarFiles).values({ key, createdAt: context.now() });
  await files.write(avatarFile(key, "large"), large.bytes);
  await files.write(avatarFile(key, "small"), small.bytes);
  return key;
}

export async function removeAvatar(files: FileStore, key: string | null): Promise<void> {
  if (key) await Promise.all([files.remove(avatarFile(key, "large")), files.remove(avatarFile(key, "small"))]);
}

/** Finishes any removal that a crash or a refused change left undone. */
export async function sweepAvatars(context: Context): Promise<void> {
  const { db, files } = context;
  const unused = await db
    .select({ key: avatarFiles.key })
    .from(avatarFiles)
    .where(
      and(
        lt(avatarFiles.createdAt, new Date(context.now().getTime() - UNCLAIMED_MS)),
        notExists(db.select().from(users).where(eq(users.avatarKey, avatarFiles.key))),
        notExists(db.select().from(chats).where(eq(chats.avatarKey, avatarFiles.key))),
      ),
    );
  for (const { key } of unused) {
    await removeAvatar(files, key);
    await db.delete(avatarFiles).where(eq(avatarFiles.key, key));
  }
}
