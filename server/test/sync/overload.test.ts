import { it, onTestFinished } from "vitest";

import { buildSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { silentLogger } from "../support/fakes";
import { startTestServer } from "../support/startTestServer";
import { buildWrite } from "../support/syncRequests";

it("answers a push with 503 while every database connection is in use", async () => {
  const server = await startTestServer({ logger: silentLogger });
  const { owner, siteId } = await buildSite(server);
  const pool = server.database.$client;
  const { max, connectionTimeoutMillis } = pool.options;
  const clients = await Promise.all(
    Array.from({ length: max }, () => pool.connect()),
  );
  pool.options.connectionTimeoutMillis = 50;
  onTestFinished(async () => {
    pool.options.connectionTimeoutMillis = connectionTimeoutMillis;
    for (const client of clients) client.release();
    await server.stop();
  });

  const response = await owner.client
    .post(`/sites/${siteId}/changes`)
    .send({ writes: [buildWrite()] });

  expectError(response, 503, "database_unavailable");
});
