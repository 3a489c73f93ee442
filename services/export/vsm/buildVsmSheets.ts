import { analyzeValueStream } from "@taktwell/domain";

import type { RecordData, RecordTree } from "@/types/records";
import { findLinkedTree, listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import type { Sheet } from "../excel/types";
import type { ExportContext } from "../types";

function buildStepsSheet(map: RecordData<"vsm">): Sheet {
  return {
    name: "Steps",
    columns: [
      { header: "Step", width: 28, type: "text" },
      { header: "Cycle time (s)", width: 14, type: "number" },
      { header: "Wait before (s)", width: 14, type: "number" },
      { header: "Adds value", width: 11, type: "text" },
      { header: "Operators", width: 10, type: "number" },
      { header: "Inventory", width: 10, type: "number" },
      { header: "Inventory (days)", width: 15, type: "number", format: "0.00" },
      { header: "Over takt", width: 10, type: "text" },
    ],
    rows: analyzeValueStream(map).steps.map((step) => [
      step.name,
      step.cycleSec,
      step.waitSec,
      step.valueAdding ? "Yes" : "No",
      step.operators,
      step.inventory,
      step.inventoryDays,
      step.isSlowerThanTakt ? "Yes" : null,
    ]),
  };
}

function buildTotalsSheet(maps: RecordData<"vsm">[]): Sheet {
  return {
    name: "Totals",
    columns: [
      { header: "Map", width: 32, type: "text" },
      { header: "State", width: 10, type: "text" },
      { header: "Lead time (s)", width: 14, type: "number" },
      { header: "Adds value (s)", width: 14, type: "number" },
      { header: "Efficiency", width: 11, type: "percent" },
      { header: "Daily demand", width: 13, type: "number" },
      { header: "Working time (s)", width: 15, type: "number" },
      { header: "Takt time (s)", width: 13, type: "number", format: "0.0" },
      { header: "Inventory (days)", width: 15, type: "number", format: "0.00" },
    ],
    rows: maps.map((map) => {
      const { totals } = analyzeValueStream(map);
      return [
        map.name,
        map.currentStateId ? "Future" : "Current",
        totals.leadTimeSec,
        totals.valueAddingSec,
        totals.efficiency,
        map.dailyDemand,
        map.workingSecPerDay,
        totals.taktSec,
        totals.inventoryDays,
      ];
    }),
  };
}

export function buildVsmSheets(
  tree: RecordTree<"vsm">,
  context: ExportContext,
): Sheet[] {
  const { data } = tree.root;
  const currentState = findLinkedTree(tree, "vsm", data.currentStateId);
  return [
    buildStepsSheet(data),
    buildTotalsSheet(currentState ? [data, currentState.root.data] : [data]),
    buildActionsSheet(listDescendants(tree, "action"), context),
  ];
}
