import { MS_PER_HOUR } from "../records";
import { assessCapability } from "./capability";
import { evaluateSpcSeries } from "./evaluateSeries";
import { changeLimitPhases, estimateControlLimits } from "./phases";
import type { LimitsEstimate, SpcCharacteristic, SpcSubgroup } from "./types";

const CHARACTERISTIC: SpcCharacteristic = { subgroupSize: 5, lsl: 7, usl: 13 };
const STABLE = [9, 10, 11, 10, 10];
const OUTLIER = [7.2, 11.2, 15.2, 11.2, 11.2];
const HIGH_MEAN = [11, 12, 13, 12, 12];

function buildSubgroup(
  hour: number,
  values: number[],
  data: Partial<SpcSubgroup["data"]> = {},
): SpcSubgroup {
  return {
    id: `hour-${hour}`,
    data: {
      takenAt: new Date(hour * MS_PER_HOUR).toISOString(),
      values,
      ...data,
    },
  };
}

function buildSubgroups(
  firstHour: number,
  count: number,
  values: number[],
): SpcSubgroup[] {
  return Array.from({ length: count }, (_, index) =>
    buildSubgroup(firstHour + index, values),
  );
}

function changeLimits(
  characteristic: SpcCharacteristic,
  hour: number,
  estimate: LimitsEstimate | null,
): SpcCharacteristic {
  const change = {
    id: `phase-${hour}`,
    nowMs: hour * MS_PER_HOUR,
    lastTakenAt: null,
    estimate,
  };
  return {
    ...characteristic,
    frozenLimits: changeLimitPhases(characteristic, change),
  };
}

const BASELINE = buildSubgroups(0, 20, STABLE);
const BASELINE_LIMITS = {
  lcl: expect.closeTo(8.846, 3),
  cl: 10,
  ucl: expect.closeTo(11.154, 3),
};
const FROZEN = changeLimits(
  CHARACTERISTIC,
  20,
  estimateControlLimits(CHARACTERISTIC, BASELINE),
);

describe("trial limits", () => {
  it("are absent at 19 subgroups", () => {
    const { status, phases } = evaluateSpcSeries(
      CHARACTERISTIC,
      BASELINE.slice(1),
    );

    expect(status).toBe("collecting_baseline");
    expect(phases).toMatchObject([{ baselineCount: 19, estimate: null }]);
  });

  it("are not widened by an outlier after the baseline", () => {
    const { alerts } = evaluateSpcSeries(CHARACTERISTIC, [
      ...BASELINE,
      buildSubgroup(20, OUTLIER),
    ]);

    expect(alerts).toMatchObject([
      {
        location: { limits: BASELINE_LIMITS },
        violations: [
          { chart: "location", rule: "beyond_limits" },
          { chart: "dispersion", rule: "beyond_limits" },
        ],
      },
    ]);
  });

  it("skip an excluded subgroup, which stays on the chart", () => {
    const excluded = buildSubgroup(-1, OUTLIER, {
      exclusionReason: "Wrong gauge",
    });

    const { points } = evaluateSpcSeries(CHARACTERISTIC, [
      excluded,
      ...BASELINE,
    ]);

    expect(points[0]).toMatchObject({
      isExcluded: true,
      location: { limits: BASELINE_LIMITS },
    });
  });
});

describe("phases", () => {
  it("keep frozen limits when the baseline is corrected", () => {
    const { points } = evaluateSpcSeries(FROZEN, [
      buildSubgroup(0, OUTLIER),
      ...BASELINE.slice(1),
    ]);

    expect(points[0]?.location.limits).toEqual(BASELINE_LIMITS);
  });

  it("collect a new baseline after unfreezing, while earlier points keep their limits", () => {
    const series = evaluateSpcSeries(changeLimits(FROZEN, 30, null), [
      ...BASELINE,
      buildSubgroup(30, HIGH_MEAN),
    ]);

    expect(series.status).toBe("collecting_baseline");
    expect(
      series.points.slice(-2).map(({ location }) => location.limits),
    ).toEqual([BASELINE_LIMITS, null]);
  });

  it("apply refrozen limits to later points only", () => {
    const shifted = buildSubgroups(20, 20, HIGH_MEAN);
    const refrozen = changeLimits(
      FROZEN,
      40,
      estimateControlLimits(FROZEN, shifted),
    );

    const { points } = evaluateSpcSeries(refrozen, [
      ...BASELINE,
      ...shifted,
      buildSubgroup(40, HIGH_MEAN),
    ]);

    expect(points.slice(-2).map(({ location }) => location.limits?.cl)).toEqual(
      [10, 12],
    );
    expect(points.at(-1)?.violations).toEqual([]);
  });

  it("freeze the trial phase that followed an unfreeze without adding another", () => {
    const estimate = estimateControlLimits(
      FROZEN,
      buildSubgroups(30, 20, HIGH_MEAN),
    );

    const { frozenLimits } = changeLimits(
      changeLimits(FROZEN, 30, null),
      50,
      estimate,
    );

    expect(frozenLimits).toMatchObject([
      { id: "phase-20" },
      { id: "phase-30", frozen: { limits: { xbarCl: 12 } } },
    ]);
  });

  it("start after a subgroup that a fast clock dated in the future", () => {
    const change = {
      id: "next",
      nowMs: 30 * MS_PER_HOUR,
      lastTakenAt: "1970-01-03T00:00:00.000Z",
      estimate: null,
    };

    expect(changeLimitPhases(FROZEN, change).at(-1)?.startsAt).toBe(
      "1970-01-03T00:00:00.001Z",
    );
  });
});

describe("alerts", () => {
  const acknowledgement = { violationKeys: ["location:beyond_limits:high"] };

  it("stay open however many good subgroups follow", () => {
    const subgroups = [
      buildSubgroup(20, HIGH_MEAN),
      ...buildSubgroups(21, 500, STABLE),
    ];

    expect(evaluateSpcSeries(FROZEN, subgroups).status).toBe("out_of_control");
  });

  it("close when acknowledged, and the point stays marked", () => {
    const { status, points } = evaluateSpcSeries(FROZEN, [
      buildSubgroup(20, HIGH_MEAN, { acknowledgement }),
    ]);

    expect(status).toBe("in_control");
    expect(points[0]?.violations).toHaveLength(1);
  });

  it("reopen when a correction breaks another rule", () => {
    expect(
      evaluateSpcSeries(FROZEN, [
        buildSubgroup(20, OUTLIER, { acknowledgement }),
      ]).status,
    ).toBe("out_of_control");
  });

  it("follow the time of measurement when a late subgroup completes a run", () => {
    const aboveCenter = [9.5, 10.5, 11.5, 10.5, 10.5];
    const subgroups = [
      ...buildSubgroups(21, 7, aboveCenter),
      buildSubgroup(20, aboveCenter),
    ];

    expect(evaluateSpcSeries(FROZEN, subgroups).alerts).toMatchObject([
      {
        subgroup: { id: "hour-27" },
        violations: [{ chart: "location", rule: "run_of_8" }],
      },
    ]);
  });

  it("include runs on the range chart", () => {
    const { alerts } = evaluateSpcSeries(
      FROZEN,
      buildSubgroups(20, 8, [9.5, 10, 10.5, 10, 10]),
    );

    expect(alerts).toMatchObject([
      {
        violations: [{ chart: "dispersion", rule: "run_of_8", isHigh: false }],
      },
    ]);
  });
});

it("sets aside a subgroup of the wrong size", () => {
  const subgroup = buildSubgroup(20, [1, 2]);

  expect(evaluateSpcSeries(FROZEN, [subgroup])).toMatchObject({
    points: [],
    incompleteSubgroups: [subgroup],
  });
});

it("evaluates 35 stable individual readings without a violation", () => {
  const subgroups = Array.from({ length: 35 }, (_, hour) =>
    buildSubgroup(hour, [hour % 2 ? 34.5 : 33.5]),
  );

  const { status, points } = evaluateSpcSeries(
    { chartType: "individuals", subgroupSize: 1 },
    subgroups,
  );

  expect(status).toBe("in_control");
  expect(points.slice(0, 2).map(({ dispersion }) => dispersion?.value)).toEqual(
    [undefined, 1],
  );
});

describe("capability", () => {
  const assessSubgroups = (subgroups: SpcSubgroup[]) =>
    assessCapability(FROZEN, evaluateSpcSeries(FROZEN, subgroups).points);

  it("rests on the latest 100 subgroups", () => {
    const study = assessSubgroups([
      buildSubgroup(0, OUTLIER),
      ...buildSubgroups(1, 100, STABLE),
    ]);

    expect(study).toMatchObject({
      span: { subgroupCount: 100 },
      isStable: true,
      indices: { cpk: expect.closeTo(1.163, 3) },
    });
  });

  it("is unstable when one of its subgroups breaks a rule", () => {
    expect(
      assessSubgroups([...BASELINE, buildSubgroup(20, OUTLIER)])?.isStable,
    ).toBe(false);
  });

  it("leaves out an excluded subgroup", () => {
    const excluded = buildSubgroup(20, OUTLIER, {
      exclusionReason: "Wrong gauge",
    });

    expect(assessSubgroups([...BASELINE, excluded])).toMatchObject({
      mean: 10,
      isStable: true,
    });
  });
});
