import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn } from "../columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Normalized by `normalizeEmail`. */
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text(),
  createdAt: defineInstantColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
