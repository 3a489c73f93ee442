import { getReportNumber } from "./reportNumber";

it("builds a report number from the prefix, the month and the id", () => {
  // 0x08864 is 00001 00010 00011 00100 in groups of five bits.
  const record = {
    id: "08864abc-0000-4000-8000-000000000000",
    createdAt: "2027-01-10T08:00:00.000Z",
  };

  expect(getReportNumber("8D", record)).toBe("8D-2701-1234");
});
