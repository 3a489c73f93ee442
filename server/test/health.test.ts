import { once } from "node:events";

import { sql } from "drizzle-orm";
import supertest from "supertest";
import { expect, onTestFinished, vi } from "vitest";

import { createApp } from "../src/createApp";
import { expectError } from "./support/expectError";
import { silentLogger } from "./support/fakes";
import { it } from "./support/fixtures";
import { WAIT_TIMEOUT_MS } from "./support/waitTimeout";
import { connectDatabase } from "../src/database/connectDatabase";

it.override("dependencyOverrides", { logger: silentLogger });

it("reports a reachable database", async ({ server }) => {
  await server.anonymous
    .get("/health")
    .expect(200, { status: "ok", service: "taktwell" });
});

it("recovers after PostgreSQL drops every connection", async ({ server }) => {
  const termination = server.database.transaction((transaction) =>
    transaction.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and usename = current_user
          order by pid = pg_backend_pid()`,
    ),
  );

  await expect(termination).rejects.toThrow();
  await vi.waitFor(
    () => server.anonymous.get("/health").expect(200),
    WAIT_TIMEOUT_MS,
  );
});

it("frees the connection of a transaction that fails to begin", async ({
  server,
}) => {
  const database = connectDatabase(
    server.databaseUrl,
    server.dependencies.logger,
  );
  database.$client.once("acquire", (client) => void client.end());

  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow(
    "begin",
  );

  expect(database.$client.totalCount).toBe(0);
});

it("answers 503 while the database is unreachable", async ({ server }) => {
  const database = connectDatabase(
    server.databaseUrl,
    server.dependencies.logger,
  );
  await database.$client.end();
  const app = createApp({ ...server.dependencies, database });
  const httpServer = app.listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  onTestFinished(() => void httpServer.close());

  expectError(
    await supertest(httpServer).get("/health"),
    503,
    "database_unavailable",
  );
});
