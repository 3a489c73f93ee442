import type { SiteReader } from "@/services/tools/types";
import type { RecordSummary } from "@/types/records";

import { buildSummary } from "./buildSummary";

export interface StoredSummary {
  id: string;
  /** JSON, which is `null` when the summary is not cached. */
  summary: string;
}

/** Parses the cached summaries and builds the others, in the order of `rows`. */
export async function readSummaries(
  reader: SiteReader,
  rows: StoredSummary[],
): Promise<RecordSummary[]> {
  const summariesById = new Map<string, RecordSummary | null>(
    rows.map(({ id, summary }) => [id, JSON.parse(summary)]),
  );
  const uncachedIds = rows.flatMap(({ id }) =>
    summariesById.get(id) ? [] : id,
  );
  if (uncachedIds.length > 0) {
    for (const tree of await reader.records.loadTrees(uncachedIds)) {
      const { summary } = await buildSummary(tree, reader);
      summariesById.set(summary.id, summary);
    }
  }
  return [...summariesById.values()].filter((summary) => summary !== null);
}
