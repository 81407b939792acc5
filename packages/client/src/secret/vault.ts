import { base64 } from "@scure/base";
import nacl from "tweetnacl";
import type { KeyValueStore } from "../platform";
import { readRecord, writeRecord } from "../storage/records";
import { openJson, sealJson, type Random } from "./box";

const SECRET_NAME = "device-keys";

interface DeviceKeys {
  publicKey: string;
  secretKey: string;
  /** Encrypts what a secret chat keeps on this device before it is sent. */
  storageKey: string;
}

/** This device's keys. The private ones stay in secure storage and in here. */
export class Vault {
  private constructor(
    private readonly keys: DeviceKeys,
    private readonly random: Random,
  ) {}

  static async open(secrets: KeyValueStore, random: Random): Promise<Vault> {
    const stored = await readRecord<DeviceKeys>(secrets, SECRET_NAME);
    if (stored) return new Vault(stored, random);
    const pair = nacl.box.keyPair.fromSecretKey(random.randomBytes(nacl.box.secretKeyLength));
    const keys = {
      publicKey: base64.encode(pair.publicKey),
      secretKey: base64.encode(pair.secretKey),
      storageKey: base64.encode(random.randomBytes(nacl.secretbox.keyLength)),
    };
    await writeRecord(secrets, SECRET_NAME, keys);
    return new Vault(keys, random);
  }

  get publicKey(): string {
    return this.keys.publicKey;
  }

  /** Null if the other key is malformed. This is slow on a phone, so keep the result. */
  agreeOn(publicKey: string): Uint8Array | null {
    try {
      return nacl.box.before(base64.decode(publicKey), base64.decode(this.keys.secretKey));
    } catch {
      return null;
    }
  }

  seal(value: unknown): string {
    return sealJson(value, base64.decode(this.keys.storageKey), this.random);
  }

  open<T>(sealed: string): T | null {
    return openJson(sealed, base64.decode(this.keys.storageKey)) as T | null;
  }
}
