import type { RecordTree } from "@/types/records";

/** Resolves the id of an action or attachment to its `fieldKey`; returns any other `partId` unchanged. */
export function getPartKey(
  tree: RecordTree,
  partId: string | undefined,
): string | undefined {
  const part = tree.descendants.find(({ id }) => id === partId);
  return part?.type === "action" || part?.type === "attachment"
    ? (part.data.fieldKey ?? undefined)
    : partId;
}
