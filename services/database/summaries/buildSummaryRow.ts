import type { RootType } from "@/config/tools";
import type { PreviousSummary, SiteReader } from "@/services/tools/types";
import type { RecordTree } from "@/types/records";
import { toSearchText } from "@/utils/text";

import { getLinkedIds } from "../recordTrees";
import { buildSummary } from "./buildSummary";

export type SummaryRow = Awaited<ReturnType<typeof buildSummaryRow>>;

/**
 * A shift's row holds only what lists filter and sort by. Its title and figures
 * depend on its machine, and caching them would make one change to a machine
 * recalculate thousands of shifts.
 */
export async function buildSummaryRow(
  tree: RecordTree<RootType>,
  reader: SiteReader,
  previous?: PreviousSummary,
) {
  const { summary, searchTexts } = await buildSummary(tree, reader, previous);
  const { id, type, status, ownerId, updatedAt, title, number } = summary;
  const isCached = type !== "shift_log";
  return {
    id,
    type,
    status,
    ownerId,
    updatedAt,
    parentId: tree.root.parentId,
    searchText: toSearchText(
      [isCached ? title : "", number, ...searchTexts].join("\n"),
    ),
    summary: isCached ? summary : null,
    linkedIds: isCached ? getLinkedIds(tree.root) : [],
  };
}
