import type { UserId } from "@messenger/contract";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { TestUser } from "../../support/user";
import type { Commands } from "./server-process";

export async function startJourneyServer(env: Record<string, string>) {
  const script = fileURLToPath(new URL("server-process.ts", import.meta.url));
  const child = spawn("bun", [script, JSON.stringify(env)], { stdio: ["ignore", "inherit", "inherit", "ipc"] });
  const exited = once(child, "exit");
  const started = await Promise.race([once(child, "message"), exited.then(() => null)]);
  if (!started) throw new Error("The server did not start.");
  const url: string = started[0].url;

  const waiting = new Map<number, (answer: { result?: unknown; error?: string }) => void>();
  child.on("message", (answer: { id: number }) => waiting.get(answer.id)?.(answer as {}));

  const call = <Name extends keyof Commands>(name: Name, ...args: Parameters<Commands[Name]>) =>
    new Promise((resolve, reject) => {
      const id = waiting.size;
      waiting.set(id, ({ result, error }) => (error ? reject(new Error(error)) : resolve(result)));
      child.send({ id, name, args });
    }) as ReturnType<Commands[Name]>;

  return {
    url,
    /** A person with a profile who speaks the API directly, without a browser. */
    async createUser(name: string) {
      const { username, viewer } = await call("createUser", name);
      return new TestUser(url, username, viewer);
    },
    grant: (userId: UserId, codeChallenge: string) => call("grant", userId, codeChallenge),
    sql: (text: string, values: unknown[] = []) => call("sql", text, values),
    advanceClock: (ms: number) => call("advanceClock", ms),
    runJobs: () => call("runJobs"),
    shutDown: () => call("shutDown"),
    start: () => call("start"),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}

export type JourneyServer = Awaited<ReturnType<typeof startJourneyServer>>;
