import type { SiteStore } from "@/services/workspace/types";

import { loadSpcRange } from "./loadSpcSeries";
import type { SpcSummaryDetail } from "./spcDefinition";
import { toSortKey } from "./subgroupQueries";
import type { Characteristic, SubgroupPoint } from "./types";

/** Resolves to null for a deleted characteristic. */
export async function loadSpcDetail(
  { summaries }: SiteStore,
  { id }: Characteristic,
): Promise<SpcSummaryDetail | null> {
  const [summary] = await summaries.listSummaries<SpcSummaryDetail>({
    types: ["characteristic"],
    ids: [id],
  });
  return summary?.detail ?? null;
}

/** Oldest first. Reads the subgroups from the first open alert to the last. */
export async function loadSpcAlerts(
  siteStore: SiteStore,
  characteristic: Characteristic,
): Promise<SubgroupPoint[]> {
  const detail = await loadSpcDetail(siteStore, characteristic);
  if (!detail?.firstAlertTakenAt || !detail.latestAlert) return [];
  const { points } = await loadSpcRange(siteStore.records, characteristic, {
    sortKeyFrom: toSortKey(detail.firstAlertTakenAt),
    sortKeyBefore: toSortKey(detail.latestAlert.takenAt, 1),
  });
  return points.filter(({ hasOpenAlert }) => hasOpenAlert);
}
