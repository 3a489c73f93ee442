import { ROOT_TYPES, type RootType } from "@/config/tools";
import type { SummaryFilter } from "@/services/database/summaries/createSummaryReader";
import type { SiteReader } from "@/services/tools/types";
import type { SiteStore } from "@/services/workspace/types";

export interface HomeOverview {
  hasRecords: boolean;
  hasMachines: boolean;
  /** Characteristics that are out of control. */
  alertCount: number;
  /** The characteristic's id when `alertCount` is 1, otherwise null. */
  onlyAlertId: string | null;
}

export const ALERT_STATUS = "out_of_control";

const ALERT_FILTER: SummaryFilter = {
  types: ["characteristic"],
  statuses: [ALERT_STATUS],
};

async function hasAnyRecord({ records }: SiteReader, types: RootType[]) {
  for (const type of types) {
    const [record] = await records.listRecords({ type, limit: 1 });
    if (record) return true;
  }
  return false;
}

/** Every read is an index lookup, so the cost does not depend on the size of the site. */
export async function loadHomeOverview(
  siteStore: SiteStore,
): Promise<HomeOverview> {
  const { summaries } = siteStore;
  const alertCount = await summaries.countSummaries(ALERT_FILTER);
  const [onlyAlert] =
    alertCount === 1 ? await summaries.listSummaries(ALERT_FILTER) : [];
  // Read last, because the reads above can wait for summaries to be recalculated.
  const hasMachines = await hasAnyRecord(siteStore, ["machine"]);
  return {
    hasRecords: hasMachines || (await hasAnyRecord(siteStore, ROOT_TYPES)),
    hasMachines,
    alertCount,
    onlyAlertId: onlyAlert?.id ?? null,
  };
}
