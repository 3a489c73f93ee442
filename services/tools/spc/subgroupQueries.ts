import {
  BASELINE_SUBGROUP_COUNT,
  isMeasurementComplete,
  isSubgroupEstimable,
  listLimitPhases,
  RULE_LOOK_BACK_COUNT,
} from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordQuery } from "@/services/database/recordQuery";

import type { Characteristic, Subgroup } from "./types";

type Bounds = Omit<RecordQuery, "type" | "parentIds">;

export function toSortKey(instant: string, offsetMs = 0): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

export function listSubgroups(
  records: RecordReader,
  { id }: Characteristic,
  bounds: Bounds = {},
): Promise<Subgroup[]> {
  return records.listRecords({ type: "subgroup", parentIds: [id], ...bounds });
}

/** Reads on until `minCount` subgroups satisfy `isCounted` or the series ends. Returns all that it read. */
export async function listSubgroupsUntil(
  records: RecordReader,
  characteristic: Characteristic,
  bounds: Bounds,
  minCount: number,
  isCounted: (subgroup: Subgroup) => boolean,
): Promise<Subgroup[]> {
  for (let limit = minCount; ; limit *= 2) {
    const subgroups = await listSubgroups(records, characteristic, {
      ...bounds,
      limit,
    });
    if (
      subgroups.length < limit ||
      subgroups.filter(isCounted).length >= minCount
    ) {
      return subgroups;
    }
  }
}

/** The newest subgroups within `bounds` that the run rules need before a window. */
export async function listLookBack(
  records: RecordReader,
  characteristic: Characteristic,
  bounds: Bounds,
  isEarlier: (subgroup: Subgroup) => boolean = () => true,
): Promise<Subgroup[]> {
  const isCounted = (subgroup: Subgroup) =>
    isEarlier(subgroup) &&
    isMeasurementComplete(characteristic.data, subgroup.data);
  const subgroups = await listSubgroupsUntil(
    records,
    characteristic,
    { ...bounds, order: "descending" },
    RULE_LOOK_BACK_COUNT,
    isCounted,
  );
  return subgroups.filter(isCounted);
}

/** The subgroups that define the trial limits of each phase, leaving out `omittedId`. */
export async function listTrialBaselines(
  records: RecordReader,
  characteristic: Characteristic,
  omittedId?: string,
): Promise<Subgroup[]> {
  const isCounted = (subgroup: Subgroup) =>
    subgroup.id !== omittedId &&
    isSubgroupEstimable(characteristic.data, subgroup);
  const baselines = await Promise.all(
    listLimitPhases(characteristic.data)
      .filter(({ frozen }) => !frozen)
      .map(({ startsAt, endsAt }) =>
        listSubgroupsUntil(
          records,
          characteristic,
          {
            sortKeyFrom: startsAt ? toSortKey(startsAt) : undefined,
            sortKeyBefore: endsAt ? toSortKey(endsAt) : undefined,
          },
          BASELINE_SUBGROUP_COUNT,
          isCounted,
        ),
      ),
  );
  return baselines.flat().filter(isCounted);
}
