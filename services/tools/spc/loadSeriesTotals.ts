import { getSpcChartType, MAX_ESTIMATE_SUBGROUP_COUNT } from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import { getLatestUpdate } from "@/utils/getLatestUpdate";

import { loadSpcRange } from "./loadSpcSeries";
import { describeViolations } from "./spcText";
import { toSortKey } from "./subgroupQueries";
import type { Characteristic, Subgroup, SubgroupPoint } from "./types";

/** The newest points stay after the checkpoint, so that acknowledging or correcting one keeps it valid. */
const CHECKPOINT_LAG_COUNT = MAX_ESTIMATE_SUBGROUP_COUNT;

/** The figures of a control chart that depend on subgroups of any age. */
export interface SeriesTotals {
  subgroupCount: number;
  alertCount: number;
  firstAlertTakenAt: string | null;
  latestAlert: { subgroupId: string; takenAt: string; message: string } | null;
  /** Subgroups that do not fit the chart and need correcting. */
  incompleteCount: number;
  firstIncompleteId: string | null;
  /** The latest change to a plotted subgroup. */
  updatedAt: string;
}

/** The totals of the subgroups before `sortKey`. */
export interface SeriesCheckpoint {
  sortKey: string;
  totals: SeriesTotals;
  /** The characteristic's data and the control limits that the totals rest on, as JSON. */
  settings: string;
}

const EMPTY_TOTALS: SeriesTotals = {
  subgroupCount: 0,
  alertCount: 0,
  firstAlertTakenAt: null,
  latestAlert: null,
  incompleteCount: 0,
  firstIncompleteId: null,
  updatedAt: "",
};

/** `points` and `incompleteSubgroups` follow those that `totals` counts, oldest first. */
function addToTotals(
  { data }: Characteristic,
  totals: SeriesTotals,
  points: SubgroupPoint[],
  incompleteSubgroups: Subgroup[],
): SeriesTotals {
  const alerts = points.filter(({ hasOpenAlert }) => hasOpenAlert);
  const latestAlert = alerts.at(-1);
  return {
    subgroupCount: totals.subgroupCount + points.length,
    alertCount: totals.alertCount + alerts.length,
    firstAlertTakenAt:
      totals.firstAlertTakenAt ?? alerts[0]?.subgroup.data.takenAt ?? null,
    latestAlert: latestAlert
      ? {
          subgroupId: latestAlert.subgroup.id,
          takenAt: latestAlert.subgroup.data.takenAt,
          message: describeViolations(
            getSpcChartType(data),
            latestAlert.violations,
          ),
        }
      : totals.latestAlert,
    incompleteCount: totals.incompleteCount + incompleteSubgroups.length,
    firstIncompleteId:
      totals.firstIncompleteId ?? incompleteSubgroups[0]?.id ?? null,
    updatedAt: getLatestUpdate([
      totals,
      ...points.map(({ subgroup }) => subgroup),
    ]),
  };
}

/**
 * Evaluates the subgroups from `start` on, or all of them if it is null or its
 * settings have changed. No subgroup before `start` may have changed since it was returned.
 */
export async function loadSeriesTotals(
  records: RecordReader,
  characteristic: Characteristic,
  start: SeriesCheckpoint | null,
): Promise<{ totals: SeriesTotals; checkpoint: SeriesCheckpoint }> {
  const startKey = start?.sortKey ?? "";
  const { phases, points, incompleteSubgroups } = await loadSpcRange(
    records,
    characteristic,
    { sortKeyFrom: startKey },
  );
  const limits = phases.map(({ estimate }) => estimate?.limits);
  const settings = JSON.stringify([characteristic.data, limits]);
  if (start && start.settings !== settings) {
    return loadSeriesTotals(records, characteristic, null);
  }

  const startTotals = start?.totals ?? EMPTY_TOTALS;
  const takenAt = points.at(-CHECKPOINT_LAG_COUNT)?.subgroup.data.takenAt;
  const sortKey = takenAt ? toSortKey(takenAt) : startKey;
  const isBefore = ({ data }: Subgroup) => toSortKey(data.takenAt) < sortKey;
  const checkpointTotals = addToTotals(
    characteristic,
    startTotals,
    points.filter(({ subgroup }) => isBefore(subgroup)),
    incompleteSubgroups.filter(isBefore),
  );
  return {
    totals: addToTotals(
      characteristic,
      startTotals,
      points,
      incompleteSubgroups,
    ),
    checkpoint: { sortKey, totals: checkpointTotals, settings },
  };
}
