import type { Database } from "../database/connectDatabase";
import { cursorResets } from "../database/tables/cursorResets";

/** Invalidates every cursor, so that phones pull again and resend what a backup lacks. */
export async function resetCursors(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(cursorResets);
    await transaction.insert(cursorResets).values({});
  });
}
