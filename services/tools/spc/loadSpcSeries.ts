import {
  evaluateSpcSeries,
  isSubgroupEstimable,
  MAX_ESTIMATE_SUBGROUP_COUNT,
  RULE_LOOK_BACK_COUNT,
  type SpcSubgroup,
} from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";

import {
  listLookBack,
  listSubgroups,
  listSubgroupsUntil,
  listTrialBaselines,
  toSortKey,
} from "./subgroupQueries";
import type { Characteristic, Subgroup } from "./types";

export const CHART_PAGE_SIZE = 25;

/** Reads every subgroup, in linear time. The other loaders read a bounded window. */
export async function loadSpcSeries(
  records: RecordReader,
  characteristic: Characteristic,
) {
  return evaluateSpcSeries(
    characteristic.data,
    await listSubgroups(records, characteristic),
  );
}

async function evaluateWindow(
  records: RecordReader,
  characteristic: Characteristic,
  subgroups: Subgroup[],
  lookBack: Subgroup[],
) {
  const { phases, points, incompleteSubgroups } = evaluateSpcSeries(
    characteristic.data,
    [...lookBack, ...subgroups],
    await listTrialBaselines(records, characteristic),
  );
  const ids = new Set(subgroups.map(({ id }) => id));
  return {
    phases,
    points: points.filter(({ subgroup }) => ids.has(subgroup.id)),
    incompleteSubgroups,
  };
}

export async function loadSpcRange(
  records: RecordReader,
  characteristic: Characteristic,
  bounds: { sortKeyFrom: string; sortKeyBefore?: string },
) {
  const subgroups = await listSubgroups(records, characteristic, bounds);
  const lookBack = await listLookBack(records, characteristic, {
    sortKeyBefore: bounds.sortKeyFrom,
  });
  return evaluateWindow(records, characteristic, subgroups, lookBack);
}

export type SpcPage = Awaited<ReturnType<typeof loadSpcPage>>;

/** Page 0 ends with the newest subgroup. */
export async function loadSpcPage(
  records: RecordReader,
  characteristic: Characteristic,
  pageIndex: number,
) {
  const offset = pageIndex * CHART_PAGE_SIZE;
  const subgroups = await listSubgroups(records, characteristic, {
    order: "descending",
    limit: CHART_PAGE_SIZE,
    offset,
  });
  const lookBack = await listLookBack(records, characteristic, {
    offset: offset + CHART_PAGE_SIZE,
  });
  return evaluateWindow(records, characteristic, subgroups, lookBack);
}

/** The newest points: enough for `assessCapability` and `selectCurrentPoints`. */
export async function loadRecentSpcPoints(
  records: RecordReader,
  characteristic: Characteristic,
) {
  const subgroups = await listSubgroupsUntil(
    records,
    characteristic,
    { order: "descending" },
    MAX_ESTIMATE_SUBGROUP_COUNT + RULE_LOOK_BACK_COUNT,
    (subgroup) => isSubgroupEstimable(characteristic.data, subgroup),
  );
  return evaluateWindow(records, characteristic, subgroups, []);
}

/**
 * Evaluates one subgroup at its position in the series. It may be a draft, or
 * replace the stored one with its id. Resolves to null if it is incomplete.
 */
export async function loadSpcPoint(
  records: RecordReader,
  characteristic: Characteristic,
  subgroup: SpcSubgroup,
) {
  const sortKey = toSortKey(subgroup.data.takenAt);
  const lookBack = await listLookBack(
    records,
    characteristic,
    { sortKeyBefore: toSortKey(sortKey, 1) },
    ({ id, data }) =>
      id !== subgroup.id &&
      (toSortKey(data.takenAt) < sortKey || id < subgroup.id),
  );
  const baselines = await listTrialBaselines(
    records,
    characteristic,
    subgroup.id,
  );
  const { points } = evaluateSpcSeries(
    characteristic.data,
    [...lookBack, subgroup],
    [...baselines, subgroup],
  );
  return points.find((point) => point.subgroup.id === subgroup.id) ?? null;
}
