import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

import { serializeError } from "../createLogger";

/** Logs no header and no body, because they hold tokens, codes and passwords. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, { statusCode }) =>
      statusCode >= 500 ? "error" : "info",
    serializers: {
      err: serializeError,
      req: ({ id, method, url, ip }: Record<string, unknown>) => ({
        id,
        method,
        url,
        ip,
      }),
      res: ({ statusCode }: Record<string, unknown>) => ({ statusCode }),
    },
  });
}
