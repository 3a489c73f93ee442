import type { SpcCharacteristic, SpcSubgroup } from "../spc";
import { applyRecurrence } from "./applyRecurrence";
import { assessFixProof } from "./assessFixProof";

type SubgroupData = Omit<SpcSubgroup["data"], "takenAt">;

const CHARACTERISTIC = { subgroupSize: 5, lsl: 7, usl: 13 };
/** Twenty of these give a centre line of 10 and X-bar limits of 8.846 and 11.154. */
const CLEAN = { values: [9, 10, 11, 10, 10] };
const HIGH = { values: [11, 12, 13, 12, 12] };
const ABOVE_CENTRE = { values: [9.5, 10.5, 11.5, 10.5, 10.5] };
const EXCLUDED_HIGH = { ...HIGH, exclusionReason: "Gauge dropped" };

const repeatData = (data: SubgroupData, count: number) =>
  Array.from({ length: count }, () => data);
const getInstant = (hour: number) =>
  new Date(Date.UTC(2024, 2, 1, hour)).toISOString();
const ALERTED_SERIES = [...repeatData(CLEAN, 20), HIGH];

function assessSeries(
  after: SubgroupData[],
  before = ALERTED_SERIES,
  characteristic: SpcCharacteristic = CHARACTERISTIC,
) {
  const subgroups = [...before, ...after].map((data, hour) => ({
    id: String(hour),
    data: { ...data, takenAt: getInstant(hour) },
  }));
  return assessFixProof(characteristic, subgroups, {
    fixedAt: getInstant(before.length),
    targetCount: 25,
  });
}

describe("assessFixProof", () => {
  it("is pending at 24 clean subgroups", () => {
    expect(assessSeries(repeatData(CLEAN, 24))).toMatchObject({
      status: "pending",
      cleanCount: 24,
    });
  });

  it("is proved at 25 clean subgroups", () => {
    expect(assessSeries(repeatData(CLEAN, 25))).toMatchObject({
      status: "proved",
      cleanCount: 25,
    });
  });

  it("fails when the 25th subgroup is a violation, whatever follows", () => {
    const proof = assessSeries([
      ...repeatData(CLEAN, 24),
      HIGH,
      ...repeatData(CLEAN, 30),
    ]);

    expect(proof).toMatchObject({ status: "failed", cleanCount: 24 });
  });

  it("recurs when the 26th subgroup is a violation", () => {
    const proof = assessSeries([...repeatData(CLEAN, 25), HIGH]);

    expect(proof).toMatchObject({
      status: "recurred",
      violatingPoint: { subgroup: { id: "46" } },
    });
  });

  it("does not continue a run that began before the fix", () => {
    const before = [...repeatData(CLEAN, 20), ...repeatData(ABOVE_CENTRE, 7)];

    expect(assessSeries(repeatData(ABOVE_CENTRE, 7), before).status).toBe(
      "pending",
    );
  });

  it("fails on a run that lies wholly after the fix", () => {
    expect(assessSeries(repeatData(ABOVE_CENTRE, 8))).toMatchObject({
      status: "failed",
      cleanCount: 7,
    });
  });

  it("does not take a moving range across the fix", () => {
    const before = Array.from({ length: 20 }, (_, index) => ({
      values: [index % 2 ? 11 : 9],
    }));

    const proof = assessSeries(
      [{ values: [10] }],
      [...before, { values: [30] }],
      { chartType: "individuals", subgroupSize: 1 },
    );

    expect(proof).toMatchObject({ status: "pending", cleanCount: 1 });
  });

  it("counts a run of smaller ranges as clean", () => {
    expect(
      assessSeries(repeatData({ values: [9.5, 10, 10.5, 10, 10] }, 25)).status,
    ).toBe("proved");
  });

  it("counts a run of fewer defects as clean", () => {
    const before = repeatData({ values: [], defectCount: 16 }, 20);

    const proof = assessSeries(
      repeatData({ values: [], defectCount: 1 }, 25),
      before,
      { chartType: "c", subgroupSize: 1 },
    );

    expect(proof.status).toBe("proved");
  });

  it("still fails when the violation before the target is excluded", () => {
    expect(assessSeries([CLEAN, EXCLUDED_HIGH]).status).toBe("failed");
  });

  it("stays proved when a violation after the target is excluded", () => {
    expect(assessSeries([...repeatData(CLEAN, 25), EXCLUDED_HIGH]).status).toBe(
      "proved",
    );
  });

  it("counts nothing while the chart has no limits", () => {
    expect(assessSeries(repeatData(CLEAN, 19), [])).toMatchObject({
      cleanCount: 0,
      isAwaitingLimits: true,
    });
  });

  it("calculates capability from each side's own subgroups", () => {
    const proof = assessSeries(
      repeatData({ values: [9.5, 10, 10.5, 10, 10] }, 20),
      repeatData(CLEAN, 20),
    );

    // Cpk = 3 / (3 * R-bar / 2.326)
    expect(proof.beforeCapability?.indices.cpk).toBeCloseTo(1.163, 3);
    expect(proof.afterCapability?.indices.cpk).toBeCloseTo(2.326, 3);
  });
});

describe("applyRecurrence", () => {
  it.each([
    ["closed", "recurred", "recurred"],
    ["closed", "failed", "recurred"],
    ["closed", "proved", "closed"],
    ["closed", undefined, "closed"],
    ["in_progress", "recurred", "in_progress"],
  ] as const)(
    "shows a report that is %s with proof %s as %s",
    (status, proofStatus, expectedStatus) => {
      expect(applyRecurrence(status, proofStatus)).toBe(expectedStatus);
    },
  );
});
