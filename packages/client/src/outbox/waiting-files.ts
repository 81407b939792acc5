import { CHUNK_TAG_BYTES, chunkCount, FILE_CHUNK_BYTES, UPLOAD_LIMITS } from "@messenger/contract";
import { base64 } from "@scure/base";
import type { FileAccess } from "../files";
import { chunkCipher, FILE_KEY_BYTES } from "../files/cipher";
import type { Platform } from "../platform";
import type { LocalFile } from "../state";
import { ignore } from "../timing";

const STORED_CHUNK_BYTES = FILE_CHUNK_BYTES + CHUNK_TAG_BYTES;

/** A file in the outbox. With a key, its bytes are stored encrypted. */
export interface WaitingFile {
  file: LocalFile;
  fileKey?: string;
}

/** A thumbnail is always one chunk. */
const cipherFor = ({ aes }: FileAccess, key: string, part: "file" | "thumbnail", { sizeBytes }: LocalFile) =>
  chunkCipher(aes, key, part, part === "file" ? sizeBytes : 0);

/** Keeps a file until its message is sent. For a secret chat it keeps an encrypted copy, and lets the picked one go. */
export async function keepFile(platform: Platform, file: LocalFile, secret: boolean): Promise<WaitingFile> {
  const { files } = platform;
  if (!secret) return { file: await files.keep(file) };

  const fileKey = base64.encode(platform.randomBytes(FILE_KEY_BYTES));
  const copy = (uri: string, part: "file" | "thumbnail", chunks: number, chunkBytes: number) =>
    files.keepChunks(async (write) => {
      const cipher = cipherFor(files, fileKey, part, file);
      for (let index = 0; index < chunks; index++) {
        await write(await cipher.encrypt(index, await files.read(uri, index * chunkBytes, chunkBytes)));
      }
    });
  const uri = await copy(file.uri, "file", chunkCount(file.sizeBytes), FILE_CHUNK_BYTES);
  const thumbUri = file.thumbUri && (await copy(file.thumbUri, "thumbnail", 1, UPLOAD_LIMITS.thumbnailBytes));
  await files.discard(file).catch(ignore);
  return { file: { ...file, uri, thumbUri }, fileKey };
}

/** Reads a waiting file's plain bytes, within one chunk at a time as an upload does. */
export function accessTo(files: FileAccess, { file, fileKey }: WaitingFile): FileAccess {
  if (!fileKey) return files;
  return {
    ...files,
    async read(uri, offset, length) {
      const cipher = cipherFor(files, fileKey, uri === file.uri ? "file" : "thumbnail", file);
      const index = Math.floor(offset / FILE_CHUNK_BYTES);
      const plain = await cipher.decrypt(index, await files.read(uri, index * STORED_CHUNK_BYTES, STORED_CHUNK_BYTES));
      const start = offset % FILE_CHUNK_BYTES;
      return plain.subarray(start, start + length);
    },
  };
}

/** No view can open an encrypted copy, so it shows by its name alone. */
export const shownFile = ({ file, fileKey }: Partial<WaitingFile>): LocalFile | undefined =>
  file && fileKey ? { ...file, kind: "file", thumbUri: undefined } : file;
