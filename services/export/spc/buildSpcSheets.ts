import { assessCapability, type CapabilityStudy } from "@taktwell/domain";

import { getStatusConfig } from "@/config/tools";
import { listCapabilityIndices } from "@/services/tools/spc/capabilityText";
import { loadSpcSeries } from "@/services/tools/spc/loadSpcSeries";
import { getMachineName } from "@/services/tools/spc/spcDefinition";
import { describeSpan, getChartConfig } from "@/services/tools/spc/spcText";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import type { Sheet, SheetCell } from "../excel/types";
import type { ExportContext } from "../types";
import { buildSubgroupSheet } from "./buildSubgroupSheet";
import { buildFieldSheet } from "../excel/buildFieldSheet";

function listCapabilityRows(
  study: CapabilityStudy,
  spanText: string,
): SheetCell[][] {
  return [
    ["Capability rests on", spanText],
    ["Stable in that period", study.isStable ? "Yes" : "No"],
    ["Mean", study.mean],
    ["Sigma within", study.sigma],
    ["Sigma overall", study.overallSigma],
    ...listCapabilityIndices(study).map(({ label, index }): SheetCell[] => [
      label,
      { type: "number", format: "0.000", value: index },
    ]),
  ];
}

export async function buildSpcSheets(
  tree: RecordTree<"characteristic">,
  context: ExportContext,
): Promise<Sheet[]> {
  const { data } = tree.root;
  const series = await loadSpcSeries(context.records, tree.root);
  const study = assessCapability(data, series.points);
  return [
    buildSubgroupSheet(tree.root, series),
    buildFieldSheet("Summary", [
      ["Characteristic", data.name],
      ["Machine", getMachineName(tree)],
      ["Chart", getChartConfig(data).label],
      ["Unit", data.unit],
      ["LSL", data.lsl],
      ["USL", data.usl],
      ["Subgroup size", data.subgroupSize],
      ["Status", getStatusConfig("characteristic", series.status).label],
      ["Open alerts", series.alerts.length],
      ...(study
        ? listCapabilityRows(
            study,
            describeSpan(data, study.span, context.site.timezone),
          )
        : []),
    ]),
    buildActionsSheet(listDescendants(tree, "action"), context),
  ];
}
