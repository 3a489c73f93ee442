import { createLogger } from "./createLogger";
import { connectDatabase } from "./database/connectDatabase";
import { migrateDatabase } from "./database/migrateDatabase";
import { loadEnvironmentVariables, parseEnvironment } from "./environment";
import { resetCursors } from "./records/resetCursors";

const logger = createLogger("info");

async function main() {
  const environment = parseEnvironment(loadEnvironmentVariables());
  const database = connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);
  await resetCursors(database);
  await database.$client.end();
  logger.info("cursors reset");
}

main().catch((error: unknown) => {
  logger.fatal({ err: error }, "resetting cursors failed");
  process.exit(1);
});
