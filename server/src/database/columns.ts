import { bigint, timestamp } from "drizzle-orm/pg-core";

export function defineInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A value of a site's version counter. */
export function defineVersionColumn() {
  return bigint({ mode: "number" });
}
