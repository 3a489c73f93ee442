import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs no header and no body, because they hold tokens, codes and passwords. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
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
