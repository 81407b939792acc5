import { scryptAsync } from "@noble/hashes/scrypt.js";
import { base64 } from "@scure/base";
import { z } from "zod";
import type { Platform } from "../platform";

export const PASSCODE_LENGTH = { min: 4, max: 12 } as const;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const FREE_TRIES = 4;
const WAITS_MS = [30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS, 60 * MINUTE_MS];

/** scrypt's N, as high as an unlock can bear. Hermes has no JIT, but a phone also keeps the hash in its keystore. */
const SCRYPT_COST = { ios: 2 ** 11, android: 2 ** 11, web: 2 ** 15 } as const;

export const passcodeHashSchema = z.object({ salt: z.base64(), cost: z.int().positive(), digest: z.base64() });
type PasscodeHash = z.infer<typeof passcodeHashSchema>;

async function digestOf(passcode: string, { salt, cost }: Omit<PasscodeHash, "digest">): Promise<string> {
  const bytes = Uint8Array.from(passcode, (digit) => digit.charCodeAt(0));
  // Each pause costs a frame on a phone, so it pauses seldom.
  return base64.encode(await scryptAsync(bytes, base64.decode(salt), { N: cost, r: 8, p: 1, asyncTick: 100 }));
}

export const isPasscode = (typed: string): boolean =>
  /^\d+$/.test(typed) && typed.length >= PASSCODE_LENGTH.min && typed.length <= PASSCODE_LENGTH.max;

export async function hashPasscode(passcode: string, platform: Platform): Promise<PasscodeHash> {
  const recipe = { salt: base64.encode(platform.randomBytes(16)), cost: SCRYPT_COST[platform.device.platform] };
  return { ...recipe, digest: await digestOf(passcode, recipe) };
}

export const matchesPasscode = async (typed: string, hash: PasscodeHash): Promise<boolean> =>
  isPasscode(typed) && (await digestOf(typed, hash)) === hash.digest;

/** How long to wait after this many wrong tries in a row. */
export const waitAfter = (failures: number): number =>
  WAITS_MS[Math.min(failures - FREE_TRIES, WAITS_MS.length) - 1] ?? 0;
