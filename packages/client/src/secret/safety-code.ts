import type { SecretEnd } from "@messenger/contract";
import { utf8 } from "@scure/base";
import nacl from "tweetnacl";

const GROUPS_A_SIDE = 6;
const BYTES_A_GROUP = 5;

function fingerprint({ userId, deviceId, publicKey }: SecretEnd): string[] {
  const digest = nacl.hash(utf8.decode(JSON.stringify(["safety code 1", userId, deviceId, publicKey])));
  return Array.from({ length: GROUPS_A_SIDE }, (_, group) => {
    const bytes = digest.subarray(group * BYTES_A_GROUP, (group + 1) * BYTES_A_GROUP);
    return String(bytes.reduce((value, byte) => value * 256 + byte, 0) % 100_000).padStart(5, "0");
  });
}

/**
 * Twelve groups of five digits, the same on both devices unless someone stands between them. Each side has its own
 * half, so a forger must match a given fingerprint, and cannot just search for two keys that collide.
 */
export function safetyCode(ends: readonly SecretEnd[]): string[] {
  return [...ends].sort((a, b) => (a.userId < b.userId ? -1 : 1)).flatMap(fingerprint);
}
