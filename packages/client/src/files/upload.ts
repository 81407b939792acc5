import {
  type AttachmentId,
  attachmentIdSchema,
  CHUNK_TAG_BYTES,
  encryptedSize,
  FILE_CHUNK_BYTES,
  Refusal,
  UPLOAD_LIMITS,
  UPLOAD_PATH,
} from "@messenger/contract";
import { base64, utf8 } from "@scure/base";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import type { LocalFile } from "../state";
import type { Bytes, FileAccess } from "./access";
import { chunkCipher, FILE_KEY_BYTES } from "./cipher";
import type { SealedFile } from "./sealed-file";

/** Long enough for one chunk on a poor connection. */
export const CHUNK_TIMEOUT_MS = 5 * 60_000;
const TUS_HEADERS = { "Tus-Resumable": "1.0.0" };

/** What lets an upload continue after a restart. It is plain JSON. */
export interface UploadTicket {
  attachmentId: AttachmentId;
  /** In a secret chat, the file's own key. */
  key?: string;
}

export interface Uploader {
  http: AxiosInstance;
  files: FileAccess;
  randomBytes(length: number): Uint8Array;
}

export interface UploadOptions {
  secret: boolean;
  /** The last ticket given for this file, if any. */
  ticket?: UploadTicket;
  onTicket(ticket: UploadTicket): void | Promise<void>;
  /** From 0 to 1. */
  onProgress(share: number): void;
  signal: AbortSignal;
}

const uploadUrl = ({ attachmentId }: UploadTicket) => `${UPLOAD_PATH}/${attachmentId}`;

const tusMetadata = (fields: Record<string, string | number | undefined>) =>
  Object.entries(fields)
    .flatMap(([name, value]) => (value ? [`${name} ${base64.encode(utf8.decode(String(value)))}`] : []))
    .join(",");

// axios sends a view's whole buffer, so a view of part of one is copied.
const bodyOf = (bytes: Bytes) => (bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer;

/**
 * Sends a kept file over tus, one chunk at a time, from wherever the server says that it stopped. Rejects as `http`
 * does. Call it again with the same ticket to continue: a finished upload costs one request, and a cleared one starts over.
 */
export async function uploadFile(
  uploader: Uploader,
  file: LocalFile,
  options: UploadOptions,
): Promise<{ attachmentId: AttachmentId; sealed?: SealedFile }> {
  const { http, files } = uploader;
  const { secret, signal } = options;
  const total = secret ? encryptedSize(file.sizeBytes) : file.sizeBytes;
  // The server makes an ordinary photo's thumbnail itself.
  const thumbUri = secret || file.kind === "video" ? file.thumbUri : undefined;

  const call = (request: Omit<AxiosRequestConfig, "headers"> & { headers?: Record<string, string | number> }) =>
    http.request({ timeout: CHUNK_TIMEOUT_MS, ...request, headers: { ...TUS_HEADERS, ...request.headers }, signal });

  async function create(): Promise<UploadTicket> {
    const { kind, name: filename, mime: filetype, width, height, durationSec } = file;
    const fields = secret ? { encrypted: "true" } : { kind, filename, filetype, width, height, durationSec };
    const headers = { "Upload-Length": total, "Upload-Metadata": tusMetadata(fields) };
    const response = await call({ method: "post", url: UPLOAD_PATH, headers });
    const attachmentId = attachmentIdSchema.parse(String(response.headers["location"]).split("/").at(-1));
    const created = { attachmentId, key: secret ? base64.encode(uploader.randomBytes(FILE_KEY_BYTES)) : undefined };
    await options.onTicket(created);
    return created;
  }

  /** Null if the server has cleared the upload. */
  async function askOffset(ticket: UploadTicket): Promise<number | null> {
    const validateStatus = (status: number) => status === 200 || status === 404;
    const { status, headers } = await call({ method: "head", url: uploadUrl(ticket), validateStatus });
    return status === 404 ? null : Number(headers["upload-offset"]);
  }

  async function sendThumbnail(ticket: UploadTicket, uri: string): Promise<void> {
    const plain = await files.read(uri, 0, UPLOAD_LIMITS.thumbnailBytes - CHUNK_TAG_BYTES);
    const bytes = ticket.key ? await chunkCipher(files.aes, ticket.key, "thumbnail", 0).encrypt(0, plain) : plain;
    const headers = { "Content-Type": "application/octet-stream" };
    await call({ method: "put", url: `${uploadUrl(ticket)}/thumbnail`, headers, data: bodyOf(bytes) });
  }

  /** From `offset` to the end of the chunk that it falls in. */
  async function readFrom({ key }: UploadTicket, offset: number): Promise<Bytes> {
    const stride = FILE_CHUNK_BYTES + (key ? CHUNK_TAG_BYTES : 0);
    const index = Math.floor(offset / stride);
    const start = index * FILE_CHUNK_BYTES;
    const length = Math.min(FILE_CHUNK_BYTES, file.sizeBytes - start);
    const plain = await files.read(file.uri, start, length).catch(() => null);
    if (plain?.length !== length)
      throw new Refusal("invalid_input", "This file can no longer be read. Attach it again.");
    const chunk = key ? await chunkCipher(files.aes, key, "file", file.sizeBytes).encrypt(index, plain) : plain;
    return chunk.subarray(offset % stride);
  }

  async function sendFrom(ticket: UploadTicket, offset: number): Promise<number> {
    const { status, headers } = await call({
      method: "patch",
      url: uploadUrl(ticket),
      headers: { "Content-Type": "application/offset+octet-stream", "Upload-Offset": offset },
      data: bodyOf(await readFrom(ticket, offset)),
      onUploadProgress: ({ loaded }) => options.onProgress(Math.min(1, (offset + loaded) / total)),
      validateStatus: (code) => code === 204 || code === 409,
    });
    if (status === 204) return Number(headers["upload-offset"]);
    // The remains of an interrupted request were stored after this one had asked where to continue.
    const stored = await askOffset(ticket);
    if (stored === null || stored === offset) throw new Refusal("unavailable", "The upload was interrupted.");
    return stored;
  }

  const resumedAt = options.ticket ? await askOffset(options.ticket) : null;
  const ticket = options.ticket && resumedAt !== null ? options.ticket : await create();
  let offset = resumedAt ?? 0;
  if (thumbUri && offset === 0 && total > 0) await sendThumbnail(ticket, thumbUri);
  while (offset < total) {
    options.onProgress(offset / total);
    offset = await sendFrom(ticket, offset);
  }
  options.onProgress(1);

  const { attachmentId, key } = ticket;
  if (!key) return { attachmentId };
  const { kind, name, mime, sizeBytes, width = null, height = null, durationSec = null } = file;
  const hasThumbnail = thumbUri !== undefined;
  return { attachmentId, sealed: { key, kind, name, mime, sizeBytes, width, height, durationSec, hasThumbnail } };
}

/** Frees the server's copy of an upload that no message uses. Never rejects: the server clears it later anyway. */
export async function cancelUpload(http: AxiosInstance, ticket: UploadTicket): Promise<void> {
  await http.delete(uploadUrl(ticket), { headers: TUS_HEADERS }).catch(() => {});
}
