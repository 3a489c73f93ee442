import { listTimeZoneOptions } from "./timeZones";

it("lists the current zone first and once", () => {
  const zones = listTimeZoneOptions("Europe/London").map(({ value }) => value);

  expect(zones.lastIndexOf("Europe/London")).toBe(0);
});

it("keeps a current zone that the bundled list lacks", () => {
  expect(listTimeZoneOptions("US/Eastern")[0]?.value).toBe("US/Eastern");
});

it("labels a zone by its city and describes it by its country", () => {
  expect(listTimeZoneOptions("America/Mexico_City")[0]).toMatchObject({
    label: "Mexico City",
    description: expect.stringMatching(/^Mexico · /),
  });
});
