import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { ApiError } from "./http/ApiError";
import { createRequestLogger } from "./http/createRequestLogger";
import { handleError } from "./http/handleError";
import { routes } from "./routes";

/** A smaller body fits in the first TCP window, and compressing it costs more than it saves. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set("etag", false);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet(),
    compression({ threshold: MIN_COMPRESSED_BYTES }),
  );
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  for (const route of routes) {
    route.register(app, dependencies);
  }
  app.use((request) => {
    throw new ApiError(
      "not_found",
      `no route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
