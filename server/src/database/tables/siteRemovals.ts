import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { users } from "./users";

/** The sites that an account has lost, by removal or by the site's deletion. */
export const siteRemovals = pgTable(
  "site_removals",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Not a foreign key, because the row outlives the site. */
    siteId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.siteId] })],
);
