import {
  analyzeOeePeriod,
  getSiteDate,
  getTrailingPeriod,
  MAX_SHIFT_HOURS,
  type MeasuredShift,
  measureShift,
  MS_PER_HOUR,
  type OeePeriod,
  type OeeSubject,
  toOeeShift,
} from "@taktwell/domain";
import { and, sql } from "drizzle-orm";

import { ApiError } from "../../http/ApiError";
import type { LoadedRecord } from "../createSiteReader";
import {
  type AnalysisScope,
  completeSubjects,
  type LoadedSubject,
  loadRoots,
} from "./loadRoots";
import {
  getRangeBounds,
  matchFieldBefore,
  matchFieldFrom,
} from "./rangeBounds";

/** The history that a request for one machine or one shift covers. */
const HISTORY_DAY_COUNT = 30;
/** A shift outside the period can overlap one inside it. */
const OVERLAP_MARGIN_MS = MAX_SHIFT_HOURS * MS_PER_HOUR;

type Machine = LoadedRecord<"machine">;

async function loadMeasuredShifts(
  { reader, context }: AnalysisScope,
  machine: Machine,
  period: OeePeriod,
): Promise<MeasuredShift[]> {
  const { startMs, endMs } = getRangeBounds(
    { from: period.fromDate, to: period.toDate },
    context.timeZone,
  );
  const logs = await reader.listRecords("shift_log", {
    parentIds: [machine.id],
    condition: and(
      matchFieldFrom("start", startMs - OVERLAP_MARGIN_MS),
      matchFieldBefore("start", endMs + OVERLAP_MARGIN_MS),
    ),
  });
  const listStops = await reader.loadChildren("downtime", logs);
  const shifts = logs.map((log) => toOeeShift(log, listStops(log.id), machine));
  return analyzeOeePeriod({ machines: [], shifts }, period, context).shifts;
}

function getHistoryPeriod(
  { context }: AnalysisScope,
  endMs: number,
): OeePeriod {
  return getTrailingPeriod(
    getSiteDate(endMs, context.timeZone),
    HISTORY_DAY_COUNT,
  );
}

async function loadShiftSubjects(scope: AnalysisScope) {
  const [log] = await loadRoots(scope, "shift_log");
  const [machine] = await scope.reader.listRecords("machine", {
    ids: log?.parentId ? [log.parentId] : [],
  });
  if (!log || !machine) {
    throw new ApiError(
      "not_found",
      `the machine of shift ${scope.recordId} was not found`,
    );
  }
  const startMs = Date.parse(log.data.start);
  const history = await loadMeasuredShifts(
    scope,
    machine,
    getHistoryPeriod(scope, startMs),
  );
  const shift = {
    ...log,
    target: machine.data.oeeTarget ?? null,
    // The shift's own screen ignores overlaps too.
    shifts: history
      .filter(({ shift }) => shift.id === log.id)
      .map(({ shift }) => measureShift(shift, scope.context.nowMs)),
    trendShifts: history.filter(
      ({ shift }) => Date.parse(shift.start) <= startMs,
    ),
  };
  return completeSubjects(scope, "shift_log", [shift], () => machine.data.name);
}

async function loadMachineSubjects(scope: AnalysisScope) {
  const { range, context } = scope;
  const period = range
    ? { fromDate: range.from, toDate: range.to }
    : getHistoryPeriod(scope, context.nowMs);
  const machines = [];
  for (const machine of await loadRoots(scope, "machine", sql`true`)) {
    const shifts = await loadMeasuredShifts(scope, machine, period);
    if (range && shifts.length === 0) continue;
    machines.push({
      ...machine,
      target: machine.data.oeeTarget ?? null,
      shifts,
      trendShifts: shifts,
    });
  }
  return completeSubjects(scope, "machine", machines, ({ data }) => data.name);
}

/** A range has one subject per machine that ran in it. */
export function loadOeeSubjects(
  scope: AnalysisScope,
): Promise<(OeeSubject & LoadedSubject)[]> {
  return scope.recordId && scope.recordType === "shift_log"
    ? loadShiftSubjects(scope)
    : loadMachineSubjects(scope);
}
