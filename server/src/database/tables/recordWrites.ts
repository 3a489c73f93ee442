import type {
  AcceptedStatus,
  FieldChange,
  WriteLogEntry,
} from "@taktwell/domain";
import {
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { defineInstantColumn, defineVersionColumn } from "../columns";
import { sites } from "./sites";

/** Every accepted write: the history, and what makes a resend idempotent. */
export const recordWrites = pgTable(
  "record_writes",
  {
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: "cascade" }),
    recordId: uuid().notNull(),
    writeId: uuid().notNull(),
    recordType: text().notNull(),
    /** The record's version after the write. */
    version: defineVersionColumn().notNull(),
    memberId: uuid().notNull(),
    updatedAt: defineInstantColumn().notNull(),
    receivedAt: defineInstantColumn().notNull(),
    status: smallint().$type<AcceptedStatus>().notNull(),
    kind: text().$type<WriteLogEntry["kind"]>().notNull(),
    changes: jsonb().$type<FieldChange[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.recordId, table.writeId] }),
  ],
);
