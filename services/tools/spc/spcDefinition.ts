import {
  assessCapability,
  getSeriesStatus,
  getSpcChartType,
  type SpcChartType,
} from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import type { SparklinePoint } from "@/utils/charts/controlSparkline";
import { getLatestUpdate } from "@/utils/getLatestUpdate";
import { findLinkedTree } from "@/utils/recordTree";

import { sortById } from "../signedContent";
import type { PreviousSummary, ToolDefinition } from "../types";
import { listCapabilityIndices } from "./capabilityText";
import {
  loadSeriesTotals,
  type SeriesCheckpoint,
  type SeriesTotals,
} from "./loadSeriesTotals";
import { CHART_PAGE_SIZE, loadRecentSpcPoints } from "./loadSpcSeries";

export interface SpcSummaryDetail extends SeriesTotals {
  chartType: SpcChartType;
  machineName: string | null;
  /** Null once the current phase has limits. */
  baselineCount: number | null;
  /** Cpk, or the one-sided index. */
  capabilityIndex: { label: string; value: string } | null;
  sparkline: SparklinePoint[];
  checkpoint: SeriesCheckpoint;
}

function findValidCheckpoint(
  previous: PreviousSummary<SpcSummaryDetail> | undefined,
): SeriesCheckpoint | null {
  if (!previous) return null;
  const { detail, changedFrom } = previous;
  return changedFrom === null || changedFrom >= detail.checkpoint.sortKey
    ? detail.checkpoint
    : null;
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

    async summarize(tree, { records }, previous) {
      const { root, descendants } = tree;
      const { totals, checkpoint } = await loadSeriesTotals(
        records,
        root,
        findValidCheckpoint(previous),
      );
      const { phases, points } = await loadRecentSpcPoints(records, root);
      const machineName = getMachineName(tree);
      const currentPhase = phases.at(-1);
      const recentPoints = points.slice(-CHART_PAGE_SIZE);
      const study = assessCapability(root.data, points);
      const indices = study ? listCapabilityIndices(study) : [];
      return {
        status: getSeriesStatus(phases, totals.alertCount),
        searchTexts: [
          machineName ?? "",
          ...recentPoints.map(({ subgroup }) => subgroup.data.lot ?? ""),
        ],
        updatedAt: getLatestUpdate([root, ...descendants, totals]),
        detail: {
          ...totals,
          checkpoint,
          chartType: getSpcChartType(root.data),
          machineName,
          baselineCount:
            currentPhase && !currentPhase.estimate
              ? currentPhase.baselineCount
              : null,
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
