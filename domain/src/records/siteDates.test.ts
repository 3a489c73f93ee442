import {
  addDays,
  countDaysBetween,
  getSiteDate,
  resolveTimeZone,
} from "./siteDates";

it("takes the date from the site's time zone", () => {
  const timeMs = Date.parse("2027-01-10T23:30:00Z");

  expect(getSiteDate(timeMs, "Asia/Tokyo")).toBe("2027-01-11");
});

it("resolves an unknown time zone to UTC", () => {
  expect(resolveTimeZone("Mars/Olympus")).toBe("UTC");
});

it("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

it("counts whole days across a clock change", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});
