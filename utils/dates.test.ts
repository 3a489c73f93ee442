import { formatRelativeDate, getSiteDayStart } from "./dates";

it("starts a day at the site's midnight, in summer time too", () => {
  expect(getSiteDayStart("2027-07-01", "Europe/London")).toBe(
    "2027-06-30T23:00:00.000Z",
  );
});

it("names the previous day across a year's end", () => {
  expect(formatRelativeDate("2026-12-31", "2027-01-01")).toBe("Yesterday");
});
