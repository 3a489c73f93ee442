import {
  addDays,
  getSiteDate,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from "@taktwell/domain";
import { sql, type SQL } from "drizzle-orm";

import { selectField } from "../createSiteReader";
import type { DateRange } from "../requestSchemas";

const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;
/** Every UTC offset is a multiple of this. */
const OFFSET_STEP_MS = 15 * MS_PER_MINUTE;

/** Uses `getSiteDate`, because PostgreSQL may not know the zone names that phones report. */
function findDayStartMs(date: string, timeZone: string): number {
  let timeMs = Date.parse(date) - MAX_UTC_OFFSET_MS;
  while (getSiteDate(timeMs, timeZone) < date) timeMs += OFFSET_STEP_MS;
  return timeMs;
}

/** `endMs` is exclusive. */
export function getRangeBounds({ from, to }: DateRange, timeZone: string) {
  return {
    startMs: findDayStartMs(from, timeZone),
    endMs: findDayStartMs(addDays(to, 1), timeZone),
  };
}

/** Bounds round down to the minute, because stored instants differ in precision. */
function toMinutePrefix(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16);
}

export function matchFieldFrom(name: string, timeMs: number): SQL {
  return sql`${selectField(name)} >= ${toMinutePrefix(timeMs)}`;
}

export function matchFieldBefore(name: string, timeMs: number): SQL {
  return sql`${selectField(name)} < ${toMinutePrefix(timeMs)}`;
}
