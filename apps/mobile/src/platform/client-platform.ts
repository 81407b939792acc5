import type { Platform } from "@messenger/client";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { device } from "./device";
import { fileAccess } from "./files";
import { secrets } from "./secrets";
import { storage } from "./storage";

export const clientPlatform: Platform = {
  device,
  storage,
  secrets,
  files: fileAccess,
  clock: {
    now: () => Date.now(),
    after(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  },
  // Not getRandomBytes, which can fall back to Math.random in development.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, Uint8Array.from(bytes))),
};
