// The real server under Bun, steered by Playwright, which runs under Node.
import type { UserId } from "@messenger/contract";
import { issueGrant } from "../../../apps/server/src/accounts/grants";
import { startTestServer } from "../../support/server";

const server = await startTestServer({ env: { LOG_LEVEL: "error", ...JSON.parse(process.argv[2]!) } });

const commands = {
  async createUser(name: string) {
    const { username, viewer } = await server.createUser(name);
    return { username, viewer };
  },
  grant: (userId: UserId, codeChallenge: string) => issueGrant(server.context, userId, "session", codeChallenge),
  sql: async (text: string, values: unknown[]) => (await server.context.pool.query(text, values)).rows,
  advanceClock: async (ms: number) => server.advanceClock(ms),
  runJobs: () => server.runJobs(),
  shutDown: () => server.shutDown(),
  start: () => server.start(),
};
export type Commands = typeof commands;

process.on("message", ({ id, name, args }: { id: number; name: keyof Commands; args: unknown[] }) => {
  (commands[name] as (...args: unknown[]) => Promise<unknown>)(...args).then(
    (result) => process.send!({ id, result }),
    (error) => process.send!({ id, error: String(error) }),
  );
});
process.on("disconnect", () => void server.stop().finally(() => process.exit()));
process.send!({ url: server.url });
