import { PAPER_SIZES, UNIT_SYSTEMS } from "@taktwell/domain";
import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineInstantColumn, defineVersionColumn } from "../columns";

export const sites = pgTable("sites", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timezone: text().notNull(),
  rpnThreshold: integer().notNull(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  paperSize: text({ enum: PAPER_SIZES }).notNull(),
  createdAt: defineInstantColumn().notNull(),
  /** The counter that orders all changes of the site. */
  version: defineVersionColumn().notNull(),
  /** The version of the last change to this row or to a member. */
  settingsVersion: defineVersionColumn().notNull(),
  /** The last cursor that the most recently restored backup contains. */
  restoredCursor: text(),
});

export type SiteRow = typeof sites.$inferSelect;
