import type { AesGcm, Bytes } from "./access";

async function run(operation: keyof AesGcm, key: Bytes, iv: Bytes, input: Bytes): Promise<Bytes> {
  const imported = await crypto.subtle.importKey("raw", key, "AES-GCM", false, [operation]);
  return new Uint8Array(await crypto.subtle[operation]({ name: "AES-GCM", iv }, imported, input));
}

/** For browsers, Bun and Node. A phone has no WebCrypto. */
export const webCryptoAes: AesGcm = {
  encrypt: (key, nonce, plain) => run("encrypt", key, nonce, plain),
  decrypt: (key, nonce, encrypted) => run("decrypt", key, nonce, encrypted),
};
