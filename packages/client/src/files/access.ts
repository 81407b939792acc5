import type { LocalFile } from "../state";

export type Bytes = Uint8Array<ArrayBuffer>;

/** AES-256-GCM with a 12-byte nonce. The 16-byte tag follows the ciphertext. */
export interface AesGcm {
  encrypt(key: Bytes, nonce: Bytes, plain: Bytes): Promise<Bytes>;
  /** Rejects if anything was altered. */
  decrypt(key: Bytes, nonce: Bytes, encrypted: Bytes): Promise<Bytes>;
}

/** Produces a file's content by passing its chunks, in order, to `write`. */
export type ChunkSource = (write: (chunk: Bytes) => Promise<void>) => Promise<void>;

/** Files on this device. Nothing here holds a whole file in memory. */
export interface FileAccess {
  /** Takes a file and its thumbnail into the app's own storage, where they outlast the app being killed. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** Keeps a new file, and returns its `uri`. If `fill` rejects, nothing is kept. */
  keepChunks(fill: ChunkSource): Promise<string>;
  /** Shorter than `length` at the end of the file. */
  read(uri: string, offset: number, length: number): Promise<Bytes>;
  /** Removes what `keep` returned. */
  discard(file: LocalFile): Promise<void>;
  /** Removes every kept and downloaded file. */
  wipe(): Promise<void>;
  aes: AesGcm;
}
