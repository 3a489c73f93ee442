import { DrizzleQueryError } from "drizzle-orm";
import {
  pino,
  stdSerializers,
  type DestinationStream,
  type Level,
  type Logger,
} from "pino";

/** A Drizzle error's message lists the query's parameters, so only its cause is logged. */
export function serializeError(error: Error) {
  return stdSerializers.err(
    error instanceof DrizzleQueryError && error.cause ? error.cause : error,
  );
}

export function createLogger(
  level: Level,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      // PostgreSQL quotes rows in `detail` and `where`; a URL error holds the URL in `input`.
      redact: ["err.detail", "err.where", "err.client", "err.input"],
    },
    destination,
  );
}
