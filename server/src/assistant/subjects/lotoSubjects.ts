import {
  deriveLockoutState,
  getSiteDate,
  getTrailingPeriod,
  isLockoutActive,
  type LockoutSummary,
  type LotoSubject,
} from "@taktwell/domain";
import { sql } from "drizzle-orm";

import { ApiError } from "../../http/ApiError";
import type { LoadedRecord } from "../createSiteReader";
import {
  type AnalysisScope,
  completeSubjects,
  type LoadedSubject,
  loadRoots,
} from "./loadRoots";
import { getRangeBounds, matchFieldBefore } from "./rangeBounds";

/** The lockouts that a request for one record covers: a review period. */
const HISTORY_DAY_COUNT = 365;
const MAX_RUN_COUNT = 2000;

type Procedure = LoadedRecord<"loto_procedure">;
type Subject = LotoSubject & LoadedSubject;

async function loadLockoutSummaries(
  { reader }: AnalysisScope,
  runs: LoadedRecord<"loto_run">[],
): Promise<(LockoutSummary & { parentId: string | null })[]> {
  const listEvents = await reader.loadChildren("loto_event", runs);
  const listPhotos = await reader.loadChildren("attachment", runs);
  const listSignatures = await reader.loadChildren("signature", runs);
  return runs.map(({ id, parentId, data }) => ({
    parentId,
    startedAt: data.startedAt,
    state: deriveLockoutState(
      data,
      listEvents(id),
      listPhotos(id),
      listSignatures(id),
    ),
    forcedRemovalCount: listEvents(id).filter(
      (event) => event.data.kind === "lock_force_removed",
    ).length,
    wasApproved: data.procedure.approvedBy !== null,
  }));
}

/** Gives each procedure the lockouts that started in the period, and earlier ones that are still active. */
async function addLockouts(scope: AnalysisScope, procedures: Procedure[]) {
  const { reader, context } = scope;
  const { fromDate, toDate } = getTrailingPeriod(
    getSiteDate(context.nowMs, context.timeZone),
    HISTORY_DAY_COUNT,
  );
  const { startMs, endMs } = getRangeBounds(
    scope.range ?? { from: fromDate, to: toDate },
    context.timeZone,
  );
  const lockouts = await loadLockoutSummaries(
    scope,
    await reader.listRecords("loto_run", {
      parentIds: procedures.map(({ id }) => id),
      condition: matchFieldBefore("startedAt", endMs),
      limit: MAX_RUN_COUNT,
    }),
  );
  const listSignatures = await reader.loadChildren("signature", procedures);
  return procedures.map((procedure) => {
    const runs = lockouts.filter(
      ({ parentId, startedAt, state }) =>
        parentId === procedure.id &&
        (Date.parse(startedAt) >= startMs || isLockoutActive(state.state)),
    );
    return {
      ...procedure,
      procedure,
      signatures: listSignatures(procedure.id),
      runs,
      trendRuns: runs,
    };
  });
}

async function loadRunSubjects(scope: AnalysisScope): Promise<Subject[]> {
  const [run] = await loadRoots(scope, "loto_run");
  const [procedure] = await addLockouts(
    scope,
    await scope.reader.listRecords("loto_procedure", {
      ids: run?.parentId ? [run.parentId] : [],
    }),
  );
  if (!run || !procedure) {
    throw new ApiError(
      "not_found",
      `the procedure of lockout ${scope.recordId} was not found`,
    );
  }
  const subject = {
    ...procedure,
    id: run.id,
    runs: await loadLockoutSummaries(scope, [run]),
  };
  return completeSubjects(
    scope,
    "loto_run",
    [subject],
    () => run.data.procedure.equipment,
  );
}

/** A range covers every procedure, because an overdue review is one without a recent change. */
export async function loadLotoSubjects(
  scope: AnalysisScope,
): Promise<Subject[]> {
  if (scope.recordId && scope.recordType === "loto_run")
    return loadRunSubjects(scope);
  const procedures = await addLockouts(
    scope,
    await loadRoots(scope, "loto_procedure", sql`true`),
  );
  return completeSubjects(
    scope,
    "loto_procedure",
    procedures,
    ({ data }) => data.equipment,
  );
}
