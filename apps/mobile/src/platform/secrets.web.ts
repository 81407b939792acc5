import { createStore, del, get, set } from "idb-keyval";
import type * as phone from "./secrets";

interface Sealed {
  /** Not extractable: a script can use it on this origin, but cannot read it out. */
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const database = createStore("secrets.v1", "secrets");

export const secrets: typeof phone.secrets = {
  async get(name) {
    const sealed = await get<Sealed>(name, database);
    if (!sealed) return null;
    const { key, iv, ciphertext } = sealed;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, ciphertext));
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, ["encrypt", "decrypt"]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, new TextEncoder().encode(value));
    await set(name, { key, iv, ciphertext } satisfies Sealed, database);
  },
  remove: (name) => del(name, database),
};
