import { and, eq, isNull } from "drizzle-orm";

import type { Queryable } from "../database/connectDatabase";
import { members } from "../database/tables/members";
import { records } from "../database/tables/records";
import { ApiError } from "../http/ApiError";

/** Finds a record in the user's sites. `siteId` is needed only if several hold the id. */
export async function requireRecord(
  database: Queryable,
  userId: string,
  { type, id, siteId }: { type: string; id: string; siteId?: string },
): Promise<{ id: string; siteId: string }> {
  const [record, ...otherRecords] = await database
    .select({ id: records.id, siteId: records.siteId })
    .from(records)
    .innerJoin(members, eq(members.siteId, records.siteId))
    .where(
      and(
        eq(records.id, id),
        eq(records.type, type),
        siteId ? eq(records.siteId, siteId) : undefined,
        eq(members.userId, userId),
        isNull(members.removedAt),
      ),
    );
  if (!record) throw new ApiError("not_found", `record ${id} was not found`);
  if (otherRecords.length > 0) {
    throw new ApiError(
      "invalid_request",
      `query.siteId is required, because several sites hold record ${id}`,
    );
  }
  return record;
}
