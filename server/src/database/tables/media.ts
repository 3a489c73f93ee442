import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn } from "../columns";
import { sites } from "./sites";

export const media = pgTable(
  "media",
  {
    /** The file's key in the media store. */
    fileKey: uuid().primaryKey().defaultRandom(),
    /** Null once the site or the record is erased; the row stays until its file is deleted. */
    siteId: uuid().references(() => sites.id, { onDelete: "set null" }),
    attachmentId: uuid().notNull(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    mimeType: text().notNull(),
    /** SHA-256 of the file, in hexadecimal. */
    contentHash: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    unique("media_attachment_site_unique").on(table.attachmentId, table.siteId),
    index("media_site_index").on(table.siteId),
  ],
);
