import { eq, sql } from "drizzle-orm";

import type { Transaction } from "../database/connectDatabase";
import { sites } from "../database/tables/sites";
import { ApiError } from "../http/ApiError";

/** The payload of a notification is the site id. */
export const SITE_CHANGES_CHANNEL = "site_changes";

/**
 * Reserves `versionCount` versions and returns the highest. Call it first in a
 * transaction: its row lock makes the site's changes commit in version order.
 * Listeners are notified at commit.
 */
export async function incrementSiteVersion(
  transaction: Transaction,
  siteId: string,
  { versionCount = 1, isSettingsChange = false } = {},
): Promise<number> {
  const version = sql`${sites.version} + ${versionCount}`;
  const [site] = await transaction
    .update(sites)
    .set(isSettingsChange ? { version, settingsVersion: version } : { version })
    .where(eq(sites.id, siteId))
    .returning({
      version: sites.version,
      notification: sql`pg_notify(${SITE_CHANGES_CHANNEL}, ${sites.id}::text)`,
    });
  if (!site) {
    throw new ApiError("not_found", `site ${siteId} was not found`);
  }
  return site.version;
}
