import type { JsonObject } from "@taktwell/domain";
import { isNotNull, sql } from "drizzle-orm";
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { defineInstantColumn, defineVersionColumn } from "../columns";
import { sites } from "./sites";

export const records = pgTable(
  "records",
  {
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    type: text().notNull(),
    /** Not a foreign key, because a child may arrive before its parent. */
    parentId: uuid(),
    version: defineVersionColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
    createdBy: uuid().notNull(),
    updatedAt: defineInstantColumn().notNull(),
    updatedBy: uuid().notNull(),
    deletedAt: defineInstantColumn(),
    /** Null in a tombstone. Not `jsonb`: sync, the hot path, stores and returns the text without converting it. */
    data: json().$type<JsonObject>(),
    /** The size of `data` as text, which bounds a page without reading `data`. */
    byteCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(octet_length(data::text), 0)`),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.siteId] }),
    // The condition is always true. It keeps the planner from using this index for a
    // lookup by id, which then reads all rows of a site that the statistics lack.
    index("records_version_index")
      .on(table.siteId, table.version)
      .where(sql`version > 0`),
    index("records_parent_index")
      .on(table.parentId, table.siteId)
      .where(isNotNull(table.parentId)),
    index("records_trash_index")
      .on(table.deletedAt)
      .where(sql`deleted_at is not null and data is not null`),
  ],
);
