import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn } from "../columns";
import { users } from "./users";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** When the user last proved access to the mailbox in this session. */
    codeVerifiedAt: defineInstantColumn(),
    lastUsedAt: defineInstantColumn().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);
