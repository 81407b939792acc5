import { base64, utf8 } from "@scure/base";
import nacl from "tweetnacl";
import type { Platform } from "../platform";

export type Random = Pick<Platform, "randomBytes">;

/** XSalsa20-Poly1305 under a fresh random nonce, which goes in front. With a key from `box.before`, this is `box`. */
export function sealJson(value: unknown, key: Uint8Array, random: Random): string {
  const nonce = random.randomBytes(nacl.secretbox.nonceLength);
  const encrypted = nacl.secretbox(utf8.decode(JSON.stringify(value)), nonce, key);
  const sealed = new Uint8Array(nonce.length + encrypted.length);
  sealed.set(nonce);
  sealed.set(encrypted, nonce.length);
  return base64.encode(sealed);
}

/** Null if it was altered, or made with another key. */
export function openJson(sealed: string, key: Uint8Array): unknown {
  const { nonceLength } = nacl.secretbox;
  try {
    const bytes = base64.decode(sealed);
    const plain = nacl.secretbox.open(bytes.subarray(nonceLength), bytes.subarray(0, nonceLength), key);
    return plain && JSON.parse(utf8.encode(plain));
  } catch {
    return null;
  }
}
