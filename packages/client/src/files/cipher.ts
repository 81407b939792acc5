import { type AttachmentPart, chunkCount, Refusal } from "@messenger/contract";
import { base64 } from "@scure/base";
import type { AesGcm, Bytes } from "./access";

export const FILE_KEY_BYTES = 32;

export interface ChunkCipher {
  encrypt(index: number, plain: Bytes): Promise<Bytes>;
  decrypt(index: number, encrypted: Bytes): Promise<Bytes>;
}

/**
 * The STREAM construction under a key that serves one file. A nonce holds the part, the chunk's index and whether it
 * is the last, so chunks cannot be reordered, cut off, or swapped between a file and its thumbnail.
 */
export function chunkCipher(aes: AesGcm, key: string, part: AttachmentPart, sizeBytes: number): ChunkCipher {
  const keyBytes = Uint8Array.from(base64.decode(key));
  const lastIndex = chunkCount(sizeBytes) - 1;

  function nonce(index: number): Bytes {
    const view = new DataView(new ArrayBuffer(12));
    view.setUint8(0, part === "file" ? 0 : 1);
    view.setUint32(7, index);
    view.setUint8(11, index === lastIndex ? 1 : 0);
    return new Uint8Array(view.buffer);
  }

  return {
    encrypt: (index, plain) => aes.encrypt(keyBytes, nonce(index), plain),
    decrypt: (index, encrypted) =>
      aes.decrypt(keyBytes, nonce(index), encrypted).catch(() => {
        throw new Refusal("invalid_input", "This file was damaged or altered on its way.");
      }),
  };
}
