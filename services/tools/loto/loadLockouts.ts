import { ACTIVE_LOCKOUT_STATES, isLockoutActive } from "@taktwell/domain";

import { NO_LIMIT } from "@/services/database/recordQuery";
import type { SiteStore } from "@/services/workspace/types";
import { isTreeOfType } from "@/utils/recordTree";

import { getLockoutDetail, type LockoutDetail } from "./lotoRunDefinition";

/** An ending is confirmed within one sync, so only the latest can be unconfirmed. */
const RECENT_ENDED_RUN_COUNT = 50;

/** A lock can meet a deletion on this phone before the server has restored its run. */
async function loadActiveRunsInTrash(siteStore: SiteStore) {
  const { records } = siteStore;
  const trash = await siteStore.listTrash(NO_LIMIT);
  const listDeletedIds = (type: string) =>
    trash.flatMap(({ record }) => (record.type === type ? record.id : []));
  const hiddenRuns = await records.listRecords({
    type: "loto_run",
    parentIds: listDeletedIds("loto_procedure"),
  });
  const trees = await records.loadTrees([
    ...listDeletedIds("loto_run"),
    ...hiddenRuns.map(({ id }) => id),
  ]);
  return trees
    .filter((tree) => isTreeOfType(tree, "loto_run"))
    .map(getLockoutDetail)
    .filter(({ state }) => isLockoutActive(state));
}

/** Returns every active run and, on a shared site, the runs that ended most recently. */
export async function loadLockouts(
  siteStore: SiteStore,
): Promise<LockoutDetail[]> {
  const listDetails = async (statuses: string[], limit?: number) => {
    const summaries = await siteStore.summaries.listSummaries<LockoutDetail>({
      types: ["loto_run"],
      statuses,
      limit,
    });
    return summaries.map(({ detail }) => detail);
  };
  const lockouts = [
    ...(siteStore.site.isShared
      ? await listDetails(["released", "cancelled"], RECENT_ENDED_RUN_COUNT)
      : []),
    ...(await listDetails([...ACTIVE_LOCKOUT_STATES])),
    ...(await loadActiveRunsInTrash(siteStore)),
  ];
  // A run that changes between the reads is listed twice; the later read wins.
  const lockoutsById = new Map(lockouts.map((item) => [item.runId, item]));
  return [...lockoutsById.values()].sort((left, right) =>
    right.since.localeCompare(left.since),
  );
}
