import cors from "cors";
import express from "express";

import { cannedLanguageModel } from "./cannedLanguageModel";
import { createInboxRouter, INBOX_PATH } from "./createInboxRouter";
import {
  createDatabaseIfMissing,
  DatabaseSetupError,
  getDevelopmentDatabaseUrl,
} from "./databaseAdministration";
import { seedDemoPlant } from "./seedDemoPlant";
import { startMailSink } from "./startMailSink";
import { TEST_LOGINS, TEST_SIGN_IN_CODE } from "../../dev/testLogins";
import { createApp } from "../src/createApp";
import { createLogger } from "../src/createLogger";
import { connectDatabase } from "../src/database/connectDatabase";
import { migrateDatabase } from "../src/database/migrateDatabase";
import type { Dependencies } from "../src/dependencies";
import { loadEnvironmentVariables } from "../src/environment";
import { createRateLimiter } from "../src/http/createRateLimiter";
import { startJobQueue } from "../src/jobs/startJobQueue";
import { createSmtpMailer } from "../src/mail/createSmtpMailer";
import { createFileMediaStore } from "../src/media/createFileMediaStore";
import { startChangeListener } from "../src/records/startChangeListener";
import { startServer, waitForShutdownSignal } from "../src/startServer";

/** An end-to-end suite signs in far more often than a plant does. */
const RATE_LIMIT_MULTIPLIER = 1000;
const PREFLIGHT_MAX_AGE_SEC = 3600;

function printLogins(port: number): void {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(8)}${email}`,
  );
  console.log(
    [
      `Taktwell API: http://127.0.0.1:${port}`,
      `Mail inbox:   http://127.0.0.1:${port}${INBOX_PATH}`,
      `Test logins (the sign-in code is ${TEST_SIGN_IN_CODE}, for any e-mail address):`,
      ...logins,
    ].join("\n"),
  );
}

async function main() {
  const { HOST, PORT } = loadEnvironmentVariables();
  // Phones on the local network must reach the server by default.
  const address = { host: HOST || "0.0.0.0", port: Number(PORT || 4000) };
  const logger = createLogger("warn");
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const mailSink = await startMailSink();

  const dependencies: Dependencies = {
    database,
    jobQueue: await startJobQueue(database, logger),
    rateLimiter: createRateLimiter(database, {
      limitMultiplier: RATE_LIMIT_MULTIPLIER,
    }),
    mailer: createSmtpMailer(mailSink.smtpUrl, "Taktwell <mail@taktwell.test>"),
    mediaStore: createFileMediaStore(process.env.MEDIA_DIRECTORY || "media"),
    changeListener: startChangeListener(database, logger),
    languageModel: cannedLanguageModel,
    generateSignInCode: () => TEST_SIGN_IN_CODE,
    clock: { getTime: () => new Date() },
    logger,
  };
  await seedDemoPlant(dependencies);
  const app = express().use(
    cors({ exposedHeaders: ["Retry-After"], maxAge: PREFLIGHT_MAX_AGE_SEC }),
    createInboxRouter(mailSink),
    createApp(dependencies),
  );
  const server = await startServer(app, dependencies, address);
  printLogins(address.port);

  await waitForShutdownSignal();
  await server.stop();
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof DatabaseSetupError ? error.message : error);
    process.exit(1);
  },
);
