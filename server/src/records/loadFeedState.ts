import { and, eq, isNull, sql } from "drizzle-orm";

import type { Queryable } from "../database/connectDatabase";
import { cursorResets, INITIAL_EPOCH } from "../database/tables/cursorResets";
import { members } from "../database/tables/members";
import { sites } from "../database/tables/sites";
import { createNonMemberError } from "../sites/siteRemovals";

import type { SiteCaller } from "./runWriteBatch";

/** Returns the site, the caller's member and the cursor epoch, in one query. */
export async function loadFeedState(
  database: Queryable,
  { siteId, userId }: SiteCaller,
) {
  const [row] = await database
    .select({ site: sites, member: members, resetEpoch: cursorResets.epoch })
    .from(sites)
    .innerJoin(members, eq(members.siteId, sites.id))
    .leftJoin(cursorResets, sql`true`)
    .where(
      and(
        eq(sites.id, siteId),
        eq(members.userId, userId),
        isNull(members.removedAt),
      ),
    );
  if (!row) throw await createNonMemberError(database, siteId, userId);
  const { site, member, resetEpoch } = row;
  return { site, member, epoch: resetEpoch ?? INITIAL_EPOCH };
}
