import {
  BASELINE_SUBGROUP_COUNT,
  changeLimitPhases,
  estimateControlLimits,
  evaluateSpcSeries,
  getViolationKey,
  MS_PER_DAY,
  type SpcMeasurement,
} from "@taktwell/domain";

import type { RecordData } from "@/types/records";

import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

interface DemoChart {
  key: string;
  data: RecordData<"characteristic">;
  measurements: SpcMeasurement[];
  intervalDays: number;
  isFrozen?: boolean;
  /** Acknowledges every alert. */
  cause?: string;
}

/** Adds a characteristic and its subgroups. Returns the characteristic's id. */
export function addDemoChart(demo: DemoBuilder, chart: DemoChart): string {
  const { key, data, measurements, intervalDays, cause } = chart;
  const id = getDemoId(`characteristic-${key}`);
  const getDaysAgo = (index: number) =>
    (measurements.length - index - 0.8) * intervalDays;
  const subgroups = measurements.map((measurement, index) => ({
    id: getDemoId(`subgroup-${key}-${index}`),
    daysAgo: getDaysAgo(index),
    data: {
      ...measurement,
      takenAt: demo.getInstant(getDaysAgo(index)),
      lot: `L${2280 + Math.floor(index / 4)}`,
    },
  }));
  const frozenLimits = chart.isFrozen
    ? changeLimitPhases(data, {
        id: getDemoId(`phase-${key}`),
        nowMs: demo.nowMs - getDaysAgo(BASELINE_SUBGROUP_COUNT) * MS_PER_DAY,
        lastTakenAt: null,
        estimate: estimateControlLimits(
          data,
          subgroups.slice(0, BASELINE_SUBGROUP_COUNT),
        ),
      })
    : [];
  demo.addRecord(
    { type: "characteristic", id, data: { ...data, frozenLimits } },
    { daysAgo: getDaysAgo(-1) },
  );

  for (const { subgroup, violations } of evaluateSpcSeries(data, subgroups)
    .points) {
    const acknowledgement =
      cause && violations.length > 0
        ? {
            cause,
            memberId: DEMO_MEMBER_IDS.editor,
            acknowledgedAt: subgroup.data.takenAt,
            violationKeys: violations.map(getViolationKey),
          }
        : null;
    demo.addRecord(
      {
        type: "subgroup",
        id: subgroup.id,
        parentId: id,
        data: { ...subgroup.data, acknowledgement },
      },
      { daysAgo: subgroup.daysAgo, author: "editor" },
    );
  }
  return id;
}
