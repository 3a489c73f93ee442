import { integer, pgTable, text } from "drizzle-orm/pg-core";

import { defineInstantColumn } from "../columns";

/** One code per e-mail address: a new request replaces the previous code. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});
