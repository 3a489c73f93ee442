import { randomBytes } from "node:crypto";

import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/databaseAdministration";

/** Creates an empty, uniquely named database and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `taktwell_test_${randomBytes(8).toString("hex")}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
