import { once } from "node:events";

import { sql } from "drizzle-orm";
import supertest from "supertest";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";

import { createApp } from "../src/createApp";
import { expectError } from "./support/expectError";
import { startTestServer, type TestServer } from "./support/startTestServer";
import { connectDatabase } from "../src/database/connectDatabase";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it("reports a reachable database", async () => {
  await server.anonymous
    .get("/health")
    .expect(200, { status: "ok", service: "taktwell" });
});

it("recovers after PostgreSQL drops every connection", async () => {
  const termination = server.database.transaction((transaction) =>
    transaction.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and usename = current_user
          order by pid = pg_backend_pid()`,
    ),
  );

  await expect(termination).rejects.toThrow();
  await vi.waitFor(() => server.anonymous.get("/health").expect(200), 10_000);
});

it("frees the connection of a transaction that fails to begin", async () => {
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

it("answers 503 while the database is unreachable", async () => {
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
