import {
  type AttachmentPart,
  CHUNK_TAG_BYTES,
  chunkCount,
  FILE_CHUNK_BYTES,
  notFound,
  Refusal,
} from "@messenger/contract";
import type { AxiosInstance } from "axios";
import type { AesGcm, Bytes } from "./access";
import { chunkCipher } from "./cipher";
import type { DeviceAttachment } from "./sealed-file";
import { CHUNK_TIMEOUT_MS } from "./upload";

export interface DecryptOptions {
  /** Receives the plain chunks in order. Each has been authenticated. */
  write(chunk: Bytes): void | Promise<void>;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

/** Fetches a secret chat's file range by range, and holds one chunk at a time. */
export async function downloadSecretFile(
  { http, aes }: { http: AxiosInstance; aes: AesGcm },
  attachment: DeviceAttachment,
  part: AttachmentPart,
  options: DecryptOptions,
): Promise<void> {
  const url = part === "file" ? attachment.url : attachment.thumbUrl;
  if (!url) throw notFound("Thumbnail");
  if (!attachment.key) throw new Refusal("invalid_input", "This device has no key for the file.");
  // A thumbnail is always one chunk.
  const sizeBytes = part === "file" ? attachment.sizeBytes : 0;
  const cipher = chunkCipher(aes, attachment.key, part, sizeBytes);
  const chunks = chunkCount(sizeBytes);
  const stride = FILE_CHUNK_BYTES + CHUNK_TAG_BYTES;

  for (let index = 0; index < chunks; index++) {
    const { data } = await http.get<ArrayBuffer>(url, {
      headers: { Range: `bytes=${index * stride}-${(index + 1) * stride - 1}` },
      responseType: "arraybuffer",
      timeout: CHUNK_TIMEOUT_MS,
      signal: options.signal,
    });
    await options.write(await cipher.decrypt(index, new Uint8Array(data)));
    options.onProgress?.((index + 1) / chunks);
  }
}
