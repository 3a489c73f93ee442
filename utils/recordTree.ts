import type { RecordTree, RecordType, SiteRecord } from "@/types/records";

export function isRecordOfType<Type extends RecordType>(
  record: SiteRecord,
  type: Type,
): record is SiteRecord & SiteRecord<Type> {
  return record.type === type;
}

export function isTreeOfType<Type extends RecordType>(
  tree: RecordTree,
  type: Type,
): tree is RecordTree & RecordTree<Type> {
  return tree.root.type === type;
}

/** Returns the descendants of one type at any depth, oldest first. */
export function listDescendants<Type extends RecordType>(
  tree: Pick<RecordTree, "descendants">,
  type: Type,
): SiteRecord<Type>[] {
  return tree.descendants.filter((record) => isRecordOfType(record, type));
}

/** Returns the actions or attachments of one record, or of one part of it. */
export function listPartChildren<Type extends "action" | "attachment">(
  tree: Pick<RecordTree, "descendants">,
  type: Type,
  part: { parentId: string; fieldKey?: string | null },
): SiteRecord<Type>[] {
  return listDescendants(tree, type).filter(
    (record) =>
      record.parentId === part.parentId &&
      (record.data.fieldKey ?? null) === (part.fieldKey ?? null),
  );
}

export function findLinkedTree<Type extends RecordType>(
  tree: Pick<RecordTree, "linkedTrees">,
  type: Type,
  id: string | null | undefined,
): RecordTree<Type> | null {
  const linkedTree = tree.linkedTrees.find(({ root }) => root.id === id);
  return linkedTree && isTreeOfType(linkedTree, type) ? linkedTree : null;
}
