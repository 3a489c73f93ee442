import { assessCapability } from "./capability";
import { evaluateSpcSeries } from "./evaluateSeries";
import {
  BASELINE,
  buildSubgroup,
  buildSubgroups,
  FROZEN_CHARACTERISTIC,
  OUTLIER_READINGS,
  STABLE_READINGS,
} from "./testing/seriesBuilders";
import type { SpcSubgroup } from "./types";

describe("assessCapability", () => {
  const assessSubgroups = (subgroups: SpcSubgroup[]) =>
    assessCapability(
      FROZEN_CHARACTERISTIC,
      evaluateSpcSeries(FROZEN_CHARACTERISTIC, subgroups).points,
    );

  it("rests on the latest 100 subgroups", () => {
    const study = assessSubgroups([
      buildSubgroup(0, OUTLIER_READINGS),
      ...buildSubgroups(1, 100, STABLE_READINGS),
    ]);

    expect(study).toMatchObject({
      span: { subgroupCount: 100 },
      isStable: true,
      indices: { cpk: expect.closeTo(1.163, 3) },
    });
  });

  it("is unstable when one of its subgroups breaks a rule", () => {
    expect(
      assessSubgroups([...BASELINE, buildSubgroup(20, OUTLIER_READINGS)])
        ?.isStable,
    ).toBe(false);
  });

  it("leaves out an excluded subgroup", () => {
    const excluded = buildSubgroup(20, OUTLIER_READINGS, {
      exclusionReason: "Wrong gauge",
    });

    expect(assessSubgroups([...BASELINE, excluded])).toMatchObject({
      mean: 10,
      isStable: true,
    });
  });
});
