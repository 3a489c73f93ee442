import { getRecordNumber, type RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { PreviousSummary, SiteReader } from "@/services/tools/types";
import type { RecordSummary, RecordTree } from "@/types/records";
import { getLatestUpdate } from "@/utils/getLatestUpdate";

export async function buildSummary(
  tree: RecordTree<RootType>,
  reader: SiteReader,
  previous?: PreviousSummary,
) {
  const { root, descendants } = tree;
  const definition = getToolDefinition(root.type);
  const { searchTexts, ...fields } = await definition.summarize(
    tree,
    reader,
    previous,
  );
  const ownerId = "ownerId" in root.data ? root.data.ownerId : null;
  const summary: RecordSummary = {
    id: root.id,
    type: root.type,
    title: definition.getTitle(tree),
    number: getRecordNumber(root),
    ownerId: ownerId ?? root.createdBy,
    updatedAt: getLatestUpdate([root, ...descendants]),
    ...fields,
  };
  return { summary, searchTexts };
}
