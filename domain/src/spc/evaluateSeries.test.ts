import { MS_PER_HOUR } from "../records";
import { evaluateSpcSeries } from "./evaluateSeries";
import { changeLimitPhases, estimateControlLimits } from "./phases";
import {
  BASELINE,
  BASELINE_LIMITS,
  buildSubgroup,
  buildSubgroups,
  changeLimits,
  CHARACTERISTIC,
  FROZEN_CHARACTERISTIC,
  HIGH_READINGS,
  OUTLIER_READINGS,
  STABLE_READINGS,
} from "./testing/seriesBuilders";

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
      buildSubgroup(20, OUTLIER_READINGS),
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
    const excluded = buildSubgroup(-1, OUTLIER_READINGS, {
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
    const { points } = evaluateSpcSeries(FROZEN_CHARACTERISTIC, [
      buildSubgroup(0, OUTLIER_READINGS),
      ...BASELINE.slice(1),
    ]);

    expect(points[0]?.location.limits).toEqual(BASELINE_LIMITS);
  });

  it("collect a new baseline after unfreezing, while earlier points keep their limits", () => {
    const series = evaluateSpcSeries(
      changeLimits(FROZEN_CHARACTERISTIC, 30, null),
      [...BASELINE, buildSubgroup(30, HIGH_READINGS)],
    );

    expect(series.status).toBe("collecting_baseline");
    expect(
      series.points.slice(-2).map(({ location }) => location.limits),
    ).toEqual([BASELINE_LIMITS, null]);
  });

  it("apply refrozen limits to later points only", () => {
    const shifted = buildSubgroups(20, 20, HIGH_READINGS);
    const refrozen = changeLimits(
      FROZEN_CHARACTERISTIC,
      40,
      estimateControlLimits(FROZEN_CHARACTERISTIC, shifted),
    );

    const { points } = evaluateSpcSeries(refrozen, [
      ...BASELINE,
      ...shifted,
      buildSubgroup(40, HIGH_READINGS),
    ]);

    expect(points.slice(-2).map(({ location }) => location.limits?.cl)).toEqual(
      [10, 12],
    );
    expect(points.at(-1)?.violations).toEqual([]);
  });

  it("freeze the trial phase that followed an unfreeze without adding another", () => {
    const estimate = estimateControlLimits(
      FROZEN_CHARACTERISTIC,
      buildSubgroups(30, 20, HIGH_READINGS),
    );

    const { frozenLimits } = changeLimits(
      changeLimits(FROZEN_CHARACTERISTIC, 30, null),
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

    expect(
      changeLimitPhases(FROZEN_CHARACTERISTIC, change).at(-1)?.startsAt,
    ).toBe("1970-01-03T00:00:00.001Z");
  });
});

describe("alerts", () => {
  const acknowledgement = { violationKeys: ["location:beyond_limits:high"] };

  it("stay open however many good subgroups follow", () => {
    const subgroups = [
      buildSubgroup(20, HIGH_READINGS),
      ...buildSubgroups(21, 500, STABLE_READINGS),
    ];

    expect(evaluateSpcSeries(FROZEN_CHARACTERISTIC, subgroups).status).toBe(
      "out_of_control",
    );
  });

  it("close when acknowledged, and the point stays marked", () => {
    const { status, points } = evaluateSpcSeries(FROZEN_CHARACTERISTIC, [
      buildSubgroup(20, HIGH_READINGS, { acknowledgement }),
    ]);

    expect(status).toBe("in_control");
    expect(points[0]?.violations).toHaveLength(1);
  });

  it("reopen when a correction breaks another rule", () => {
    expect(
      evaluateSpcSeries(FROZEN_CHARACTERISTIC, [
        buildSubgroup(20, OUTLIER_READINGS, { acknowledgement }),
      ]).status,
    ).toBe("out_of_control");
  });

  it("follow the time of measurement when a late subgroup completes a run", () => {
    const aboveCenter = [9.5, 10.5, 11.5, 10.5, 10.5];
    const subgroups = [
      ...buildSubgroups(21, 7, aboveCenter),
      buildSubgroup(20, aboveCenter),
    ];

    expect(
      evaluateSpcSeries(FROZEN_CHARACTERISTIC, subgroups).alerts,
    ).toMatchObject([
      {
        subgroup: { id: "hour-27" },
        violations: [{ chart: "location", rule: "run_of_8" }],
      },
    ]);
  });

  it("include runs on the range chart", () => {
    const { alerts } = evaluateSpcSeries(
      FROZEN_CHARACTERISTIC,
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

  expect(evaluateSpcSeries(FROZEN_CHARACTERISTIC, [subgroup])).toMatchObject({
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
