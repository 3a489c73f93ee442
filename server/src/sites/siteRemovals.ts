import { and, eq } from "drizzle-orm";

import type { Queryable, Transaction } from "../database/connectDatabase";
import type { MemberRow } from "../database/tables/members";
import { siteRemovals } from "../database/tables/siteRemovals";
import { ApiError } from "../http/ApiError";

export async function insertSiteRemovals(
  transaction: Transaction,
  members: MemberRow[],
): Promise<void> {
  const rows = members.flatMap(({ userId, siteId }) =>
    userId ? { userId, siteId } : [],
  );
  if (rows.length === 0) return;
  await transaction.insert(siteRemovals).values(rows).onConflictDoNothing();
}

/**
 * Returns the error for a caller who is not a member. A phone erases the site on
 * `site_removed`, which only a former member receives, and keeps it on `not_found`.
 */
export async function createNonMemberError(
  database: Queryable,
  siteId: string,
  userId: string,
): Promise<ApiError> {
  const removalCount = await database.$count(
    siteRemovals,
    and(eq(siteRemovals.userId, userId), eq(siteRemovals.siteId, siteId)),
  );
  return removalCount > 0
    ? new ApiError(
        "site_removed",
        `the account is no longer a member of site ${siteId}`,
      )
    : new ApiError("not_found", `site ${siteId} was not found`);
}
