import { type ChunkSource, webCryptoAes } from "@messenger/client";
import { inertMime } from "@messenger/contract";
import { clear, createStore, del, get, set } from "idb-keyval";
import type { DeviceFiles, OpenFile } from "./files";

const KEPT = "kept:";
const keptFiles = createStore("messenger-files-v1", "outbox");
/** A blob is a handle on bytes that the browser stores, so holding one costs this page no memory. */
const adopted = new Map<string, Blob>();

async function blobAt(uri: string): Promise<Blob> {
  const blob = adopted.get(uri) ?? (await get<Blob>(uri, keptFiles));
  if (!blob) throw new Error("The file is no longer on this device.");
  return blob;
}

/** A blob's address has our origin, so its type must not be one that runs as a document. */
function address(blob: Blob, mime: string): OpenFile {
  const uri = URL.createObjectURL(blob.slice(0, blob.size, inertMime(mime)));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

function forget(uri: string): void {
  adopted.delete(uri);
  URL.revokeObjectURL(uri);
}

async function collect(fill: ChunkSource): Promise<Blob> {
  const parts: Blob[] = [];
  await fill(async (chunk) => {
    parts.push(new Blob([chunk]));
  });
  return new Blob(parts);
}

async function store(blob: Blob): Promise<string> {
  const key = KEPT + crypto.randomUUID();
  await set(key, blob, keptFiles);
  return key;
}

async function moveIn(uri: string): Promise<string> {
  const key = await store(await blobAt(uri));
  forget(uri);
  return key;
}

export const fileAccess: DeviceFiles = {
  aes: webCryptoAes,

  keep: async (file) => ({
    ...file,
    uri: await moveIn(file.uri),
    thumbUri: file.thumbUri && (await moveIn(file.thumbUri)),
  }),

  keepChunks: async (fill) => store(await collect(fill)),

  async read(uri, offset, length) {
    const blob = await blobAt(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async discard({ uri, thumbUri }) {
    for (const each of [uri, thumbUri]) {
      if (each?.startsWith(KEPT)) await del(each, keptFiles);
      else if (each) forget(each);
    }
  },

  async wipe() {
    for (const uri of adopted.keys()) forget(uri);
    await clear(keptFiles);
  },

  async adopt({ uri, file }) {
    const blob = file ?? (await (await fetch(uri)).blob());
    adopted.set(uri, blob);
    return { sizeBytes: blob.size, mime: blob.type || undefined };
  },

  async open(uri) {
    const blob = await blobAt(uri);
    return address(blob, blob.type);
  },

  assemble: async ({ mime }, fill) => address(await collect(fill), mime),
};
