import { copyFile, mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { type Bytes, type FileAccess, webCryptoAes } from "@messenger/client";

/** A device's files, kept in a folder. A `LocalFile`'s `uri` is a path. */
export function folderFileAccess(folder: string): FileAccess {
  async function copyIn(path: string) {
    await mkdir(folder, { recursive: true });
    const copy = join(folder, crypto.randomUUID());
    await copyFile(path, copy);
    return copy;
  }

  return {
    keep: async (file) => ({
      ...file,
      uri: await copyIn(file.uri),
      thumbUri: file.thumbUri && (await copyIn(file.thumbUri)),
    }),
    async keepChunks(fill) {
      const chunks: Bytes[] = [];
      await fill(async (chunk) => void chunks.push(chunk));
      const path = join(folder, crypto.randomUUID());
      await Bun.write(path, new Blob(chunks));
      return path;
    },
    read: (uri, offset, length) =>
      Bun.file(uri)
        .slice(offset, offset + length)
        .bytes(),
    async discard({ uri, thumbUri }) {
      for (const path of [uri, thumbUri]) if (path) await rm(path, { force: true });
    },
    wipe: () => rm(folder, { recursive: true, force: true }),
    aes: webCryptoAes,
  };
}
