import { pgTable, uuid } from "drizzle-orm/pg-core";

export const INITIAL_EPOCH = "0";

/** Empty until the first reset, then one row. Its epoch is part of every cursor. */
export const cursorResets = pgTable("cursor_resets", {
  epoch: uuid().primaryKey().defaultRandom(),
});
