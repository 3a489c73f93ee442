import { and, desc, eq, lt, ne, or, sql } from "drizzle-orm";
import type { z } from "zod";

import { bindUuids, loadSubtreeIds } from "./recordSql";
import type { historyResponseSchema } from "./syncSchemas";
import type { Queryable } from "../database/connectDatabase";
import { recordWrites } from "../database/tables/recordWrites";

const PAGE_SIZE = 50;

type HistoryPage = z.infer<typeof historyResponseSchema>;

export async function readHistory(
  database: Queryable,
  { id, siteId }: { id: string; siteId: string },
  options: { beforeVersion: number | undefined; includeDescendants: boolean },
): Promise<HistoryPage> {
  const { beforeVersion, includeDescendants } = options;
  const recordIds = includeDescendants
    ? await loadSubtreeIds(database, siteId, [id])
    : [id];
  const rows = await database
    .select({
      recordType: recordWrites.recordType,
      recordId: recordWrites.recordId,
      version: recordWrites.version,
      memberId: recordWrites.memberId,
      updatedAt: recordWrites.updatedAt,
      kind: sql<HistoryPage["entries"][number]["kind"]>`${recordWrites.kind}`,
      changes: recordWrites.changes,
    })
    .from(recordWrites)
    .where(
      and(
        eq(recordWrites.siteId, siteId),
        sql`${recordWrites.recordId} = any(${bindUuids(recordIds)})`,
        ne(recordWrites.kind, "unchanged"),
        or(
          eq(recordWrites.recordId, id),
          ne(recordWrites.recordType, "conflict"),
        ),
        beforeVersion === undefined
          ? undefined
          : lt(recordWrites.version, beforeVersion),
      ),
    )
    .orderBy(desc(recordWrites.version))
    .limit(PAGE_SIZE + 1);
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  return {
    entries,
    nextCursor:
      rows.length > PAGE_SIZE ? String(entries.at(-1)?.version) : null,
  };
}
