import {
  countDaysBetween,
  getSiteDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  resolveTimeZone,
} from "@taktwell/domain";

// A date is YYYY-MM-DD and an instant is a UTC ISO string. Text follows the
// phone's locale and the site's time zone.

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): Intl.DateTimeFormat {
  const key = JSON.stringify([timeZone, options, locale]);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: resolveTimeZone(timeZone),
    });
  formatters.set(key, formatter);
  return formatter;
}

export function formatInstant(
  instant: string,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return getFormatter(timeZone, options).format(Date.parse(instant));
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

const WALL_CLOCK = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  second: "numeric",
  hourCycle: "h23",
} as const;

/** Derived from the wall-clock time, because Hermes does not format offset names reliably. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const text = getFormatter(timeZone, WALL_CLOCK, "en-US").format(timeMs);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = text
    .split(/\D+/)
    .map(Number);
  // Some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(timeMs / 1000) * 1000;
}

/** At a clock change, a repeated hour resolves to its first occurrence and a skipped hour to the next. */
function getSiteHour(date: string, hour: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + hour * MS_PER_HOUR;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}

/** Returns the instant at which `date` begins in `timeZone`. */
export function getSiteDayStart(date: string, timeZone: string): string {
  return getSiteHour(date, 0, timeZone).toISOString();
}

export function getSiteNoon(date: string, timeZone: string): Date {
  return getSiteHour(date, 12, timeZone);
}

export function getCurrentInstant(clock: { getTimeMs(): number }): string {
  return new Date(clock.getTimeMs()).toISOString();
}
