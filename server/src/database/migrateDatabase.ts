import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import type { Database } from "./connectDatabase";

/** Reads `drizzle/` in the working directory. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: "drizzle" });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
