import { getReportNumber } from "@taktwell/domain";

import type { RecordType, SiteRecord } from "@/types/records";

import { A3_TOOL } from "./a3";
import { EIGHT_D_TOOL } from "./eightD";
import { FIVE_S_TOOL } from "./fiveS";
import { FMEA_TOOL } from "./fmea";
import { KAIZEN_TOOL } from "./kaizen";
import { LOTO_PROCEDURE_TOOL, LOTO_RUN_TOOL } from "./loto";
import { MACHINE_TOOL } from "./machines";
import { MSA_TOOL } from "./msa";
import { OEE_TOOL } from "./oee";
import { RCA_TOOL } from "./rca";
import { SPC_TOOL } from "./spc";
import type { StatusConfig, ToolConfig } from "./types";
import { VSM_TOOL } from "./vsm";

/** One entry per root type: a record that has its own screen and list entry. */
export const TOOLS = {
  report_8d: EIGHT_D_TOOL,
  report_a3: A3_TOOL,
  rca: RCA_TOOL,
  fmea: FMEA_TOOL,
  characteristic: SPC_TOOL,
  loto_procedure: LOTO_PROCEDURE_TOOL,
  loto_run: LOTO_RUN_TOOL,
  msa_study: MSA_TOOL,
  machine: MACHINE_TOOL,
  shift_log: OEE_TOOL,
  audit_5s: FIVE_S_TOOL,
  vsm: VSM_TOOL,
  kaizen: KAIZEN_TOOL,
} satisfies Partial<Record<RecordType, ToolConfig>>;

export type RootType = keyof typeof TOOLS;

export function isRootType(type: string): type is RootType {
  return Object.hasOwn(TOOLS, type);
}

export const ROOT_TYPES = Object.keys(TOOLS).filter(isRootType);

export function isRootRecord(
  record: SiteRecord,
): record is SiteRecord<RootType> {
  return isRootType(record.type);
}

export function getRecordNumber(root: SiteRecord<RootType>): string {
  return getReportNumber(TOOLS[root.type].numberPrefix, root);
}

export function getStatusConfig(type: RootType, status: string): StatusConfig {
  return (
    TOOLS[type].statuses[status] ?? {
      label: status,
      tone: "neutral",
      isOpen: false,
    }
  );
}

export function listOpenStatuses(type: RootType): string[] {
  return Object.entries(TOOLS[type].statuses)
    .filter(([, status]) => status.isOpen)
    .map(([name]) => name);
}

/** The tools that have a tile on Home, in tile order. */
export const TILE_TYPES = ROOT_TYPES.filter(
  (type) => TOOLS[type].tileIndex !== undefined,
).sort(
  (left, right) => (TOOLS[left].tileIndex ?? 0) - (TOOLS[right].tileIndex ?? 0),
);
