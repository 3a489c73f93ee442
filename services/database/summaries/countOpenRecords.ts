import { ROOT_TYPES } from "@/config/tools";
import type { SiteStore } from "@/services/workspace/types";

import type { CountsByType } from "./createSummaryReader";

/** Shifts are counted from their records, so that Home never waits for the summaries of past shifts. */
export async function countOpenRecords({
  records,
  summaries,
}: SiteStore): Promise<CountsByType> {
  const [counts, liveShiftLogs] = await Promise.all([
    summaries.countOpenSummaries(
      ROOT_TYPES.filter((type) => type !== "shift_log"),
    ),
    records.listLiveShiftLogs(),
  ]);
  return { ...counts, shift_log: liveShiftLogs.length };
}
