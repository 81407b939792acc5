import pino, { type DestinationStream, type Logger } from "pino";
import type { Config } from "./config";
import { errorCode, rootCause } from "./failures";

/** Leaves out an error's other fields, where drivers put the values that a query was given. */
function describeError(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: errorCode(cause), message: cause.message, stack: cause.stack };
}

export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino(
    {
      level: config.logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError, error: describeError },
    },
    destination,
  );
}
