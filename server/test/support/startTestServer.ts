import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { pino } from "pino";
import supertest from "supertest";

import { createTestDatabase } from "./createTestDatabase";
import { createRecordingMailer, createTestClock } from "./fakes";
import { dropDatabase, runStatement } from "../../dev/databaseAdministration";
import { generateSignInCode } from "../../src/accounts/generateSignInCode";
import { createApp } from "../../src/createApp";
import { connectDatabase } from "../../src/database/connectDatabase";
import { migrateDatabase } from "../../src/database/migrateDatabase";
import type { Dependencies } from "../../src/dependencies";
import { createRateLimiter } from "../../src/http/createRateLimiter";
import { startJobQueue } from "../../src/jobs/startJobQueue";
import { createFileMediaStore } from "../../src/media/createFileMediaStore";
import { startChangeListener } from "../../src/records/startChangeListener";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Serves the app on its own migrated database, until `stop` is called.
 * `initialSql` runs before the migrations.
 */
export async function startTestServer(
  overrides: Partial<Dependencies> = {},
  initialSql?: string,
) {
  const logger = overrides.logger ?? pino({ level: "error" });
  const databaseUrl = await createTestDatabase();
  if (initialSql) await runStatement(databaseUrl, initialSql);
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const mailer = createRecordingMailer();
  const clock = createTestClock();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "taktwell-media-"));
  const dependencies: Dependencies = {
    database,
    jobQueue: await startJobQueue(database, logger),
    rateLimiter: createRateLimiter(database),
    mailer,
    mediaStore: createFileMediaStore(mediaDirectory),
    changeListener: startChangeListener(database, logger),
    languageModel: null,
    generateSignInCode,
    clock,
    logger,
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, "127.0.0.1");
  await once(httpServer, "listening");

  return {
    dependencies,
    database,
    databaseUrl,
    mediaDirectory,
    mailer,
    clock,
    /** Sends requests without a token. */
    anonymous: supertest.agent(httpServer),
    createClient: (token: string) =>
      supertest.agent(httpServer).auth(token, { type: "bearer" }),
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await dependencies.changeListener.close();
      await rm(mediaDirectory, { recursive: true });
      await dependencies.jobQueue.stop();
      await database.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}
