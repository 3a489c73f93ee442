import { getStatusConfig, isRootRecord, type RootType } from "@/config/tools";
import {
  type ActionEntry,
  listActionEntries,
} from "@/services/actions/actionQueries";
import { listRelatedRecords } from "@/services/links/listRelatedRecords";
import type { ProcedureDetail } from "@/services/tools/loto/lotoProcedureDefinition";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import { loadRecentShifts } from "@/services/tools/oee/loadShifts";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { SiteStore } from "@/services/workspace/types";
import type { RecordSummary } from "@/types/records";

import {
  buildMachineTimeline,
  type MachineEvent,
  type MachineProblem,
  MAX_TIMELINE_EVENT_COUNT,
} from "./buildMachineTimeline";

const PROBLEM_TYPES: RootType[] = ["report_8d", "report_a3", "rca", "kaizen"];
/** About a week of three-shift work. */
const TIMELINE_SHIFT_COUNT = 21;

export interface MachineScope {
  machineId: string;
  /** The site's current date, as YYYY-MM-DD. */
  today: string;
}

export interface MachineOverview {
  characteristics: RecordSummary<SpcSummaryDetail>[];
  procedures: RecordSummary<ProcedureDetail>[];
  openProblems: MachineProblem[];
  /** By due date, undated last. */
  openActions: ActionEntry[];
  timeline: MachineEvent[];
}

const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

/** Returns the summaries of the `type` records that name the machine, by title. */
async function loadMachineSummaries<Detail>(
  { records, summaries }: SiteStore,
  type: RootType,
  machineId: string,
) {
  const roots = await records.listRecords({ type, dataEquals: { machineId } });
  const results = await summaries.listSummaries<Detail>({
    types: [type],
    ids: listIds(roots),
  });
  return results.sort((left, right) => left.title.localeCompare(right.title));
}

/** Returns the problem records that are linked to one of `sourceIds`, newest first. */
async function loadProblems(
  siteStore: SiteStore,
  sourceIds: string[],
): Promise<MachineProblem[]> {
  const related = await listRelatedRecords(siteStore, sourceIds);
  const summariesById = new Map(
    related.flatMap(({ summary }) => (summary ? [[summary.id, summary]] : [])),
  );
  const roots = await siteStore.records.getRecords([...summariesById.keys()]);
  return roots
    .filter(isRootRecord)
    .flatMap(({ type, id, createdAt }) => {
      const summary = summariesById.get(id);
      return summary && PROBLEM_TYPES.includes(type)
        ? { type, summary, createdAt }
        : [];
    })
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
}

/** Includes the actions of child roots: a machine's shifts and a procedure's lockouts. */
async function loadOpenActions(
  { records }: SiteStore,
  rootIds: string[],
  today: string,
) {
  const entries = await listActionEntries(records, { state: "open", today });
  const roots = await records.getRecords([
    ...new Set(entries.flatMap(({ rootId }) => rootId ?? [])),
  ]);
  const matchingRoots = roots.filter(
    ({ id, parentId }) =>
      rootIds.includes(id) || (parentId !== null && rootIds.includes(parentId)),
  );
  return entries.filter(({ rootId }) =>
    matchingRoots.some(({ id }) => id === rootId),
  );
}

async function loadRecentLockouts(
  { records, summaries }: SiteStore,
  procedureIds: string[],
) {
  const runs = await records.listRecords({
    type: "loto_run",
    parentIds: procedureIds,
    order: "descending",
    limit: MAX_TIMELINE_EVENT_COUNT,
  });
  return summaries.listSummaries<LockoutDetail>({
    types: ["loto_run"],
    ids: listIds(runs),
  });
}

export async function loadMachineOverview(
  siteStore: SiteStore,
  { machineId, today }: MachineScope,
): Promise<MachineOverview> {
  const characteristics = await loadMachineSummaries<SpcSummaryDetail>(
    siteStore,
    "characteristic",
    machineId,
  );
  const procedures = await loadMachineSummaries<ProcedureDetail>(
    siteStore,
    "loto_procedure",
    machineId,
  );
  const sourceIds = [machineId, ...listIds(characteristics)];
  const problems = await loadProblems(siteStore, sourceIds);
  const problemIds = problems.map(({ summary }) => summary.id);
  return {
    characteristics,
    procedures,
    openProblems: problems.filter(
      ({ type, summary }) => getStatusConfig(type, summary.status).isOpen,
    ),
    openActions: await loadOpenActions(
      siteStore,
      [...sourceIds, ...listIds(procedures), ...problemIds],
      today,
    ),
    timeline: buildMachineTimeline({
      characteristics,
      problems,
      lockouts: await loadRecentLockouts(siteStore, listIds(procedures)),
      shifts: await loadRecentShifts(siteStore.records, {
        machineId,
        limit: TIMELINE_SHIFT_COUNT,
      }),
    }),
  };
}
