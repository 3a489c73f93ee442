import { formatRelativeDate, getSiteDayStart, getUtcOffsetMs } from "./dates";

it("starts a day at the site's midnight, in summer time too", () => {
  expect(getSiteDayStart("2027-07-01", "Europe/London")).toBe(
    "2027-06-30T23:00:00.000Z",
  );
});

it.each([
  ["has a half-hour offset", "Asia/Kolkata", "2027-01-10", "2027-01-09T18:30"],
  ["skips midnight", "America/Havana", "2027-03-14", "2027-03-14T05:00"],
  ["repeats midnight", "America/Havana", "2027-11-07", "2027-11-07T04:00"],
  ["changed its clocks", "Europe/London", "2027-03-29", "2027-03-28T23:00"],
])("starts a day in a zone that %s", (_case, timeZone, date, expected) => {
  expect(getSiteDayStart(date, timeZone)).toBe(`${expected}:00.000Z`);
});

it("returns an offset that excludes the instant's milliseconds", () => {
  const timeMs = Date.parse("2027-01-10T03:30:00.750Z");

  expect(getUtcOffsetMs(timeMs, "America/St_Johns")).toBe(-12_600_000);
});

it("names the previous day across a year's end", () => {
  expect(formatRelativeDate("2026-12-31", "2027-01-01")).toBe("Yesterday");
});
