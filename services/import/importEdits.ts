import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordEdit } from "@/services/database/writeRecords";
import type { NewRecord, SiteRecord } from "@/types/records";
import { mapWithYields } from "@/utils/yielding";

import type { ImportType } from "./importKinds";
import type { ImportContent, ImportContext, SourceFile } from "./types";

/** Bounds the time that one query's result takes to parse. */
const UNDO_PAGE_SIZE = 5000;

/** Returns the edits of one import, to be stored in one transaction. */
export function buildImportEdits(
  rootType: ImportType,
  { name, contentHash }: SourceFile,
  { rootId, records, countText }: ImportContent,
  { importId, target, createId }: ImportContext,
): Promise<RecordEdit[]> {
  const batch: NewRecord = {
    type: "import_batch",
    id: importId,
    parentId: rootId,
    data: {
      rootType,
      isRootNew: !target,
      fileName: name,
      contentHash,
      countText,
    },
  };
  return mapWithYields([...records, batch], (record) => ({
    kind: "create",
    record: { ...record, id: record.id ?? createId() },
  }));
}

/** Returns the edits that move an import to the trash. */
export async function buildUndoEdits(
  records: RecordReader,
  batch: SiteRecord<"import_batch">,
): Promise<RecordEdit[]> {
  const rootId = batch.parentId ?? "";
  if (batch.data.isRootNew) return [{ kind: "delete", id: rootId }];
  const edits: RecordEdit[] = [];
  let pageLength = UNDO_PAGE_SIZE;
  while (pageLength === UNDO_PAGE_SIZE) {
    const subgroups = await records.listRecords({
      type: "subgroup",
      parentIds: [rootId],
      dataEquals: { importId: batch.id },
      limit: UNDO_PAGE_SIZE,
      offset: edits.length,
    });
    for (const { id } of subgroups) edits.push({ kind: "delete", id });
    pageLength = subgroups.length;
  }
  return [...edits, { kind: "delete", id: batch.id }];
}
