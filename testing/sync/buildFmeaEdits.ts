import { randomUUID } from "node:crypto";

import type { RecordEdit } from "@/services/database/writeRecords";

/** Creates FMEAs whose titles are their indices. */
export function buildFmeaEdits(count: number, scope = ""): RecordEdit[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: "create",
    record: {
      type: "fmea",
      id: randomUUID(),
      data: { title: String(index), scope },
    },
  }));
}
