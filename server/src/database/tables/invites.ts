import { ROLES } from "@taktwell/domain";
import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn } from "../columns";
import { sites } from "./sites";

/** Pending invites only: accepting or revoking one deletes its row. */
export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey().defaultRandom(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: "cascade" }),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    /** Not hashed: it works only for the account with `email`, and owners may pass it on. */
    code: text().notNull().unique(),
    inviterName: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [
    unique("invites_site_email_unique").on(table.siteId, table.email),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
