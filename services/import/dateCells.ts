import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@taktwell/domain";

import { UNIX_EPOCH_SERIAL } from "@/services/export/excel/buildCell";
import { getUtcOffsetMs } from "@/utils/dates";
import { visitWithYields } from "@/utils/yielding";

import type { DateOrder } from "./types";

const MONTH_NAMES = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec",
];
const TIME_PATTERN =
  /(?:^|[\sT,]+)(\d{1,2}):(\d{2})(?::(\d{2}(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(z|utc|[+-]\d{2}:?\d{2})?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s+/i;
/** A spreadsheet's day count for the years 1982 to 2119. */
const SERIAL_PATTERN = /^[3-7]\d{4}([.,]\d+)?$/;

export interface ParsedDate {
  /** The date and time as written, in milliseconds as if they were UTC. */
  wallClockMs: number;
  /** Null unless the text names its zone. */
  offsetMin: number | null;
}

function toMidnightMs(
  yearText: string,
  month: number,
  day: number,
): number | null {
  if (!/^(\d{2}|\d{4})$/.test(yearText)) return null;
  const year =
    yearText.length === 2 ? 2000 + Number(yearText) : Number(yearText);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? date.getTime()
    : null;
}

function parseCalendarDate(text: string, order: DateOrder): number | null {
  const parts = text
    .toLowerCase()
    .replace(/^(\d{4})(\d{2})(\d{2})$/, "$1-$2-$3")
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .split(/[\s./,\-年月日]+/)
    .filter(Boolean);
  if (parts.length !== 3) return null;
  const [first = "", second = "", third = ""] = parts;
  const getNamedMonth = (part: string) =>
    MONTH_NAMES.indexOf(part.slice(0, 3)) + 1;

  if (/^\d{4}$/.test(first))
    return toMidnightMs(
      first,
      getNamedMonth(second) || Number(second),
      Number(third),
    );
  if (getNamedMonth(first))
    return toMidnightMs(third, getNamedMonth(first), Number(second));
  if (getNamedMonth(second))
    return toMidnightMs(third, getNamedMonth(second), Number(first));
  // Dates with points are written day first everywhere.
  return order === "day_first" || text.includes(".")
    ? toMidnightMs(third, Number(second), Number(first))
    : toMidnightMs(third, Number(first), Number(second));
}

function parseOffsetMin(zone: string | undefined): number | null {
  if (zone === undefined) return null;
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d{2}):?(\d{2})/.exec(zone) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Reads a date with an optional time. Null is not a date. */
export function parseDateText(
  text: string,
  order: DateOrder,
): ParsedDate | null {
  if (SERIAL_PATTERN.test(text)) {
    const dayCount = Number(text.replace(",", ".")) - UNIX_EPOCH_SERIAL;
    return {
      wallClockMs: Math.round((dayCount * MS_PER_DAY) / 1000) * 1000,
      offsetMin: null,
    };
  }
  const [
    timeText = "",
    hourText = "0",
    minutes = "0",
    seconds = "0",
    meridiem,
    zone,
  ] = TIME_PATTERN.exec(text) ?? [];
  const midnightMs = parseCalendarDate(
    text.slice(0, text.length - timeText.length).replace(WEEKDAY_PATTERN, ""),
    order,
  );
  if (midnightMs === null || Number(hourText) > 23 || Number(minutes) > 59)
    return null;

  const hour = meridiem
    ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : Number(hourText);
  const timeMs =
    hour * MS_PER_HOUR +
    Number(minutes) * MS_PER_MINUTE +
    Math.round(Number(seconds.replace(",", ".")) * 1000);
  return { wallClockMs: midnightMs + timeMs, offsetMin: parseOffsetMin(zone) };
}

/** Returns the order that `texts` prove, or an example on which the user must decide. */
export async function detectDateOrder(
  texts: string[],
): Promise<{ answer: DateOrder } | { example: string }> {
  const provedOrders = new Set<DateOrder>();
  let example: string | undefined;
  await visitWithYields(texts, (text) => {
    const dayFirstMs = parseDateText(text, "day_first")?.wallClockMs;
    const monthFirstMs = parseDateText(text, "month_first")?.wallClockMs;
    if (dayFirstMs === monthFirstMs) return;
    if (dayFirstMs === undefined) provedOrders.add("month_first");
    else if (monthFirstMs === undefined) provedOrders.add("day_first");
    else example ??= text;
  });
  const [answer = "day_first"] = provedOrders;
  return example === undefined || provedOrders.size === 1
    ? { answer }
    : { example };
}

/** Returns a function that turns a parsed date into an instant, in milliseconds. */
export function createInstantResolver(timeZone: string) {
  // Looking up an offset is slow, and it is the same all day except at a clock change.
  const offsetsByDay = new Map<number, number>();
  function getDayOffsetMs(dayIndex: number): number {
    const offsetMs =
      offsetsByDay.get(dayIndex) ??
      getUtcOffsetMs(dayIndex * MS_PER_DAY, timeZone);
    offsetsByDay.set(dayIndex, offsetMs);
    return offsetMs;
  }

  return ({ wallClockMs, offsetMin }: ParsedDate): number => {
    if (offsetMin !== null) return wallClockMs - offsetMin * MS_PER_MINUTE;
    const dayIndex = Math.floor(wallClockMs / MS_PER_DAY);
    const earlierOffsetMs = getDayOffsetMs(dayIndex - 1);
    if (earlierOffsetMs === getDayOffsetMs(dayIndex + 2))
      return wallClockMs - earlierOffsetMs;
    return (
      wallClockMs - getUtcOffsetMs(wallClockMs - earlierOffsetMs, timeZone)
    );
  };
}
