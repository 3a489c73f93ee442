import { formatCursor } from "@taktwell/domain";
import { eq } from "drizzle-orm";

import type { Database } from "../database/connectDatabase";
import { cursorResets, INITIAL_EPOCH } from "../database/tables/cursorResets";
import { siteRemovals } from "../database/tables/siteRemovals";
import { sites } from "../database/tables/sites";

/** Invalidates every cursor, so that phones pull again and resend what a backup lacks. */
export async function resetCursors(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const [previousReset] = await transaction.delete(cursorResets).returning();
    await transaction.insert(cursorResets).values({});
    const epoch = previousReset?.epoch ?? INITIAL_EPOCH;
    for (const { id, version } of await transaction.select().from(sites)) {
      await transaction
        .update(sites)
        .set({ restoredCursor: formatCursor({ epoch, version }) })
        .where(eq(sites.id, id));
    }
    // A member whom the backup lists as removed may have rejoined after it.
    await transaction.delete(siteRemovals);
  });
}
