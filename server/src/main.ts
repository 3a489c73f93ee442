import { generateSignInCode } from "./accounts/generateSignInCode";
import { configureLanguageModel } from "./assistant/configureLanguageModel";
import { createApp } from "./createApp";
import { createLogger } from "./createLogger";
import { connectDatabase } from "./database/connectDatabase";
import { migrateDatabase } from "./database/migrateDatabase";
import type { Dependencies } from "./dependencies";
import { loadEnvironmentVariables, parseEnvironment } from "./environment";
import { createRateLimiter } from "./http/createRateLimiter";
import { startJobQueue } from "./jobs/startJobQueue";
import { createSmtpMailer } from "./mail/createSmtpMailer";
import { createFileMediaStore } from "./media/createFileMediaStore";
import { startChangeListener } from "./records/startChangeListener";
import { startServer, waitForShutdownSignal } from "./startServer";

const logger = createLogger("info");

async function main() {
  const environment = parseEnvironment(loadEnvironmentVariables());
  logger.level = environment.LOG_LEVEL;
  const languageModel = configureLanguageModel(environment);
  const database = connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);

  const dependencies: Dependencies = {
    database,
    jobQueue: await startJobQueue(database, logger),
    rateLimiter: createRateLimiter(database),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStore: createFileMediaStore(environment.MEDIA_DIRECTORY),
    changeListener: startChangeListener(database, logger),
    languageModel,
    generateSignInCode,
    clock: { getTime: () => new Date() },
    logger,
  };
  const app = createApp(dependencies);
  app.set("trust proxy", environment.TRUSTED_PROXY_COUNT);
  const server = await startServer(app, dependencies, {
    host: environment.HOST,
    port: environment.PORT,
  });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ address: server.httpServer.address() }, "listening");

  logger.info({ signal: await shutdownSignal }, "stopping");
  await server.stop();
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    logger.fatal({ err: error }, "server failed");
    process.exit(1);
  },
);
