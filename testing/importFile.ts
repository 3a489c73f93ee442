import { randomUUID } from "node:crypto";

import { IMPORT_KINDS, type ImportType } from "@/services/import/importKinds";
import { type ImportPlan, planImport } from "@/services/import/planImport";
import { readSourceFile } from "@/services/import/readSourceFile";
import { suggestSettings } from "@/services/import/suggestSettings";
import type { ImportSettings } from "@/services/import/types";
import type { NewRecord, RecordData, RecordType } from "@/types/records";

import { createNodeHashing } from "./fakes/fakeEnvironment";

/** Runs the import of one file up to its preview, accepting the suggested settings. Text is a CSV file. */
export async function planFileImport(
  type: ImportType,
  content: string | Uint8Array,
  settings: Partial<ImportSettings> = {},
  name = typeof content === "string" ? "sample.csv" : "sample.xlsx",
): Promise<ImportPlan> {
  const kind = IMPORT_KINDS[type];
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  const file = await readSourceFile(
    { name, byteCount: bytes.length, readBytes: async () => bytes },
    kind.fields,
    createNodeHashing(),
  );
  return planImport(
    file,
    kind,
    { ...suggestSettings(file, kind), ...settings },
    {
      importId: randomUUID(),
      createId: randomUUID,
      nowMs: Date.parse("2027-01-10T12:00:00Z"),
      timeZone: "Europe/London",
      members: [],
    },
  );
}

/** Throws unless the plan is ready to import. */
export function listPlannedData<Type extends RecordType>(
  plan: ImportPlan,
  type: Type,
): RecordData<Type>[] {
  if (plan.status !== "ready")
    throw new Error(
      `plan.status must be ready, received ${JSON.stringify(plan)}`,
    );
  return plan.records
    .filter(
      (record): record is NewRecord & NewRecord<Type> => record.type === type,
    )
    .map(({ data }) => data as RecordData<Type>);
}
