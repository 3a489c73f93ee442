import { and, eq, isNull, sql } from "drizzle-orm";

import type { SiteCaller } from "./runWriteBatch";
import { cachePerDatabase } from "../database/cachePerDatabase";
import type { Database } from "../database/connectDatabase";
import { cursorResets, INITIAL_EPOCH } from "../database/tables/cursorResets";
import { members } from "../database/tables/members";
import { sites } from "../database/tables/sites";
import { createNonMemberError } from "../sites/siteRemovals";

// Prepared, because building and planning it for every poll costs more than running it.
const getFeedStateStatement = cachePerDatabase((database) =>
  database
    .select({ site: sites, member: members, resetEpoch: cursorResets.epoch })
    .from(sites)
    .innerJoin(members, eq(members.siteId, sites.id))
    .leftJoin(cursorResets, sql`true`)
    .where(
      and(
        eq(sites.id, sql.placeholder("siteId")),
        eq(members.userId, sql.placeholder("userId")),
        isNull(members.removedAt),
      ),
    )
    .prepare("feed_state"),
);

/** Returns the site, the caller's member and the cursor epoch, in one query. */
export async function loadFeedState(
  database: Database,
  { siteId, userId }: SiteCaller,
) {
  const [row] = await getFeedStateStatement(database).execute({
    siteId,
    userId,
  });
  if (!row) throw await createNonMemberError(database, siteId, userId);
  const { site, member, resetEpoch } = row;
  return { site, member, epoch: resetEpoch ?? INITIAL_EPOCH };
}
