import {
  addDays,
  addMinutesToInstant,
  groupByParentId,
  MAX_SHIFT_HOURS,
  type OeePeriod,
  type OeeShift,
  type OeeSource,
  toOeeShift,
} from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import type { SiteRecord } from "@/types/records";
import { getSiteDayStart } from "@/utils/dates";
import { isRecordOfType } from "@/utils/recordTree";

import type { SiteReader } from "../types";

export interface ShiftWindow {
  start: string;
  end: string;
  /** Omit it for the whole site. */
  machineId?: string;
}

export interface OeeScope {
  period: OeePeriod;
  /** Omit it for the whole site. */
  machineId?: string;
}

/** Joins each log with its stops and its machine. */
async function loadShiftDetails(
  records: RecordReader,
  logs: SiteRecord<"shift_log">[],
): Promise<OeeShift[]> {
  const stopsByShiftId = groupByParentId(
    await records.listRecords({
      type: "downtime",
      parentIds: logs.map(({ id }) => id),
    }),
  );
  const machineIds = new Set(logs.flatMap(({ parentId }) => parentId ?? []));
  const machines = (await records.getRecords([...machineIds])).filter(
    (record) => isRecordOfType(record, "machine"),
  );
  return logs.map((log) =>
    toOeeShift(
      log,
      stopsByShiftId.get(log.id) ?? [],
      machines.find(({ id }) => id === log.parentId),
    ),
  );
}

/** Returns the shifts that are not closed, of one machine or of the site. */
export async function loadLiveShifts(
  records: RecordReader,
  machineId?: string,
): Promise<OeeShift[]> {
  const logs = await records.listLiveShiftLogs();
  return loadShiftDetails(
    records,
    logs.filter(({ parentId }) => !machineId || parentId === machineId),
  );
}

/** Latest start first. */
export async function loadRecentShifts(
  records: RecordReader,
  { machineId, limit }: { machineId: string; limit: number },
): Promise<OeeShift[]> {
  const logs = await records.listRecords({
    type: "shift_log",
    parentIds: [machineId],
    order: "descending",
    limit,
  });
  return loadShiftDetails(records, logs);
}

/** Returns the shifts that reach into the window. */
export async function loadShiftsInWindow(
  records: RecordReader,
  { start, end, machineId }: ShiftWindow,
): Promise<OeeShift[]> {
  const logs = await records.listRecords({
    type: "shift_log",
    parentIds: machineId ? [machineId] : undefined,
    sortKeyFrom: addMinutesToInstant(start, -MAX_SHIFT_HOURS * 60),
    sortKeyBefore: new Date(end).toISOString(),
  });
  return loadShiftDetails(
    records,
    logs.filter(({ data }) => Date.parse(data.end) >= Date.parse(start)),
  );
}

/** Loads what `analyzeOeePeriod` needs, and no more of the site's history. */
export async function loadOeeSource(
  { site, records }: SiteReader,
  { period, machineId }: OeeScope,
): Promise<OeeSource> {
  const periodEnd = getSiteDayStart(addDays(period.toDate, 1), site.timezone);
  const shifts = await loadShiftsInWindow(records, {
    machineId,
    start: getSiteDayStart(period.fromDate, site.timezone),
    // The period's last shift may overlap one that starts after the period.
    end: addMinutesToInstant(periodEnd, MAX_SHIFT_HOURS * 60),
  });
  const machines = (await records.listRecords({ type: "machine" }))
    .filter(({ id }) => !machineId || id === machineId)
    .map(({ id, data }) => ({
      id,
      name: data.name,
      oeeTarget: data.oeeTarget ?? null,
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
  return { machines, shifts };
}
