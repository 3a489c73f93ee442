import type { StoredRecord, WriteLogEntry } from "@taktwell/domain";
import { sql } from "drizzle-orm";

import type { Transaction } from "../database/connectDatabase";

/** One statement, because the site's lock is held for every round trip. */
export async function saveBatch(
  transaction: Transaction,
  siteId: string,
  records: StoredRecord[],
  entries: WriteLogEntry[],
  receivedAt: string,
): Promise<void> {
  await transaction.execute(sql`
    with saved_records as (
      insert into records (site_id, id, type, parent_id, version,
        created_at, created_by, updated_at, updated_by, deleted_at, data)
      select ${siteId}, * from json_to_recordset(${JSON.stringify(records)}) as record(
        id uuid, type text, "parentId" uuid, version bigint,
        "createdAt" timestamptz, "createdBy" uuid, "updatedAt" timestamptz, "updatedBy" uuid,
        "deletedAt" timestamptz, data json)
      on conflict (id, site_id) do update set
        version = excluded.version, updated_at = excluded.updated_at,
        updated_by = excluded.updated_by, deleted_at = excluded.deleted_at, data = excluded.data
    )
    insert into record_writes (site_id, received_at, record_id, write_id, record_type,
      version, member_id, updated_at, status, kind, changes)
    select ${siteId}, ${receivedAt}, * from jsonb_to_recordset(${JSON.stringify(entries)}) as entry(
      "recordId" uuid, "writeId" uuid, "recordType" text, version bigint,
      "memberId" uuid, "updatedAt" timestamptz, status smallint, kind text, changes jsonb)`);
}
