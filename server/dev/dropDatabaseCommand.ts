import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
} from "./databaseAdministration";

// The next start of the development server creates and seeds it again.
async function main() {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await dropDatabase(databaseUrl);
}

void main();
