import { join } from "node:path";
import { eventually } from "./eventually";

const FROM_SOURCE = [process.execPath, join(import.meta.dir, "../../apps/server/src/main.ts")];

type Env = Record<string, string>;
const spawn = (command: string[], env: Env) =>
  Bun.spawn(command, { cwd: "/", env: { PATH: process.env.PATH, PORT: "0", ...env }, stderr: "pipe" });

/** Runs `secure-messenger` to its end. */
export async function runCommand(env: Env, args: string[], program = FROM_SOURCE) {
  const child = spawn([...program, ...args], env);
  const [stdout, stderr, exitCode] = await Promise.all([child.stdout.text(), child.stderr.text(), child.exited]);
  return { stdout, stderr, exitCode };
}

/** The server in a process of its own. `await using` stops it. */
export async function spawnServer(env: Env, program = FROM_SOURCE) {
  const child = spawn(program, env);
  let printed = "";
  for (const stream of [child.stdout, child.stderr]) {
    void stream.pipeTo(new WritableStream({ write: (chunk) => void (printed += Buffer.from(chunk).toString()) }));
  }
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), child.exited);

  await eventually(() => printed.includes("is running at") || child.exitCode !== null, 120_000);
  const url = printed.match(/is running at (\S+)/)?.[1];
  if (!url) throw new Error(`The server did not start: ${printed}`);
  return {
    url,
    stop,
    async [Symbol.asyncDispose]() {
      await stop("SIGTERM");
    },
  };
}
