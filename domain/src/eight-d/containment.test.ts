import { MS_PER_HOUR } from "../records";
import {
  getContainmentDeadline,
  getContainmentRemainingMs,
  isStockRowConsistent,
  sumStockCounts,
} from "./containment";
import type { EightDStepKey } from "./steps";

const COMPLAINT = {
  source: "customer",
  receivedAt: "2027-01-10T08:00:00.000Z",
} as const;
const DEADLINE = "2027-01-11T08:00:00.000Z";

describe("getContainmentDeadline", () => {
  it("is 24 hours after a complaint was received", () => {
    expect(getContainmentDeadline(COMPLAINT)).toBe(DEADLINE);
  });

  it("follows containmentHours", () => {
    expect(getContainmentDeadline({ ...COMPLAINT, containmentHours: 48 })).toBe(
      "2027-01-12T08:00:00.000Z",
    );
  });

  it("is null for an internal problem", () => {
    expect(
      getContainmentDeadline({ ...COMPLAINT, source: "internal" }),
    ).toBeNull();
  });
});

describe("getContainmentRemainingMs", () => {
  it.each<[string, EightDStepKey[], boolean, number, number | null]>([
    ["counts down while D3 is open", ["D3"], false, -6, 6 * MS_PER_HOUR],
    [
      "is negative when D3 is open after the deadline",
      ["D3"],
      false,
      2,
      -2 * MS_PER_HOUR,
    ],
    [
      "counts down while D3 is done but unsigned",
      [],
      false,
      -6,
      6 * MS_PER_HOUR,
    ],
    ["is null once D0 to D3 are signed", [], true, -6, null],
    ["is null after the deadline when D3 is done", [], false, 2, null],
  ])(
    "%s",
    (_title, openStepKeys, isContainmentSigned, offsetHours, expectedMs) => {
      const nowMs = Date.parse(DEADLINE) + offsetHours * MS_PER_HOUR;

      expect(
        getContainmentRemainingMs(
          DEADLINE,
          { openStepKeys, isContainmentSigned },
          nowMs,
        ),
      ).toBe(expectedMs);
    },
  );
});

it("refuses more rejected than checked parts", () => {
  expect(isStockRowConsistent({ checkedCount: 5, rejectedCount: 6 })).toBe(
    false,
  );
});

it("sums stock counts without reading a blank as zero", () => {
  const rows = [
    { checkedCount: 240, rejectedCount: null },
    { checkedCount: 120, rejectedCount: null },
  ];

  expect(sumStockCounts(rows)).toEqual({
    checkedCount: 360,
    rejectedCount: null,
  });
});
