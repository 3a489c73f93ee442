import type { RecordEdit } from "@/services/database/writeRecords";
import type { RecordData } from "@/types/records";

export type LinkEnd = RecordData<"link">["source"];

export function buildLinkEdit(
  id: string,
  data: RecordData<"link">,
): RecordEdit {
  return { kind: "create", record: { type: "link", id, data } };
}
