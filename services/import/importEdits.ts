import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordEdit } from "@/services/database/writeRecords";
import type { NewRecord, SiteRecord } from "@/types/records";

import type { ImportType } from "./importKinds";
import type { ImportContent, ImportContext, SourceFile } from "./types";

/** Returns the edits of one import, to be stored in one transaction. */
export function buildImportEdits(
  rootType: ImportType,
  { name, contentHash }: SourceFile,
  { rootId, records, countText }: ImportContent,
  { importId, target, createId }: ImportContext,
): RecordEdit[] {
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
  return [...records, batch].map((record) => ({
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
  const subgroups = await records.listRecords({
    type: "subgroup",
    parentIds: [rootId],
    dataEquals: { importId: batch.id },
  });
  return [...subgroups, batch].map(({ id }) => ({ kind: "delete", id }));
}
