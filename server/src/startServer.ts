import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

import type { Dependencies } from "./dependencies";
import { startWorkers } from "./jobs/startWorkers";

const SHUTDOWN_GRACE_MS = 4_000;
/** Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Lets running requests finish, then aborts the rest; the app retries those. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const graceTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await once(httpServer.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/** Starts the workers and serves `app`. `stop` also closes the job queue and the database. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  address: { host: string; port: number },
) {
  await startWorkers(dependencies);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(httpServer.listen(address), "listening");
  return {
    httpServer,
    async stop() {
      await Promise.all([
        closeHttpServer(httpServer),
        dependencies.changeListener.close(),
        dependencies.jobQueue.stop({ timeout: SHUTDOWN_GRACE_MS }),
      ]);
      await dependencies.database.$client.end();
    },
  };
}

/** Resolves with the first termination signal. Later ones are ignored, because npm repeats them. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
}
