import { MS_PER_DAY } from "./timeUnits";

const formatters = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
}

// Constructing an Intl formatter is slow on Hermes.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    try {
      formatter = createFormatter(timeZone);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      formatter = createFormatter("UTC");
    }
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the zone that this device uses for `timeZone`: UTC when it does not know it. */
export function resolveTimeZone(timeZone: string): string {
  return getFormatter(timeZone).resolvedOptions().timeZone;
}

/** Returns the calendar date, as YYYY-MM-DD, of an instant in `timeZone`. */
export function getSiteDate(timeMs: number, timeZone: string): string {
  const [month, day, year] = getFormatter(timeZone).format(timeMs).split("/");
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `toDate` is the earlier one. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}
