import type { FileStore } from "../core/context";

/** The side of each square copy, in pixels. */
export const AVATAR_SIDES = { large: 640, small: 160 } as const;
export type AvatarSize = keyof typeof AVATAR_SIDES;

export const avatarFile = (key: string, size: AvatarSize): string => `avatars/${key}-${size}`;

export async function removeAvatar(files: FileStore, key: string | null): Promise<void> {
  if (key) await Promise.all([files.remove(avatarFile(key, "large")), files.remove(avatarFile(key, "small"))]);
}
