import { createRequire } from "node:module";
import { join } from "node:path";

export const APP_DIR = join(import.meta.dir, "../apps/mobile");

/** Runs Expo's command line under Node, which it needs, and throws if it fails. */
export async function expo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const cli = createRequire(join(APP_DIR, "package.json")).resolve("expo/bin/cli");
  const child = Bun.spawn(["node", cli, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    stdio: ["inherit", "inherit", "inherit"],
  });
  if ((await child.exited) !== 0) throw new Error(`expo ${args[0]} failed.`);
}
