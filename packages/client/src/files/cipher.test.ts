import { expect, test } from "bun:test";
import { FILE_CHUNK_BYTES } from "@messenger/contract";
import { chunkCipher } from "./cipher";
import { webCryptoAes } from "./web-crypto";

const KEY = Buffer.alloc(32, 7).toString("base64");
const THREE_CHUNKS = 3 * FILE_CHUNK_BYTES;
const plain = new TextEncoder().encode("the second chunk");
const cipher = chunkCipher(webCryptoAes, KEY, "file", THREE_CHUNKS);
const encrypted = await cipher.encrypt(1, plain);

test("a chunk opens in its own place", async () => {
  expect(await cipher.decrypt(1, encrypted)).toEqual(plain);
});

test("the format stays as devices already store it", () => {
  expect(Buffer.from(encrypted).toString("hex")).toMatchInlineSnapshot(
    `"a94fdee8b0de83ed3d9a90ebf26e9e06947b8c6acc819a5364b09c063907386c"`,
  );
});

test.each([
  [
    "altered",
    () =>
      cipher.decrypt(
        1,
        encrypted.map((byte, index) => (index === 0 ? ~byte : byte)),
      ),
  ],
  ["moved", () => cipher.decrypt(0, encrypted)],
  ["made the last", () => chunkCipher(webCryptoAes, KEY, "file", 2 * FILE_CHUNK_BYTES).decrypt(1, encrypted)],
  ["passed off as a thumbnail", () => chunkCipher(webCryptoAes, KEY, "thumbnail", THREE_CHUNKS).decrypt(1, encrypted)],
])("a chunk that was %s is refused", async (_change, open) => {
  await expect(open()).rejects.toThrow("damaged or altered");
});
