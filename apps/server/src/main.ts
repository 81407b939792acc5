import { resolve } from "node:path";
import { version } from "../../../package.json";
import { commandNamed, COMMANDS } from "./cli/commands";
import { acceptCommands, carryOut } from "./cli/control";
import { loadConfig, OperatorError } from "./core/config";
import { rootCause } from "./core/failures";
import { startServer } from "./server";

const HELP = `Usage: secure-messenger [command]

  ${"start".padEnd(28)}Run the server and the web app (the default)
${Array.from(COMMANDS, ([name, { argument, summary }]) => `  ${`${name} ${argument}`.padEnd(28)}${summary}`).join("\n")}

<account> is an account name, or @ and a username.
Settings come from the environment or a .env file: PORT (3000), DATA_DIR (./data), DATABASE_URL, TLS_CERT and more.
docs/self-hosting.md lists them all. Give every command the same settings as the server.`;

async function serve(): Promise<void> {
  const stopRequested = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  await using resources = new AsyncDisposableStack();
  const { context, url } = resources.adopt(await startServer(loadConfig(process.env)), (server) => server.stop());
  resources.use(await acceptCommands(context));
  process.on("unhandledRejection", (error) => context.log.error({ err: error }, "A background task failed"));
  console.log(`Secure Messenger is running at ${context.config.publicOrigin ?? url}`);
  await stopRequested;
}

async function main(args: string[]): Promise<void> {
  const [name = "start", typed, ...extra] = args;
  if (name === "help" || args.includes("--help") || args.includes("-h")) return console.log(HELP);
  if (name === "--version") return console.log(version);
  if (name === "start") {
    if (typed) throw new OperatorError("start takes its settings from the environment. See secure-messenger --help.");
    return serve();
  }

  const { argument } = commandNamed(name);
  if (!typed || extra.length > 0) throw new OperatorError(`Usage: secure-messenger ${name} ${argument}`);
  console.log(
    await carryOut(loadConfig(process.env), { name, argument: argument === "<folder>" ? resolve(typed) : typed }),
  );
}

try {
  await main(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  // A system error that names its file says enough without a stack.
  const oneLine = error instanceof OperatorError || (error instanceof Error && "path" in error);
  console.error(oneLine ? error.message : rootCause(error));
  process.exit(1);
}
