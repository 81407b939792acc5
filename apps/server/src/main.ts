import { loadConfig, OperatorError } from "./core/config";
import { startServer } from "./server";

try {
  const server = await startServer(loadConfig(process.env));
  const { log, config } = server.context;
  process.on("unhandledRejection", (error) => log.error({ err: error }, "A background task failed"));
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => void server.stop().then(() => process.exit(0)));
  console.log(`Secure Messenger is running at ${config.publicOrigin ?? server.url}`);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
