import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { startTestServer, type TestServer } from "./support/startTestServer";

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
