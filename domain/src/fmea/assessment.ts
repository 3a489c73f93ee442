import { sumValues } from "../records";
import { type ActionPriority, getActionPriority } from "./actionPriority";
import {
  calculateRevisedRpn,
  calculateRpn,
  type FlagReason,
  getFlagReason,
  type Ratings,
  type RevisedRatings,
} from "./risk";

type FmeaStatus = "needs_action" | "actions_open" | "under_control";

export interface RowAssessment {
  rpn: number | null;
  revisedRpn: number | null;
  actionPriority: ActionPriority | null;
  flagReason: FlagReason | null;
  needsAction: boolean;
  openActionCount: number;
}

export interface FmeaAssessment {
  status: FmeaStatus;
  rowCount: number;
  flaggedCount: number;
  needsActionCount: number;
  openActionCount: number;
  highestRpn: number | null;
}

export function assessFmeaRow(
  row: Ratings & RevisedRatings,
  actions: { status: "open" | "done" }[],
  site: { rpnThreshold: number },
): RowAssessment {
  const flagReason = getFlagReason(row, site);
  return {
    rpn: calculateRpn(row),
    revisedRpn: calculateRevisedRpn(row),
    actionPriority: getActionPriority(row),
    flagReason,
    needsAction: flagReason !== null && actions.length === 0,
    openActionCount: actions.filter(({ status }) => status === "open").length,
  };
}

function getFmeaStatus(
  needsActionCount: number,
  openActionCount: number,
): FmeaStatus {
  if (needsActionCount > 0) return "needs_action";
  return openActionCount > 0 ? "actions_open" : "under_control";
}

export function assessFmea(rows: RowAssessment[]): FmeaAssessment {
  const needsActionCount = rows.filter((row) => row.needsAction).length;
  const openActionCount = sumValues(rows.map((row) => row.openActionCount));
  const highestRpn = rows.reduce((max, row) => Math.max(max, row.rpn ?? 0), 0);
  return {
    status: getFmeaStatus(needsActionCount, openActionCount),
    rowCount: rows.length,
    flaggedCount: rows.filter((row) => row.flagReason !== null).length,
    needsActionCount,
    openActionCount,
    highestRpn: highestRpn > 0 ? highestRpn : null,
  };
}
