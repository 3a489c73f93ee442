import type { RecordTree, SiteRecord } from "@/types/records";

function collectDescendants(records: SiteRecord[], id: string): SiteRecord[] {
  return records
    .filter(({ parentId }) => parentId === id)
    .flatMap((child) => [child, ...collectDescendants(records, child.id)]);
}

/** Builds the tree of `id` without a database. `linkedTrees` stays empty. */
export function buildRecordTree(records: SiteRecord[], id: string): RecordTree {
  const root = records.find((record) => record.id === id);
  if (!root) throw new Error(`id ${id} matches none of the records`);
  const descendants = collectDescendants(records, id).sort(
    (left, right) =>
      left.createdAt.localeCompare(right.createdAt) ||
      left.id.localeCompare(right.id),
  );
  return { root, descendants, linkedTrees: [] };
}
