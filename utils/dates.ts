import { TZDate } from "@date-fns/tz";
import {
  countDaysBetween,
  getSiteDate,
  resolveTimeZone,
} from "@taktwell/domain";

// A date is YYYY-MM-DD and an instant is a UTC ISO string. Text follows the
// phone's locale and the site's time zone.

const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: string,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([timeZone, options]);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: resolveTimeZone(timeZone),
    });
  formatters.set(key, formatter);
  return formatter.format(Date.parse(instant));
}

const DAY_AND_MONTH = { day: "numeric", month: "short" } as const;
const FULL_DATE = { ...DAY_AND_MONTH, year: "numeric" } as const;
const TIME = { hour: "2-digit", minute: "2-digit" } as const;

/** "10 Jan 2027" */
export function formatDate(date: string): string {
  return formatInstant(date, "UTC", FULL_DATE);
}

/** "10 Jan" */
export function formatShortDate(date: string): string {
  return formatInstant(date, "UTC", DAY_AND_MONTH);
}

/** "09:12" */
export function formatTime(instant: string, timeZone: string): string {
  return formatInstant(instant, timeZone, TIME);
}

/** "10 Jan 2027, 09:12" */
export function formatDateTime(instant: string, timeZone: string): string {
  return formatInstant(instant, timeZone, { ...FULL_DATE, ...TIME });
}

const NAMED_DAYS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** "Today", "10 Jan", or with the year when it is not that of `today`. */
export function formatRelativeDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    NAMED_DAYS[countDaysBetween(today, date)] ??
    (isSameYear ? formatShortDate(date) : formatDate(date))
  );
}

export function getInstantDate(instant: string, timeZone: string): string {
  return getSiteDate(Date.parse(instant), timeZone);
}

function getSiteHour(date: string, hour: number, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  return new Date(
    new TZDate(year, month - 1, day, hour, resolveTimeZone(timeZone)).getTime(),
  );
}

/** Returns the instant at which `date` begins in `timeZone`. */
export function getSiteDayStart(date: string, timeZone: string): string {
  return getSiteHour(date, 0, timeZone).toISOString();
}

export function getSiteNoon(date: string, timeZone: string): Date {
  return getSiteHour(date, 12, timeZone);
}
