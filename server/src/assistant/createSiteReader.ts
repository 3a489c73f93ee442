import { groupByParentId, sumValues } from "@taktwell/domain";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";

import type { Queryable } from "../database/connectDatabase";
import { records } from "../database/tables/records";
import { ApiError } from "../http/ApiError";
import { bindUuids } from "../records/recordSql";
import type { recordDataSchemas, RecordType } from "../records/schemas";

const MAX_ROW_COUNT = 50_000;
const MAX_READ_BYTES = 32 * 1024 * 1024;

export interface LoadedRecord<Type extends RecordType> {
  id: string;
  parentId: string | null;
  createdAt: string;
  data: z.infer<(typeof recordDataSchemas)[Type]>;
}

interface RecordFilter {
  ids?: string[];
  /** The parents must have been read through this reader, so that none is in the trash. */
  parentIds?: string[];
  condition?: SQL;
  /** Newest first by default. */
  order?: SQL;
  /** Truncates the result. Without it, a result above the bounds is refused. */
  limit?: number;
}

/** A signature's image and signed copy are large, and no rule reads them. */
const signatureDataSql = sql`(${records.data}::jsonb - 'imageUrl' - 'signedContent')`;

/** Covers the roots that have a parent: shifts and lockouts. */
const hasNoTrashedParent = sql`not exists (
  select 1 from records as parent
  where parent.id = records.parent_id and parent.site_id = records.site_id
    and parent.deleted_at is not null)`;

/** A top-level text field. ISO dates and UTC instants sort by time in this collation. */
export function selectField(name: string): SQL {
  return sql`((${records.data} ->> ${name}::text) collate "C")`;
}

export type SiteReader = ReturnType<typeof createSiteReader>;

/** Reads one site's records, without those in the trash. `MAX_READ_BYTES` bounds all its reads together. */
export function createSiteReader(database: Queryable, siteId: string) {
  let totalByteCount = 0;

  async function listRecords<Type extends RecordType>(
    type: Type,
    { ids, parentIds, condition, order, limit }: RecordFilter = {},
  ): Promise<LoadedRecord<Type>[]> {
    if (ids?.length === 0 || parentIds?.length === 0) return [];
    const filter = and(
      eq(records.siteId, siteId),
      eq(records.type, type),
      isNull(records.deletedAt),
      ids && sql`${records.id} = any(${bindUuids(ids)})`,
      parentIds
        ? sql`${records.parentId} = any(${bindUuids(parentIds)})`
        : hasNoTrashedParent,
      condition,
    );
    const sizes = await database
      .select({
        id: records.id,
        byteCount:
          type === "signature"
            ? sql<number>`octet_length(${signatureDataSql}::text)`
            : records.byteCount,
      })
      .from(records)
      .where(filter)
      .orderBy(order ?? sql`${records.createdAt} desc`, records.id)
      .limit(limit ?? MAX_ROW_COUNT + 1);
    totalByteCount += sumValues(sizes.map(({ byteCount }) => byteCount));
    if (sizes.length > MAX_ROW_COUNT || totalByteCount > MAX_READ_BYTES) {
      throw new ApiError(
        "limit_exceeded",
        `a request may read at most ${MAX_ROW_COUNT} ${type} records and ${MAX_READ_BYTES} bytes`,
      );
    }
    if (sizes.length === 0) return [];
    const rows = await database
      .select({
        id: records.id,
        parentId: records.parentId,
        createdAt: records.createdAt,
        data: sql<
          LoadedRecord<Type>["data"]
        >`${type === "signature" ? signatureDataSql : records.data}`,
      })
      .from(records)
      .where(
        and(
          eq(records.siteId, siteId),
          sql`${records.id} = any(${bindUuids(sizes.map(({ id }) => id))})`,
        ),
      )
      .orderBy(order ?? sql`${records.createdAt} desc`, records.id);
    return rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  return {
    listRecords,

    /** Reads the children of all `parents` at once, and returns a lookup by parent id. */
    async loadChildren<Type extends RecordType>(
      type: Type,
      parents: { id: string }[],
    ) {
      const childrenByParentId = groupByParentId(
        await listRecords(type, { parentIds: parents.map(({ id }) => id) }),
      );
      return (parentId: string) => childrenByParentId.get(parentId) ?? [];
    },
  };
}
