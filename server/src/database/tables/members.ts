import { ROLES } from "@taktwell/domain";
import { pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn, defineVersionColumn } from "../columns";
import { sites } from "./sites";
import { users } from "./users";

export const members = pgTable(
  "members",
  {
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: "cascade" }),
    id: uuid().notNull().defaultRandom(),
    /** Null, like `email`, for a person without an account. */
    userId: uuid().references(() => users.id),
    email: text(),
    name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    removedAt: defineInstantColumn(),
    version: defineVersionColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.id] }),
    unique("members_user_site_unique").on(table.userId, table.siteId),
  ],
);

export type MemberRow = typeof members.$inferSelect;
