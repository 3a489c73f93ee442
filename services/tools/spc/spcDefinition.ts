import {
  assessCapability,
  getSpcChartType,
  type SpcChartType,
} from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import type { SparklinePoint } from "@/utils/charts/controlSparkline";
import { findLinkedTree } from "@/utils/recordTree";

import { sortById } from "../signedContent";
import type { ToolDefinition } from "../types";
import { listCapabilityIndices } from "./capabilityText";
import { CHART_PAGE_SIZE, loadSpcSeries } from "./loadSpcSeries";
import { describeViolations } from "./spcText";

export interface SpcSummaryDetail {
  chartType: SpcChartType;
  machineName: string | null;
  subgroupCount: number;
  /** Null once the current phase has limits. */
  baselineCount: number | null;
  alertCount: number;
  latestAlert: { subgroupId: string; takenAt: string; message: string } | null;
  /** Subgroups that do not fit the chart and need correcting. */
  incompleteCount: number;
  firstIncompleteId: string | null;
  /** Cpk, or the one-sided index. */
  capabilityIndex: { label: string; value: string } | null;
  sparkline: SparklinePoint[];
}

export function getMachineName(
  tree: RecordTree<"characteristic">,
): string | null {
  return (
    findLinkedTree(tree, "machine", tree.root.data.machineId)?.root.data.name ??
    null
  );
}

export const spcDefinition: ToolDefinition<"characteristic", SpcSummaryDetail> =
  {
    getTitle: ({ root }) => root.data.name.trim() || "Unnamed characteristic",

    getLinkedIds: ({ data }) => [data.machineId],

    // The whole series is read, because an alert stays open at any age. The result is cached.
    async summarize(tree, { records }) {
      const { root, descendants } = tree;
      const { status, phases, points, alerts, incompleteSubgroups } =
        await loadSpcSeries(records, root);
      const chartType = getSpcChartType(root.data);
      const machineName = getMachineName(tree);
      const currentPhase = phases.at(-1);
      const latestAlert = alerts.at(-1);
      const recentPoints = points.slice(-CHART_PAGE_SIZE);
      const study = assessCapability(root.data, points);
      const indices = study ? listCapabilityIndices(study) : [];
      return {
        status,
        searchTexts: [
          machineName ?? "",
          ...recentPoints.map(({ subgroup }) => subgroup.data.lot ?? ""),
        ],
        updatedAt: [
          ...descendants,
          ...points.map(({ subgroup }) => subgroup),
        ].reduce(
          (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
          root.updatedAt,
        ),
        detail: {
          chartType,
          machineName,
          subgroupCount: points.length,
          baselineCount:
            currentPhase && !currentPhase.estimate
              ? currentPhase.baselineCount
              : null,
          alertCount: alerts.length,
          latestAlert: latestAlert
            ? {
                subgroupId: latestAlert.subgroup.id,
                takenAt: latestAlert.subgroup.data.takenAt,
                message: describeViolations(chartType, latestAlert.violations),
              }
            : null,
          incompleteCount: incompleteSubgroups.length,
          firstIncompleteId: incompleteSubgroups[0]?.id ?? null,
          capabilityIndex:
            indices.find(({ label }) => label === "Cpk") ?? indices[0] ?? null,
          sparkline: recentPoints.map(({ location, violations }) => ({
            ...location,
            isViolation: violations.length > 0,
          })),
        },
      };
    },

    getSignedContent: ({ root: { data } }) => ({
      name: data.name,
      unit: data.unit,
      chartType: getSpcChartType(data),
      lsl: data.lsl ?? null,
      usl: data.usl ?? null,
      subgroupSize: data.subgroupSize,
      machineId: data.machineId ?? null,
      frozenLimits: sortById(data.frozenLimits ?? []).map(
        ({ id, startsAt, frozen }) => ({ id, startsAt, frozen }),
      ),
    }),
  };
