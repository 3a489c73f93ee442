import type { CapabilityStudy } from "@taktwell/domain";

import { loadFixProof, type ReportProof } from "@/services/proof/loadFixProof";
import {
  explainProof,
  explainProofCapability,
  MISSING_CHARACTERISTIC_TEXT,
  PROOF_STATUSES,
} from "@/services/proof/proofText";
import { listCapabilityIndices } from "@/services/tools/spc/capabilityText";
import type { SubgroupPoint } from "@/services/tools/spc/types";
import type { RecordTree } from "@/types/records";

import { buildFieldSheet } from "../excel/buildFieldSheet";
import type { Sheet } from "../excel/types";
import { buildSubgroupSheet } from "../spc/buildSubgroupSheet";
import type { ExportContext } from "../types";

function buildVerdictSheet(proof: ReportProof, timeZone: string): Sheet {
  return buildFieldSheet("Proof", [
    ["Verdict", PROOF_STATUSES[proof.status].label],
    ["Characteristic", proof.characteristic.data.name],
    ["Time of the fix", { type: "datetime", value: proof.plan.fixedAt }],
    ["Clean points", proof.cleanCount],
    ["Clean points needed", proof.plan.targetCount],
    ["Explanation", explainProof(proof, timeZone)],
    ["Note", explainProofCapability(proof)],
  ]);
}

function measureSide(points: SubgroupPoint[], study: CapabilityStudy | null) {
  const indices = study ? listCapabilityIndices(study) : [];
  const violatingPoints = points.filter(
    ({ violations }) => violations.length > 0,
  );
  return new Map([
    ["Points", points.length],
    ["Out of control", violatingPoints.length],
    ...indices.map(({ label, index }) => [label, index] as const),
  ]);
}

function buildComparisonSheet(proof: ReportProof): Sheet {
  const before = measureSide(proof.beforePoints, proof.beforeCapability);
  const after = measureSide(proof.afterPoints, proof.afterCapability);
  const labels = new Set([...before.keys(), ...after.keys()]);
  return {
    name: "Before and after",
    columns: [
      { header: "Measure", width: 18, type: "text" },
      { header: "Before the fix", width: 16, type: "number" },
      { header: "After the fix", width: 16, type: "number" },
    ],
    rows: [...labels].map((label) => [
      label,
      before.get(label),
      after.get(label),
    ]),
  };
}

function buildPointsSheet({
  characteristic,
  beforePoints,
  afterPoints,
}: ReportProof): Sheet {
  const { columns, rows } = buildSubgroupSheet(characteristic, {
    points: [...beforePoints, ...afterPoints],
    incompleteSubgroups: [],
  });
  return {
    name: "Proof points",
    columns: [
      { header: "Side of the fix", width: 8, type: "text" },
      ...columns,
    ],
    rows: rows.map((row, index) => [
      index < beforePoints.length ? "Before" : "After",
      ...row,
    ]),
  };
}

/** D6: the verdict, both sides of the fix compared, and the subgroups behind them. */
export async function buildProofSheets(
  tree: RecordTree<"report_8d">,
  { records, site }: ExportContext,
): Promise<Sheet[]> {
  if (!tree.root.data.proof) return [];
  const proof = await loadFixProof(records, tree);
  if (!proof)
    return [buildFieldSheet("Proof", [["Note", MISSING_CHARACTERISTIC_TEXT]])];
  return [
    buildVerdictSheet(proof, site.timezone),
    buildComparisonSheet(proof),
    buildPointsSheet(proof),
  ];
}
