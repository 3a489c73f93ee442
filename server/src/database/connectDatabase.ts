import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool } from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 10_000;
const CASING = "snake_case";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
export type Queryable = Database | Transaction;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool emits it for
  // an idle connection, and the client itself emits it while it is checked out.
  function logConnectionError(error: Error) {
    logger.warn({ reason: error.message }, "PostgreSQL connection lost");
  }
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) =>
    client.off("error", logConnectionError),
  );

  const database = drizzle({ client: pool, casing: CASING });
  // Drizzle 0.45 never releases a pooled client whose BEGIN fails, so dropped
  // connections would exhaust the pool. It is given a checked-out client instead.
  database.transaction = async (runTransaction, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(
        runTransaction,
        config,
      );
    } finally {
      client.release();
    }
  };
  return database;
}
